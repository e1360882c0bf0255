import { expect } from '@playwright/test';

import { fillFields, getButton, getField, getText } from '../../../dev/screenshots/page-actions';
import { getTolerance, openSample } from '../support/app-actions';
import { test } from '../support/fixtures';

test('a failed write shows a toast and restores the last saved value', async ({ page }) => {
  await openSample(page, '/stacks/gearbox', { failure: 'write' });

  await getButton(page, 'Tighten Cover gasket plus tolerance').click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(getTolerance(page, 'Cover gasket', 'plus')).toHaveText('+0.050');
});

test('a form stays open with its text when its write fails', async ({ page }) => {
  await openSample(page, '/stacks/gearbox/parts/gearbox-3', { failure: 'write' });
  await fillFields(page, { Nominal: '8.25' });

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(getField(page, 'Nominal')).toHaveValue('8.25');
});

test('Retry opens a database that was unavailable', async ({ page }) => {
  await openSample(page, '/', { failure: 'unavailable', sample: 'showcase' });
  await expect(getText(page, 'Couldn’t open your stacks')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getButton(page, /^Gearbox/)).toBeVisible();
});
