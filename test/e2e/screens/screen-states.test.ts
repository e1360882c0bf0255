import { AxeBuilder } from '@axe-core/playwright';
import { expect, mergeTests, type Page } from '@playwright/test';

import { expandViewport, waitForStableLayout } from '../../../dev/screenshots/page-actions';
import { test as screenTest } from '../../../dev/screenshots/screen-fixtures';
import {
  COLOR_SCHEMES,
  openScreenState,
  type ScreenState,
  VIEWPORTS,
} from '../../../dev/screenshots/screen-state';
import { SCREEN_STATES } from '../../../dev/screenshots/screen-states';
import { findControlFaults } from '../support/find-control-faults';
import { findTextFaults } from '../support/find-text-faults';
import { test as monitoredTest } from '../support/fixtures';

const test = mergeTests(screenTest, monitoredTest);

async function findAxeViolations(page: Page) {
  const descriptions: string[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    // Legacy mode opens no second page, which only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    for (const { id, nodes } of violations) {
      const { failureSummary, html } = nodes[0]!;
      descriptions.push(`${colorScheme}, ${id} × ${nodes.length}: ${failureSummary} ${html}`);
    }
  }
  return descriptions;
}

/** Checks the screen at its own height, and then with all of its list rows mounted. */
async function findLayoutFaults(page: Page, { displacedSelector, keepsViewport }: ScreenState) {
  const faults = await page.evaluate(findTextFaults, displacedSelector);
  if (!keepsViewport) {
    await expandViewport(page);
    faults.push(...(await page.evaluate(findTextFaults, displacedSelector)));
  }
  faults.push(...(await page.evaluate(findControlFaults)));
  return [...new Set(faults)];
}

test.use({ viewport: VIEWPORTS.small });

for (const state of SCREEN_STATES) {
  test.describe(state.name, () => {
    test.use({ sample: state.sample, expectedError: state.expectedError });

    test('is accessible in both themes at 320 × 568', async ({ page }) => {
      await openScreenState(page, state);

      expect.soft(await findAxeViolations(page)).toEqual([]);
      expect(await findLayoutFaults(page, state)).toEqual([]);
    });

    test('fits 320 × 568 with text at twice its size', async ({ page }) => {
      await openScreenState(page, state, 2);

      expect(await findLayoutFaults(page, state)).toEqual([]);
    });
  });
}
