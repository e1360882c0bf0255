import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { toCalendarDate } from '../../services/dates';
import { useServices, useStackActions } from '../../services/services-context';
import type { Build, BuildFields, StackRecord } from '../../types/model';
import type { Confirmation } from '../../types/services';
import { evaluateMeasures } from '../../utils/builds';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { FieldPair, FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { Caption } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { useFormExit } from '../ui/navigation-hooks';
import { useDeletionPrompt } from '../ui/use-deletion-prompt';
import { useExclusiveTask } from '../ui/use-exclusive-task';
import { LiveGap } from './LiveGap';
import { MeasureRow } from './MeasureRow';
import {
  type BuildFormValues,
  createBuildSchema,
  getBuildFormValues,
  getSizeKey,
} from './build-schema';
import { BUILD_DELETION_WARNING, NO_PARTS_MESSAGE } from './build-text';

interface BuildFormProps {
  record: StackRecord;
  /** Absent for a new build. */
  build: Build | undefined;
}

const ALL_NOMINAL_CONFIRMATION: Confirmation = {
  title: 'Every size is still at nominal',
  message: 'Save this build only if these are the sizes that you measured.',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Keep editing',
  isDestructive: false,
};

function MeasuredAtField(): ReactElement {
  const { DateField } = useServices();
  const { field, fieldState } = useController<BuildFormValues, 'measuredAt'>({
    name: 'measuredAt',
  });
  return (
    <View style={layoutStyles.compactColumn}>
      <Caption>Date</Caption>
      <DateField label="Date" value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

export function BuildForm({ record, build }: BuildFormProps): ReactElement {
  const { stack, parts } = record;
  const { createId, getCurrentTime, requestConfirmation } = useServices();
  const { deleteBuild, saveBuild } = useStackActions();
  const confirmDeletion = useDeletionPrompt();
  const [buildId] = useState(() => build?.id ?? createId());
  const [defaultValues] = useState(() =>
    getBuildFormValues(record, build, toCalendarDate(getCurrentTime())),
  );
  const resolver = useMemo(() => zodResolver(createBuildSchema(parts, build)), [parts, build]);
  const form = useForm({ resolver, defaultValues, mode: 'onTouched' });
  const { isDirty, submitCount } = form.formState;
  const exitForm = useFormExit(isDirty);
  const { isRunning, runTask } = useExclusiveTask();
  const [firstPart] = parts;

  async function saveAfterChecks(fields: BuildFields): Promise<void> {
    // An earlier attempt may have been saved after its timeout, so only a first one can be skipped.
    if (build && !isDirty && submitCount === 0 && !build.hasDeletedPart) return exitForm();
    const isAllNominal =
      evaluateMeasures(stack, parts, fields.measures).atNominalCount === parts.length;
    if (isAllNominal && !(await requestConfirmation(ALL_NOMINAL_CONFIRMATION))) return;
    if (await saveBuild(stack.id, buildId, fields)) exitForm();
  }

  async function deleteAfterConfirmation({ label }: Build): Promise<void> {
    if (!(await confirmDeletion(label, BUILD_DELETION_WARNING))) return;
    if (await deleteBuild(stack.id, buildId)) exitForm();
  }

  return (
    <FormScreen
      title={build ? 'Edit build' : 'New build'}
      cancelAction={{ label: 'Cancel', disabled: isRunning, onPress: () => exitForm() }}
      submitAction={{
        label: 'Save',
        disabled: isRunning || !firstPart,
        onPress: () => runTask(form.handleSubmit(saveAfterChecks)),
      }}
      pinnedContent={
        firstPart && <LiveGap stack={stack} parts={parts} build={build} control={form.control} />
      }
    >
      {build?.hasDeletedPart && (
        <Notice
          message={
            firstPart
              ? 'A part that this build measured was deleted. Check the sizes and save to count it again.'
              : NO_PARTS_MESSAGE
          }
        />
      )}
      <FormProvider {...form}>
        <Card>
          <FieldPair>
            <FormField
              name="label"
              nextName={firstPart && `sizes.${getSizeKey(firstPart)}`}
              label="Label"
              selectsOnFocus
            />
            <MeasuredAtField />
          </FieldPair>
        </Card>
        <View>
          {parts.map((part, index) => (
            <MeasureRow
              key={part.id}
              part={part}
              nextPart={parts[index + 1]}
              decimals={stack.decimals}
            />
          ))}
        </View>
      </FormProvider>
      {build && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label="Delete build"
          onPress={() => runTask(() => deleteAfterConfirmation(build))}
        />
      )}
    </FormScreen>
  );
}
