import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoopScreen } from '../../../components/loop/LoopScreen';
import { StackSummaryGate } from '../../../components/shell/StackGate';

export default function LoopRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return (
    <StackSummaryGate stackId={stackId}>
      {(summary) => <LoopScreen key={stackId} summary={summary} />}
    </StackSummaryGate>
  );
}
