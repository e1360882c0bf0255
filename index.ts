import { registerRootComponent } from 'expo';

import { createRoot } from './create-root';
import { deviceServices } from './device-services';

registerRootComponent(createRoot(deviceServices));
