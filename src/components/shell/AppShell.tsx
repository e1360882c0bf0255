import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { layoutStyles } from '../ui/layout-styles';
import { FONT_FAMILIES } from '../ui/theme';
import { ThemeProvider } from '../ui/theme-context';

const FONT_FILES = {
  [FONT_FAMILIES.regular]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.medium]: IBMPlexSans_500Medium,
  [FONT_FAMILIES.semibold]: IBMPlexSans_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** The providers that every screen needs. The splash screen stays until the fonts have loaded. */
export function AppShell({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <KeyboardProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          {children}
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
