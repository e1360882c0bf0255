import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackActions } from '../../services/services-context';
import type { Distribution, Part, ToleranceSide } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { getPartPath } from '../../utils/routes';
import { LockButton } from '../result/LockButton';
import { describeDirection, PartLabel } from '../result/PartLabel';
import { CardRow, type RowPosition } from '../ui/Card';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { ToleranceStepper } from './ToleranceStepper';

interface PartRowProps extends RowPosition {
  part: Part;
  /** Formatted, so that a row re-renders only when its displayed share changes. */
  shareText: string;
  decimals: number;
  stepSize: number;
}

const TOLERANCE_SIDES: ToleranceSide[] = ['plusTol', 'minusTol'];
const DISTRIBUTION_NAMES: Record<Distribution, string> = { normal: 'Normal', uniform: 'Uniform' };

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: 96 },
  // Yoga breaks lines by percentages of the row's parent, so the row itself has no padding.
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stepperArea: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});

/** The steppers and the lock are siblings of the press target, so a screen reader reaches them. */
export const PartRow = memo(function PartRow({
  part,
  shareText,
  decimals,
  stepSize,
  ...position
}: PartRowProps): ReactElement {
  const { toggleLock } = useStackActions();
  const nominal = formatEntered(part.nominal, decimals);
  const details = [
    describeDirection(part),
    DISTRIBUTION_NAMES[part.distribution],
    `${shareText} of WC`,
  ];
  return (
    <CardRow {...position}>
      <View style={styles.header}>
        <Touchable
          aria-label={[part.name, nominal, ...details, part.note].filter(Boolean).join(', ')}
          accessibilityHint="Edits the part"
          onPress={() => router.navigate(getPartPath(part.stackId, part.id))}
          style={styles.summary}
        >
          <PartLabel direction={part.direction}>
            <View style={layoutStyles.spreadRow}>
              <Text weight="medium" style={styles.name}>
                {part.name}
              </Text>
              <Text variant="heading">{nominal}</Text>
            </View>
            <Caption>{details.join(' · ')}</Caption>
            {part.note !== '' && <Caption numberOfLines={1}>{part.note}</Caption>}
          </PartLabel>
        </Touchable>
        <LockButton part={part} onPress={() => toggleLock(part.stackId, part.id)} />
      </View>
      <View style={styles.stepperArea}>
        <View style={styles.steppers}>
          {TOLERANCE_SIDES.map((side) => (
            <ToleranceStepper
              key={side}
              stackId={part.stackId}
              partId={part.id}
              partName={part.name}
              side={side}
              tolerance={part[side]}
              decimals={decimals}
              stepSize={stepSize}
            />
          ))}
        </View>
      </View>
    </CardRow>
  );
});
