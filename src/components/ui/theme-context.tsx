import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from './theme';

const ColorsContext = createContext(LIGHT_COLORS);

/** Follows the system's colour scheme, in the app's components and in the navigator. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { accent, background, border, text } = colors;
    const regular = { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' } as const;
    const semibold = { ...regular, fontFamily: FONT_FAMILIES.semibold };
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary: accent, card: background, background, border, text },
      fonts: { regular, medium: semibold, bold: semibold, heavy: semibold },
    };
  }, [colors, isDark]);

  return (
    <ColorsContext value={colors}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
