import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';

interface PartsHeaderProps {
  partCount: number;
  stepSize: number;
  onStepSizeChange: (stepSize: number) => void;
}

export const DEFAULT_STEP_SIZES: Record<Unit, number> = { mm: 0.01, in: 0.001 };

const STEP_SEGMENTS = [0.1, 0.01, 0.001, 0.0001].map((value) => ({
  value,
  label: formatEntered(value),
}));

const styles = StyleSheet.create({ header: { paddingVertical: 6, gap: SPACING.xs } });

export const PartsHeader = memo(function PartsHeader({
  partCount,
  stepSize,
  onStepSizeChange,
}: PartsHeaderProps): ReactElement {
  const [isChoosingStep, setIsChoosingStep] = useState(false);
  return (
    <View style={styles.header}>
      <View style={layoutStyles.wrappingRow}>
        <Heading style={layoutStyles.grow}>
          Parts{' '}
          <Text variant="heading" weight="regular" color="textMuted">
            {partCount}
          </Text>
        </Heading>
        <Button
          variant="surface"
          isCompact
          label={`Step ${formatEntered(stepSize)}`}
          trailingIcon={isChoosingStep ? 'menu-up' : 'menu-down'}
          aria-expanded={isChoosingStep}
          onPress={() => setIsChoosingStep(!isChoosingStep)}
        />
      </View>
      {isChoosingStep && (
        <SegmentedControl
          label="Step size"
          labelPosition="hidden"
          segments={STEP_SEGMENTS}
          value={stepSize}
          onChange={(value) => {
            onStepSizeChange(value);
            setIsChoosingStep(false);
          }}
        />
      )}
    </View>
  );
});
