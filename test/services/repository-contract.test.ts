import { createSqlStackRepository } from '../../src/services/database/sql-stack-repository';
import { diffRecords } from '../../src/utils/diff-records';
import { createInMemoryStackRepository } from '../in-memory-stack-repository';
import { createAdding, createBuild, createParts, createStackRecord } from '../support/factories';
import { insertRecords, readRecords } from '../support/repository-records';
import { createSqliteFile } from '../support/sqlite-file';

async function createFakeSubject() {
  const repository = createInMemoryStackRepository();
  return { repository, countRows: (table) => repository.tables[table].length };
}

async function createSqlSubject() {
  const file = await createSqliteFile();
  const repository = createSqlStackRepository(file.openConnection);
  return { repository, countRows: (table) => file.runQuery(`SELECT * FROM ${table}`).length };
}

const record = createStackRecord();
const { stack, parts, builds } = record;
const [housing, shaft] = parts;
const noChanges = diffRecords(record, record);

describe.each([
  ['in-memory repository', createFakeSubject],
  ['SQL repository', createSqlSubject],
])('%s', (_name, createSubject) => {
  let repository;
  let countRows;

  beforeEach(async () => {
    ({ repository, countRows } = await createSubject());
    await insertRecords(repository, [record]);
  });

  it('starts empty', async () => {
    const subject = await createSubject();

    expect(await subject.repository.listStacks()).toEqual([]);
  });

  it('returns a saved stack with its parts, builds and measures', async () => {
    expect(await readRecords(repository)).toEqual([record]);
  });

  it('keeps an absent limit, booleans and 6-decimal values', async () => {
    const fields = { locked: true, sensitivity: 0.3333, basicSize: 25, note: 'DWG 7' };
    const edited = {
      stack: { ...stack, gapMin: -999999.999999, gapMax: null },
      parts: [{ ...housing, ...createAdding(24.980001, 0.000001, fields) }, shaft],
      builds: [{ ...builds[0], hasDeletedPart: true }],
    };

    await repository.saveChanges(diffRecords(record, edited));

    expect(await readRecords(repository)).toEqual([edited]);
  });

  it('stores 50 parts and 8 builds in one write', async () => {
    const allParts = createParts(Array(50).fill({}));
    const allBuilds = [...'12345678'].map((digit) =>
      createBuild(allParts, Array(50).fill(10), { id: `build-${digit}` }),
    );
    const largest = { stack, parts: allParts, builds: allBuilds };

    await repository.saveChanges(diffRecords(record, largest));

    expect(await readRecords(repository)).toEqual([largest]);
  });

  it('lists the most recently changed stack first, and ties by id', async () => {
    await insertRecords(repository, [
      createStackRecord({ id: 'stack-3', updatedAt: '2027-02-01T00:00:00.000Z' }),
      createStackRecord({ id: 'stack-0' }),
    ]);

    const summaries = await repository.listStacks();

    expect(summaries.map((summary) => summary.stack.id)).toEqual(['stack-3', 'stack-0', 'stack-1']);
  });

  it('lists parts by position', async () => {
    const savedParts = [
      { ...housing, position: 1 },
      { ...shaft, position: 0 },
    ];

    await repository.saveChanges({ ...noChanges, savedParts });

    const [summary] = await repository.listStacks();
    expect(summary.parts.map(({ name }) => name)).toEqual(['Shaft', 'Housing']);
  });

  it('keeps the measures of a part that is updated', async () => {
    await repository.saveChanges({ ...noChanges, savedParts: [{ ...housing, name: 'Bore' }] });

    expect(await repository.listBuilds(stack.id)).toEqual(builds);
  });

  it('replaces the measures of a build that is saved again', async () => {
    const savedBuilds = [createBuild(parts, [10.05])];

    await repository.saveChanges({ ...noChanges, savedBuilds });

    expect(await repository.listBuilds(stack.id)).toEqual(savedBuilds);
  });

  it('deletes the measures of a deleted part', async () => {
    await repository.saveChanges({ ...noChanges, deletedPartIds: [housing.id] });

    const [{ measures }] = await repository.listBuilds(stack.id);
    expect(measures.map(({ partId }) => partId)).toEqual([shaft.id]);
  });

  it('deletes the measures of a deleted build', async () => {
    await repository.saveChanges({ ...noChanges, deletedBuildIds: [builds[0].id] });

    expect(countRows('buildMeasures')).toBe(0);
  });

  it('deletes the parts, builds and measures of a deleted stack', async () => {
    await repository.deleteStack(stack.id);

    expect(['stacks', 'parts', 'builds', 'buildMeasures'].map(countRows)).toEqual([0, 0, 0, 0]);
  });

  it('keeps other stacks when one is deleted', async () => {
    const otherRecord = createStackRecord({ id: 'stack-2' });
    await insertRecords(repository, [otherRecord]);

    await repository.deleteStack(stack.id);

    expect(await readRecords(repository)).toEqual([otherRecord]);
  });

  it('rejects a whole write that measures an absent part', async () => {
    const changes = { ...noChanges, deletedPartIds: [housing.id], savedBuilds: builds };

    await expect(repository.saveChanges(changes)).rejects.toThrow('FOREIGN KEY');

    expect(await readRecords(repository)).toEqual([record]);
  });

  it('runs operations in call order', async () => {
    const saveName = (name) => repository.saveChanges({ ...noChanges, stack: { ...stack, name } });

    const [, [summary]] = await Promise.all([
      saveName('First'),
      repository.listStacks(),
      saveName('Second'),
    ]);

    expect(summary.stack.name).toBe('First');
  });
});

describe('failNextWrite', () => {
  it('fails exactly one write, which changes nothing', async () => {
    const repository = createInMemoryStackRepository();
    repository.failNextWrite();

    await expect(insertRecords(repository, [createStackRecord({ id: 'other' })])).rejects.toThrow();
    await insertRecords(repository, [record]);

    expect(await readRecords(repository)).toEqual([record]);
  });
});
