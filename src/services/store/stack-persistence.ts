import type { StoreApi } from 'zustand';

import type { StackRecord } from '../../types/model';
import type { StackRepository } from '../../types/repository';
import { diffRecords } from '../../utils/diff-records';
import { EMPTY_HISTORY } from '../../utils/undo-history';
import {
  findEntry,
  findRecord,
  replaceEntry,
  type StackEntry,
  type StackState,
  type Toast,
} from './stack-state';
import { applyTimeout } from './timeout';
import { createWriteQueue } from './write-queue';

export interface StackPersistence {
  loadStacks: () => Promise<void>;
  /** Loads the stack's builds once. Rejects if they cannot be read. */
  loadRecord: (stackId: string) => Promise<void>;
  /** Shows `record` at once, then saves it. Null deletes the stack. Resolves to false on failure. */
  writeRecord: (stackId: string, record: StackRecord | null) => Promise<boolean>;
}

/** The first load also checks and migrates the whole database, so it gets longer than a write. */
const LOAD_TIMEOUT_MS = 30_000;

const FAILURE_MESSAGE = 'Couldn’t save. The stack is as it was last saved. Try again.';
const TIMEOUT_MESSAGE =
  'Couldn’t save: storage is not responding. The stack is as it was last saved. Try again.';
const LATE_SUCCESS_MESSAGE = 'Storage caught up, and the delayed change was saved.';

/** Keeps `state.stacks` and the repository equal. */
export function createStackPersistence(
  state: StoreApi<StackState>,
  repository: StackRepository,
): StackPersistence {
  /** The repository's content. It can be restored even while the database is unavailable. */
  let savedStacks: StackEntry[] = [];
  const pendingLoads = new Map<string, Promise<void>>();

  function restoreSavedStacks(toast: Toast): void {
    state.setState({ stacks: savedStacks, history: EMPTY_HISTORY, toast });
  }

  const enqueueWrite = createWriteQueue({
    onFailure: (isTimeout) =>
      restoreSavedStacks({ message: isTimeout ? TIMEOUT_MESSAGE : FAILURE_MESSAGE, tone: 'error' }),
    onLateSuccess: () => restoreSavedStacks({ message: LATE_SUCCESS_MESSAGE, tone: 'info' }),
  });

  async function loadStacks(): Promise<void> {
    state.setState({ loadState: { status: 'loading' } });
    try {
      savedStacks = await applyTimeout(repository.listStacks(), LOAD_TIMEOUT_MS);
      state.setState({ stacks: savedStacks, loadState: { status: 'ready' } });
    } catch (error) {
      state.setState({ loadState: { status: 'failed', error } });
    }
  }

  async function readBuilds(stackId: string): Promise<void> {
    const summary = findEntry(state.getState().stacks, stackId);
    if (!summary || 'builds' in summary) return;
    const record = { ...summary, builds: await applyTimeout(repository.listBuilds(stackId)) };
    // Matching by identity skips a stack that was deleted during the query.
    const attachBuilds = (entry: StackEntry): StackEntry => (entry === summary ? record : entry);
    savedStacks = savedStacks.map(attachBuilds);
    state.setState(({ stacks }) => ({ stacks: stacks.map(attachBuilds) }));
  }

  /** Callers share one query, so edits that wait for it resume in the order that they were made. */
  function loadRecord(stackId: string): Promise<void> {
    const load =
      pendingLoads.get(stackId) ?? readBuilds(stackId).finally(() => pendingLoads.delete(stackId));
    pendingLoads.set(stackId, load);
    return load;
  }

  function writeRecord(stackId: string, record: StackRecord | null): Promise<boolean> {
    state.setState(({ stacks }) => ({ stacks: replaceEntry(stacks, stackId, record) }));
    return enqueueWrite(stackId, async () => {
      if (record === null) await repository.deleteStack(stackId);
      else await repository.saveChanges(diffRecords(findRecord(savedStacks, stackId), record));
      savedStacks = replaceEntry(savedStacks, stackId, record);
    });
  }

  return { loadStacks, loadRecord, writeRecord };
}
