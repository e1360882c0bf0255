import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from './theme';
import { createThemedStyles } from './theme-context';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, backgroundColor: colors.border },
}));

export function Card({ children, style }: CardProps): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a card that is drawn row by row, so that a list can virtualize it. */
export function CardRow({
  isFirst,
  isLast,
  children,
}: RowPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
