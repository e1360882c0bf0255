import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BuildEditor } from '../../../../components/builds/BuildEditor';
import { StackGate } from '../../../../components/shell/StackGate';

export default function NewBuildRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return <StackGate stackId={stackId}>{(record) => <BuildEditor record={record} />}</StackGate>;
}
