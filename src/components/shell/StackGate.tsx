import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useStackActions, useStackState } from '../../services/services-context';
import { findEntry, findRecord } from '../../services/store/stack-state';
import type { StackRecord } from '../../types/model';
import { DatabaseFailureScreen } from './DatabaseGate';
import { LoadingScreen, NotFoundScreen } from './StatusScreens';

interface StackGateProps {
  stackId: string;
  children: (record: StackRecord) => ReactElement;
}

function MissingStack(): ReactElement | null {
  // A screen that is closing because its stack was deleted does not report it as missing.
  return useIsFocused() ? <NotFoundScreen subject="stack" /> : null;
}

/** Loads one stack's record, and renders `children` with its current value. */
export function StackGate({ stackId, children }: StackGateProps): ReactElement {
  const { loadRecord } = useStackActions();
  const record = useStackState(({ stacks }) => findRecord(stacks, stackId));
  const stackExists = useStackState(({ stacks }) => findEntry(stacks, stackId) !== undefined);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const needsLoading = stackExists && !record && !failure;

  useEffect(() => {
    if (needsLoading) loadRecord(stackId).catch((error: unknown) => setFailure({ error }));
  }, [needsLoading, loadRecord, stackId]);

  if (record) return children(record);
  if (failure)
    return <DatabaseFailureScreen error={failure.error} onRetry={() => setFailure(null)} />;
  return stackExists ? <LoadingScreen /> : <MissingStack />;
}
