import { memo, type ReactElement, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { getLongNumberFontScale, MaxFontScaleContext } from './font-scale';
import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from './theme';
import { useColors } from './theme-context';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** The largest variants are capped. Smaller text follows the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  headline: 1.3,
  title: 1.4,
  subtitle: 1.5,
};

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows it instead of wrapping.
  text: { flexShrink: 1, maxWidth: '100%' },
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const Text = memo(function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const inheritedMaxScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={
        inheritedMaxScale ?? getLongNumberFontScale(textProps.children) ?? MAX_FONT_SCALES[variant]
      }
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        weight && styles[weight],
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
    />
  );
});

export function Caption(props: Omit<TextProps, 'variant'>): ReactElement {
  return <Text variant="caption" color="textMuted" {...props} />;
}

export function Heading(props: Omit<TextProps, 'role'>): ReactElement {
  return <Text variant="heading" role="heading" {...props} />;
}
