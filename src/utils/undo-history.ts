import type { StackRecord } from '../types/model';

export interface HistoryEntry {
  /** The snapshot to write back. */
  record: StackRecord;
  /** Names the change to the user, such as "Delete Spacer". */
  label: string;
}

export interface UndoHistory {
  undo: HistoryEntry[];
  redo: HistoryEntry[];
  /** Identifies the last change, if a later one may join its entry. */
  burst?: Burst;
}

export interface Burst {
  key: string;
  timeMs: number;
}

export type HistoryDirection = 'undo' | 'redo';

export const EMPTY_HISTORY: UndoHistory = { undo: [], redo: [] };

/** Changes with one burst key that follow each other within this interval are one change. */
export const BURST_INTERVAL_MS = 1000;

/** Records a change. `entry` holds the snapshot from before it. */
export function pushChange(history: UndoHistory, entry: HistoryEntry, burst?: Burst): UndoHistory {
  const continuesBurst =
    burst !== undefined &&
    burst.key === history.burst?.key &&
    burst.timeMs - history.burst.timeMs <= BURST_INTERVAL_MS;
  const stackEntries = history.undo.filter(
    ({ record }) => record.stack.id === entry.record.stack.id,
  );
  return { undo: continuesBurst ? stackEntries : [...stackEntries, entry], redo: [], burst };
}

/** Removes the last entry in `direction`, and adds `replacement` to the opposite direction. */
export function traverseHistory(
  { undo, redo }: UndoHistory,
  direction: HistoryDirection,
  replacement: HistoryEntry,
): UndoHistory {
  return direction === 'undo'
    ? { undo: undo.slice(0, -1), redo: [...redo, replacement] }
    : { undo: [...undo, replacement], redo: redo.slice(0, -1) };
}

/** Returns the entry that `direction` would restore to the stack with `stackId`, if any. */
export function getNextEntry(
  history: UndoHistory,
  direction: HistoryDirection,
  stackId: string,
): HistoryEntry | undefined {
  const entry = history[direction].at(-1);
  return entry?.record.stack.id === stackId ? entry : undefined;
}
