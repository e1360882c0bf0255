import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useStackActions, useStackState } from '../../services/services-context';
import { findEntry, type StackEntry } from '../../services/store/stack-state';
import type { StackRecord } from '../../types/model';
import { DatabaseFailureScreen } from './DatabaseGate';
import { LoadingScreen, NotFoundScreen } from './StatusScreens';

interface GateProps<Value> {
  stackId: string;
  children: (value: Value) => ReactElement;
}

function MissingStack(): ReactElement | null {
  // A screen that is closing because its stack was deleted does not report it as missing.
  return useIsFocused() ? <NotFoundScreen subject="stack" /> : null;
}

/** Renders `children` with the stack and its parts at once, and loads its builds meanwhile. */
export function StackSummaryGate({ stackId, children }: GateProps<StackEntry>): ReactElement {
  const { loadRecord } = useStackActions();
  const entry = useStackState(({ stacks }) => findEntry(stacks, stackId));
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const needsLoading = entry !== undefined && !('builds' in entry) && !failure;

  useEffect(() => {
    if (needsLoading) loadRecord(stackId).catch((error: unknown) => setFailure({ error }));
  }, [needsLoading, loadRecord, stackId]);

  if (failure)
    return <DatabaseFailureScreen error={failure.error} onRetry={() => setFailure(null)} />;
  return entry ? children(entry) : <MissingStack />;
}

/** Renders `children` with the stack's whole record, once its builds have loaded. */
export function StackGate({ stackId, children }: GateProps<StackRecord>): ReactElement {
  return (
    <StackSummaryGate stackId={stackId}>
      {(entry) => ('builds' in entry ? children(entry) : <LoadingScreen />)}
    </StackSummaryGate>
  );
}
