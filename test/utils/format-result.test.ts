import { analyzeStack } from '../../src/utils/analyze-stack';
import {
  formatAllowedGap,
  formatMargin,
  formatPartSize,
  formatSpan,
} from '../../src/utils/format-result';
import { createHousingAndShaft, createStack } from '../support/factories';

describe('result formatting', () => {
  it.each([
    [0.35, 0.65, '0.350–0.650'],
    [-0.034, 0.157, '−0.034 to 0.157'],
    [-0.2, -0.1, '−0.200 to −0.100'],
    [-0.0001, 0.1, '0.000–0.100'],
  ])('writes the span from %d to %d as %s', (min, max, expected) => {
    expect(formatSpan({ min, max }, 3)).toBe(expected);
  });

  it.each([
    [0.35, 0.649999, '0.35–0.649999'],
    [0, null, 'at least 0.00'],
    [null, -0.5, 'at most −0.50'],
  ])('writes the limits %s and %s as %s', (gapMin, gapMax, expected) => {
    expect(formatAllowedGap({ gapMin, gapMax }, 2)).toBe(expected);
  });

  it.each([
    [0.02, 0.02, '15.0 ±0.02'],
    [0, 0.12, '15.0 +0.0/−0.12'],
  ])('writes the tolerances %d and %d as %s', (plusTol, minusTol, expected) => {
    expect(formatPartSize({ nominal: 15, plusTol, minusTol }, 1)).toBe(expected);
  });

  it.each([
    ['rss', 0.39, 0.7, '0.002 under min'],
    ['worstCase', 0.35, 0.7, 'On the limit'],
    ['worstCase', 0.3, 0.649999, '0.000001 over max'],
    ['worstCase', 0.39, 0.6, '0.04 under, 0.05 over'],
    ['worstCase', 0.2, 0.7, '0.05 to spare'],
    ['worstCase', 0.2, null, '0.15 to spare'],
  ])('describes the %s margin against %s and %s as "%s"', (method, gapMin, gapMax, expected) => {
    const { results } = analyzeStack(createStack({ gapMin, gapMax }), createHousingAndShaft());

    expect(formatMargin(results[method], 2)).toBe(expected);
  });
});
