import * as fc from 'fast-check';

import { computeRejectRate, getTotalPpm } from '../../src/utils/reject-rate';
import { createDecimalArbitrary, getPropertyOptions } from '../support/arbitraries';
import {
  createAdding,
  createHousingAndShaft,
  createParts,
  createStack,
} from '../support/factories';
import { REFERENCE_CASES } from '../support/reference-data';
import { computeOracleTailPpm } from '../support/tail-oracle';

const [housing, shaft] = createHousingAndShaft();

function expectAccurateTail(actualPpm, expectedPpm) {
  expect(Math.abs(actualPpm - expectedPpm)).toBeLessThanOrEqual(Math.max(expectedPpm / 1000, 0.01));
}

/** Lengths are integer counts of 10⁻⁶. `offset` is the distance from the mean to the maximum. */
function expectOracleAgreement(uniformHalfWidths, normalHalfWidth, offset) {
  const parts = createParts([
    createAdding(0, normalHalfWidth / 1e6),
    ...uniformHalfWidths.map((steps) => createAdding(0, steps / 1e6, { distribution: 'uniform' })),
  ]);

  const { abovePpm } = computeRejectRate(
    createStack({ gapMin: null, gapMax: offset / 1e6 }),
    parts,
  );

  expectAccurateTail(
    abovePpm,
    computeOracleTailPpm(uniformHalfWidths, normalHalfWidth / 3, offset),
  );
}

describe('computeRejectRate', () => {
  it.each(REFERENCE_CASES)('matches reference case $id', ({ stack, parts, rejectRate }) => {
    const { belowPpm, abovePpm } = computeRejectRate(stack, parts);

    expectAccurateTail(belowPpm, rejectRate.belowPpm);
    expectAccurateTail(abovePpm, rejectRate.abovePpm);
  });

  it.each([
    ['normal', 57],
    ['uniform', 64],
  ] as const)('gives a %s housing and a normal shaft %d ppm', (distribution, expectedPpm) => {
    const rate = computeRejectRate(createStack(), [{ ...housing, distribution }, shaft]);

    expect(Math.round(getTotalPpm(rate))).toBe(expectedPpm);
  });

  it('does not depend on k', () => {
    const computeRate = (kFactor) => computeRejectRate(createStack({ kFactor }), [housing, shaft]);

    expect(computeRate(1)).toEqual(computeRate(6));
  });

  it('is 0 for no parts', () => {
    expect(computeRejectRate(createStack(), [])).toEqual({ belowPpm: 0, abovePpm: 0 });
  });

  it.each([
    [0.35, 0],
    [0.349999, 1_000_000],
  ])('gives a gap of exactly %d a rate of %d ppm', (nominal, belowPpm) => {
    const parts = createParts([createAdding(nominal, 0)]);

    expect(computeRejectRate(createStack(), parts)).toEqual({ belowPpm, abovePpm: 0 });
  });

  it('rejects every assembly when the allowed gap has no width', () => {
    const rate = computeRejectRate(createStack({ gapMin: 0.52, gapMax: 0.52 }), [housing, shaft]);

    expect(getTotalPpm(rate)).toBeCloseTo(1_000_000, 2);
  });
});

describe('computeRejectRate against an independent oracle', () => {
  it.each([
    ['one uniform part', [1e6], 0, 999_999],
    ['a limit on the mean', [1e6], 0, 0],
    ['tolerances a million times apart', [1e6, 1], 0, 1e6],
    ['one wide and 49 narrow uniform parts', [1e6, ...Array(49).fill(1)], 0, 999_990],
    ['two wide and 48 narrow uniform parts', [1e6, 1e6, ...Array(48).fill(100)], 0, 1_990_000],
    ['50 equal uniform parts', Array(50).fill(1e5), 0, 2_200_000],
    ['a narrow normal part beside a wide uniform part', [1e6], 1, 1e6],
    ['a narrow uniform part beside a wide normal part', [1], 1e6, 1_800_000],
    ['a mean outside the gap', [1e5, 2e4], 3e4, -110_000],
    ['a mean beyond the support', [1e5], 0, -200_000],
  ])('agrees for %s', (_name, uniformHalfWidths, normalHalfWidth, offset) => {
    expectOracleAgreement(uniformHalfWidths, normalHalfWidth, offset);
  });

  const halfWidthArbitrary = createDecimalArbitrary(0, 7, 2).map((exponent) =>
    Math.round(10 ** exponent),
  );

  it.each([
    ['uniform-only', fc.constant(0), 400],
    ['mixed', halfWidthArbitrary, 60],
  ])('agrees for random %s stacks, at limits of any depth', (_name, normalArbitrary, runCount) => {
    const property = fc.property(
      fc.array(halfWidthArbitrary, { minLength: 1, maxLength: 5 }),
      normalArbitrary,
      fc.oneof(createDecimalArbitrary(-7, 0, 2), createDecimalArbitrary(-1, 0.3, 2)),
      (uniformHalfWidths, normalHalfWidth, depthExponent) => {
        const supportEnd = uniformHalfWidths.reduce(
          (sum, steps) => sum + steps,
          2 * normalHalfWidth,
        );
        const offset = Math.round(supportEnd * (1 - 10 ** depthExponent));
        expectOracleAgreement(uniformHalfWidths, normalHalfWidth, offset);
      },
    );

    fc.assert(property, getPropertyOptions(runCount));
  });
});
