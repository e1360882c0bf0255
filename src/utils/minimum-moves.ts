import type { Part, Stack } from '../types/model';
import { getSizeChange, isValidMove, listCenteringMoves, type NominalMove } from './centering';
import { type Exact, getMagnitude, roundUpToDecimals, toExact, toNumber } from './exact';
import { sumLoop } from './loop-sums';
import { getDistanceToNearerLimit, getGapCenter } from './verdict';

/**
 * Returns, for each open part, the smallest change of its nominal at the display decimals that
 * puts a failing span of ±`half` inside the limits. A change never takes the mean past the centre.
 */
export function listMinimumMoves(stack: Stack, parts: Part[], half: Exact): NominalMove[] {
  const center = getGapCenter(stack);
  if (center !== null && half > getDistanceToNearerLimit(stack, center)) return [];

  const { meanGap } = sumLoop(parts);
  const shortfall = half - getDistanceToNearerLimit(stack, meanGap);
  const mustIncrease = center === null ? stack.gapMin !== null : meanGap < center;
  const centeringMoves = listCenteringMoves(stack, parts);
  return parts.flatMap((part) => {
    if (part.locked) return [];
    const sizeChange = getSizeChange(part, mustIncrease ? shortfall : -shortfall);
    const distance = roundUpToDecimals(getMagnitude(sizeChange), stack.decimals);
    if (center !== null && distance > getMagnitude(getSizeChange(part, center - meanGap))) {
      return centeringMoves.filter((move) => move.part === part);
    }
    const nominal = toNumber(toExact(part.nominal) + (sizeChange < 0n ? -distance : distance));
    return isValidMove(part, nominal) ? [{ part, nominal }] : [];
  });
}
