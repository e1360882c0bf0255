import type { Build, BuildMeasure, Part, Stack } from '../src/types/model';
import type { StackChanges, StackRepository } from '../src/types/repository';
import { compareText } from '../src/utils/text';

interface Tables {
  stacks: Stack[];
  parts: Part[];
  builds: Omit<Build, 'measures'>[];
  buildMeasures: BuildMeasure[];
}

export interface InMemoryStackRepository extends StackRepository {
  /** Always holds the current rows. */
  tables: Tables;
  /** Makes the next `saveChanges` or `deleteStack` reject and change nothing. */
  failNextWrite: () => void;
}

function hasRow(rows: { id: string }[], id: string) {
  return rows.some((row) => row.id === id);
}

function omitRows<Row extends { id: string }>(rows: Row[], ids: string[]) {
  return rows.filter(({ id }) => !ids.includes(id));
}

function upsertRows<Row extends { id: string }>(rows: Row[], savedRows: Row[]) {
  const retainedRows = rows.filter(({ id }) => !hasRow(savedRows, id));
  return [...retainedRows, ...savedRows.map((row) => ({ ...row }))];
}

/** Applies ON DELETE CASCADE: removes every row whose parent row is absent. */
function removeOrphans({ stacks, ...tables }: Tables): Tables {
  const parts = tables.parts.filter(({ stackId }) => hasRow(stacks, stackId));
  const builds = tables.builds.filter(({ stackId }) => hasRow(stacks, stackId));
  const buildMeasures = tables.buildMeasures.filter(
    ({ buildId, partId }) => hasRow(builds, buildId) && hasRow(parts, partId),
  );
  return { stacks, parts, builds, buildMeasures };
}

function applyChanges(tables: Tables, changes: StackChanges): Tables {
  const { savedBuilds } = changes;
  const { stacks, parts, builds, buildMeasures } = removeOrphans({
    stacks: tables.stacks,
    parts: omitRows(tables.parts, changes.deletedPartIds),
    builds: omitRows(tables.builds, changes.deletedBuildIds),
    buildMeasures: tables.buildMeasures.filter(({ buildId }) => !hasRow(savedBuilds, buildId)),
  });
  const changedTables = {
    stacks: upsertRows(stacks, [changes.stack]),
    parts: upsertRows(parts, changes.savedParts),
    builds: upsertRows(
      builds,
      savedBuilds.map(({ measures, ...buildRow }) => buildRow),
    ),
    buildMeasures: upsertRows(
      buildMeasures,
      savedBuilds.flatMap(({ measures }) => measures),
    ),
  };
  const countRows = (counted: Tables) => Object.values(counted).flat().length;
  if (countRows(removeOrphans(changedTables)) < countRows(changedTables)) {
    throw new Error('FOREIGN KEY constraint failed');
  }
  return changedTables;
}

export function createInMemoryStackRepository(): InMemoryStackRepository {
  const tables: Tables = { stacks: [], parts: [], builds: [], buildMeasures: [] };
  let shouldFailWrite = false;

  async function commitTables(createTables: () => Tables) {
    if (shouldFailWrite) {
      shouldFailWrite = false;
      throw new Error('Write failed, as requested by failNextWrite.');
    }
    Object.assign(tables, createTables());
  }

  return {
    tables,

    failNextWrite() {
      shouldFailWrite = true;
    },

    listStacks: async () =>
      [...tables.stacks]
        .sort(
          (first, second) =>
            compareText(second.updatedAt, first.updatedAt) || compareText(first.id, second.id),
        )
        .map((stack) => ({
          stack,
          parts: tables.parts
            .filter(({ stackId }) => stackId === stack.id)
            .sort((first, second) => first.position - second.position),
        })),

    listBuilds: async (stackId) =>
      tables.builds
        .filter((build) => build.stackId === stackId)
        .sort((first, second) => compareText(first.id, second.id))
        .map((build) => ({
          ...build,
          measures: tables.buildMeasures
            .filter(({ buildId }) => buildId === build.id)
            .sort((first, second) => compareText(first.partId, second.partId)),
        })),

    saveChanges: (changes) => commitTables(() => applyChanges(tables, changes)),

    deleteStack: (stackId) =>
      commitTables(() => removeOrphans({ ...tables, stacks: omitRows(tables.stacks, [stackId]) })),
  };
}
