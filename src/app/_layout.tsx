import type { ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppNavigator } from '../components/shell/AppNavigator';
import { AppShell } from '../components/shell/AppShell';
import { DatabaseGate } from '../components/shell/DatabaseGate';
import { FailureScreen } from '../components/shell/StatusScreens';

void preventAutoHideAsync();

/** Puts the list under a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppShell>
      <FailureScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Endplay couldn’t show this screen. Your saved stacks are safe."
        error={error}
        onRetry={retry}
      />
    </AppShell>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <DatabaseGate>
        <AppNavigator />
      </DatabaseGate>
    </AppShell>
  );
}
