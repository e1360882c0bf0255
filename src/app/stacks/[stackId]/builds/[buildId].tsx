import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BuildEditor } from '../../../../components/builds/BuildEditor';
import { StackGate } from '../../../../components/shell/StackGate';

export default function EditBuildRoute(): ReactElement {
  const { stackId, buildId } = useLocalSearchParams<{ stackId: string; buildId: string }>();
  return (
    <StackGate stackId={stackId}>
      {(record) => <BuildEditor key={buildId} buildId={buildId} record={record} />}
    </StackGate>
  );
}
