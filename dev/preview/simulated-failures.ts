import {
  CorruptDatabaseError,
  NewerDatabaseError,
} from '../../src/services/database/database-errors';
import { MIGRATIONS } from '../../src/services/database/migrations';
import type { StackRepository } from '../../src/types/repository';
import type { AppServices } from '../../src/types/services';

function rejectWrite(): Promise<never> {
  return Promise.reject(new Error('database or disk is full'));
}

function throwRenderError(): never {
  throw new Error('Simulated render error in DateField.');
}

/** Only the first attempt fails, so that Retry succeeds. */
function failFirstOpen(repository: StackRepository, error: Error): StackRepository {
  let attemptCount = 0;
  return {
    ...repository,
    listStacks: () => (attemptCount++ === 0 ? Promise.reject(error) : repository.listStacks()),
  };
}

const OPEN_ERRORS: Record<string, Error> = {
  unavailable: new Error('unable to open database file'),
  corrupt: new CorruptDatabaseError('database disk image is malformed'),
  newer: new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length),
};

/**
 * Returns `services` with one failure: 'write' rejects every write, 'render' throws from the build
 * form's date field, and a key of `OPEN_ERRORS` rejects the first attempt to open the database.
 */
export function addFailure(services: AppServices, failure: string | null): AppServices {
  const { repository } = services;
  if (failure === null) return services;
  if (failure === 'render') return { ...services, DateField: throwRenderError };
  if (failure === 'write') {
    return {
      ...services,
      repository: { ...repository, saveChanges: rejectWrite, deleteStack: rejectWrite },
    };
  }
  const error = OPEN_ERRORS[failure];
  if (!error) {
    const names = ['write', 'render', ...Object.keys(OPEN_ERRORS)].join(', ');
    throw new Error(`URL parameter failure must be one of ${names}; received "${failure}".`);
  }
  return { ...services, repository: failFirstOpen(repository, error) };
}

/** Returns a repository that waits `delayMs` before it opens its database. */
export function addOpenDelay(repository: StackRepository, delayMs: number): StackRepository {
  if (delayMs === 0) return repository;
  return {
    ...repository,
    async listStacks() {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return repository.listStacks();
    },
  };
}
