import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackActions } from '../../services/services-context';
import type { StackSummary } from '../../types/model';
import { analyzeStack, METHODS } from '../../utils/analyze-stack';
import { formatCount, formatFixed, NO_VALUE } from '../../utils/format-number';
import { getStackPath } from '../../utils/routes';
import { MiniSpanBar } from '../result/SpanBar';
import { describeVerdicts, MethodBadge } from '../result/VerdictBadge';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { useDeletionPrompt } from '../ui/use-deletion-prompt';

interface StackCardProps {
  summary: StackSummary;
  /** The part that matched the search. */
  matchingPartName?: string;
}

export const STACK_DELETION_WARNING =
  'Its parts and measured builds will be deleted too. This can’t be undone.';

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  name: { flexGrow: 1, flexBasis: 140 },
  gap: { alignItems: 'flex-end', flexShrink: 1, marginLeft: 'auto' },
  bar: { flexGrow: 1, flexBasis: 96, marginLeft: SPACING.xl },
});

export const StackCard = memo(function StackCard({
  summary: { stack, parts },
  matchingPartName,
}: StackCardProps): ReactElement {
  const { deleteStack } = useStackActions();
  const confirmDeletion = useDeletionPrompt();
  const analysis = analyzeStack(stack, parts);
  const partCountText = formatCount(parts.length, 'part');
  const detail = matchingPartName ? `${partCountText} · ${matchingPartName}` : partCountText;
  const nominalGap = analysis ? formatFixed(analysis.nominalGap, stack.decimals) : NO_VALUE;
  const resultDescriptions = analysis
    ? [`nominal gap ${nominalGap} ${stack.unit}`, describeVerdicts(analysis)]
    : [];

  async function handleDelete(): Promise<void> {
    if (await confirmDeletion(stack.name, STACK_DELETION_WARNING)) await deleteStack(stack.id);
  }

  return (
    <SwipeToDelete
      shape="card"
      label={[stack.name, detail, ...resultDescriptions].join(', ')}
      deleteLabel={`Delete ${stack.name}`}
      onPress={() => router.navigate(getStackPath(stack.id))}
      onDelete={handleDelete}
      contentStyle={styles.card}
    >
      <View style={styles.titleRow}>
        <View style={styles.name}>
          <Text variant="heading" weight="medium">
            {stack.name}
          </Text>
          <Caption>{detail}</Caption>
        </View>
        <View style={styles.gap}>
          <Text variant="heading" color={analysis ? 'text' : 'textMuted'}>
            {nominalGap}
            {analysis && <Caption>{` ${stack.unit}`}</Caption>}
          </Text>
          <Caption>Nominal gap</Caption>
        </View>
      </View>
      {analysis && (
        <View style={layoutStyles.wrappingRow}>
          {METHODS.map((method) => (
            <MethodBadge key={method} method={method} passes={analysis.results[method].passes} />
          ))}
          <View style={styles.bar}>
            <MiniSpanBar stack={stack} analysis={analysis} />
          </View>
        </View>
      )}
    </SwipeToDelete>
  );
});
