import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { ServicesProvider } from './src/services/services-context';
import type { AppServices } from './src/types/services';

/** Returns the app's root component, running on `services`. */
export function createRoot(services: AppServices): ComponentType {
  const routes = require.context('./src/app');
  return function Root(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  };
}
