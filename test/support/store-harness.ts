import { createSqlStackRepository } from '../../src/services/database/sql-stack-repository';
import { createStackStore } from '../../src/services/store/stack-store';
import type { StackRecord } from '../../src/types/model';
import { createIdGenerator, createStackRecord, TIMESTAMP } from './factories';
import { insertRecords, readRecords } from './repository-records';
import { createSqliteFile } from './sqlite-file';

export type StoreHarness = Awaited<ReturnType<typeof createStoreHarness>>;

/** Starts a store on real SQL, with `records` saved and loaded, and a clock that a test advances. */
export async function createStoreHarness(records: StackRecord[] = [createStackRecord()]) {
  const file = await createSqliteFile();
  const repository = createSqlStackRepository(file.openConnection);
  await insertRecords(repository, records);

  let timeMs = Date.parse(TIMESTAMP) + 60_000;
  const { state, actions } = createStackStore({
    repository,
    createId: createIdGenerator(),
    getCurrentTime: () => new Date(timeMs),
  });
  await actions.loadStacks();
  for (const { stack } of records) await actions.loadRecord(stack.id);

  return {
    file,
    state,
    actions,
    getStacks: () => state.getState().stacks as StackRecord[],
    getToast: () => state.getState().toast,
    readStoredRecords: () => readRecords(repository),
    /** Reads on a new connection. The store must not write afterwards: its connection is closed. */
    readRecordsAfterRestart: () => readRecords(createSqlStackRepository(file.openConnection)),
    advanceClock(durationMs: number) {
      timeMs += durationMs;
    },
    /** Fails the statement at `statementIndex`, counted from now, once. */
    failStatement(statementIndex = 0) {
      let statementCount = 0;
      file.setStatementHook(() => {
        if (statementCount++ === statementIndex) throw new Error('disk I/O error');
      });
    },
  };
}
