import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, type Tone } from './theme';
import { useColors } from './theme-context';

interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
  /** Replaces `label` for a screen reader, which gets neither the colour nor the icon. */
  accessibleLabel?: string;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.badge,
  },
});

export const Badge = memo(function Badge({
  tone,
  icon,
  label,
  accessibleLabel = label,
}: BadgeProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleLabel}
      style={[styles.badge, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} size={16} />
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
});
