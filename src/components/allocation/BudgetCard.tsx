import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AllocationBudget } from '../../types/allocation';
import type { Method } from '../../types/analysis';
import type { Stack } from '../../types/model';
import { countDecimals, formatCount, formatNonZero } from '../../utils/format-number';
import { LENGTH_DECIMALS } from '../../utils/limits';
import { Card } from '../ui/Card';
import { Caption, Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { type ColorName, SPACING } from '../ui/theme';
import { useColors } from '../ui/theme-context';

interface BudgetCardProps {
  stack: Stack;
  method: Method;
  budget: AllocationBudget;
  lockedCount: number;
  children: ReactNode;
}

interface BudgetLine {
  label: string;
  value: number;
  color: ColorName;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: 4, overflow: 'hidden' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

export function BudgetCard({
  stack,
  method,
  budget,
  lockedCount,
  children,
}: BudgetCardProps): ReactElement {
  const colors = useColors();
  const { total, lockedUse, offCenterLoss, remaining } = budget;
  const isOneSided = stack.gapMin === null || stack.gapMax === null;
  const lines: BudgetLine[] = [
    {
      label: `Used by ${formatCount(lockedCount, 'locked part')}`,
      value: lockedUse,
      color: 'textMuted',
    },
    { label: 'Remaining', value: remaining, color: remaining < 0 ? 'fail' : 'accent' },
  ];
  if (offCenterLoss > 0) {
    lines.splice(1, 0, {
      label: 'Lost to an off-centre mean',
      value: offCenterLoss,
      color: 'warningFill',
    });
  }
  // For RSS, the locked use and the remainder share the usable width in proportion to their squares.
  const usableHalf = Math.hypot(lockedUse, remaining);
  const barLines = lines
    .filter(({ value }) => value > 0)
    .map((line) =>
      method === 'rss' && remaining > 0 && line.color !== 'warningFill'
        ? { ...line, value: line.value ** 2 / usableHalf }
        : line,
    );
  // The budget follows from typed limits, and a rounded one would not match the proposals.
  const decimals = Math.max(stack.decimals, Math.min(countDecimals(total), LENGTH_DECIMALS));
  const barTotal = barLines.reduce((sum, { value }) => sum + value, 0);

  return (
    <Card style={styles.card}>
      <View accessible style={layoutStyles.spreadRow}>
        <Heading>Budget</Heading>
        <Text variant="heading">{`${total < 0 ? '' : '±'}${formatNonZero(total, decimals)} ${stack.unit}`}</Text>
      </View>
      {barLines.length > 0 && (
        <View style={styles.bar}>
          {barLines.map(({ label, value, color }) => (
            <View
              key={label}
              style={{ flex: value / barTotal, minWidth: 2, backgroundColor: colors[color] }}
            />
          ))}
        </View>
      )}
      <View style={layoutStyles.compactColumn}>
        {lines.map(({ label, value, color }) => (
          <View key={label} accessible style={layoutStyles.row}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <View style={[layoutStyles.fill, layoutStyles.spreadRow]}>
              <Text>{label}</Text>
              <Text weight="medium" color={value < 0 ? 'fail' : 'text'}>
                {formatNonZero(value, decimals)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {isOneSided && (
        <Caption>The budget is the distance from the mean gap to the one limit.</Caption>
      )}
      {method === 'rss' && (
        <Caption>The locked use and the remainder are k·σ. They add in squares.</Caption>
      )}
      {children}
    </Card>
  );
}
