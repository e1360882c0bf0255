import type { ReactElement } from 'react';

import type { Part } from '../../types/model';
import { IconButton } from '../ui/IconButton';

interface LockButtonProps {
  part: Part;
  onPress: () => void;
}

export function LockButton({ part, onPress }: LockButtonProps): ReactElement {
  return (
    <IconButton
      role="switch"
      aria-checked={part.locked}
      label={`Lock ${part.name}`}
      icon={part.locked ? 'lock' : 'lock-open-variant-outline'}
      color={part.locked ? 'text' : 'textMuted'}
      size={20}
      onPress={onPress}
    />
  );
}
