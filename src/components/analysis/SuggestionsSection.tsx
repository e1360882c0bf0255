import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Method, StackAnalysis } from '../../types/analysis';
import type { StackSummary } from '../../types/model';
import { allocateTolerances } from '../../utils/allocate-tolerances';
import { METHODS } from '../../utils/analyze-stack';
import { listReversalCandidates } from '../../utils/design-checks';
import { METHOD_INLINE_NAMES } from '../../utils/format-result';
import { MAX_DISPLAY_DECIMALS } from '../../utils/limits';
import { getAllocationPath, getReviewPath } from '../../utils/routes';
import { listSuggestions, type Suggestion } from '../../utils/suggestions';
import { formatList } from '../../utils/text';
import { Button } from '../ui/Button';
import { CardRow, getRowPosition } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Caption, Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { MarginCard } from './MarginCard';
import { describeSuggestion, REVIEWED_KINDS, SUGGESTION_TITLES } from './suggestion-text';

interface SuggestionsSectionProps extends StackSummary {
  analysis: StackAnalysis;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  row: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg, rowGap: 0 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

function getSuggestionPath({ kind, method, outcome, partChange }: Suggestion): string {
  if (REVIEWED_KINDS.includes(kind)) return getReviewPath(outcome.stack.id, method, kind);
  return getAllocationPath(outcome.stack.id, {
    method,
    rule: 'proportional',
    centeringPartId: partChange?.before.id,
  });
}

function SuggestionList({ stack, parts, method }: StackSummary & { method: Method }): ReactElement {
  const suggestions = useMemo(() => listSuggestions(stack, parts, method), [stack, parts, method]);
  const methodName = METHOD_INLINE_NAMES[method];
  const needsMoreDecimals =
    stack.decimals < MAX_DISPLAY_DECIMALS &&
    allocateTolerances(stack, parts, { method, rule: 'proportional' }).status ===
      'shareRoundsToZero';
  return (
    <View style={styles.section}>
      <Heading>{`Ways to pass ${methodName}`}</Heading>
      {suggestions.length === 0 && (
        <Notice message="No single change passes within the input limits. Check each part’s direction and nominal." />
      )}
      <View>
        {suggestions.map((suggestion, index) => (
          <CardRow key={suggestion.kind} {...getRowPosition(index, suggestions.length)}>
            <View style={[layoutStyles.wrappingRow, styles.row]}>
              <View accessible style={styles.description}>
                <Text weight="medium">{SUGGESTION_TITLES[suggestion.kind]}</Text>
                <Caption>{describeSuggestion(suggestion, { stack, parts })}</Caption>
              </View>
              <Button
                isCompact
                label="Review"
                style={layoutStyles.shrink}
                aria-label={`Review: ${SUGGESTION_TITLES[suggestion.kind]}, for ${methodName}`}
                onPress={() => router.navigate(getSuggestionPath(suggestion))}
              />
            </View>
          </CardRow>
        ))}
      </View>
      {needsMoreDecimals && (
        <Caption>Raise the display decimals to tighten every open part instead.</Caption>
      )}
    </View>
  );
}

function DirectionNotice({ stack, parts }: StackSummary): ReactElement | null {
  const candidates = listReversalCandidates(stack, parts);
  if (candidates === null) return null;
  const advice =
    candidates.length === 0
      ? 'Check each part’s direction and nominal before you change the design.'
      : `Reversing ${candidates.length > 1 ? 'one of ' : ''}${formatList(candidates.map(({ name }) => name))} would bring it inside. Check the direction before you change the design.`;
  return <Notice title="The mean gap is outside the allowed gap" message={advice} />;
}

export function SuggestionsSection({
  stack,
  parts,
  analysis,
}: SuggestionsSectionProps): ReactElement {
  const failingMethods = METHODS.filter((method) => !analysis.results[method].passes);
  if (failingMethods.length === 0)
    return <MarginCard stack={stack} parts={parts} analysis={analysis} />;
  return (
    <View style={layoutStyles.compactColumn}>
      <DirectionNotice stack={stack} parts={parts} />
      {failingMethods.map((method) => (
        <SuggestionList key={method} stack={stack} parts={parts} method={method} />
      ))}
    </View>
  );
}
