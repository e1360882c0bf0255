import { expect } from '@playwright/test';

import { chooseMenuItem, getButton, getText } from '../../../dev/screenshots/page-actions';
import { expectStoredRows, getTolerance, openSample } from '../support/app-actions';
import { test } from '../support/fixtures';

const HOUSING = 'Housing bore depth';
const TIGHTEN_HOUSING = `Tighten ${HOUSING} plus tolerance`;
const HOUSING_SQL = "SELECT plusTol FROM parts WHERE id = 'gearbox-0'";

test.beforeEach(({ page }) => openSample(page, '/stacks/gearbox'));

test('holding a stepper repeats until the tolerance stops at 0', async ({ page }) => {
  await getButton(page, TIGHTEN_HOUSING).hover();

  await page.mouse.down();

  await expect(getTolerance(page, HOUSING, 'plus')).toHaveText('+0.000');
  await expectStoredRows(page, HOUSING_SQL, [{ plusTol: 0 }]);
});

test('the pinned result follows a stepper after the panel scrolls away', async ({ page }) => {
  await getButton(page, TIGHTEN_HOUSING).hover();
  await page.mouse.wheel(0, 2000);

  await getButton(page, 'Tighten Bearing B minus tolerance').click();

  await expect(getText(page, 'Nominal gap')).not.toBeInViewport();
  await expect(getText(page.getByLabel('Pinned result'), '0.050–0.780')).toBeInViewport();
});

test('undo and redo write their values to storage', async ({ page }) => {
  await getButton(page, TIGHTEN_HOUSING).click();
  await expectStoredRows(page, HOUSING_SQL, [{ plusTol: 0.09 }]);

  await getButton(page, 'Undo').click();
  await expect(getTolerance(page, HOUSING, 'plus')).toHaveText('+0.100');
  await expectStoredRows(page, HOUSING_SQL, [{ plusTol: 0.1 }]);

  await chooseMenuItem(page, 'Redo');
  await expectStoredRows(page, HOUSING_SQL, [{ plusTol: 0.09 }]);
});
