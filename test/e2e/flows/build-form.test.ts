import { expect } from '@playwright/test';

import { getButton, getField, getText, swipeRow } from '../../../dev/screenshots/page-actions';
import { addBuild, confirmDeletion, expectStoredRows, openSample } from '../support/app-actions';
import { test } from '../support/fixtures';

test('Next moves down 50 sizes while the live gap stays in view', async ({ page }) => {
  await openSample(page, '/stacks/fifty-open/builds/new');
  await getField(page, 'Label').click();

  for (let index = 0; index < 50; index++) {
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('measured size').nth(index)).toBeFocused();
  }
  const lastField = getField(page, 'Plate 50 measured size');
  await lastField.fill('11.9');

  await expect(lastField).toBeInViewport();
  await expect(getText(page, '2.600')).toBeInViewport({ ratio: 1 });
});

test('a swipe deletes a build', async ({ page }) => {
  await openSample(page, '/stacks/gearbox/builds');

  await swipeRow(page, getButton(page, /^SN-0144/));
  await getButton(page, 'Delete SN-0144').click();
  await confirmDeletion(page);

  await expect(page.getByRole('heading', { name: '0 of 3 outside' })).toBeVisible();
  await expectStoredRows(page, "SELECT id FROM builds WHERE label = 'SN-0144'", []);
});

// At each time, the date in UTC differs from the local date.
for (const { offset, timezoneId, time } of [
  { offset: 'UTC−8', timezoneId: 'America/Los_Angeles', time: '2027-01-15T23:30:00-08:00' },
  { offset: 'UTC+13', timezoneId: 'Pacific/Auckland', time: '2027-01-15T00:30:00+13:00' },
]) {
  test.describe(`in ${offset}`, () => {
    test.use({ timezoneId });

    test('a build keeps its local date after a reload', async ({ page }) => {
      await page.clock.setSystemTime(time);
      await openSample(page, '/stacks/latch/builds');

      await addBuild(page, 'Seal', '0.81');
      await page.reload();

      await expect(getButton(page, /^Build 1, 15 Jan 2027/)).toBeVisible();
      await expectStoredRows(page, "SELECT measuredAt FROM builds WHERE stackId = 'latch'", [
        { measuredAt: '2027-01-15' },
      ]);
    });
  });
}
