import { createStore, type StoreApi } from 'zustand';

import type { EditContext, StackRecord } from '../../types/model';
import type { AppServices } from '../../types/services';
import {
  EMPTY_HISTORY,
  getNextEntry,
  type HistoryDirection,
  pushChange,
  traverseHistory,
} from '../../utils/undo-history';
import { formatTimestamp } from '../dates';
import { type Change, createEditActions, type EditActions } from './edit-actions';
import { createListActions, type ListActions } from './list-actions';
import { createStackPersistence, type StackPersistence } from './stack-persistence';
import { findRecord, type StackState } from './stack-state';

export interface StackActions
  extends EditActions, ListActions, Pick<StackPersistence, 'loadStacks' | 'loadRecord'> {
  /** Undoes or redoes one change. Resolves to false if there is none or the write fails. */
  restoreSnapshot: (stackId: string, direction: HistoryDirection) => Promise<boolean>;
  clearHistory: () => void;
  showToast: (message: string) => void;
  dismissToast: () => void;
}

export interface StackStore {
  state: StoreApi<StackState>;
  actions: StackActions;
}

export function createStackStore({
  repository,
  createId,
  getCurrentTime,
}: Pick<AppServices, 'repository' | 'createId' | 'getCurrentTime'>): StackStore {
  const state = createStore<StackState>(() => ({
    loadState: { status: 'loading' },
    stacks: [],
    history: EMPTY_HISTORY,
    toast: null,
  }));
  const { loadStacks, loadRecord, writeRecord } = createStackPersistence(state, repository);

  function getRecord(stackId: string): StackRecord | undefined {
    return findRecord(state.getState().stacks, stackId);
  }

  function createEditContext(): EditContext {
    return { createId, timestamp: formatTimestamp(getCurrentTime()) };
  }

  function showToast(message: string): void {
    state.setState({ toast: { message, tone: 'info' } });
  }

  async function commitChange(
    stackId: string,
    createChange: (record: StackRecord, context: EditContext) => Change | null,
  ): Promise<boolean> {
    // The Loop screen opens before the builds have loaded. The screen reports a failure to load them.
    if (!getRecord(stackId)) await loadRecord(stackId).catch(() => undefined);
    const record = getRecord(stackId);
    const context = createEditContext();
    const change = record && createChange(record, context);
    if (!change) return false;

    const { label, burstKey } = change;
    const burst = burstKey ? { key: burstKey, timeMs: getCurrentTime().getTime() } : undefined;
    state.setState(({ history }) => ({ history: pushChange(history, { record, label }, burst) }));
    const stack = { ...change.record.stack, updatedAt: context.timestamp };
    return writeRecord(stackId, { ...change.record, stack });
  }

  async function restoreSnapshot(stackId: string, direction: HistoryDirection): Promise<boolean> {
    const { history } = state.getState();
    const entry = getNextEntry(history, direction, stackId);
    const record = getRecord(stackId);
    if (!entry || !record) return false;

    state.setState({ history: traverseHistory(history, direction, { ...entry, record }) });
    const isSaved = await writeRecord(stackId, entry.record);
    if (isSaved) showToast(`${direction === 'undo' ? 'Undone' : 'Redone'}: ${entry.label}`);
    return isSaved;
  }

  return {
    state,
    actions: {
      ...createEditActions(commitChange),
      ...createListActions({ state, writeRecord, createEditContext }),
      loadStacks,
      loadRecord,
      restoreSnapshot,
      clearHistory: () => state.setState({ history: EMPTY_HISTORY }),
      showToast,
      dismissToast: () => state.setState({ toast: null }),
    },
  };
}
