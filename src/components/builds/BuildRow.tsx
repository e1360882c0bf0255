import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '../../services/dates';
import { useStackActions } from '../../services/services-context';
import type { BuildEvaluation } from '../../utils/builds';
import { formatFixed } from '../../utils/format-number';
import { formatMargin } from '../../utils/format-result';
import { getBuildPath } from '../../utils/routes';
import { CardRow, type RowPosition } from '../ui/Card';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { useDeletionPrompt } from '../ui/use-deletion-prompt';
import { BuildBadge, getBuildStatusLabel } from './BuildBadge';
import { BUILD_DELETION_WARNING, describeOutOfLimitParts, listBuildRemarks } from './build-text';

interface BuildRowProps extends RowPosition {
  evaluation: BuildEvaluation;
  decimals: number;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  badge: { flexShrink: 1, minWidth: 58, flexDirection: 'row', justifyContent: 'flex-end' },
});

export function BuildRow({ evaluation, decimals, ...position }: BuildRowProps): ReactElement {
  const { deleteBuild } = useStackActions();
  const confirmDeletion = useDeletionPrompt();
  const { build, isComplete } = evaluation;
  const verdict = isComplete ? evaluation.verdict : null;
  const date = formatCalendarDate(build.measuredAt);
  const gap = verdict && formatFixed(evaluation.gap, decimals);
  const margin = verdict && formatMargin(verdict, decimals);
  const outOfLimitText = describeOutOfLimitParts(evaluation, decimals);
  const remarks = listBuildRemarks(evaluation).join(' · ');
  const isOutside = verdict?.passes === false;

  async function handleDelete(): Promise<void> {
    if (await confirmDeletion(build.label, BUILD_DELETION_WARNING))
      await deleteBuild(build.stackId, build.id);
  }

  return (
    <CardRow {...position}>
      <SwipeToDelete
        shape="row"
        label={[
          build.label,
          date,
          gap,
          getBuildStatusLabel(verdict),
          margin,
          outOfLimitText,
          remarks,
        ]
          .filter(Boolean)
          .join(', ')}
        deleteLabel={`Delete ${build.label}`}
        onPress={() => router.navigate(getBuildPath(build.stackId, build.id))}
        onDelete={handleDelete}
        contentStyle={styles.row}
      >
        <View style={layoutStyles.wrappingRow}>
          <View style={styles.figures}>
            <View style={layoutStyles.spreadRow}>
              <Text weight="medium">{build.label}</Text>
              {gap && (
                <Text variant="heading" color={isOutside ? 'fail' : 'text'}>
                  {gap}
                </Text>
              )}
            </View>
            <View style={layoutStyles.spreadRow}>
              <Caption>{date}</Caption>
              {margin && <Caption color={isOutside ? 'fail' : 'textMuted'}>{margin}</Caption>}
            </View>
          </View>
          <View style={styles.badge}>
            <BuildBadge verdict={verdict} />
          </View>
        </View>
        {outOfLimitText !== '' && <Caption color="fail">{outOfLimitText}</Caption>}
        {remarks !== '' && <Caption>{remarks}</Caption>}
      </SwipeToDelete>
    </CardRow>
  );
}
