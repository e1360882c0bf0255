import type { RejectRate } from '../types/analysis';
import type { Part, Stack } from '../types/model';
import {
  createTailFunction,
  type GapDistribution,
  getGapDistribution,
  getSupportHalfWidth,
} from './gap-distribution';
import { sumLoop } from './loop-sums';
import { evaluateSpan } from './verdict';

export const PARTS_PER_MILLION = 1_000_000;

/**
 * Returns the probability of a deviation within `tailDepth` of the end of the support. Only the
 * outer `tailDepth` of a uniform variable can reach that region, so each is clipped to it and the
 * result is scaled back. Without this, tolerances far apart in size need too many series terms.
 */
function computeClippedTail(distribution: GapDistribution, tailDepth: number): number {
  let retainedProbability = 1;
  const uniformHalfWidths = distribution.uniformHalfWidths.map((halfWidth) => {
    const clippedHalfWidth = Math.min(halfWidth, tailDepth / 2);
    retainedProbability *= clippedHalfWidth / halfWidth;
    return clippedHalfWidth;
  });
  const clippedDistribution = { sigma: distribution.sigma, uniformHalfWidths };
  const offset = getSupportHalfWidth(clippedDistribution) - tailDepth;
  return retainedProbability * createTailFunction(clippedDistribution)(offset);
}

/** Returns the function from a limit's distance, negative if the mean is beyond it, to its tail. */
function createTailCalculator(distribution: GapDistribution): (limitDistance: number) => number {
  const supportHalfWidth = getSupportHalfWidth(distribution);
  const widestHalfWidth = Math.max(0, ...distribution.uniformHalfWidths);
  // Both tails usually need no clipping, and then share one series.
  let computeUnclippedTail: ((offset: number) => number) | undefined;

  return function computeTail(limitDistance: number): number {
    if (limitDistance < 0) return 1 - computeTail(-limitDistance);
    const tailDepth = supportHalfWidth - limitDistance;
    if (tailDepth <= 0) return 0;
    if (widestHalfWidth > tailDepth / 2) return computeClippedTail(distribution, tailDepth);
    computeUnclippedTail ??= createTailFunction(distribution);
    return computeUnclippedTail(limitDistance);
  };
}

/** Computes the predicted rate beyond each gap limit from the exact distribution of the gap. */
export function computeRejectRate(stack: Stack, parts: Part[]): RejectRate {
  if (parts.length === 0) return { belowPpm: 0, abovePpm: 0 };
  const { meanGap } = sumLoop(parts);
  const { lowerMargin, upperMargin } = evaluateSpan(stack, meanGap, meanGap);
  const computeTail = createTailCalculator(getGapDistribution(parts));
  return {
    belowPpm: lowerMargin === null ? 0 : computeTail(lowerMargin) * PARTS_PER_MILLION,
    abovePpm: upperMargin === null ? 0 : computeTail(upperMargin) * PARTS_PER_MILLION,
  };
}

export function getTotalPpm({ belowPpm, abovePpm }: RejectRate): number {
  return Math.min(belowPpm + abovePpm, PARTS_PER_MILLION);
}

/** Returns the fraction of a normal population within `kFactor` standard deviations of its mean. */
export function computeNormalCoverage(kFactor: number): number {
  return 1 - 2 * createTailCalculator({ sigma: 1, uniformHalfWidths: [] })(kFactor);
}
