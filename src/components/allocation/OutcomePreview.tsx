import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackSummary } from '../../types/model';
import { analyzeStack, METHODS } from '../../utils/analyze-stack';
import { MethodRow } from '../result/MethodRow';
import { describeSpans, SpanBar } from '../result/SpanBar';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Text';
import { SPACING } from '../ui/theme';

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });

/** The spans, margins and verdicts that Apply would give. */
export function OutcomePreview({
  outcome: { stack, parts },
}: {
  outcome: StackSummary;
}): ReactElement {
  const analysis = analyzeStack(stack, parts);
  return (
    <Card style={styles.card}>
      <Heading>After applying</Heading>
      <View accessible role="img" aria-label={describeSpans(stack, analysis)}>
        <SpanBar stack={stack} analysis={analysis} />
      </View>
      {METHODS.map((method) => (
        <MethodRow key={method} stack={stack} analysis={analysis} method={method} />
      ))}
    </Card>
  );
}
