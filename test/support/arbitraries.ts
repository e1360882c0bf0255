import * as fc from 'fast-check';

import type { Part } from '../../src/types/model';
import { analyzeStack } from '../../src/utils/analyze-stack';
import { createParts, createStack } from './factories';

/** Set PROPERTY_SEED and PROPERTY_RUN_FACTOR to search beyond the fixed cases. */
export function getPropertyOptions(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
  };
}

/** Generates numbers from `min` to `max` with at most `decimals` decimals. */
export function createDecimalArbitrary(min: number, max: number, decimals: number) {
  const scale = 10 ** decimals;
  const steps = fc.integer({ min: Math.round(min * scale), max: Math.round(max * scale) });
  return fc.noBias(steps).map((stepCount) => stepCount / scale);
}

function createLengthArbitrary(min: number, max: number) {
  return fc.oneof(...[1, 3, 6].map((decimals) => createDecimalArbitrary(min, max, decimals)));
}

export const partFieldsArbitrary = fc.record(
  {
    direction: fc.constantFrom('add', 'take'),
    nominal: createLengthArbitrary(-5, 200),
    plusTol: createLengthArbitrary(0, 0.3),
    minusTol: createLengthArbitrary(0, 0.3),
    distribution: fc.constantFrom('normal', 'uniform'),
    locked: fc.constantFrom(false, false, true),
    sensitivity: fc.oneof(fc.constantFrom(1, 0.5), createDecimalArbitrary(0.0001, 3, 4)),
  },
  { noNullPrototype: true },
);

/** Generates stacks whose limits are near the span, so that passes and failures both occur. */
export const stackSummaryArbitrary = fc
  .record({
    parts: fc.array(partFieldsArbitrary, { minLength: 1, maxLength: 8 }),
    decimals: fc.integer({ min: 0, max: 4 }),
    kFactor: createDecimalArbitrary(1, 6, 2),
    centerOffset: createDecimalArbitrary(-1, 1, 2),
    halfWidthRatio: createDecimalArbitrary(0.2, 2, 2),
    absentLimit: fc.constantFrom({}, {}, { gapMin: null }, { gapMax: null }),
  })
  .map(({ centerOffset, halfWidthRatio, absentLimit, decimals, kFactor, ...generated }) => {
    const parts = createParts(generated.parts as Partial<Part>[]);
    const { meanGap, wcHalf } = analyzeStack(createStack(), parts);
    const getLimit = (ratio) => Number((meanGap + (centerOffset + ratio) * wcHalf).toFixed(6));
    const limits = { gapMin: getLimit(-halfWidthRatio), gapMax: getLimit(halfWidthRatio) };
    return { stack: createStack({ decimals, kFactor, ...limits, ...absentLimit }), parts };
  });
