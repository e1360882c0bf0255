import { FONT_FAMILIES, RADIUS, SPACING, TEXT_VARIANTS } from './theme';
import { createThemedStyles } from './theme-context';

export const useFieldStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the content.
  focusedFrame: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidFrame: { borderColor: colors.fail, boxShadow: `0 0 0 1px ${colors.fail}` },
  disabledFrame: { backgroundColor: colors.controlBackground },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.md,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    fontFamily: FONT_FAMILIES.regular,
    color: colors.text,
  },
  inputAfterPrefix: { paddingLeft: SPACING.xs },
  inputBeforeSuffix: { paddingRight: SPACING.xs },
  multilineInput: { minHeight: 84, maxHeight: 200, textAlignVertical: 'top' },
  prefix: { paddingLeft: SPACING.md, flexShrink: 0 },
  suffix: { paddingRight: SPACING.md, flexShrink: 0 },
}));
