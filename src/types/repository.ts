import type { Build, Part, Stack, StackSummary } from './model';

/** The rows that one transaction writes. A saved row is inserted or updated by its id. */
export interface StackChanges {
  stack: Stack;
  savedParts: Part[];
  deletedPartIds: string[];
  /** Each build's `measures` replace its stored measures. */
  savedBuilds: Build[];
  deletedBuildIds: string[];
}

/** Operations run in call order. A write that rejects has changed nothing. */
export interface StackRepository {
  /** Ordered by `updatedAt` descending, then by `id`. */
  listStacks: () => Promise<StackSummary[]>;
  listBuilds: (stackId: string) => Promise<Build[]>;
  saveChanges: (changes: StackChanges) => Promise<void>;
  /** Cascades to the stack's parts, builds and measures. */
  deleteStack: (stackId: string) => Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(source: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}
