import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices, useStackActions } from '../../services/services-context';
import type { ToleranceSide } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { MAX_MAGNITUDE } from '../../utils/limits';
import { Text } from '../ui/Text';
import { RADIUS, SPACING } from '../ui/theme';
import { createThemedStyles } from '../ui/theme-context';
import { RepeatButton } from './RepeatButton';

interface ToleranceStepperProps {
  stackId: string;
  partId: string;
  partName: string;
  tolerance: number;
  side: ToleranceSide;
  decimals: number;
  stepSize: number;
}

const SIDES: Record<ToleranceSide, { name: string; sign: string }> = {
  plusTol: { name: 'plus', sign: '+' },
  minusTol: { name: 'minus', sign: '−' },
};

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlBackground,
  },
  // The value overlaps the buttons' padding, so that two steppers fit side by side at 320 points.
  value: { flexShrink: 1, marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
}));

export const ToleranceStepper = memo(function ToleranceStepper({
  stackId,
  partId,
  partName,
  tolerance,
  side,
  decimals,
  stepSize,
}: ToleranceStepperProps): ReactElement {
  const styles = useStyles();
  const { playHapticTick } = useServices();
  const { stepPart } = useStackActions();
  const label = `${partName} ${SIDES[side].name} tolerance`;
  const valueText = `${SIDES[side].sign}${formatEntered(tolerance, decimals)}`;

  function applyStep(step: number): void {
    playHapticTick();
    void stepPart(stackId, partId, side, step);
  }

  return (
    <View style={styles.stepper}>
      <RepeatButton
        icon="arrow-collapse-horizontal"
        label={`Tighten ${label}`}
        disabled={tolerance === 0}
        onStep={() => applyStep(-stepSize)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          applyStep(nativeEvent.actionName === 'increment' ? stepSize : -stepSize)
        }
        style={styles.value}
      >
        <Text weight="medium">{valueText}</Text>
      </View>
      <RepeatButton
        icon="arrow-expand-horizontal"
        label={`Loosen ${label}`}
        disabled={tolerance === MAX_MAGNITUDE}
        onStep={() => applyStep(stepSize)}
      />
    </View>
  );
});
