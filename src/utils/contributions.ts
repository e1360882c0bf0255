import type { Method } from '../types/analysis';
import type { Part } from '../types/model';
import { toNumber } from './exact';
import { getRssHalf, sumLoop } from './loop-sums';

export interface Contribution {
  part: Part;
  /** From 0 to 1. Every share is 0 if every tolerance is 0. */
  share: number;
}

export interface CalculationRow {
  /** Signed by direction. */
  midpoint: number;
  halfTolerance: number;
  sigma: number;
}

/** Returns each part's share of the worst-case half or of the variance, in the order of `parts`. */
export function computeContributions(parts: Part[], method: Method): Contribution[] {
  const weightedParts = parts.map((part) => {
    const sums = sumLoop([part]);
    return { part, weight: method === 'worstCase' ? sums.wcHalf : sums.threeSigmaSquared };
  });
  const totalWeight = Number(weightedParts.reduce((sum, { weight }) => sum + weight, 0n));
  return weightedParts.map(({ part, weight }) => ({
    part,
    share: totalWeight === 0 ? 0 : Number(weight) / totalWeight,
  }));
}

/** Returns the contributions, largest first. Equal shares keep the order of the loop. */
export function rankContributions(parts: Part[], method: Method): Contribution[] {
  return computeContributions(parts, method).sort(
    (first, second) => second.share - first.share || first.part.position - second.part.position,
  );
}

/** Returns the combined effect of `parts` on the gap: one table row, or the row of sums. */
export function computeCalculationRow(parts: Part[]): CalculationRow {
  const sums = sumLoop(parts);
  return {
    midpoint: toNumber(sums.meanGap),
    halfTolerance: toNumber(sums.wcHalf),
    sigma: toNumber(getRssHalf(sums, 1)),
  };
}
