import type {
  BuildFields,
  EditContext,
  Part,
  PartFields,
  StackFields,
  StackRecord,
  StackSummary,
  ToleranceSide,
} from '../../types/model';
import { MAX_PART_NAME_LENGTH } from '../../utils/limits';
import { stepTolerance } from '../../utils/part-size';
import {
  patchPart,
  removeBuild,
  removePart,
  replaceParts,
  repositionPart,
  upsertBuild,
  upsertPart,
} from '../../utils/record-edits';
import { getCopyName } from '../../utils/text';

export interface Change {
  record: StackRecord;
  /** Names the change in the undo toast. */
  label: string;
  /** Consecutive changes with the same key are undone together. */
  burstKey?: string;
}

type CommitChange = (
  stackId: string,
  createChange: (record: StackRecord, context: EditContext) => Change | null,
) => Promise<boolean>;

/**
 * Undoable changes to one stack. Each resolves to true once it is
 * saved. The save actions insert or update by the caller's id, so a retry creates no duplicate.
 */
export interface EditActions {
  updateStack: (stackId: string, fields: StackFields) => Promise<boolean>;
  /** Writes the reviewed result of an allocation or a suggestion. */
  applyOutcome: (outcome: StackSummary, label: string) => Promise<boolean>;
  savePart: (stackId: string, partId: string, fields: PartFields) => Promise<boolean>;
  /** Inserts the copy after the part. `edits` apply to the copy only. */
  duplicatePart: (
    stackId: string,
    partId: string,
    copyPartId: string,
    edits?: PartFields,
  ) => Promise<boolean>;
  deletePart: (stackId: string, partId: string) => Promise<boolean>;
  /** `offset` is −1 to move the part up, and 1 to move it down. */
  movePart: (stackId: string, partId: string, offset: number) => Promise<boolean>;
  toggleLock: (stackId: string, partId: string) => Promise<boolean>;
  /** `step` is negative to tighten. Resolves to false if the tolerance is already at its bound. */
  stepPart: (
    stackId: string,
    partId: string,
    side: ToleranceSide,
    step: number,
  ) => Promise<boolean>;
  saveBuild: (stackId: string, buildId: string, fields: BuildFields) => Promise<boolean>;
  deleteBuild: (stackId: string, buildId: string) => Promise<boolean>;
}

function getSaveVerb(rows: { id: string }[], id: string): string {
  return rows.some((row) => row.id === id) ? 'Edit' : 'Add';
}

export function createEditActions(commitChange: CommitChange): EditActions {
  function commitPartChange(
    stackId: string,
    partId: string,
    createChange: (record: StackRecord, part: Part) => Change | null,
  ): Promise<boolean> {
    return commitChange(stackId, (record) => {
      const part = record.parts.find(({ id }) => id === partId);
      return part ? createChange(record, part) : null;
    });
  }

  return {
    updateStack: (stackId, fields) =>
      commitChange(stackId, (record) => ({
        record: { ...record, stack: { ...record.stack, ...fields } },
        label: 'Edit stack',
      })),

    applyOutcome: ({ stack, parts }, label) =>
      commitChange(stack.id, (record) => ({
        record: replaceParts({ ...record, stack }, parts),
        label,
      })),

    savePart: (stackId, partId, fields) =>
      commitChange(stackId, (record) => ({
        record: upsertPart(record, partId, fields),
        label: `${getSaveVerb(record.parts, partId)} ${fields.name}`,
      })),

    duplicatePart: (stackId, partId, copyPartId, edits) =>
      commitPartChange(stackId, partId, (record, part) => {
        const existingNames = record.parts.map(({ name }) => name);
        const fields = edits ?? part;
        const name = existingNames.includes(fields.name)
          ? getCopyName(fields.name, existingNames, MAX_PART_NAME_LENGTH)
          : fields.name;
        return {
          record: upsertPart(record, copyPartId, { ...fields, name }, part.position + 1),
          label: `Duplicate ${part.name}`,
        };
      }),

    deletePart: (stackId, partId) =>
      commitPartChange(stackId, partId, (record, part) => ({
        record: removePart(record, partId),
        label: `Delete ${part.name}`,
      })),

    movePart: (stackId, partId, offset) =>
      commitPartChange(stackId, partId, (record, part) => {
        const position = part.position + offset;
        if (position < 0 || position >= record.parts.length) return null;
        return {
          record: repositionPart(record, part, position),
          label: `Move ${part.name}`,
          burstKey: `move ${partId}`,
        };
      }),

    toggleLock: (stackId, partId) =>
      commitPartChange(stackId, partId, (record, part) => ({
        record: patchPart(record, partId, { locked: !part.locked }),
        label: `${part.locked ? 'Unlock' : 'Lock'} ${part.name}`,
      })),

    stepPart: (stackId, partId, side, step) =>
      commitPartChange(stackId, partId, (record, part) => {
        const tolerance = stepTolerance(part[side], step);
        if (tolerance === part[side]) return null;
        return {
          record: patchPart(record, partId, { [side]: tolerance }),
          label: `Change ${part.name} ${side === 'plusTol' ? 'plus' : 'minus'} tolerance`,
          burstKey: `${side} ${partId}`,
        };
      }),

    saveBuild: (stackId, buildId, fields) =>
      commitChange(stackId, (record, context) => ({
        record: upsertBuild(record, buildId, fields, context),
        label: `${getSaveVerb(record.builds, buildId)} ${fields.label}`,
      })),

    deleteBuild: (stackId, buildId) =>
      commitChange(stackId, (record) => {
        const build = record.builds.find(({ id }) => id === buildId);
        if (!build) return null;
        return { record: removeBuild(record, buildId), label: `Delete ${build.label}` };
      }),
  };
}
