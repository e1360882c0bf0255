import type { Verdict } from '../types/analysis';
import type { GapLimits } from '../types/model';
import { type Exact, toExact, toNumber } from './exact';

/** Compares the span from `min` to `max` with `limits`. A span that ends on a limit passes. */
export function evaluateSpan({ gapMin, gapMax }: GapLimits, min: Exact, max: Exact): Verdict {
  const lowerMargin = gapMin === null ? null : min - toExact(gapMin);
  const upperMargin = gapMax === null ? null : toExact(gapMax) - max;
  return {
    passes: (lowerMargin ?? 0n) >= 0n && (upperMargin ?? 0n) >= 0n,
    lowerMargin: lowerMargin === null ? null : toNumber(lowerMargin),
    upperMargin: upperMargin === null ? null : toNumber(upperMargin),
  };
}

/** Returns the distance from `gap` to the nearer limit. It is negative outside the limits. */
export function getDistanceToNearerLimit({ gapMin, gapMax }: GapLimits, gap: Exact): Exact {
  const distances: Exact[] = [];
  if (gapMin !== null) distances.push(gap - toExact(gapMin));
  if (gapMax !== null) distances.push(toExact(gapMax) - gap);
  return distances.reduce((nearest, distance) => (distance < nearest ? distance : nearest));
}

/** Returns the middle of the allowed gap, or null if it has only one limit. */
export function getGapCenter({ gapMin, gapMax }: GapLimits): Exact | null {
  return gapMin === null || gapMax === null ? null : (toExact(gapMin) + toExact(gapMax)) / 2n;
}
