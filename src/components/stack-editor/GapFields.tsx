import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FieldPair, FormField } from '../ui/FormField';
import { Caption, Heading, Text } from '../ui/Text';
import { useFieldStyles } from '../ui/field-styles';
import { layoutStyles } from '../ui/layout-styles';
import { useErrorRefresh } from '../ui/use-error-refresh';
import type { StackFormValues } from './stack-schema';

type Limit = 'min' | 'max';

const LIMIT_NAMES: Record<Limit, string> = { min: 'Minimum', max: 'Maximum' };

function LimitField({ limit }: { limit: Limit }): ReactElement {
  const fieldStyles = useFieldStyles();
  const { control, setValue } = useFormContext<StackFormValues>();
  const refreshErrors = useErrorRefresh(['gap.min', 'gap.max']);
  const [unit, absentLimit] = useWatch({ control, name: ['unit', 'gap.absentLimit'] });
  const isAbsent = absentLimit === limit;
  const label = `${LIMIT_NAMES[limit]} (${unit})`;

  function toggleAbsence(): void {
    // Only one limit can be absent, so choosing one restores the other with its text.
    setValue('gap.absentLimit', isAbsent ? null : limit, { shouldDirty: true });
    refreshErrors();
  }

  return (
    <View>
      {isAbsent ? (
        <View style={layoutStyles.compactColumn}>
          <Caption>{label}</Caption>
          <View style={[fieldStyles.frame, fieldStyles.disabledFrame]}>
            <Text variant="heading" weight="regular" color="textMuted" style={fieldStyles.prefix}>
              None
            </Text>
          </View>
        </View>
      ) : (
        <FormField
          name={`gap.${limit}`}
          nextName={limit === 'min' && absentLimit === null ? 'gap.max' : undefined}
          label={label}
          isDecimal
          isSigned
          onChangeText={refreshErrors}
        />
      )}
      <ChoiceRow
        role="checkbox"
        label={`No ${LIMIT_NAMES[limit].toLowerCase()}`}
        isChecked={isAbsent}
        onPress={toggleAbsence}
      />
    </View>
  );
}

export function GapFields(): ReactElement {
  return (
    <Card>
      <Heading>Allowed gap</Heading>
      <View>
        <FieldPair>
          <LimitField limit="min" />
          <LimitField limit="max" />
        </FieldPair>
        <Caption>A negative gap is an interference.</Caption>
      </View>
    </Card>
  );
}
