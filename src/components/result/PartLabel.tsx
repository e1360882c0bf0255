import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Direction, Part } from '../../types/model';
import { formatEntered } from '../../utils/format-number';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout-styles';
import { RADIUS, type Tone } from '../ui/theme';
import { useColors } from '../ui/theme-context';

interface PartLabelProps {
  direction: Direction;
  children: ReactNode;
}

export const DIRECTION_TONES: Record<Direction, Tone> = { add: 'accent', take: 'take' };

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  sign: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
});

/** Returns " × 0.5", or nothing for a sensitivity of 1. */
export function formatSensitivitySuffix({ sensitivity }: Part): string {
  return sensitivity === 1 ? '' : ` × ${formatEntered(sensitivity)}`;
}

/** Returns "Adds", or "Takes × 0.5". */
export function describeDirection(part: Part): string {
  return `${part.direction === 'add' ? 'Adds' : 'Takes'}${formatSensitivitySuffix(part)}`;
}

/** A part's direction sign, followed by its lines of text. */
export function PartLabel({ direction, children }: PartLabelProps): ReactElement {
  const tone = DIRECTION_TONES[direction];
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View style={styles.row}>
      <View style={[styles.sign, { backgroundColor }]}>
        <Icon name={direction === 'add' ? 'plus' : 'minus'} color={tone} size={16} />
      </View>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  );
}
