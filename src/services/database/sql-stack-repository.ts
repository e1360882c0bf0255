import type { Build, BuildMeasure, Part, Stack, StackSummary } from '../../types/model';
import type {
  SqlConnection,
  SqlValue,
  StackChanges,
  StackRepository,
} from '../../types/repository';
import { createDatabase } from './database';

type PartRow = Omit<Part, 'locked'> & { locked: number };
type BuildRow = Omit<Build, 'hasDeletedPart' | 'measures'> & { hasDeletedPart: number };

interface Table<Row> {
  name: string;
  columns: (keyof Row & string)[];
}

// prettier-ignore
const STACKS: Table<Stack> = {
  name: 'stacks',
  columns: ['id', 'name', 'unit', 'decimals', 'gapMin', 'gapMax', 'kFactor', 'createdAt', 'updatedAt'],
};
// prettier-ignore
const PARTS: Table<Part> = {
  name: 'parts',
  columns: [
    'id', 'stackId', 'position', 'name', 'direction', 'nominal', 'plusTol', 'minusTol',
    'distribution', 'locked', 'sensitivity', 'note', 'basicSize',
  ],
};
const BUILDS: Table<Omit<Build, 'measures'>> = {
  name: 'builds',
  columns: ['id', 'stackId', 'label', 'measuredAt', 'gap', 'hasDeletedPart', 'createdAt'],
};
const BUILD_MEASURES: Table<BuildMeasure> = {
  name: 'buildMeasures',
  columns: ['id', 'buildId', 'partId', 'value'],
};

function createPlaceholders(values: unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Uses ON CONFLICT, because INSERT OR REPLACE deletes the row and cascades to its children. */
async function upsertRows<Row extends Record<keyof Row, SqlValue | boolean>>(
  connection: SqlConnection,
  { name, columns }: Table<Row>,
  rows: NoInfer<Row>[],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await connection.runAsync(
    `INSERT INTO ${name} (${columns.join(', ')})
     VALUES ${rows.map(() => createPlaceholders(columns)).join(', ')}
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    rows.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
  );
}

async function deleteRows<Row>(
  connection: SqlConnection,
  table: Table<Row>,
  column: keyof Row & string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await connection.runAsync(
    `DELETE FROM ${table.name} WHERE ${column} IN ${createPlaceholders(ids)}`,
    ids,
  );
}

async function selectStacks(connection: SqlConnection): Promise<StackSummary[]> {
  const stacks = await connection.getAllAsync<Stack>(
    'SELECT * FROM stacks ORDER BY updatedAt DESC, id',
    [],
  );
  const partRows = await connection.getAllAsync<PartRow>(
    'SELECT * FROM parts ORDER BY stackId, position',
    [],
  );
  const summariesById = new Map<string, StackSummary>(
    stacks.map((stack) => [stack.id, { stack, parts: [] }]),
  );
  for (const row of partRows) {
    summariesById.get(row.stackId)?.parts.push({ ...row, locked: row.locked === 1 });
  }
  return [...summariesById.values()];
}

async function selectBuilds(connection: SqlConnection, stackId: string): Promise<Build[]> {
  const buildRows = await connection.getAllAsync<BuildRow>(
    'SELECT * FROM builds WHERE stackId = ? ORDER BY id',
    [stackId],
  );
  const measures = await connection.getAllAsync<BuildMeasure>(
    `SELECT * FROM buildMeasures
     WHERE buildId IN (SELECT id FROM builds WHERE stackId = ?)
     ORDER BY partId`,
    [stackId],
  );
  return buildRows.map((row) => ({
    ...row,
    hasDeletedPart: row.hasDeletedPart === 1,
    measures: measures.filter(({ buildId }) => buildId === row.id),
  }));
}

async function writeChanges(connection: SqlConnection, changes: StackChanges): Promise<void> {
  const savedBuildIds = changes.savedBuilds.map(({ id }) => id);
  const savedMeasures = changes.savedBuilds.flatMap(({ measures }) => measures);
  await deleteRows(connection, BUILDS, 'id', changes.deletedBuildIds);
  await deleteRows(connection, PARTS, 'id', changes.deletedPartIds);
  await deleteRows(connection, BUILD_MEASURES, 'buildId', savedBuildIds);
  await upsertRows(connection, STACKS, [changes.stack]);
  await upsertRows(connection, PARTS, changes.savedParts);
  await upsertRows(connection, BUILDS, changes.savedBuilds);
  await upsertRows(connection, BUILD_MEASURES, savedMeasures);
}

export function createSqlStackRepository(
  openConnection: () => Promise<SqlConnection>,
): StackRepository {
  const { runQuery, runTransaction } = createDatabase(openConnection);
  return {
    listStacks: () => runQuery(selectStacks),
    listBuilds: (stackId) => runQuery((connection) => selectBuilds(connection, stackId)),
    saveChanges: (changes) => runTransaction((connection) => writeChanges(connection, changes)),
    deleteStack: (stackId) =>
      runTransaction((connection) => deleteRows(connection, STACKS, 'id', [stackId])),
  };
}
