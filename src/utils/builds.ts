import type { Span, Verdict } from '../types/analysis';
import type { Build, BuildFields, Part, Stack } from '../types/model';
import { type Exact, toExact, toNumber } from './exact';
import { getGapEffect } from './loop-sums';
import { getPartLimits } from './part-size';
import { compareText } from './text';
import { evaluateSpan } from './verdict';

type Measures = BuildFields['measures'];

interface MeasuredPart {
  part: Part;
  value: number;
}

export interface MeasureEvaluation {
  gap: number;
  verdict: Verdict;
  /** The measures that are outside their own part's limits. */
  outOfLimitParts: MeasuredPart[];
  atNominalCount: number;
  unmeasuredParts: Part[];
}

export interface BuildEvaluation extends MeasureEvaluation {
  build: Build;
  /** An incomplete build has no meaningful `gap` or `verdict`. */
  isComplete: boolean;
}

export interface BuildSummary {
  /** Latest measurement first. */
  evaluations: BuildEvaluation[];
  completeCount: number;
  outsideCount: number;
  /** Null if no build is complete. */
  measuredMean: number | null;
}

export interface PartStatistics extends Span {
  values: number[];
  mean: number;
  outOfLimitCount: number;
}

function joinMeasures(parts: Part[], measures: Measures): MeasuredPart[] {
  const valuesByPartId = new Map(measures.map(({ partId, value }) => [partId, value]));
  return parts.flatMap((part) => {
    const value = valuesByPartId.get(part.id);
    return value === undefined ? [] : [{ part, value }];
  });
}

function sumGap(measuredParts: MeasuredPart[]): Exact {
  return measuredParts.reduce(
    (gap, { part, value }) => gap + getGapEffect(part, toExact(value)),
    0n,
  );
}

function computeMean(lengths: Exact[]): number {
  return toNumber(lengths.reduce((sum, length) => sum + length, 0n) / BigInt(lengths.length));
}

export function computeBuildGap(parts: Part[], measures: Measures): number {
  return toNumber(sumGap(joinMeasures(parts, measures)));
}

/** Returns how far `value` is above (positive) or below (negative) the part's limits, or 0. */
export function getLimitExcess({ nominal, plusTol, minusTol }: Part, value: number): number {
  const deviation = toExact(value) - toExact(nominal);
  if (deviation > toExact(plusTol)) return toNumber(deviation - toExact(plusTol));
  if (deviation < -toExact(minusTol)) return toNumber(deviation + toExact(minusTol));
  return 0;
}

/** Judges measured sizes against the stack's current allowed gap and its parts' current limits. */
export function evaluateMeasures(
  stack: Stack,
  parts: Part[],
  measures: Measures,
): MeasureEvaluation {
  const measuredParts = joinMeasures(parts, measures);
  const measuredPartIds = new Set(measures.map(({ partId }) => partId));
  const gap = sumGap(measuredParts);
  return {
    gap: toNumber(gap),
    verdict: evaluateSpan(stack, gap, gap),
    outOfLimitParts: measuredParts.filter(({ part, value }) => getLimitExcess(part, value) !== 0),
    atNominalCount: measuredParts.filter(({ part, value }) => value === part.nominal).length,
    unmeasuredParts: parts.filter((part) => !measuredPartIds.has(part.id)),
  };
}

export function isBuildComplete(build: Build, parts: Part[]): boolean {
  return !build.hasDeletedPart && joinMeasures(parts, build.measures).length === parts.length;
}

export function summarizeBuilds(stack: Stack, parts: Part[], builds: Build[]): BuildSummary {
  const getSortKey = (build: Build): string => `${build.measuredAt} ${build.createdAt}`;
  const evaluations = [...builds]
    .sort((first, second) => compareText(getSortKey(second), getSortKey(first)))
    .map((build) => ({
      build,
      isComplete: isBuildComplete(build, parts),
      ...evaluateMeasures(stack, parts, build.measures),
    }));
  const completeEvaluations = evaluations.filter(({ isComplete }) => isComplete);
  const gaps = completeEvaluations.map(({ build }) => sumGap(joinMeasures(parts, build.measures)));
  return {
    evaluations,
    completeCount: completeEvaluations.length,
    outsideCount: completeEvaluations.filter(({ verdict }) => !verdict.passes).length,
    measuredMean: gaps.length === 0 ? null : computeMean(gaps),
  };
}

/** Summarizes every measure of `part`, in incomplete builds too. Returns null if it has none. */
export function computePartStatistics(part: Part, builds: Build[]): PartStatistics | null {
  const values = builds.flatMap(({ measures }) =>
    measures.filter(({ partId }) => partId === part.id).map(({ value }) => value),
  );
  if (values.length === 0) return null;
  return {
    values,
    min: Math.min(...values),
    max: Math.max(...values),
    mean: computeMean(values.map(toExact)),
    outOfLimitCount: values.filter((value) => getLimitExcess(part, value) !== 0).length,
  };
}

/** A negative size is plausible only if the part's lower limit is not above 0. */
export function canMeasureNegative(part: Part): boolean {
  return getPartLimits(part).min <= 0;
}

/** Returns "Build N" for the first N, from the build count up, that no build uses. */
export function getNextBuildLabel(builds: Build[]): string {
  const labels = new Set(builds.map(({ label }) => label));
  let buildNumber = builds.length + 1;
  while (labels.has(`Build ${buildNumber}`)) buildNumber += 1;
  return `Build ${buildNumber}`;
}
