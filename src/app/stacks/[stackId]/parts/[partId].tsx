import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PartEditor } from '../../../../components/part-editor/PartEditor';
import { StackGate } from '../../../../components/shell/StackGate';

export default function EditPartRoute(): ReactElement {
  const { stackId, partId } = useLocalSearchParams<{ stackId: string; partId: string }>();
  return (
    <StackGate stackId={stackId}>
      {(record) => <PartEditor key={partId} partId={partId} record={record} />}
    </StackGate>
  );
}
