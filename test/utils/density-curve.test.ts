import * as fc from 'fast-check';

import { computeDensityCurve } from '../../src/utils/density-curve';
import { getPropertyOptions, stackSummaryArbitrary } from '../support/arbitraries';
import { createAdding, createParts } from '../support/factories';

function computeArea(curve) {
  return curve.slice(1).reduce((area, point, index) => {
    const previous = curve[index];
    return area + ((point.offset - previous.offset) * (point.density + previous.density)) / 2;
  }, 0);
}

describe('computeDensityCurve', () => {
  it('has area 1', () => {
    const property = fc.property(stackSummaryArbitrary, ({ parts }) => {
      fc.pre(parts.some(({ plusTol, minusTol }) => plusTol + minusTol > 0));
      expect(computeArea(computeDensityCurve(parts))).toBeCloseTo(1, 2);
    });

    fc.assert(property, getPropertyOptions(100));
  });

  it.each([0, 0.000001, 0.0003, 0.01])(
    'has a flat top for a uniform ±0.1 and a normal ±%d',
    (tolerance) => {
      const uniformPart = createAdding(1, 0.1, { distribution: 'uniform' });

      const curve = computeDensityCurve(createParts([uniformPart, createAdding(1, tolerance)]));

      const top = curve.filter(({ offset }) => Math.abs(offset) < 0.08);
      expect(Math.max(...top.map(({ density }) => Math.abs(density - 5)))).toBeLessThan(0.02);
    },
  );

  it('peaks at 1 ÷ σ√(2π) for a normal part', () => {
    const curve = computeDensityCurve(createParts([createAdding(1, 3)]));

    expect(Math.max(...curve.map(({ density }) => density))).toBeCloseTo(0.3989, 3);
  });

  it('is empty when every tolerance is 0', () => {
    expect(computeDensityCurve(createParts([createAdding(1, 0)]))).toEqual([]);
  });
});
