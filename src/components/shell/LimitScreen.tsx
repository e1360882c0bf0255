import type { ReactElement } from 'react';

import { useCloseScreen } from '../ui/navigation-hooks';
import { MessageScreen } from './StatusScreens';

interface LimitScreenProps {
  noun: 'part' | 'build';
  maxCount: number;
}

export function describeLimit({ noun, maxCount }: LimitScreenProps): string {
  return `A stack holds up to ${maxCount} ${noun}s. Delete one to add another.`;
}

/** Replaces a form that a link opened although the stack has no room for another record. */
export function LimitScreen(props: LimitScreenProps): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <MessageScreen
      icon="tray-full"
      title={`No room for another ${props.noun}`}
      message={describeLimit(props)}
      action={{ label: 'Close', onPress: closeScreen }}
    />
  );
}
