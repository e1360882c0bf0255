import { type ReactElement, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { formatEntered } from '../../utils/format-number';
import { parseDecimal } from '../../utils/parse-decimal';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FormField } from '../ui/FormField';
import { Icon } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { NEW_PART_VALUES, type PartFormValues } from './part-schema';

interface MoreFieldsProps {
  /** Absent for a new part, and in a full stack. */
  onDuplicate?: () => void;
}

const DIAMETER_SENSITIVITY = 0.5;

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: SPACING.xs },
  fields: { paddingBottom: SPACING.md },
});

/** The fields that most parts do not need. They start open if one of them is in use. */
export function MoreFields({ onDuplicate }: MoreFieldsProps): ReactElement {
  const { control, getValues, setValue } = useFormContext<PartFormValues>();
  const { errors } = useFormState({ control, name: ['sensitivity', 'note'] });
  const sensitivityText = useWatch({ control, name: 'sensitivity' });
  const [isExpanded, setIsExpanded] = useState(
    () => sensitivityText !== NEW_PART_VALUES.sensitivity || getValues('note') !== '',
  );
  // A field that blocks Save must be visible.
  if (!isExpanded && (errors.sensitivity || errors.note)) setIsExpanded(true);
  const sensitivity = parseDecimal(sensitivityText);
  const isDiameter = sensitivity.ok && sensitivity.value === DIAMETER_SENSITIVITY;

  function toggleDiameter(): void {
    const text = isDiameter ? NEW_PART_VALUES.sensitivity : formatEntered(DIAMETER_SENSITIVITY);
    setValue('sensitivity', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="More"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layoutStyles.row}
      >
        <View style={[layoutStyles.fill, layoutStyles.spreadRow]}>
          <Text variant="heading" weight="medium">
            More
          </Text>
          {!isExpanded && (
            <Caption>{`Sensitivity, note${onDuplicate ? ', duplicate' : ''}`}</Caption>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={[layoutStyles.column, styles.fields]}>
          <View>
            <FormField
              name="sensitivity"
              nextName="note"
              label="Sensitivity"
              prefix="×"
              hint="How much the gap changes per unit of this part’s size."
              isDecimal
            />
            <ChoiceRow
              role="checkbox"
              label="Diameter, counts half"
              isChecked={isDiameter}
              onPress={toggleDiameter}
            />
          </View>
          <FormField name="note" label="Note" placeholder="Drawing number, supplier…" isMultiline />
          {onDuplicate && (
            <Button icon="content-copy" label="Duplicate part" onPress={onDuplicate} />
          )}
        </View>
      )}
    </Card>
  );
}
