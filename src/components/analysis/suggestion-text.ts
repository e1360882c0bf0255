import type { Span } from '../../types/analysis';
import type { StackSummary } from '../../types/model';
import { formatEntered, formatShare } from '../../utils/format-number';
import { formatAllowedGap, formatPartSize, formatTolerance } from '../../utils/format-result';
import {
  getOpenToleranceRatios,
  type Suggestion,
  type SuggestionKind,
} from '../../utils/suggestions';

export const SUGGESTION_TITLES: Record<SuggestionKind, string> = {
  moveNominal: 'Move one nominal',
  tightenOne: 'Tighten one part',
  tightenAll: 'Tighten every open part',
  centerAndTighten: 'Centre the gap, then tighten',
  widenGap: 'Accept a wider gap',
};

/** The Review screen shows these kinds. The others are allocations, and open that screen. */
export const REVIEWED_KINDS: SuggestionKind[] = ['moveNominal', 'tightenOne', 'widenGap'];

/** Describes the change to the suggestion's one part, without the part's name. */
export function describePartChange({ kind, partChange, outcome }: Suggestion): string {
  if (!partChange) return '';
  const { before, after } = partChange;
  const { decimals } = outcome.stack;
  if (kind !== 'tightenOne') {
    return `${formatEntered(before.nominal, decimals)} to ${formatEntered(after.nominal, decimals)}`;
  }
  const formatValue = before.nominal === after.nominal ? formatTolerance : formatPartSize;
  return `${formatValue(before, decimals)} to ${formatValue(after, decimals)}`;
}

/** Rounding down to the display decimals gives each part a slightly different ratio. */
function formatRatioRange({ min, max }: Span): string {
  const [minText, maxText] = [formatShare(min), formatShare(max)];
  return minText === maxText ? minText : `${minText}–${maxText}`;
}

export function describeSuggestion(suggestion: Suggestion, current: StackSummary): string {
  const { stack, parts } = suggestion.outcome;
  const partText = `${suggestion.partChange?.before.name}: ${describePartChange(suggestion)}`;
  const formatRatio = (): string => formatRatioRange(getOpenToleranceRatios(current.parts, parts));
  switch (suggestion.kind) {
    case 'moveNominal':
    case 'tightenOne':
      return partText;
    case 'tightenAll':
      return `To ${formatRatio()} of its tolerance`;
    case 'centerAndTighten':
      return `${partText}, open parts to ${formatRatio()}`;
    case 'widenGap':
      return `Allow ${formatAllowedGap(stack, stack.decimals)} ${stack.unit}`;
  }
}
