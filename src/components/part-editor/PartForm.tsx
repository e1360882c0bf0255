import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useServices, useStackActions } from '../../services/services-context';
import type { Part, PartFields, StackRecord } from '../../types/model';
import { isBuildComplete } from '../../utils/builds';
import { formatCount, formatEntered } from '../../utils/format-number';
import { MAX_PART_COUNT } from '../../utils/limits';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { useFormExit, useSheetOpened } from '../ui/navigation-hooks';
import { useDeletionPrompt } from '../ui/use-deletion-prompt';
import { useExclusiveTask } from '../ui/use-exclusive-task';
import { IdentityFields, ProcessFields } from './BasicFields';
import { MoreFields } from './MoreFields';
import { SizeFields } from './SizeFields';
import { FillStep } from './fill/FillStep';
import type { Conversion, FillSource } from './fill/fill-types';
import { getPartFormValues, getSizeFormValues, NEW_PART_VALUES, partSchema } from './part-schema';

interface PartFormProps {
  record: StackRecord;
  /** Absent for a new part. */
  part?: Part;
  /** The id that Save writes to: that of `part`, or a new one. */
  partId: string;
  /** True if the sheet was already open, so that the name can take focus at once. */
  isFollowUp: boolean;
  onAddAnother: () => void;
}

function describeDeletion({ parts, builds }: StackRecord): string {
  if (builds.length === 0) return 'It will be removed from the loop.';
  const completeCount = builds.filter((build) => isBuildComplete(build, parts)).length;
  return `Its measured sizes will be deleted too. ${formatCount(completeCount, 'build')} will become incomplete.`;
}

export function PartForm({
  record,
  part,
  partId,
  isFollowUp,
  onAddAnother,
}: PartFormProps): ReactElement {
  const { stack } = record;
  const { createId } = useServices();
  const { deletePart, duplicatePart, savePart, showToast } = useStackActions();
  const confirmDeletion = useDeletionPrompt();
  const [minusFollowsPlus, setMinusFollowsPlus] = useState(!part);
  const [fillSource, setFillSource] = useState<FillSource | null>(null);
  const form = useForm({
    resolver: zodResolver(partSchema),
    defaultValues: part ? getPartFormValues(part, stack.decimals) : NEW_PART_VALUES,
    mode: 'onTouched',
  });
  const { setFocus, formState } = form;
  const { isDirty } = formState;
  const closeFillStep = (): void => setFillSource(null);
  const exitForm = useFormExit(isDirty, fillSource ? closeFillStep : undefined);
  const { isRunning, runTask } = useExclusiveTask();
  const hasRoomForAnother =
    record.parts.filter(({ id }) => id !== partId).length + 1 < MAX_PART_COUNT;

  useSheetOpened(() => !part && setFocus('name'));
  useEffect(() => {
    if (isFollowUp) setFocus('name');
  }, [isFollowUp, setFocus]);

  /** Validates and saves the form, and then runs `onSaved`. */
  function submitForm(onSaved: (fields: PartFields) => unknown): Promise<void> {
    return runTask(
      form.handleSubmit(async (fields) => {
        const isUnchanged = part !== undefined && !isDirty;
        if (isUnchanged || (await savePart(stack.id, partId, fields))) await onSaved(fields);
      }),
    );
  }

  function startNextPart({ name }: PartFields): void {
    showToast(`Added ${name}`);
    onAddAnother();
  }

  async function duplicateSavedPart({ name }: PartFields): Promise<void> {
    if (!(await duplicatePart(stack.id, partId, createId()))) return;
    showToast(`Added a copy of ${name}`);
    exitForm();
  }

  async function deleteAfterConfirmation({ name }: Part): Promise<void> {
    if (!(await confirmDeletion(name, describeDeletion(record)))) return;
    if (await deletePart(stack.id, partId)) exitForm();
  }

  function applyConversion({ size, basicSize }: Conversion): void {
    const texts = getSizeFormValues(size, stack.decimals);
    for (const name of ['nominal', 'plusTol', 'minusTol'] as const) {
      form.setValue(name, texts[name], { shouldDirty: true, shouldValidate: true });
    }
    form.setValue('basicSize', basicSize, { shouldDirty: true });
    setMinusFollowsPlus(false);
    closeFillStep();
  }

  if (fillSource) {
    const { basicSize, nominal } = form.getValues();
    return (
      <FillStep
        source={fillSource}
        stack={stack}
        basicSizeText={basicSize === null ? nominal : formatEntered(basicSize)}
        onSourceChange={setFillSource}
        onUse={applyConversion}
        onBack={closeFillStep}
      />
    );
  }

  return (
    <FormScreen
      title={part ? 'Edit part' : 'New part'}
      cancelAction={{ label: 'Cancel', disabled: isRunning, onPress: () => exitForm() }}
      submitAction={{
        label: 'Save',
        disabled: isRunning,
        onPress: () => submitForm(() => exitForm()),
      }}
      footer={
        !part &&
        hasRoomForAnother && (
          <Button
            icon="plus"
            label="Save and add another"
            disabled={isRunning}
            onPress={() => submitForm(startNextPart)}
          />
        )
      }
    >
      <FormProvider {...form}>
        <IdentityFields />
        <SizeFields
          stack={stack}
          minusFollowsPlus={minusFollowsPlus}
          onMinusEdited={() => setMinusFollowsPlus(false)}
          onFill={setFillSource}
        />
        <ProcessFields />
        <MoreFields
          onDuplicate={part && hasRoomForAnother ? () => submitForm(duplicateSavedPart) : undefined}
        />
      </FormProvider>
      {part && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label="Delete part"
          onPress={() => runTask(() => deleteAfterConfirmation(part))}
        />
      )}
    </FormScreen>
  );
}
