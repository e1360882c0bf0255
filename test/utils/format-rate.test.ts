import { formatCoverage, formatOdds, formatRate } from '../../src/utils/format-rate';

describe('rate formatting', () => {
  it.each([
    [0, '< 0.01 ppm'],
    [0.0099, '< 0.01 ppm'],
    [0.01, '0.01 ppm'],
    [3.44, '3.4 ppm'],
    [9.96, '10 ppm'],
    [9999, '9,999 ppm'],
    [9999.6, '1.00%'],
    [12_555, '1.26%'],
    [500_000, '50.0%'],
    [999_990, '> 99.9%'],
    [1_000_000, '100%'],
  ])('writes %d ppm as %s', (ppm, expected) => {
    expect(formatRate(ppm)).toBe(expected);
  });

  it.each([
    [0, 'fewer than 1 in 100 million'],
    [0.8, 'about 1 in 1.3 million'],
    [57, 'about 1 in 18,000'],
    [400_000, 'about 1 in 2.5'],
    [750_000, 'about 75 in 100'],
    [990_000, 'nearly all'],
    [1_000_000, 'every assembly'],
  ])('writes the odds of %d ppm as %s', (ppm, expected) => {
    expect(formatOdds(ppm)).toBe(expected);
  });

  it.each([
    [1, 'about 68%'],
    [2, 'about 95%'],
    [3, 'about 99.7%'],
    [4, 'about 99.994%'],
    [6, 'more than 99.9999%'],
  ])('says that k = %d covers %s', (kFactor, coverage) => {
    expect(formatCoverage(kFactor)).toBe(`k = ${kFactor} covers ${coverage} of assemblies`);
  });
});
