import { type ReactElement, useMemo } from 'react';

import type { StackRecord } from '../../types/model';
import { analyzeStack } from '../../utils/analyze-stack';
import { UndoHeader } from '../loop/UndoButton';
import { NoPartsScreen } from '../result/NoPartsScreen';
import { PageList } from '../ui/PageScroll';
import { Screen } from '../ui/Screen';
import { layoutStyles } from '../ui/layout-styles';
import { CalculationTableCard } from './CalculationTableCard';
import { ContributionsCard } from './ContributionsCard';
import { DistributionCard } from './DistributionCard';
import { LoopDiagramCard } from './LoopDiagramCard';
import { SuggestionsSection } from './SuggestionsSection';

export function AnalysisScreen({
  record: { stack, parts },
}: {
  record: StackRecord;
}): ReactElement {
  const sections = useMemo(() => {
    const analysis = analyzeStack(stack, parts);
    if (!analysis) return null;
    const props = { stack, parts, analysis };
    return [
      <DistributionCard key="distribution" {...props} />,
      <SuggestionsSection key="suggestions" {...props} />,
      <ContributionsCard key="contributions" parts={parts} />,
      <LoopDiagramCard
        key="diagram"
        stack={stack}
        parts={parts}
        nominalGap={analysis.nominalGap}
      />,
      <CalculationTableCard key="calculationTable" {...props} />,
    ];
  }, [stack, parts]);

  if (!sections) {
    return (
      <NoPartsScreen
        stackId={stack.id}
        message="Add the parts of the loop to see how often the gap fails, and why."
      />
    );
  }
  // The sections under the fold mount after the screen has opened, one per batch.
  return (
    <Screen>
      <UndoHeader stackId={stack.id} />
      <PageList
        data={sections}
        renderItem={({ item }) => item}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={21}
        contentContainerStyle={layoutStyles.column}
      />
    </Screen>
  );
}
