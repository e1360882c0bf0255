import type { Method, Span } from '../types/analysis';
import type { Part, Stack, StackSummary } from '../types/model';
import { allocateTolerances, applyProposals, moveNominal } from './allocate-tolerances';
import { getMethodHalf } from './analyze-stack';
import { listAllocationCenteringMoves, rankMoves } from './centering';
import { rankContributions } from './contributions';
import { isLowerLimitLost } from './design-checks';
import { roundUpToDecimals, toExact, toNumber } from './exact';
import { sumLoop } from './loop-sums';
import { listMinimumMoves } from './minimum-moves';
import { getHalfTolerance, isWithinInputLimit } from './part-size';
import { getDistanceToNearerLimit } from './verdict';

/** Least invasive first. */
export const SUGGESTION_KINDS = [
  'moveNominal',
  'tightenOne',
  'tightenAll',
  'centerAndTighten',
  'widenGap',
] as const;

export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

interface Candidate {
  /** The stack and its parts after the change. */
  outcome: StackSummary;
  /** The one part whose nominal moves or whose tolerance tightens, before and after. */
  partChange?: { before: Part; after: Part };
}

export interface Suggestion extends Candidate {
  kind: SuggestionKind;
  method: Method;
}

/** Yields the candidate changes of one kind, best first. Lazy, because most callers take one. */
type CandidateGenerator = (stack: Stack, parts: Part[], method: Method) => Iterable<Candidate>;

function createPartCandidate(stack: Stack, changedParts: Part[], before: Part): Candidate {
  const after = changedParts.find((part) => part.id === before.id) ?? before;
  return { outcome: { stack, parts: changedParts }, partChange: { before, after } };
}

function* generateMoves(stack: Stack, parts: Part[], method: Method): Iterable<Candidate> {
  const half = getMethodHalf(stack, sumLoop(parts), method);
  for (const move of rankMoves(listMinimumMoves(stack, parts, half))) {
    const movedParts = parts.map((part) =>
      part === move.part ? moveNominal(part, move.nominal) : part,
    );
    yield createPartCandidate(stack, movedParts, move.part);
  }
}

function* generateSingleTightenings(
  stack: Stack,
  parts: Part[],
  method: Method,
): Iterable<Candidate> {
  const lockedParts = parts.map((part) => ({ ...part, locked: true }));
  for (const { part: target } of rankContributions(parts, method)) {
    if (target.locked) continue;
    const isolatedParts = lockedParts.map((part) => (part.id === target.id ? target : part));
    const allocation = allocateTolerances(stack, isolatedParts, { method, rule: 'equal' });
    // If the other parts exceed the budget, they also do so for every smaller contributor.
    if (allocation.budget.remaining < 0) return;
    if (allocation.status !== 'ready') continue;
    yield createPartCandidate(stack, applyProposals(parts, allocation.proposals), target);
  }
}

/** Returns the parts after a proportional allocation, or null if it is blocked or is no tighter. */
function tightenOpenParts(
  stack: Stack,
  parts: Part[],
  method: Method,
  centeringPartId?: string,
): Part[] | null {
  const rule = 'proportional';
  const allocation = allocateTolerances(stack, parts, { method, rule, centeringPartId });
  if (allocation.status !== 'ready') return null;
  const currentHalf = getMethodHalf(stack, sumLoop(parts), method);
  const { total, offCenterLoss } = allocation.budget;
  const needsTightening = toNumber(currentHalf) > total - offCenterLoss;
  return needsTightening ? applyProposals(parts, allocation.proposals) : null;
}

function* generateTightening(stack: Stack, parts: Part[], method: Method): Iterable<Candidate> {
  const adjustableParts = parts.filter((part) => !part.locked && getHalfTolerance(part) > 0n);
  // With one adjustable part, this is the same change as 'tightenOne'.
  const tightenedParts = adjustableParts.length > 1 && tightenOpenParts(stack, parts, method);
  if (tightenedParts) yield { outcome: { stack, parts: tightenedParts } };
}

function* generateCentering(stack: Stack, parts: Part[], method: Method): Iterable<Candidate> {
  // Every centring move restores the same budget, so the least invasive one decides.
  const [move] = rankMoves(listAllocationCenteringMoves(stack, parts));
  const tightenedParts = move && tightenOpenParts(stack, parts, method, move.part.id);
  if (tightenedParts) yield createPartCandidate(stack, tightenedParts, move.part);
}

function* generateWidening(stack: Stack, parts: Part[], method: Method): Iterable<Candidate> {
  const sums = sumLoop(parts);
  const half = getMethodHalf(stack, sums, method);
  const [min, max] = [sums.meanGap - half, sums.meanGap + half];
  const { decimals } = stack;
  let { gapMin, gapMax } = stack;
  if (gapMin !== null && min < toExact(gapMin))
    gapMin = toNumber(-roundUpToDecimals(-min, decimals));
  if (gapMax !== null && max > toExact(gapMax)) gapMax = toNumber(roundUpToDecimals(max, decimals));
  if (isWithinInputLimit(gapMin ?? 0, gapMax ?? 0)) {
    yield { outcome: { stack: { ...stack, gapMin, gapMax }, parts } };
  }
}

const CANDIDATE_GENERATORS: Record<SuggestionKind, CandidateGenerator> = {
  moveNominal: generateMoves,
  tightenOne: generateSingleTightenings,
  tightenAll: generateTightening,
  centerAndTighten: generateCentering,
  widenGap: generateWidening,
};

function isPassing({ stack, parts }: StackSummary, method: Method): boolean {
  const sums = sumLoop(parts);
  return getMethodHalf(stack, sums, method) <= getDistanceToNearerLimit(stack, sums.meanGap);
}

/** Yields each change of `kind` that is verified to make a failing `method` pass, best first. */
export function* generateSuggestions(
  { stack, parts }: StackSummary,
  method: Method,
  kind: SuggestionKind,
): Iterable<Suggestion> {
  if (parts.length === 0 || isPassing({ stack, parts }, method)) return;
  for (const candidate of CANDIDATE_GENERATORS[kind](stack, parts, method)) {
    const { outcome, partChange } = candidate;
    if (partChange && isLowerLimitLost(partChange.before, partChange.after)) continue;
    if (isPassing(outcome, method)) yield { kind, method, ...candidate };
  }
}

/** Returns the best verified change of each kind. Empty if `method` already passes. */
export function listSuggestions(stack: Stack, parts: Part[], method: Method): Suggestion[] {
  return SUGGESTION_KINDS.flatMap((kind) => {
    const [best] = generateSuggestions({ stack, parts }, method, kind);
    return best ? [best] : [];
  });
}

/** Returns the range of the open parts' tolerances in `changedParts`, as fractions of those in `parts`. */
export function getOpenToleranceRatios(parts: Part[], changedParts: Part[]): Span {
  const ratios = parts.flatMap((part, index) => {
    const half = Number(getHalfTolerance(part));
    return part.locked || half === 0
      ? []
      : [Number(getHalfTolerance(changedParts[index] ?? part)) / half];
  });
  return { min: Math.min(...ratios), max: Math.max(...ratios) };
}
