import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { createRoot } from '../../create-root';
import { deviceServices } from '../../device-services';
import { layoutStyles } from '../../src/components/ui/layout-styles';
import { ThemeProvider } from '../../src/components/ui/theme-context';
import { BrowserDateField } from './BrowserDateField';
import { createConfirmationDialog } from './confirmation-dialog';
import { addSampleData } from './sample-data';

/** Returns the app with a stand-in for each device service that a browser lacks. */
export function createPreviewRoot(): ComponentType {
  const parameters = new URLSearchParams(window.location.search);
  const { requestConfirmation, ConfirmationDialog } = createConfirmationDialog();
  const App = createRoot({
    ...deviceServices,
    repository: addSampleData(deviceServices.repository, parameters.get('sample')),
    playHapticTick: () => undefined,
    requestConfirmation,
    DateField: BrowserDateField,
  });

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
