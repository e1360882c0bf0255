import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReorderScreen } from '../../../components/loop/ReorderScreen';
import { StackGate } from '../../../components/shell/StackGate';

export default function ReorderRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return <StackGate stackId={stackId}>{(record) => <ReorderScreen record={record} />}</StackGate>;
}
