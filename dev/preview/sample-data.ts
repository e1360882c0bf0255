import type { StackRepository } from '../../src/types/repository';
import { diffRecords } from '../../src/utils/diff-records';
import { createSampleStacks } from './sample-stacks';

/** Returns a repository that stores the sample called `sampleName` if its database is empty. */
export function addSampleData(
  repository: StackRepository,
  sampleName: string | null,
): StackRepository {
  if (sampleName === null) return repository;
  return {
    ...repository,
    async listStacks() {
      const stacks = await repository.listStacks();
      if (stacks.length > 0) return stacks;
      for (const record of createSampleStacks(sampleName))
        await repository.saveChanges(diffRecords(undefined, record));
      return repository.listStacks();
    },
  };
}
