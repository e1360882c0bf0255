import { type ReactElement, useEffect } from 'react';

import { Caption } from './Text';
import { announceMessage } from './announcements';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
  return message ? <Caption color="fail">{message}</Caption> : null;
}
