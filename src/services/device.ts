import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { Alert, Platform } from 'react-native';

import type { SqlConnection } from '../types/repository';
import type { Confirmation } from '../types/services';

const DATABASE_NAME = 'endplay.db';

export function openDeviceDatabase(): Promise<SqlConnection> {
  // A cached connection is reference-counted, and closing it might not roll back its transaction.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}

export function playHapticTick(): void {
  // On Android, selectionAsync needs the VIBRATE permission, which the app does not request.
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  // The edit does not depend on the feedback, which a device without a haptic engine rejects.
  feedback.catch(() => undefined);
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
