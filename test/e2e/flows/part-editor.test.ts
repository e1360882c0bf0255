import { expect } from '@playwright/test';

import {
  fillFields,
  getButton,
  getField,
  getRadio,
  getText,
} from '../../../dev/screenshots/page-actions';
import { expectStoredRows, openSample, submitForm } from '../support/app-actions';
import { test } from '../support/fixtures';

test.beforeEach(({ page }) => openSample(page, '/stacks/empty/parts/new'));

test('Next moves through the fields of a part', async ({ page }) => {
  await getField(page, 'Name').click();

  for (const label of ['Nominal', 'Plus tolerance', 'Minus tolerance']) {
    await page.keyboard.press('Enter');
    await expect(getField(page, label)).toBeFocused();
  }
});

test('an ISO 286 fit fills the nominal and both tolerances', async ({ page }) => {
  await fillFields(page, { Name: 'Shaft', Nominal: '25' });

  await getButton(page, 'Fill from ISO 286 fit').click();
  await getRadio(page, 'Shaft').click();
  await getRadio(page, 'g6').click();
  await expect(getText(page, '24.980–24.993')).toBeVisible();
  await getButton(page, 'Use').click();
  await submitForm(page);

  await expectStoredRows(
    page,
    "SELECT nominal, plusTol, minusTol FROM parts WHERE stackId = 'empty'",
    [{ nominal: 24.993, plusTol: 0, minusTol: 0.013 }],
  );
});
