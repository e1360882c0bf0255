import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackAnalysis } from '../../types/analysis';
import type { StackSummary } from '../../types/model';
import { formatFixed, NO_VALUE } from '../../utils/format-number';
import { formatOdds, formatRate, getRateText } from '../../utils/format-rate';
import { computeRejectRate, getTotalPpm } from '../../utils/reject-rate';
import { Card } from '../ui/Card';
import { HeadlineValue } from '../ui/HeadlineValue';
import { Caption, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { SPACING } from '../ui/theme';
import { DensityChart } from './DensityChart';

interface DistributionCardProps extends StackSummary {
  analysis: StackAnalysis;
}

const CPK_DECIMALS = 2;

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={[layoutStyles.grow, layoutStyles.shrink]}>
      <Caption>{label}</Caption>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function DistributionCard({ stack, parts, analysis }: DistributionCardProps): ReactElement {
  const rate = useMemo(() => computeRejectRate(stack, parts), [stack, parts]);
  const totalPpm = getTotalPpm(rate);
  const { figure, unit } = getRateText(totalPpm);
  return (
    <Card>
      <View accessible>
        <Caption>Predicted outside the allowed gap</Caption>
        {unit === '%' ? (
          <HeadlineValue value={`${figure}%`} suffix={formatOdds(totalPpm)} />
        ) : (
          <HeadlineValue value={figure} suffix={`${unit} · ${formatOdds(totalPpm)}`} />
        )}
      </View>
      <DensityChart stack={stack} parts={parts} meanGap={analysis.meanGap} />
      <View style={styles.statistics}>
        <Statistic
          label="Below min"
          value={stack.gapMin === null ? 'No limit' : formatRate(rate.belowPpm)}
        />
        <Statistic
          label="Above max"
          value={stack.gapMax === null ? 'No limit' : formatRate(rate.abovePpm)}
        />
        <Statistic
          label="Predicted Cpk"
          value={analysis.cpk === null ? NO_VALUE : formatFixed(analysis.cpk, CPK_DECIMALS)}
        />
      </View>
      <Caption>
        {analysis.sigma === 0
          ? 'Every tolerance is 0, so every assembly has the same gap.'
          : 'Assumes independent parts, each centred in its tolerance, and ±3σ tolerances for normal parts.'}
      </Caption>
    </Card>
  );
}
