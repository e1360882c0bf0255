import { expect } from '@playwright/test';

import { getButton } from '../../dev/screenshots/page-actions';
import { test } from './support/fixtures';

const COMPILE_TIMEOUT_MS = 300_000;

// Runs first, so that a cold Metro cache does not count against another test's timeout.
test('the development server compiles the preview', async ({ page }) => {
  test.setTimeout(COMPILE_TIMEOUT_MS);

  await page.goto('/');

  await expect(getButton(page, 'New stack')).toBeVisible({ timeout: COMPILE_TIMEOUT_MS });
});
