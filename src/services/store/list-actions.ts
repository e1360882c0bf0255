import type { StoreApi } from 'zustand';

import type { EditContext, PartFields, StackFields } from '../../types/model';
import { MAX_STACK_NAME_LENGTH } from '../../utils/limits';
import { createRecord } from '../../utils/record-edits';
import { getCopyName } from '../../utils/text';
import type { StackPersistence } from './stack-persistence';
import { findEntry, type StackState } from './stack-state';

/** Actions that add or remove whole stacks. They have no undo, and resolve to false on failure. */
export interface ListActions {
  /** The caller supplies `stackId`, so a form's retry cannot create a second stack. */
  createStack: (stackId: string, fields: StackFields, parts?: PartFields[]) => Promise<boolean>;
  /** Copies the stack and its parts, without its builds. */
  duplicateStack: (sourceStackId: string, copyStackId: string) => Promise<boolean>;
  deleteStack: (stackId: string) => Promise<boolean>;
}

interface ListActionDependencies extends Pick<StackPersistence, 'writeRecord'> {
  state: StoreApi<StackState>;
  createEditContext: () => EditContext;
}

export function createListActions({
  state,
  writeRecord,
  createEditContext,
}: ListActionDependencies): ListActions {
  const createStack: ListActions['createStack'] = (stackId, fields, parts = []) =>
    writeRecord(stackId, createRecord(stackId, fields, parts, createEditContext()));

  return {
    createStack,

    async duplicateStack(sourceStackId, copyStackId) {
      const { stacks } = state.getState();
      const source = findEntry(stacks, sourceStackId);
      if (!source) return false;
      const existingNames = stacks.map(({ stack }) => stack.name);
      const name = getCopyName(source.stack.name, existingNames, MAX_STACK_NAME_LENGTH);
      return createStack(copyStackId, { ...source.stack, name }, source.parts);
    },

    deleteStack: (stackId) => writeRecord(stackId, null),
  };
}
