import type { Part } from '../types/model';
import {
  createTailFunction,
  getGapDistribution,
  getStandardDeviation,
  getSupportHalfWidth,
} from './gap-distribution';

export interface DensityPoint {
  /** The deviation from the mean gap. */
  offset: number;
  density: number;
}

const HALF_BIN_COUNT = 80;
/** Beyond this many standard deviations of the gap, the density is too low to see in a chart. */
const VISIBLE_SIGMAS = 4.5;

/**
 * Returns the gap's density, averaged over narrow bins, in order of `offset`. Averaging suppresses
 * the ringing of a truncated series at a uniform part's edges. Empty if every tolerance is 0.
 */
export function computeDensityCurve(parts: Part[]): DensityPoint[] {
  const distribution = getGapDistribution(parts);
  const supportHalfWidth = getSupportHalfWidth(distribution);
  if (supportHalfWidth === 0) return [];

  const extent = Math.min(supportHalfWidth, VISIBLE_SIGMAS * getStandardDeviation(distribution));
  const binWidth = extent / HALF_BIN_COUNT;
  const computeTail = createTailFunction(distribution);

  const upperHalf: DensityPoint[] = [];
  let innerTail = 0.5;
  for (let index = 0; index < HALF_BIN_COUNT; index++) {
    const outerTail = computeTail((index + 1) * binWidth);
    const density = Math.max(innerTail - outerTail, 0) / binWidth;
    upperHalf.push({ offset: (index + 0.5) * binWidth, density });
    innerTail = outerTail;
  }
  upperHalf.push({ offset: extent, density: 0 });
  const lowerHalf = upperHalf.map(({ offset, density }) => ({ offset: -offset, density }));
  return [...lowerHalf.reverse(), ...upperHalf];
}
