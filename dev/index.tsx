// Must be the first import: it connects the browser preview to Fast Refresh.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createRoot } from '../create-root';
import { deviceServices } from '../device-services';
import { createPreviewRoot } from './preview/create-preview-root';

registerRootComponent(Platform.OS === 'web' ? createPreviewRoot() : createRoot(deviceServices));
