import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoopScreen } from '../../../components/loop/LoopScreen';
import { StackGate } from '../../../components/shell/StackGate';

export default function LoopRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return (
    <StackGate stackId={stackId}>
      {(record) => <LoopScreen key={stackId} record={record} />}
    </StackGate>
  );
}
