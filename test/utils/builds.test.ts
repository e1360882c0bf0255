import {
  canMeasureNegative,
  computePartStatistics,
  evaluateMeasures,
  getLimitExcess,
  getNextBuildLabel,
  summarizeBuilds,
} from '../../src/utils/builds';
import { createBuild, createHousingAndShaft, createPart, createStack } from '../support/factories';

const stack = createStack();
const parts = createHousingAndShaft();
const [housing, shaft] = parts;

function evaluateValues(values, loop = parts, limits = stack) {
  return evaluateMeasures(limits, loop, createBuild(loop, values).measures);
}

function createBuilds(valueLists) {
  return valueLists.map((values, index) => createBuild(parts, values, { id: `build-${index}` }));
}

describe('evaluateMeasures', () => {
  it.each([
    [9.65, true],
    [9.35, true],
    [9.650001, false],
    [9.349999, false],
  ])('judges 10 − %d against 0.35–0.65 as in: %s', (shaftSize, expected) => {
    expect(evaluateValues([10, shaftSize]).verdict.passes).toBe(expected);
  });

  it('accepts any large gap when there is no maximum', () => {
    expect(evaluateValues([99, 1], parts, createStack({ gapMax: null })).verdict.passes).toBe(true);
  });

  it('multiplies a measure by its sensitivity', () => {
    expect(evaluateValues([10, 19.000001], [housing, { ...shaft, sensitivity: 0.5 }]).gap).toBe(
      0.4999995,
    );
  });

  it('flags a part outside its own limits while the gap is in', () => {
    expect(evaluateValues([10.1, 9.6])).toMatchObject({
      verdict: { passes: true },
      outOfLimitParts: [{ part: shaft, value: 9.6 }],
    });
  });

  it('counts the values that are still at nominal', () => {
    expect(evaluateValues([10, 9.51]).atNominalCount).toBe(1);
  });

  it('lists the parts that have no measure', () => {
    expect(evaluateValues([10]).unmeasuredParts).toEqual([shaft]);
  });
});

describe('summarizeBuilds', () => {
  it('counts and averages only complete builds', () => {
    const builds = createBuilds([[10, 9.5], [10.1, 9.5], [10.5, 9.5], [10]]);

    expect(summarizeBuilds(stack, parts, builds)).toMatchObject({
      completeCount: 3,
      outsideCount: 1,
      measuredMean: 0.7,
    });
  });

  it('has no mean when no build is complete', () => {
    expect(summarizeBuilds(stack, parts, createBuilds([[10]])).measuredMean).toBeNull();
  });

  it('lists the latest measurement first, then the latest entry, then in the given order', () => {
    const builds = [
      { id: 'older', measuredAt: '2026-12-31' },
      { id: 'first tie' },
      { id: 'second tie' },
      { id: 'entered later', createdAt: '2027-01-12T00:00:00.000Z' },
    ].map((fields) => createBuild(parts, [10, 9.5], fields));

    const { evaluations } = summarizeBuilds(stack, parts, builds);

    expect(evaluations.map(({ build }) => build.id)).toEqual([
      'entered later',
      'first tie',
      'second tie',
      'older',
    ]);
  });
});

describe('part measures', () => {
  it('reports the signed distance beyond the part limits', () => {
    const excesses = [9.88, 9.9, 10.1, 10.13].map((value) => getLimitExcess(housing, value));

    expect(excesses).toEqual([-0.02, 0, 0, 0.03]);
  });

  it('summarizes a part over all builds', () => {
    expect(computePartStatistics(housing, createBuilds([[10.2, 9.5], [9.9]]))).toEqual({
      values: [10.2, 9.9],
      min: 9.9,
      max: 10.2,
      mean: 10.05,
      outOfLimitCount: 1,
    });
  });

  it('has no statistics for a part that was never measured', () => {
    expect(computePartStatistics(shaft, createBuilds([[10]]))).toBeNull();
  });

  it('expects a negative size only from a part that reaches 0', () => {
    expect([housing, createPart({ nominal: 0 })].map(canMeasureNegative)).toEqual([false, true]);
  });
});

describe('getNextBuildLabel', () => {
  it('starts at "Build 1"', () => {
    expect(getNextBuildLabel([])).toBe('Build 1');
  });

  it('skips a label that is in use', () => {
    expect(getNextBuildLabel([createBuild(parts, [10], { label: 'Build 2' })])).toBe('Build 3');
  });
});
