import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnalysisScreen } from '../../../components/analysis/AnalysisScreen';
import { StackGate } from '../../../components/shell/StackGate';

export default function AnalysisRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return <StackGate stackId={stackId}>{(record) => <AnalysisScreen record={record} />}</StackGate>;
}
