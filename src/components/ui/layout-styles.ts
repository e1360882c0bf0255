import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /**
   * Items keep their natural width, and move to the next line under large text. Yoga ignores the
   * basis of a row's only flexible item, so give its sibling `flexShrink` too.
   */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  /** A label at the start and its value at the end, which moves below it if both do not fit. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  column: { gap: SPACING.md },
  compactColumn: { gap: SPACING.xs },
  /** The page's column, centred and capped on a tablet. */
  page: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
