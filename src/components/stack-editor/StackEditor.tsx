import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useServices, useStackActions } from '../../services/services-context';
import type { StackFields, StackRecord, Unit } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { formatCoverage } from '../../utils/format-rate';
import { MAX_DISPLAY_DECIMALS, MAX_K_FACTOR, MIN_K_FACTOR } from '../../utils/limits';
import { getStackPath } from '../../utils/routes';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { FormSegments } from '../ui/FormSegments';
import { Notice } from '../ui/Notice';
import type { Segment } from '../ui/SegmentedControl';
import { useFormExit, useSheetOpened } from '../ui/navigation-hooks';
import { useExclusiveTask } from '../ui/use-exclusive-task';
import { GapFields } from './GapFields';
import {
  DEFAULT_DECIMALS,
  getStackFormValues,
  kFactorSchema,
  NEW_STACK_VALUES,
  stackSchema,
} from './stack-schema';

const UNIT_SEGMENTS: Segment<Unit>[] = [
  { value: 'mm', label: 'mm' },
  { value: 'in', label: 'in' },
];

const DECIMAL_SEGMENTS = Array.from({ length: MAX_DISPLAY_DECIMALS + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

function describeUnitChange({ stack, parts }: StackRecord, unit: Unit): string {
  const length = parts[0]?.nominal ?? stack.gapMax ?? stack.gapMin ?? 0;
  const example = formatEntered(length, stack.decimals);
  return `Values are relabelled, not converted.\n${example} ${stack.unit} becomes ${example} ${unit}.`;
}

/** Edits the stack of `record`, or creates a stack if there is none. */
export function StackEditor({ record }: { record?: StackRecord }): ReactElement {
  const { createId } = useServices();
  const { createStack, updateStack } = useStackActions();
  const [initialRecord] = useState(record);
  const [stackId] = useState(() => record?.stack.id ?? createId());
  const [decimalsFollowUnit, setDecimalsFollowUnit] = useState(!record);
  const form = useForm({
    resolver: zodResolver(stackSchema),
    defaultValues: initialRecord ? getStackFormValues(initialRecord.stack) : NEW_STACK_VALUES,
    mode: 'onTouched',
  });
  const { isDirty, submitCount } = form.formState;
  const [unit, absentLimit, kFactorText] = useWatch({
    control: form.control,
    name: ['unit', 'gap.absentLimit', 'kFactor'],
  });
  const kFactor = kFactorSchema.safeParse(kFactorText).data;
  const exitForm = useFormExit(isDirty);
  const { isRunning, runTask } = useExclusiveTask();
  useSheetOpened(() => !record && form.setFocus('name'));

  async function saveStack(fields: StackFields): Promise<void> {
    // An earlier attempt may have been saved after its timeout, so only a first one can be skipped.
    const isUnchanged = !isDirty && submitCount === 0;
    if (record) {
      if (isUnchanged || (await updateStack(stackId, fields))) exitForm();
    } else if (await createStack(stackId, fields)) {
      exitForm(() => router.replace(getStackPath(stackId)));
    }
  }

  return (
    <FormScreen
      title={record ? 'Edit stack' : 'New stack'}
      cancelAction={{ label: 'Cancel', disabled: isRunning, onPress: () => exitForm() }}
      submitAction={{
        label: 'Save',
        disabled: isRunning,
        onPress: () => runTask(form.handleSubmit(saveStack)),
      }}
    >
      <FormProvider {...form}>
        <Card>
          <FormField
            name="name"
            nextName={absentLimit === 'min' ? 'gap.max' : 'gap.min'}
            label="Name"
          />
          <FormSegments
            name="unit"
            label="Unit"
            segments={UNIT_SEGMENTS}
            onChange={(value) =>
              decimalsFollowUnit && form.setValue('decimals', DEFAULT_DECIMALS[value])
            }
          />
          {initialRecord && unit !== initialRecord.stack.unit && (
            <Notice message={describeUnitChange(initialRecord, unit)} />
          )}
        </Card>
        <GapFields />
        <Card>
          <FormSegments
            name="decimals"
            label="Display decimals"
            segments={DECIMAL_SEGMENTS}
            onChange={() => setDecimalsFollowUnit(false)}
          />
          <FormField
            name="kFactor"
            label="RSS coverage factor k"
            suffix={`${MIN_K_FACTOR} to ${MAX_K_FACTOR}`}
            hint={kFactor === undefined ? undefined : `${formatCoverage(kFactor)}.`}
            isDecimal
          />
        </Card>
      </FormProvider>
    </FormScreen>
  );
}
