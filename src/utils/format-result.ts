import type { Method, Span, Verdict } from '../types/analysis';
import type { GapLimits, PartSize } from '../types/model';
import { formatEntered, formatFixed, formatNonZero } from './format-number';

export const METHOD_NAMES: Record<Method, string> = { worstCase: 'Worst case', rss: 'RSS' };
export const METHOD_ABBREVIATIONS: Record<Method, string> = { worstCase: 'WC', rss: 'RSS' };
/** The names as written in the middle of a sentence. */
export const METHOD_INLINE_NAMES: Record<Method, string> = { worstCase: 'worst case', rss: 'RSS' };

/** A dash next to a minus sign is hard to read, so a range with a negative end uses "to". */
function joinRange(minText: string, maxText: string): string {
  return minText.startsWith('−') ? `${minText} to ${maxText}` : `${minText}–${maxText}`;
}

/** Formats a derived span, rounded to `decimals`. */
export function formatSpan({ min, max }: Span, decimals: number): string {
  return joinRange(formatFixed(min, decimals), formatFixed(max, decimals));
}

/** Formats a span of entered values, with all of their digits. */
export function formatEnteredSpan({ min, max }: Span, decimals: number): string {
  return joinRange(formatEntered(min, decimals), formatEntered(max, decimals));
}

export function formatAllowedGap({ gapMin, gapMax }: GapLimits, decimals: number): string {
  if (gapMin === null) return `at most ${formatEntered(gapMax ?? 0, decimals)}`;
  if (gapMax === null) return `at least ${formatEntered(gapMin, decimals)}`;
  return formatEnteredSpan({ min: gapMin, max: gapMax }, decimals);
}

/** Returns "±0.100", or "+0.000/−0.120" if the two tolerances differ. */
export function formatTolerance({ plusTol, minusTol }: PartSize, decimals: number): string {
  if (plusTol === minusTol) return `±${formatEntered(plusTol, decimals)}`;
  return `+${formatEntered(plusTol, decimals)}/−${formatEntered(minusTol, decimals)}`;
}

export function formatPartSize(size: PartSize, decimals: number): string {
  return `${formatEntered(size.nominal, decimals)} ${formatTolerance(size, decimals)}`;
}

/** Describes each limit that `verdict` crosses, or else its margin to the nearer limit. */
export function formatMargin(verdict: Verdict, decimals: number): string {
  const lowerMargin = verdict.lowerMargin ?? Infinity;
  const upperMargin = verdict.upperMargin ?? Infinity;
  const formatDistance = (margin: number): string => formatNonZero(Math.abs(margin), decimals);

  if (lowerMargin < 0 && upperMargin < 0) {
    return `${formatDistance(lowerMargin)} under, ${formatDistance(upperMargin)} over`;
  }
  if (lowerMargin < 0) return `${formatDistance(lowerMargin)} under min`;
  if (upperMargin < 0) return `${formatDistance(upperMargin)} over max`;
  const margin = Math.min(lowerMargin, upperMargin);
  return margin === 0 ? 'On the limit' : `${formatDistance(margin)} to spare`;
}
