import { expect, type Locator } from '@playwright/test';

import { getButton, getRadio, getText, swipeRow } from '../../../dev/screenshots/page-actions';
import {
  addBuild,
  confirmDeletion,
  createStack,
  enterStack,
  expectStoredRows,
  getBadge,
  getTolerance,
  openSample,
  PART_A,
  PART_B,
  submitForm,
} from '../support/app-actions';
import { test } from '../support/fixtures';

const RED = 'rgb(190, 36, 48)';
const GREEN = 'rgb(17, 115, 63)';

function getDrawnWidths(spanBar: Locator) {
  return spanBar.locator('div').evaluateAll((shapes) => shapes.map((shape) => shape.clientWidth));
}

test('check 1: the first launch shows the empty state and no sign-in', async ({ page }) => {
  await page.goto('/');

  await expect(getText(page, 'No stacks yet')).toBeVisible();
  await expect(getButton(page, 'New stack')).toBeVisible();
  await expect(getText(page, /sign.?in|log.?in|password/i)).toHaveCount(0);
});

test('check 2: two parts give the nominal gap and the worst-case span', async ({ page }) => {
  await createStack(page);

  await expect(getText(page, 'Nominal gap').locator('..')).toContainText('0.500');
  await expect(getText(page, '0.350–0.650')).toBeVisible();
});

test('check 3: normal parts at k = 3 give the RSS span', async ({ page }) => {
  await createStack(page);

  await expect(getText(page, '0.500 ± 0.112')).toBeVisible();
  await expect(getText(page, '0.388–0.612')).toBeVisible();
});

test('check 4: a uniform part widens the RSS half to 0.180', async ({ page }) => {
  await createStack(page);

  await getButton(page, /^A, /).click();
  await getRadio(page, 'Uniform').click();
  await submitForm(page);

  await expect(getText(page, '0.500 ± 0.180')).toBeVisible();
});

test('check 5: worst case is red while RSS is green', async ({ page }) => {
  const parts = [{ ...PART_A, tolerance: '0.08' }, PART_B];

  await createStack(page, { gapMin: '0.39', gapMax: '0.61', parts });

  await expect(getText(getBadge(page, 'Worst case fails'), 'Fail')).toHaveCSS('color', RED);
  await expect(getText(getBadge(page, 'RSS passes'), 'Pass')).toHaveCSS('color', GREEN);
});

test('check 6: a stepper updates both spans and the bar without a save', async ({ page }) => {
  await createStack(page);
  const spanBar = getButton(page, /^Allowed gap/);
  const initialWidths = await getDrawnWidths(spanBar);

  await getButton(page, 'Tighten A plus tolerance').click();

  await expect(getText(page, '0.350–0.640')).toBeVisible();
  await expect(getText(page, '0.388–0.602')).toBeVisible();
  await expect.poll(() => getDrawnWidths(spanBar)).not.toEqual(initialWidths);
});

test('check 7: equal allocation makes the worst case fit', async ({ page }) => {
  await createStack(page, { parts: [PART_A, PART_B, { name: 'C', nominal: '0', tolerance: '1' }] });
  await page.getByRole('switch', { name: 'Lock A' }).click();

  await getButton(page, 'Allocate').click();
  await submitForm(page, 'Apply');
  await page.reload();

  await expect(getBadge(page, 'Worst case passes')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveText(
    ['0.100', '0.025', '0.025'].flatMap((half) => [`+${half}`, `−${half}`]),
  );
});

test('check 8: locked parts over the budget disable Apply and say why', async ({ page }) => {
  await createStack(page, { gapMin: '0.45', gapMax: '0.55' });
  await page.getByRole('switch', { name: 'Lock A' }).click();

  await getButton(page, 'Allocate').click();

  await expect(getButton(page, 'Apply')).toBeDisabled();
  await expect(getText(page, 'Locked parts use the whole budget')).toBeVisible();
});

test('check 9: one of three builds is outside and flagged red', async ({ page }) => {
  await createStack(page);
  await getButton(page, 'Builds').click();

  for (const measuredSize of ['10.05', '10.2', '9.9']) await addBuild(page, 'A', measuredSize);
  await page.reload();

  await expect(page.getByRole('heading', { name: '1 of 3 outside' })).toBeVisible();
  await expect(getText(getButton(page, /^Build 2, /), 'Out')).toHaveCSS('color', RED);
});

test('check 10: the eighth build disables Add and shows the limit', async ({ page }) => {
  await openSample(page, '/stacks/gearbox/builds');
  await expect(getText(page, /^5 of 8 builds used/)).toBeVisible();

  for (const measuredSize of ['8.01', '8.02', '8.03']) await addBuild(page, 'Spacer', measuredSize);

  await expect(getButton(page, 'Add build')).toBeDisabled();
  await expect(getText(page, /^A stack holds up to 8 builds/)).toBeVisible();
});

test('check 11: a stack entered offline is unchanged after a relaunch', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'No stacks yet')).toBeVisible();
  // The browser's header loads its back arrow on demand. An installed app has its assets.
  await page.route('/assets/**', async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
  await enterStack(page);

  // Unlike an installed app, the preview needs its server to load.
  await page.context().setOffline(false);
  await page.goto('/');
  await getButton(page, /^Bracket, 2 parts/).click();

  await expect(getButton(page, /^A, 10.000, Adds/)).toBeVisible();
  await expect(getButton(page, /^B, 9.500, Takes/)).toBeVisible();
  await expect(getTolerance(page, 'B', 'minus')).toHaveText('−0.050');
  await expect(getText(page, '0.350–0.650')).toBeVisible();
});

test('check 12: deleting a stack removes its builds from storage', async ({ page }) => {
  const countSql = `SELECT
    (SELECT count(*) FROM parts WHERE stackId = 'gearbox') AS parts,
    (SELECT count(*) FROM builds) AS builds,
    (SELECT count(*) FROM buildMeasures) AS measures`;
  await openSample(page, '/', { sample: 'showcase' });
  const stackCard = getButton(page, /^Gearbox/);
  await swipeRow(page, stackCard);
  await expectStoredRows(page, countSql, [{ parts: 6, builds: 5, measures: 29 }]);

  await getButton(page, 'Delete Gearbox shaft end play').click();
  await confirmDeletion(page);

  await expectStoredRows(page, countSql, [{ parts: 0, builds: 0, measures: 0 }]);
  await page.reload();
  await expect(getButton(page, /^Battery door flush/)).toBeVisible();
  await expect(stackCard).toBeHidden();
});
