import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Build, Part } from '../../types/model';
import { computePartStatistics, getLimitExcess } from '../../utils/builds';
import { createGapScale } from '../../utils/chart-layout';
import { countDecimals, formatFixed } from '../../utils/format-number';
import { formatEnteredSpan } from '../../utils/format-result';
import { getPartLimits } from '../../utils/part-size';
import { PartLabel } from '../result/PartLabel';
import { CardRow, type RowPosition } from '../ui/Card';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { DOT_PLOT_PADDING, DotPlot } from './DotPlot';

interface PartStatisticsRowProps extends RowPosition {
  part: Part;
  builds: Build[];
  decimals: number;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});

/** One part's measured sizes against its own limits. */
export function PartStatisticsRow({
  part,
  builds,
  decimals,
  ...position
}: PartStatisticsRowProps): ReactElement {
  const statistics = computePartStatistics(part, builds);
  const partLimits = getPartLimits(part);
  const limits = { gapMin: partLimits.min, gapMax: partLimits.max };
  return (
    <CardRow {...position}>
      <View accessible style={styles.row}>
        <PartLabel direction={part.direction}>
          <View style={layoutStyles.spreadRow}>
            <Text weight="medium">{part.name}</Text>
            {statistics && (
              <Caption>
                {'Mean '}
                <Text weight="semibold">
                  {formatFixed(
                    statistics.mean,
                    Math.max(decimals, ...statistics.values.map(countDecimals)),
                  )}
                </Text>
              </Caption>
            )}
          </View>
          <View style={layoutStyles.spreadRow}>
            <Caption>{`Limits ${formatEnteredSpan(partLimits, decimals)}`}</Caption>
            <Caption>
              {statistics ? `Range ${formatEnteredSpan(statistics, decimals)}` : 'Not measured'}
            </Caption>
          </View>
        </PartLabel>
        {statistics && (
          <DotPlot
            limits={limits}
            scale={createGapScale(limits, statistics.values, DOT_PLOT_PADDING)}
            dots={statistics.values.map((value) => ({
              value,
              isInside: getLimitExcess(part, value) === 0,
            }))}
            mean={statistics.mean}
            verticalPadding={5}
          />
        )}
        {statistics && statistics.outOfLimitCount > 0 && (
          <Caption color="fail">{`${statistics.outOfLimitCount} of ${statistics.values.length} beyond its limits`}</Caption>
        )}
      </View>
    </CardRow>
  );
}
