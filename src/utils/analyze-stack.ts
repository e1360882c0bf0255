import type { Method, MethodResult, StackAnalysis } from '../types/analysis';
import type { Part, Stack } from '../types/model';
import { type Exact, toNumber } from './exact';
import { getRssHalf, type LoopSums, sumLoop } from './loop-sums';
import { evaluateSpan, getDistanceToNearerLimit } from './verdict';

export const METHODS: Method[] = ['worstCase', 'rss'];

export function getMethodHalf(stack: Stack, sums: LoopSums, method: Method): Exact {
  return method === 'worstCase' ? sums.wcHalf : getRssHalf(sums, stack.kFactor);
}

function evaluateMethod(stack: Stack, sums: LoopSums, method: Method): MethodResult {
  const half = getMethodHalf(stack, sums, method);
  const min = sums.meanGap - half;
  const max = sums.meanGap + half;
  return {
    half: toNumber(half),
    min: toNumber(min),
    max: toNumber(max),
    ...evaluateSpan(stack, min, max),
  };
}

/** Computes both spans and their exact verdicts. Returns null if `parts` is empty. */
export function analyzeStack(stack: Stack, parts: Part[]): StackAnalysis | null {
  if (parts.length === 0) return null;
  const sums = sumLoop(parts);
  const worstCase = evaluateMethod(stack, sums, 'worstCase');
  const rss = evaluateMethod(stack, sums, 'rss');
  const sigma = rss.half / stack.kFactor;
  const limitDistance = toNumber(getDistanceToNearerLimit(stack, sums.meanGap));
  return {
    nominalGap: toNumber(sums.nominalGap),
    meanGap: toNumber(sums.meanGap),
    wcHalf: worstCase.half,
    wcMin: worstCase.min,
    wcMax: worstCase.max,
    wcPass: worstCase.passes,
    rssHalf: rss.half,
    rssMin: rss.min,
    rssMax: rss.max,
    rssPass: rss.passes,
    widerMethod: rss.half > worstCase.half ? 'rss' : 'worstCase',
    sigma,
    cpk: sigma === 0 ? null : limitDistance / (3 * sigma),
    results: { worstCase, rss },
  };
}
