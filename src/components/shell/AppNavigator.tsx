import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS } from '../ui/theme';
import { useColors } from '../ui/theme-context';

function createSheetOptions(title: string): NativeStackNavigationOptions {
  // 'formSheet' has no header on Android. An iPad 'modal' ends above the window's bottom edge, so a
  // footer that follows the keyboard would rise too far.
  const isTablet = Platform.OS === 'ios' && Platform.isPad;
  return {
    title,
    presentation: isTablet ? 'fullScreenModal' : 'modal',
    headerTitleAlign: 'center',
  };
}

const ROUTE_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  index: { title: 'Endplay', headerShown: false },
  help: { title: 'Help' },
  'stacks/new': createSheetOptions('New stack'),
  'stacks/[stackId]/index': { title: 'Stack' },
  'stacks/[stackId]/edit': createSheetOptions('Edit stack'),
  'stacks/[stackId]/allocation': { title: 'Allocation' },
  'stacks/[stackId]/analysis': { title: 'Analysis' },
  'stacks/[stackId]/review': { title: 'Review' },
  'stacks/[stackId]/reorder': { title: 'Reorder parts' },
  'stacks/[stackId]/parts/new': createSheetOptions('New part'),
  'stacks/[stackId]/parts/[partId]': createSheetOptions('Edit part'),
  'stacks/[stackId]/builds/index': { title: 'Builds' },
  'stacks/[stackId]/builds/new': createSheetOptions('New build'),
  'stacks/[stackId]/builds/[buildId]': createSheetOptions('Edit build'),
  '+not-found': { title: 'Not found' },
};

export function AppNavigator(): ReactElement {
  const colors = useColors();

  return (
    <Stack
      screenOptions={{
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.accent,
        headerTitleStyle: {
          color: colors.text,
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: TEXT_VARIANTS.heading.fontSize,
        },
      }}
    >
      {Object.entries(ROUTE_OPTIONS).map(([name, options]) => (
        <Stack.Screen key={name} name={name} options={options} />
      ))}
    </Stack>
  );
}
