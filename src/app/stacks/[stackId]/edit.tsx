import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StackGate } from '../../../components/shell/StackGate';
import { StackEditor } from '../../../components/stack-editor/StackEditor';

export default function EditStackRoute(): ReactElement {
  const { stackId } = useLocalSearchParams<{ stackId: string }>();
  return <StackGate stackId={stackId}>{(record) => <StackEditor record={record} />}</StackGate>;
}
