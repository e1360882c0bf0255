import { type ReactElement, type ReactNode, useEffect } from 'react';

import { CorruptDatabaseError, NewerDatabaseError } from '../../services/database/database-errors';
import { useStackActions, useStackState } from '../../services/services-context';
import { useToastLifetime } from '../ui/Toast';
import { FailureScreen, LoadingScreen } from './StatusScreens';

interface DatabaseFailureProps {
  error: unknown;
  onRetry: () => void;
}

function describeCause(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'A newer version of Endplay saved them. Update the app to open them.';
  }
  if (error instanceof CorruptDatabaseError) return 'The database on this device is damaged.';
  return 'The database on this device could not be read. Storage may be full or busy.';
}

export function DatabaseFailureScreen({ error, onRetry }: DatabaseFailureProps): ReactElement {
  return (
    <FailureScreen
      icon="database-alert-outline"
      title="Couldn’t open your stacks"
      message={`${describeCause(error)} Nothing has been erased or changed.`}
      error={error}
      onRetry={onRetry}
    />
  );
}

/** Loads the stacks, and renders `children` once they are available. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const loadState = useStackState((state) => state.loadState);
  const { loadStacks } = useStackActions();
  useToastLifetime();
  const isLoaded = loadState.status === 'ready';

  // A remount after a render error must not reload while writes may be queued.
  useEffect(() => {
    if (!isLoaded) void loadStacks();
  }, [isLoaded, loadStacks]);

  if (loadState.status === 'loading') return <LoadingScreen />;
  if (loadState.status === 'failed') {
    return <DatabaseFailureScreen error={loadState.error} onRetry={loadStacks} />;
  }
  return children;
}
