import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StackSummary } from '../../types/model';
import { analyzeStack } from '../../utils/analyze-stack';
import type { BuildSummary } from '../../utils/builds';
import { createGapScale } from '../../utils/chart-layout';
import { formatFixed } from '../../utils/format-number';
import { formatAllowedGap } from '../../utils/format-result';
import { LimitLabels } from '../result/LimitLabels';
import { MeanLabel } from '../result/MeanLabel';
import { Card } from '../ui/Card';
import { Caption, Heading, Text } from '../ui/Text';
import { layoutStyles } from '../ui/layout-styles';
import { DOT_PLOT_PADDING, DotPlot } from './DotPlot';

interface BuildsSummaryCardProps extends StackSummary {
  summary: BuildSummary;
}

export function BuildsSummaryCard({ stack, parts, summary }: BuildsSummaryCardProps): ReactElement {
  const { evaluations, completeCount, outsideCount, measuredMean } = summary;
  const predictedMean = analyzeStack(stack, parts)?.meanGap;
  const formatLength = (length: number): string =>
    `${formatFixed(length, stack.decimals)} ${stack.unit}`;
  const dots = evaluations
    .filter(({ isComplete }) => isComplete)
    .map(({ gap, verdict }) => ({ value: gap, isInside: verdict.passes }));
  const gaps = dots.map(({ value }) => value);
  const scale = createGapScale(stack, gaps, DOT_PLOT_PADDING);
  const plotDescription = `Allowed gap ${formatAllowedGap(stack, stack.decimals)} ${stack.unit}. Measured gaps: ${gaps.map(formatLength).join(', ') || 'none'}.`;

  return (
    <Card>
      <View>
        <Heading variant="title">
          <Text variant="title" color={outsideCount > 0 ? 'fail' : 'text'}>
            {outsideCount}
          </Text>
          {` of ${completeCount} outside`}
        </Heading>
        <Caption>
          {measuredMean === null || predictedMean === undefined
            ? `No build is complete. ${parts.length === 0 ? 'Add a part, then open' : 'Open'} one to finish it.`
            : `Measured mean ${formatLength(measuredMean)} · predicted ${formatLength(predictedMean)}`}
        </Caption>
      </View>
      <View accessible role="img" aria-label={plotDescription} style={layoutStyles.compactColumn}>
        {measuredMean !== null && <MeanLabel position={scale.getPosition(measuredMean)} />}
        <DotPlot
          limits={stack}
          scale={scale}
          dots={dots}
          mean={measuredMean}
          verticalPadding={15}
        />
        <LimitLabels stack={stack} scale={scale} />
      </View>
    </Card>
  );
}
