import {
  CorruptDatabaseError,
  NewerDatabaseError,
} from '../../src/services/database/database-errors';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { createSqlStackRepository } from '../../src/services/database/sql-stack-repository';
import { createStackRecord } from '../support/factories';
import { readFixture } from '../support/reference-data';
import { insertRecords } from '../support/repository-records';
import { createSqliteFile } from '../support/sqlite-file';
import { createStoreHarness } from '../support/store-harness';

// From the SQLite file format.
const PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;

const readValidBytes = () => readFixture('database-v1.sqlite');

function createNewerBytes() {
  const bytes = readValidBytes();
  bytes.writeUInt32BE(MIGRATIONS.length + 1, USER_VERSION_OFFSET);
  return bytes;
}

describe.each([
  ['a newer version', createNewerBytes(), NewerDatabaseError],
  ['a damaged header', readValidBytes().fill('x', 0, 100), CorruptDatabaseError],
  ['a damaged schema', readValidBytes().fill(0xff, 100, PAGE_SIZE), CorruptDatabaseError],
  ['a damaged table', readValidBytes().fill(0xff, PAGE_SIZE, 2 * PAGE_SIZE), CorruptDatabaseError],
  ['a missing end', readValidBytes().subarray(0, 3 * PAGE_SIZE), CorruptDatabaseError],
])('a database with %s', (_name, bytes, expectedError) => {
  it('is reported by its cause', async () => {
    const file = await createSqliteFile(bytes);

    await expect(createSqlStackRepository(file.openConnection).listStacks()).rejects.toBeInstanceOf(
      expectedError,
    );
  });

  it('is untouched by a read and a write', async () => {
    const file = await createSqliteFile(bytes);
    const repository = createSqlStackRepository(file.openConnection);

    await Promise.allSettled([
      repository.listStacks(),
      insertRecords(repository, [createStackRecord()]),
    ]);

    expect(bytes.equals(file.readBytes())).toBe(true);
  });
});

describe('the connection', () => {
  it('opens again after it failed to open', async () => {
    const file = await createSqliteFile();
    const openConnection = jest
      .fn(file.openConnection)
      .mockRejectedValueOnce(new Error('unable to open'));
    const repository = createSqlStackRepository(openConnection);

    await expect(repository.listStacks()).rejects.toThrow('unable to open');

    expect(await repository.listStacks()).toEqual([]);
  });

  it('reports the original error when closing also fails', async () => {
    const file = await createSqliteFile(createNewerBytes());
    const repository = createSqlStackRepository(async () => ({
      ...(await file.openConnection()),
      closeAsync: () => Promise.reject(new Error('unable to close')),
    }));

    await expect(repository.listStacks()).rejects.toBeInstanceOf(NewerDatabaseError);
  });

  it('has foreign keys and full synchronization after a failure reopens it', async () => {
    const { file, actions, failStatement, readStoredRecords } = await createStoreHarness();
    failStatement();
    await actions.deleteStack('stack-1');

    await readStoredRecords();

    expect(file.runQuery('SELECT * FROM pragma_foreign_keys, pragma_synchronous')).toEqual([
      { foreign_keys: 1, synchronous: 2 },
    ]);
  });

  it('leaves no table behind when a migration fails part-way', async () => {
    const file = await createSqliteFile();
    await (await file.openConnection()).execAsync('CREATE TABLE buildMeasures (id)');

    await expect(createSqlStackRepository(file.openConnection).listStacks()).rejects.toThrow(
      'already exists',
    );

    expect(file.runQuery('SELECT name FROM sqlite_schema')).toEqual([{ name: 'buildMeasures' }]);
  });
});
