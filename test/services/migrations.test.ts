import { MIGRATIONS } from '../../src/services/database/migrations';
import { createSqlStackRepository } from '../../src/services/database/sql-stack-repository';
import version1Records from '../fixtures/database-v1.json';
import { readFixture } from '../support/reference-data';
import { readRecords } from '../support/repository-records';
import { createSqliteFile } from '../support/sqlite-file';
import { createStoreHarness } from '../support/store-harness';

async function openFile(bytes?: Uint8Array) {
  const file = await createSqliteFile(bytes);
  const records = await readRecords(createSqlStackRepository(file.openConnection));
  return { file, records };
}

describe('migrations', () => {
  it('bring a new database to the latest version', async () => {
    const { file } = await openFile();

    expect(file.runQuery('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  });

  // Never regenerate this fixture: it stands for the files that version 1 left on users' phones.
  it('open a populated version 1 database whole', async () => {
    const { records } = await openFile(readFixture('database-v1.sqlite'));

    expect(records).toMatchObject(version1Records);
  });

  it('give a version 1 database the same schema as a new one', async () => {
    const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

    const upgraded = await openFile(readFixture('database-v1.sqlite'));
    const created = await openFile();

    expect(upgraded.file.runQuery(schemaQuery)).toEqual(created.file.runQuery(schemaQuery));
  });
});

describe('the schema', () => {
  it.each([
    ['stacks', "name = ''"],
    ['stacks', "name = printf('%61s', 'x')"],
    ['stacks', "unit = 'cm'"],
    ['stacks', 'decimals = 5'],
    ['stacks', 'gapMin = 0.66'],
    ['stacks', 'gapMin = -1000001'],
    ['stacks', 'gapMax = 9e999'],
    ['stacks', 'gapMin = NULL, gapMax = NULL'],
    ['stacks', 'kFactor = 0.99'],
    ['stacks', 'kFactor = 6.01'],
    ['parts', 'position = 50'],
    ['parts', "name = printf('%41s', 'x')"],
    ['parts', "direction = 'up'"],
    ['parts', 'nominal = 1000001'],
    ['parts', 'plusTol = -0.000001'],
    ['parts', 'minusTol = -0.000001'],
    ['parts', "distribution = 'triangular'"],
    ['parts', 'locked = 2'],
    ['parts', 'sensitivity = 0'],
    ['parts', 'sensitivity = 100.0001'],
    ['parts', "note = printf('%201s', 'x')"],
    ['parts', 'basicSize = 1000001'],
    ['builds', "label = ''"],
    ['builds', "measuredAt = '2027-02-30'"],
    ['builds', "measuredAt = '2027-01-11T00:00:00Z'"],
    ['builds', "measuredAt = 'today'"],
    ['builds', 'hasDeletedPart = 2'],
    ['buildMeasures', 'value = -1000001'],
  ])('refuses %s with %s', async (table, assignment) => {
    const { file } = await createStoreHarness();

    expect(() => file.runQuery(`UPDATE ${table} SET ${assignment}`)).toThrow('CHECK constraint');
  });

  it('refuses two measures of one part in a build', async () => {
    const { file } = await createStoreHarness();

    expect(() => file.runQuery("UPDATE buildMeasures SET partId = 'part-1'")).toThrow('UNIQUE');
  });
});
