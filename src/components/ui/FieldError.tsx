import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Caption } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? <Caption color="fail">{message}</Caption> : null;
}
