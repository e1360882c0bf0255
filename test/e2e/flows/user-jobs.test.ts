import { expect } from '@playwright/test';

import { chooseMenuItem, getButton, getText } from '../../../dev/screenshots/page-actions';
import {
  addBuild,
  confirmDeletion,
  createStack,
  getBadge,
  openSample,
  submitForm,
} from '../support/app-actions';
import { test } from '../support/fixtures';

test('a designer tightens a stack until it passes and deletes it, with no swipe', async ({
  page,
}) => {
  await createStack(page, { gapMin: '0.35', gapMax: '0.64' });
  await expect(getBadge(page, 'Worst case fails')).toBeVisible();

  await getButton(page, 'Tighten A plus tolerance').click();
  await expect(getBadge(page, 'Worst case passes')).toBeVisible();

  await chooseMenuItem(page, 'Delete stack');
  await confirmDeletion(page);
  await expect(getText(page, 'No stacks yet')).toBeVisible();
});

test('a quality engineer finds a build outside and deletes it, with no swipe', async ({ page }) => {
  await openSample(page, '/', { sample: 'showcase' });
  await getButton(page, /^Battery door flush/).click();
  await getButton(page, 'Builds').click();

  await addBuild(page, 'Case recess', '3.5');
  await getButton(page, /^Build 1, .*, Out, /).click();
  await getButton(page, 'Delete build').click();
  await confirmDeletion(page);

  await expect(getText(page, 'No measured builds')).toBeVisible();
});

test('a way to pass from Analysis makes the worst case pass', async ({ page }) => {
  await openSample(page, '/stacks/shifted');
  await expect(getBadge(page, 'Worst case fails')).toBeVisible();

  await getButton(page, /^Analysis/).click();
  await getButton(page, 'Review: Move one nominal, for worst case').click();
  await submitForm(page, 'Apply');
  await page.goto('/stacks/shifted');

  await expect(getBadge(page, 'Worst case passes')).toBeVisible();
});
