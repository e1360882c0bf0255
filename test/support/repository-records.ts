import type { StackRecord } from '../../src/types/model';
import type { StackRepository } from '../../src/types/repository';
import { diffRecords } from '../../src/utils/diff-records';

export async function insertRecords(repository: StackRepository, records: StackRecord[]) {
  for (const record of records) await repository.saveChanges(diffRecords(undefined, record));
}

/** Returns everything that `repository` stores, in the order of `listStacks`. */
export async function readRecords(repository: StackRepository): Promise<StackRecord[]> {
  const summaries = await repository.listStacks();
  return Promise.all(
    summaries.map(async (summary) => ({
      ...summary,
      builds: await repository.listBuilds(summary.stack.id),
    })),
  );
}
