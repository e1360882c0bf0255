import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Stack } from '../../types/model';
import { formatEntered, NO_VALUE } from '../../utils/format-number';
import { formatEnteredSpan } from '../../utils/format-result';
import { parseDecimal } from '../../utils/parse-decimal';
import { getPartLimits } from '../../utils/part-size';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldPair, FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Caption } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { useErrorRefresh } from '../ui/use-error-refresh';
import { FILL_SOURCES, type FillSource } from './fill/fill-types';
import { getBasicSize, type PartFormValues, sizeSchema } from './part-schema';

interface SizeFieldsProps {
  stack: Stack;
  /** True until the minus tolerance of a new part gets its own value. */
  minusFollowsPlus: boolean;
  onMinusEdited: () => void;
  onFill: (source: FillSource) => void;
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  fillRow: { rowGap: 0, justifyContent: 'space-between' },
  fillButtons: { rowGap: 0, flexShrink: 1 },
});

function ResultingLimits({ stack: { decimals, unit } }: { stack: Stack }): ReactElement {
  const { control } = useFormContext<PartFormValues>();
  const [nominal, plusTol, minusTol, lastFill] = useWatch({
    control,
    name: ['nominal', 'plusTol', 'minusTol', 'lastFill'],
  });
  const size = sizeSchema.safeParse({ nominal, plusTol, minusTol }).data;
  const basicSize = getBasicSize(lastFill, size?.nominal);
  const isOffBasicSize = basicSize !== null && basicSize !== size?.nominal;
  return (
    <Caption>
      Limits{' '}
      <Caption weight="semibold" color="text">
        {size ? `${formatEnteredSpan(getPartLimits(size), decimals)} ${unit}` : NO_VALUE}
      </Caption>
      {isOffBasicSize && ` · basic size ${formatEntered(basicSize)}`}
    </Caption>
  );
}

/** Spreadsheets often mark a part that takes with a minus sign, which here reverses it again. */
function NegativeNominalWarning(): ReactElement | null {
  const { control } = useFormContext<PartFormValues>();
  const [nominalText, direction] = useWatch({ control, name: ['nominal', 'direction'] });
  const nominal = parseDecimal(nominalText);
  if (!nominal.ok || nominal.value >= 0 || direction === 'add') return null;
  return (
    <Notice
      message={`Taking a negative size widens the gap. If this part narrows it, enter ${formatEntered(-nominal.value)}.`}
    />
  );
}

export function SizeFields({
  stack,
  minusFollowsPlus,
  onMinusEdited,
  onFill,
}: SizeFieldsProps): ReactElement {
  const { setValue } = useFormContext<PartFormValues>();
  const refreshMinusError = useErrorRefresh(['minusTol']);

  function handlePlusChange(text: string): void {
    if (!minusFollowsPlus) return;
    setValue('minusTol', text, { shouldDirty: true });
    refreshMinusError();
  }

  return (
    <Card style={styles.card}>
      <FormField
        name="nominal"
        nextName="plusTol"
        label="Nominal"
        suffix={stack.unit}
        isDecimal
        isSigned
      />
      <NegativeNominalWarning />
      <FieldPair>
        <FormField
          name="plusTol"
          nextName="minusTol"
          label="Plus tolerance"
          prefix="+"
          suffix={stack.unit}
          isDecimal
          onChangeText={handlePlusChange}
        />
        <FormField
          name="minusTol"
          label="Minus tolerance"
          prefix="−"
          suffix={stack.unit}
          isDecimal
          onChangeText={onMinusEdited}
        />
      </FieldPair>
      <View style={layoutStyles.compactColumn}>
        <ResultingLimits stack={stack} />
        <View style={[layoutStyles.wrappingRow, styles.fillRow]}>
          <Caption>Fill from</Caption>
          <View style={[layoutStyles.wrappingRow, styles.fillButtons]}>
            {FILL_SOURCES.map((source) => (
              <Button
                key={source}
                isCompact
                label={source}
                aria-label={`Fill from ${source}`}
                onPress={() => onFill(source)}
              />
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}
