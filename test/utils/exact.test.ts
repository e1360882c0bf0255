import * as fc from 'fast-check';

import {
  computeCeilingRoot,
  computeFloorRoot,
  divideCeiling,
  divideRounded,
  toExact,
  toNumber,
} from '../../src/utils/exact';
import { getPropertyOptions } from '../support/arbitraries';

// Results are compared as text or numbers, because Jest cannot pass a bigint between workers.
describe('exact arithmetic', () => {
  it('recovers every 6-decimal length up to the input limit', () => {
    const property = fc.property(fc.integer({ min: -1e12, max: 1e12 }), (stepCount) => {
      const length = Number(`${stepCount}e-6`);
      expect(toNumber(toExact(length))).toBe(length);
    });

    fc.assert(property, getPropertyOptions(500));
  });

  it.each([
    [5, 3],
    [-5, -3],
    [4, 2],
    [0, 0],
  ])('rounds %d ÷ 2 half away from zero', (dividend, expected) => {
    expect(Number(divideRounded(BigInt(dividend), 2n))).toBe(expected);
  });

  it.each([
    [5, 3],
    [-5, -2],
    [4, 2],
    [0, 0],
  ])('rounds %d ÷ 2 toward positive infinity', (dividend, expected) => {
    expect(Number(divideCeiling(BigInt(dividend), 2n))).toBe(expected);
  });

  it('finds integer roots on both sides of a perfect square', () => {
    const property = fc.property(fc.bigInt({ min: 2n, max: 10n ** 35n }), (root) => {
      const values = [-1n, 0n, 1n].map((offset) => root * root + offset);
      const getOffsets = (computeRoot) => values.map((value) => Number(computeRoot(value) - root));
      expect(getOffsets(computeFloorRoot)).toEqual([-1, 0, 0]);
      expect(getOffsets(computeCeilingRoot)).toEqual([0, 0, 1]);
    });

    fc.assert(property, getPropertyOptions(200));
  });
});
