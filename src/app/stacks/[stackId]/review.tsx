import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewScreen } from '../../../components/allocation/ReviewScreen';
import { StackGate } from '../../../components/shell/StackGate';

export default function ReviewRoute(): ReactElement {
  const { stackId, ...query } = useLocalSearchParams<{
    stackId: string;
    method?: string;
    kind?: string;
  }>();
  return (
    <StackGate stackId={stackId}>
      {(record) => <ReviewScreen query={query} record={record} />}
    </StackGate>
  );
}
