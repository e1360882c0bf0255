import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';

type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'plain' | 'destructive';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** Draws a smaller button inside a full-size touch target. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'textInverse', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSoft' },
  surface: { foreground: 'accent', background: 'surface' },
  plain: { foreground: 'accent' },
  destructive: { foreground: 'fail', background: 'surface' },
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  compactTarget: { paddingVertical: SPACING.xs },
  compactFace: { minHeight: 34, paddingHorizontal: 10, borderRadius: RADIUS.badge },
  plainFace: { paddingHorizontal: 0 },
});

export function Button({
  label,
  variant = 'secondary',
  isCompact = false,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const iconSize = isCompact ? 16 : 20;
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.target, isCompact && styles.compactTarget, style]}
    >
      <View
        style={[
          styles.face,
          isCompact && styles.compactFace,
          background ? { backgroundColor: colors[background] } : styles.plainFace,
        ]}
      >
        {icon && <Icon name={icon} color={foreground} size={iconSize} />}
        <Text
          variant={isCompact && background ? 'caption' : 'body'}
          weight={background ? 'semibold' : 'medium'}
          color={foreground}
          align="center"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={foreground} size={iconSize} />}
      </View>
    </Touchable>
  );
}
