import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AllocationScreen } from '../../../components/allocation/AllocationScreen';
import { StackGate } from '../../../components/shell/StackGate';

export default function AllocationRoute(): ReactElement {
  const { stackId, ...query } = useLocalSearchParams<{
    stackId: string;
    method?: string;
    rule?: string;
    centeringPartId?: string;
  }>();
  return (
    <StackGate stackId={stackId}>
      {(record) => <AllocationScreen query={query} record={record} />}
    </StackGate>
  );
}
