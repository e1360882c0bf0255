import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useServices, useStackActions } from '../../services/services-context';
import type { Part, PartFields, StackRecord } from '../../types/model';
import { MAX_PART_COUNT } from '../../utils/limits';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { useCloseScreen, useFormExit, useSheetOpened } from '../ui/navigation-hooks';
import { useDeletionPrompt } from '../ui/use-deletion-prompt';
import { useExclusiveTask } from '../ui/use-exclusive-task';
import { IdentityFields, ProcessFields } from './BasicFields';
import { MoreFields } from './MoreFields';
import { SizeFields } from './SizeFields';
import { getPartFormValues, NEW_PART_VALUES, partSchema } from './part-schema';
import { describeAffectedBuilds, describeDeletion } from './part-text';
import { useFillStep } from './use-fill-step';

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
  const form = useForm({
    resolver: zodResolver(partSchema),
    defaultValues: part ? getPartFormValues(part, stack.decimals) : NEW_PART_VALUES,
    mode: 'onTouched',
  });
  const { setFocus, formState } = form;
  const { isDirty, submitCount } = formState;
  const detachMinus = (): void => setMinusFollowsPlus(false);
  const { fillStep, openFillStep, closeFillStep, hasJustClosed } = useFillStep(
    stack,
    form,
    detachMinus,
  );
  const exitForm = useFormExit(isDirty, fillStep ? closeFillStep : undefined);
  const closeAfterAsking = useCloseScreen();
  const { isRunning, runTask } = useExclusiveTask();
  const canAddPart = record.parts.filter(({ id }) => id !== partId).length + 1 < MAX_PART_COUNT;
  const isBlankFollowUp = isFollowUp && !isDirty;
  const affectedBuildsText = describeAffectedBuilds(record, 'became');

  useSheetOpened(() => !part && setFocus('name'));
  useEffect(() => {
    if (isFollowUp) setFocus('name');
  }, [isFollowUp, setFocus]);

  function submitForm(onValid: (fields: PartFields) => Promise<void>): Promise<void> {
    return runTask(form.handleSubmit(onValid));
  }

  function showAddedToast(name: string): void {
    showToast(`Added ${name}. ${affectedBuildsText}`.trim());
  }

  async function saveAndClose(fields: PartFields): Promise<void> {
    // An earlier attempt may have been saved after its timeout, so only a first one can be skipped.
    const isUnchanged = part !== undefined && !isDirty && submitCount === 0;
    if (!isUnchanged && !(await savePart(stack.id, partId, fields))) return;
    if (!part && affectedBuildsText !== '') showAddedToast(fields.name);
    exitForm();
  }

  async function saveAndContinue(fields: PartFields): Promise<void> {
    if (!(await savePart(stack.id, partId, fields))) return;
    showAddedToast(fields.name);
    onAddAnother();
  }

  async function saveAsCopy(fields: PartFields): Promise<void> {
    if (!(await duplicatePart(stack.id, partId, createId(), fields))) return;
    showAddedToast(`a copy of ${part?.name}${isDirty ? ', with your changes' : ''}`);
    exitForm();
  }

  async function deleteAfterConfirmation({ name }: Part): Promise<void> {
    if (!(await confirmDeletion(name, describeDeletion(record, partId)))) return;
    if (await deletePart(stack.id, partId)) exitForm();
  }

  if (fillStep) return fillStep;
  return (
    <FormScreen
      title={part ? 'Edit part' : 'New part'}
      cancelAction={{
        label: 'Cancel',
        disabled: isRunning,
        onPress: () => (hasJustClosed() ? closeAfterAsking() : exitForm()),
      }}
      submitAction={
        isBlankFollowUp
          ? { label: 'Done', onPress: () => exitForm() }
          : { label: 'Save', disabled: isRunning, onPress: () => submitForm(saveAndClose) }
      }
      footer={
        !part &&
        canAddPart && (
          <Button
            icon="plus"
            label="Save and add another"
            disabled={isRunning || isBlankFollowUp}
            onPress={() => submitForm(saveAndContinue)}
          />
        )
      }
    >
      <FormProvider {...form}>
        <IdentityFields />
        <SizeFields
          stack={stack}
          minusFollowsPlus={minusFollowsPlus}
          onMinusEdited={detachMinus}
          onFill={openFillStep}
        />
        <ProcessFields />
        <MoreFields onDuplicate={part && canAddPart ? () => submitForm(saveAsCopy) : undefined} />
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
