import { randomUUID } from 'expo-crypto';

import { NativeDateField } from './src/components/ui/NativeDateField';
import { createSqlStackRepository } from './src/services/database/sql-stack-repository';
import { openDeviceDatabase, playHapticTick, requestConfirmation } from './src/services/device';
import type { AppServices } from './src/types/services';

export const deviceServices: AppServices = {
  repository: createSqlStackRepository(openDeviceDatabase),
  createId: randomUUID,
  getCurrentTime: () => new Date(),
  playHapticTick,
  requestConfirmation,
  DateField: NativeDateField,
};
