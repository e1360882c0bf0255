import { screen, within } from '@testing-library/react-native';
import { StyleSheet, VirtualizedList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LIMITED_FONT_SCALE } from '../../src/components/ui/font-scale';
import { FONT_FAMILIES } from '../../src/components/ui/theme';
import { findHostElements } from '../screens/queries';
import { PATHS } from '../screens/records';
import { renderStack } from '../screens/render-app';

/** Icons are hidden from screen readers, and have a font of their own. */
function listTextStyles() {
  return findHostElements(
    ({ type, props }) => /^Text(Input)?$/.test(type) && !props['aria-hidden'],
  ).map(({ props }) => StyleSheet.flatten(props.style));
}

it.each([...Object.values(PATHS), '/help'])(
  'text at %s has a bundled font and no other weight, which Android would ignore',
  async (path) => {
    await renderStack(path, { builds: [[10.02, 9.5]] });

    const styles = listTextStyles();

    expect(Object.values(FONT_FAMILIES)).toEqual(
      expect.arrayContaining(styles.map(({ fontFamily }) => fontFamily)),
    );
    // The navigator's theme requires a weight for its titles, and gets 'normal'.
    expect(styles.filter(({ fontWeight = 'normal' }) => fontWeight !== 'normal')).toEqual([]);
  },
);

it('only headline figures have a capped scale in the scrolling part of the Loop screen', async () => {
  await renderStack(PATHS.loop);

  const partList = screen.UNSAFE_getAllByType(VirtualizedList).at(-1);
  const cappedTexts = partList.findAll(
    ({ type, props }) => type === 'Text' && props.maxFontSizeMultiplier !== undefined,
  );

  const fontSizes = cappedTexts.map(({ props }) => StyleSheet.flatten(props.style).fontSize);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(22);
});

it('the footer, which does not scroll, has a capped text scale', async () => {
  await renderStack(PATHS.loop);

  expect(screen.getByText('Allocate')).toHaveProp('maxFontSizeMultiplier', LIMITED_FONT_SCALE);
});

it('swipeable rows are inside a gesture root view', async () => {
  await renderStack(PATHS.list);

  const gestureRoot = screen.UNSAFE_getByType(GestureHandlerRootView);

  expect(within(gestureRoot).getByRole('button', { name: /^Shaft end play/ })).toBeOnTheScreen();
});
