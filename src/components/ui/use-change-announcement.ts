import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message` to screen readers. Live regions exist only on Android. */
export function useChangeAnnouncement(message: string | null): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
}
