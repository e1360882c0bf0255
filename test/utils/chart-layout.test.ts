import * as fc from 'fast-check';

import {
  assignDotRows,
  createGapScale,
  layOutLabels,
  toPercentage,
} from '../../src/utils/chart-layout';
import { createDecimalArbitrary, getPropertyOptions } from '../support/arbitraries';

const LIMITS = { gapMin: 1, gapMax: 3 };

describe('createGapScale', () => {
  it('widens to cover values outside the limits', () => {
    expect(createGapScale(LIMITS, [0, 4]).band).toEqual({ min: 0.25, max: 0.75 });
  });

  it('adds the padding to both sides', () => {
    expect(createGapScale(LIMITS, [], 0.5).band).toEqual({ min: 0.25, max: 0.75 });
  });

  it.each([
    ['gapMin', 'min', 0],
    ['gapMax', 'max', 1],
  ])('runs the band to the edge when %s is null', (limitName, side, edge) => {
    const { band, getPosition } = createGapScale({ ...LIMITS, [limitName]: null }, [2]);

    expect(band[side]).toBe(edge);
    expect(getPosition(2)).not.toBe(edge);
  });

  it('centres a range of zero width', () => {
    expect(createGapScale({ gapMin: 2, gapMax: 2 }, [2]).band).toEqual({ min: 0.5, max: 0.5 });
  });

  it('keeps every value inside the chart', () => {
    const values = fc.array(createDecimalArbitrary(-1e6, 1e6, 3), { minLength: 1 });
    const property = fc.property(values, (gaps) => {
      const positions = gaps.map(createGapScale(LIMITS, gaps).getPosition);

      expect(Math.min(...positions)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...positions)).toBeLessThanOrEqual(1);
    });

    fc.assert(property, getPropertyOptions(100));
  });
});

describe('layOutLabels', () => {
  const layOutAt = (...positions) =>
    layOutLabels(
      positions.map((position) => ({ position, width: 20 })),
      100,
    );

  it('centres each label, in the order given', () => {
    expect(layOutAt(0.75, 0.25)).toEqual([65, 15]);
  });

  it('moves the labels at the ends inside the axis', () => {
    expect(layOutAt(0, 1)).toEqual([0, 80]);
  });

  it('returns null for labels closer than the minimum spacing', () => {
    expect(layOutAt(0.25, 0.5)).toBeNull();
  });

  it('returns null for a label wider than the axis', () => {
    expect(layOutLabels([{ position: 0.5, width: 101 }], 100)).toBeNull();
  });
});

it('assignDotRows puts each dot in the lowest row that has room', () => {
  expect(assignDotRows([0.5, 0.5, 0.55, 0.9, 0.92], 0.1)).toEqual([0, 1, 2, 0, 1]);
});

it.each([
  [0.123456, '12.35%'],
  [1e-9, '0%'],
  [1, '100%'],
])('toPercentage formats %s as %s', (fraction, expectedText) => {
  expect(toPercentage(fraction)).toBe(expectedText);
});
