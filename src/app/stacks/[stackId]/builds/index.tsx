import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BuildsScreen } from '../../../../components/builds/BuildsScreen';
import { StackGate } from '../../../../components/shell/StackGate';

export default function BuildsRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return <StackGate stackId={stackId}>{(record) => <BuildsScreen record={record} />}</StackGate>;
}
