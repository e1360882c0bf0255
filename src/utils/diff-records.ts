import type { StackRecord } from '../types/model';
import type { StackChanges } from '../types/repository';

function listChangedRows<Row>(savedRows: Row[], rows: Row[]): Row[] {
  const unchangedRows = new Set(savedRows);
  return rows.filter((row) => !unchangedRows.has(row));
}

function listDeletedIds(savedRows: { id: string }[], rows: { id: string }[]): string[] {
  const retainedIds = new Set(rows.map(({ id }) => id));
  return savedRows.map(({ id }) => id).filter((id) => !retainedIds.has(id));
}

/** Returns the rows that turn `saved`, undefined for a new stack, into `record`. */
export function diffRecords(saved: StackRecord | undefined, record: StackRecord): StackChanges {
  const { parts = [], builds = [] } = saved ?? {};
  return {
    stack: record.stack,
    savedParts: listChangedRows(parts, record.parts),
    deletedPartIds: listDeletedIds(parts, record.parts),
    savedBuilds: listChangedRows(builds, record.builds),
    deletedBuildIds: listDeletedIds(builds, record.builds),
  };
}
