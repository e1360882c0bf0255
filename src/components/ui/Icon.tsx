import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import type { ColorName } from './theme';
import { useColors } from './theme-context';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
