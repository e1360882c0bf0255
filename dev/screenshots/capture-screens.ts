import path from 'node:path';

import { expandViewport, waitForStableLayout } from './page-actions';
import { test } from './screen-fixtures';
import { COLOR_SCHEMES, openScreenState, VIEWPORTS } from './screen-state';
import { SCREEN_STATES } from './screen-states';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const VARIANTS = Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
  [1, 2].map((fontScale) => ({ name: `${viewportName}-${fontScale}x`, viewport, fontScale })),
);

// Writes screenshots/<viewport>-<font scale>x-<color scheme>/<state>.png.
for (const state of SCREEN_STATES) {
  test.describe(state.name, () => {
    test.use({ sample: state.sample });

    for (const { name, viewport, fontScale } of VARIANTS) {
      test(name, async ({ page }) => {
        await page.setViewportSize(viewport);
        await openScreenState(page, state, fontScale);
        if (!state.keepsViewport) await expandViewport(page);

        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await waitForStableLayout(page);
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}`, `${state.name}.png`),
            animations: 'disabled',
          });
        }
      });
    }
  });
}
