import type { ReactElement } from 'react';
import { type FieldValues, useController, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { type FitFeature, listIso286Classes } from '../../../utils/iso286';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { FormField } from '../../ui/FormField';
import { FormSegments } from '../../ui/FormSegments';
import type { Segment } from '../../ui/SegmentedControl';
import { Caption, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { layoutStyles } from '../../ui/layout-styles';
import { RADIUS, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/theme-context';
import { useErrorRefresh } from '../../ui/use-error-refresh';
import { FillForm } from './FillForm';
import { iso286FillSchema } from './fill-schemas';
import type { FillProps } from './fill-types';

const FEATURE_SEGMENTS: Segment<FitFeature>[] = [
  { value: 'hole', label: 'Hole' },
  { value: 'shaft', label: 'Shaft' },
];

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { minWidth: '20%', padding: 3 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.controlBackground,
  },
  selectedChip: { backgroundColor: colors.accent },
}));

function FitFields(): ReactElement {
  const styles = useStyles();
  const feature: FitFeature = useWatch({ name: 'feature' });
  const { field, fieldState } = useController<FieldValues>({ name: 'toleranceClass' });
  const refreshSizeError = useErrorRefresh(['basicSize']);

  function selectClass(toleranceClass: string): void {
    field.onChange(toleranceClass);
    refreshSizeError();
    Keyboard.dismiss();
  }

  return (
    <Card>
      <FormField name="basicSize" label="Basic size" suffix="mm" isDecimal />
      <FormSegments
        name="feature"
        label="Feature"
        segments={FEATURE_SEGMENTS}
        onChange={() => selectClass('')}
      />
      <View style={layoutStyles.compactColumn}>
        <Caption>Class: upper case for a hole, lower case for a shaft</Caption>
        <FieldError message={fieldState.error?.message} />
        <View role="radiogroup" aria-label="Class" style={styles.grid}>
          {listIso286Classes(feature).map((toleranceClass) => {
            const isSelected = toleranceClass === field.value;
            return (
              <View key={toleranceClass} style={styles.cell}>
                <Touchable
                  role="radio"
                  aria-label={toleranceClass}
                  aria-checked={isSelected}
                  onPress={() => selectClass(toleranceClass)}
                  style={[styles.chip, isSelected && styles.selectedChip]}
                >
                  <Text weight="medium" color={isSelected ? 'textInverse' : 'text'}>
                    {toleranceClass}
                  </Text>
                </Touchable>
              </View>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

export function Iso286Fill(props: FillProps): ReactElement {
  return (
    <FillForm
      {...props}
      title="ISO 286 fit"
      schema={iso286FillSchema}
      defaultValues={{ feature: 'hole', toleranceClass: '' }}
    >
      <FitFields />
    </FillForm>
  );
}
