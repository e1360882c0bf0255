import {
  formatCount,
  formatEntered,
  formatFixed,
  formatGrouped,
  formatNonZero,
  formatShare,
} from '../../src/utils/format-number';

describe('number formatting', () => {
  it.each([
    [1.005, 2, '1.01'],
    [-1.005, 2, '−1.01'],
    [2.5, 0, '3'],
    [0.9995, 3, '1.000'],
    [-0.0004, 3, '0.000'],
    [-0, 3, '0.000'],
    [1e-7, 4, '0.0000'],
    [1e21, 0, '1000000000000000000000'],
  ])('rounds derived %d to %d decimals as %s', (value, decimals, expected) => {
    expect(formatFixed(value, decimals)).toBe(expected);
  });

  it.each([
    [0.02, 1, '0.02'],
    [0.000001, 3, '0.000001'],
    [10, 3, '10.000'],
    [-999999.999999, 0, '−999999.999999'],
  ])('keeps every digit of entered %d at %d decimals', (value, decimals, expected) => {
    expect(formatEntered(value, decimals)).toBe(expected);
  });

  it.each([
    [0.0018, '0.002'],
    [5e-10, '0.000000001'],
    [0, '0.00'],
  ])('gives a margin of %d the digits %s', (value, expected) => {
    expect(formatNonZero(value, 2)).toBe(expected);
  });

  it('groups thousands', () => {
    expect([999, 999.5, 1234567].map(formatGrouped)).toEqual(['999', '1,000', '1,234,567']);
  });

  it('shows 0% and 100% only for exact shares', () => {
    expect([0, 0.001, 0.5, 0.999, 1].map(formatShare)).toEqual([
      '0%',
      '<1%',
      '50%',
      '>99%',
      '100%',
    ]);
  });

  it('uses the singular only for 1', () => {
    expect([0, 1, 2].map((count) => formatCount(count, 'part'))).toEqual([
      '0 parts',
      '1 part',
      '2 parts',
    ]);
  });
});
