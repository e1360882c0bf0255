import type { StackRecord, StackSummary } from '../../types/model';
import { compareText } from '../../utils/text';
import type { UndoHistory } from '../../utils/undo-history';

/** An entry becomes a `StackRecord` when its stack is first opened and its builds are loaded. */
export type StackEntry = StackSummary | StackRecord;

type LoadState = { status: 'loading' } | { status: 'ready' } | { status: 'failed'; error: unknown };

export interface Toast {
  message: string;
  tone: 'info' | 'error';
}

export interface StackState {
  loadState: LoadState;
  /** Includes edits that are still being written. Most recently changed first. */
  stacks: StackEntry[];
  history: UndoHistory;
  toast: Toast | null;
}

export function findEntry(stacks: StackEntry[], stackId: string): StackEntry | undefined {
  return stacks.find(({ stack }) => stack.id === stackId);
}

/** Returns undefined if the stack does not exist or its builds are not loaded. */
export function findRecord(stacks: StackEntry[], stackId: string): StackRecord | undefined {
  const entry = findEntry(stacks, stackId);
  return entry && 'builds' in entry ? entry : undefined;
}

/** Replaces or inserts the entry with `stackId`, in the repository's order. Null removes it. */
export function replaceEntry(
  stacks: StackEntry[],
  stackId: string,
  entry: StackEntry | null,
): StackEntry[] {
  const entries = stacks.filter(({ stack }) => stack.id !== stackId);
  if (entry === null) return entries;
  const successorIndex = entries.findIndex(
    ({ stack }) =>
      (compareText(stack.updatedAt, entry.stack.updatedAt) || compareText(stackId, stack.id)) < 0,
  );
  entries.splice(successorIndex === -1 ? entries.length : successorIndex, 0, entry);
  return entries;
}
