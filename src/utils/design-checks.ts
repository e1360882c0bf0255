// Checks for a change that passes arithmetically, but that an engineer would not want.
import type { AllocationOptions } from '../types/allocation';
import type { Part, Stack } from '../types/model';
import { allocateTolerances, applyProposals } from './allocate-tolerances';
import { analyzeStack, METHODS } from './analyze-stack';
import { getGapEffect, sumLoop } from './loop-sums';
import { getHalfTolerance, getMidpoint, getPartLimits } from './part-size';
import { getDistanceToNearerLimit } from './verdict';

/** True if the change lets a part that always had a positive size be made at 0 or less. */
export function isLowerLimitLost(before: Part, after: Part): boolean {
  return before !== after && getPartLimits(before).min > 0 && getPartLimits(after).min <= 0;
}

/** Returns null if the mean gap is allowed, or else the parts whose reversal alone would allow it. */
export function listReversalCandidates(stack: Stack, parts: Part[]): Part[] | null {
  const { meanGap } = sumLoop(parts);
  if (getDistanceToNearerLimit(stack, meanGap) >= 0n) return null;
  // With one limit, reversing almost any part would pass it, which is no evidence of a mistake.
  if (stack.gapMin === null || stack.gapMax === null) return [];
  return parts.filter((part) => {
    const reversedMean = meanGap - 2n * getGapEffect(part, getMidpoint(part));
    return getDistanceToNearerLimit(stack, reversedMean) >= 0n;
  });
}

/** Returns an allocation that loosens some part, tightens none and passes both methods, if any. */
export function findLoosening(stack: Stack, parts: Part[]): AllocationOptions | undefined {
  return METHODS.map((method): AllocationOptions => ({ method, rule: 'proportional' })).find(
    (options) => {
      const allocation = allocateTolerances(stack, parts, options);
      if (allocation.status !== 'ready') return false;
      const changedParts = applyProposals(parts, allocation.proposals);
      const changes = parts.map(
        (part, index) => getHalfTolerance(changedParts[index] ?? part) - getHalfTolerance(part),
      );
      const analysis = analyzeStack(stack, changedParts);
      const isLooser =
        changes.every((change) => change >= 0n) && changes.some((change) => change > 0n);
      return isLooser && analysis?.wcPass && analysis.rssPass;
    },
  );
}
