import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Method, StackAnalysis } from '../../types/analysis';
import type { StackSummary } from '../../types/model';
import { METHODS } from '../../utils/analyze-stack';
import { formatMargin, METHOD_INLINE_NAMES, METHOD_NAMES } from '../../utils/format-result';
import { getAllocationPath, getReviewPath } from '../../utils/routes';
import { listSuggestions, type Suggestion } from '../../utils/suggestions';
import { Button } from '../ui/Button';
import { Card, CardRow, getRowPosition } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Caption, Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { describeSuggestion, SUGGESTION_TITLES } from './suggestion-text';

interface WaysToPassProps extends StackSummary {
  analysis: StackAnalysis;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  row: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg, rowGap: 0 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

/** A change to every open part is an allocation, so the Allocation screen reviews it. */
function getSuggestionPath({ kind, method, outcome, partChange }: Suggestion): string {
  if (kind !== 'tightenAll' && kind !== 'centerAndTighten')
    return getReviewPath(outcome.stack.id, method, kind);
  return getAllocationPath(outcome.stack.id, {
    method,
    rule: 'proportional',
    centeringPartId: partChange?.before.id,
  });
}

function SuggestionList({ stack, parts, method }: StackSummary & { method: Method }): ReactElement {
  const suggestions = useMemo(() => listSuggestions(stack, parts, method), [stack, parts, method]);
  const methodName = METHOD_INLINE_NAMES[method];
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
                aria-label={`Review: ${SUGGESTION_TITLES[suggestion.kind]}, for ${methodName}`}
                onPress={() => router.navigate(getSuggestionPath(suggestion))}
              />
            </View>
          </CardRow>
        ))}
      </View>
    </View>
  );
}

function RoomToLoosen({ stack, analysis }: Omit<WaysToPassProps, 'parts'>): ReactElement {
  const hasRoom = (method: Method): boolean => {
    const { lowerMargin, upperMargin } = analysis.results[method];
    return lowerMargin !== 0 && upperMargin !== 0;
  };
  const methodWithRoom = METHODS.find(hasRoom);
  return (
    <Card>
      <View>
        <Heading>Both methods pass</Heading>
        <Caption>Each span’s half can grow by its margin before it fails.</Caption>
      </View>
      <View style={layoutStyles.compactColumn}>
        {METHODS.map((method) => (
          <View key={method} accessible style={layoutStyles.spreadRow}>
            <Text>{METHOD_NAMES[method]}</Text>
            <Text weight="semibold" color="pass">
              {formatMargin(analysis.results[method], stack.decimals)}
            </Text>
          </View>
        ))}
      </View>
      {methodWithRoom && (
        <Button
          label="Loosen in Allocation"
          onPress={() =>
            router.navigate(
              getAllocationPath(stack.id, { method: methodWithRoom, rule: 'proportional' }),
            )
          }
        />
      )}
    </Card>
  );
}

export function WaysToPass({ stack, parts, analysis }: WaysToPassProps): ReactElement {
  const failingMethods = METHODS.filter((method) => !analysis.results[method].passes);
  if (failingMethods.length === 0) return <RoomToLoosen stack={stack} analysis={analysis} />;
  return (
    <View style={layoutStyles.compactColumn}>
      {failingMethods.map((method) => (
        <SuggestionList key={method} stack={stack} parts={parts} method={method} />
      ))}
    </View>
  );
}
