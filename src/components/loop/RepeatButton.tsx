import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface RepeatButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onStep: () => void;
  style?: StyleProp<ViewStyle>;
}

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 100;

/** Steps on release, so that a scroll that starts on it changes nothing, and repeats while held. */
export function RepeatButton({
  icon,
  label,
  disabled,
  onStep,
  style,
}: RepeatButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  // A button that becomes disabled during a hold may get no press-out event.
  if (disabled && isHeld) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      icon={icon}
      label={label}
      size={18}
      style={style}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
