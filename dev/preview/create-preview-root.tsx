import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { createRoot } from '../../create-root';
import { deviceServices } from '../../device-services';
import { layoutStyles } from '../../src/components/ui/layout-styles';
import { ThemeProvider } from '../../src/components/ui/theme-context';
import { BrowserDateField } from './BrowserDateField';
import { createConfirmationDialog } from './confirmation-dialog';
import { simulateFontScale } from './font-scale';
import { queryDatabase } from './query-database';
import { addSampleData } from './sample-data';
import { addFailure, addOpenDelay } from './simulated-failures';

/**
 * Returns the app with a stand-in for each device service that a browser lacks. The URL parameters
 * `sample`, `failure`, `openDelayMs` and `fontScale` select the state to preview.
 */
export function createPreviewRoot(): ComponentType {
  const parameters = new URLSearchParams(window.location.search);
  const { requestConfirmation, ConfirmationDialog } = createConfirmationDialog();
  const repository = addSampleData(deviceServices.repository, parameters.get('sample'));
  const services = {
    ...deviceServices,
    repository: addOpenDelay(repository, Number(parameters.get('openDelayMs'))),
    playHapticTick: () => undefined,
    requestConfirmation,
    DateField: BrowserDateField,
  };
  const App = createRoot(addFailure(services, parameters.get('failure')));

  if (parameters.has('fontScale')) simulateFontScale(Number(parameters.get('fontScale')));
  // Lets the browser console and the end-to-end tests inspect storage.
  window.queryDatabase = queryDatabase;

  return function PreviewRoot(): ReactElement {
    return (
      <View role="main" style={layoutStyles.fill}>
        <App />
        <ThemeProvider>
          <ConfirmationDialog />
        </ThemeProvider>
      </View>
    );
  };
}
