import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PartEditor } from '../../../../components/part-editor/PartEditor';
import { StackGate } from '../../../../components/shell/StackGate';

export default function NewPartRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return <StackGate stackId={stackId}>{(record) => <PartEditor record={record} />}</StackGate>;
}
