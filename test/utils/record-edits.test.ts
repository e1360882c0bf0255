import { isBuildComplete } from '../../src/utils/builds';
import { diffRecords } from '../../src/utils/diff-records';
import {
  patchPart,
  removePart,
  replaceParts,
  repositionPart,
  upsertBuild,
  upsertPart,
} from '../../src/utils/record-edits';
import {
  createEditContext,
  createPartFields,
  createParts,
  createStackRecord,
} from '../support/factories';

const record = createStackRecord();
const [housing, shaft] = record.parts;
const [build] = record.builds;

function isFirstBuildComplete({ builds, parts }) {
  return isBuildComplete(builds[0], parts);
}

function measureAllParts(source, buildId = build.id) {
  const measures = source.parts.map(({ id, nominal }) => ({ partId: id, value: nominal }));
  const context = { ...createEditContext(), timestamp: '2027-03-01T00:00:00.000Z' };
  return upsertBuild(source, buildId, { ...build, measures }, context);
}

describe('part edits', () => {
  const withAddedPart = upsertPart(record, 'part-3', createPartFields());
  const withDeletedPart = removePart(record, housing.id);

  it('makes a build incomplete when a part is added', () => {
    expect(isFirstBuildComplete(withAddedPart)).toBe(false);
  });

  it('makes a build complete again when a part that it never measured is deleted', () => {
    expect(isFirstBuildComplete(removePart(withAddedPart, 'part-3'))).toBe(true);
  });

  it('makes a build incomplete when a part that it measured is deleted', () => {
    expect(isFirstBuildComplete(withDeletedPart)).toBe(false);
  });

  it('removes the measure of a deleted part and records the deletion', () => {
    expect(withDeletedPart.builds).toMatchObject([
      { hasDeletedPart: true, measures: [{ partId: shaft.id }] },
    ]);
  });

  it.each([
    ['added', withAddedPart],
    ['deleted', withDeletedPart],
  ])('completes a build that is measured again after a part was %s', (_name, source) => {
    expect(isFirstBuildComplete(measureAllParts(source))).toBe(true);
  });

  it.each([
    [{ direction: 'add' }, 19.52],
    [{ sensitivity: 0.5 }, 5.27],
  ] as const)('recomputes the stored gap after a change to %j', (fields, expectedGap) => {
    expect(upsertPart(record, shaft.id, { ...shaft, ...fields }).builds[0].gap).toBe(expectedGap);
  });

  it('renumbers positions after a move', () => {
    expect(repositionPart(record, shaft, 0).parts).toEqual([
      { ...shaft, position: 0 },
      { ...housing, position: 1 },
    ]);
  });

  it('refuses a 51st part', () => {
    const fullRecord = replaceParts(record, createParts(Array(50).fill({})));

    expect(() => upsertPart(fullRecord, 'part-51', createPartFields())).toThrow(RangeError);
  });
});

describe('build edits', () => {
  const fullRecord = [...'2345678'].reduce((source, id) => measureAllParts(source, id), record);

  it('keeps the creation time and measure ids of an edited build', () => {
    expect(measureAllParts(record).builds).toMatchObject([
      { gap: 0.5, createdAt: build.createdAt, measures: build.measures.map(({ id }) => ({ id })) },
    ]);
  });

  it('refuses a ninth build', () => {
    expect(() => measureAllParts(fullRecord, 'build-9')).toThrow(RangeError);
  });

  it('edits a build when 8 exist', () => {
    expect(measureAllParts(fullRecord).builds).toHaveLength(8);
  });
});

describe('diffRecords', () => {
  it('holds only the part that changed', () => {
    expect(diffRecords(record, patchPart(record, shaft.id, { locked: true }))).toEqual({
      stack: record.stack,
      savedParts: [{ ...shaft, locked: true }],
      deletedPartIds: [],
      savedBuilds: [],
      deletedBuildIds: [],
    });
  });

  it('holds a reversed part and its builds, for one transaction', () => {
    const changes = diffRecords(
      record,
      upsertPart(record, shaft.id, { ...shaft, direction: 'add' }),
    );

    expect(changes).toMatchObject({
      savedParts: [{ id: shaft.id }],
      savedBuilds: [{ id: build.id }],
    });
  });
});
