import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` through the screen reader. Live regions exist only on Android. */
export function announceMessage(message: string): void {
  // On iOS, an announcement that is not queued interrupts the one before it.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` each time it changes, but not on mount. */
export function useChangeAnnouncement(message: string | null): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current) announceMessage(message);
    previousMessage.current = message;
  }, [message]);
}
