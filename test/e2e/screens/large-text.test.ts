import { expect } from '@playwright/test';

import { getButton, getField, getText } from '../../../dev/screenshots/page-actions';
import { VIEWPORTS } from '../../../dev/screenshots/screen-state';
import { openSample } from '../support/app-actions';
import { test } from '../support/fixtures';

test.use({ viewport: VIEWPORTS.small });

// The layout tests of every screen state depend on this simulation.
test('the preview doubles text, up to its maxFontSizeMultiplier', async ({ page }) => {
  await openSample(page, '/stacks/new', { fontScale: 2 });

  await expect(getText(page, 'Name')).toHaveCSS('font-size', '26px');
  await expect(getField(page, 'Name')).toHaveCSS('font-size', '34px');
  await expect(getText(page, 'Save')).toHaveCSS('font-size', '22.1px');
  await expect(page.getByRole('heading', { name: 'New stack' })).toHaveCSS('font-size', '17px');
});

test('the pinned result leaves room for a stepper with the longest numbers', async ({ page }) => {
  await openSample(page, '/stacks/extreme', { fontScale: 2 });
  const stepper = getButton(page, /^Loosen .* plus tolerance/).first();

  await stepper.evaluate((button) => button.scrollIntoView({ block: 'end' }));

  const pinnedBox = (await page.getByLabel('Pinned result').boundingBox())!;
  const stepperBox = (await stepper.boundingBox())!;
  expect(stepperBox.y).toBeGreaterThanOrEqual(pinnedBox.y + pinnedBox.height);
});
