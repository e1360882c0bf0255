import { expect, type Page } from '@playwright/test';

import { fillFields, getButton, getRadio } from '../../../dev/screenshots/page-actions';

interface PartEntry {
  name: string;
  nominal: string;
  tolerance: string;
  takes?: boolean;
}

export const PART_A: PartEntry = { name: 'A', nominal: '10', tolerance: '0.1' };
export const PART_B: PartEntry = { name: 'B', nominal: '9.5', tolerance: '0.05', takes: true };

/** Opens `path` on a database that holds the preview's sample stacks. */
export async function openSample(page: Page, path: string, parameters = {}) {
  await page.goto(`${path}?${new URLSearchParams({ sample: 'edge-cases', ...parameters })}`);
}

/** A form closes only after its write has committed. */
export async function submitForm(page: Page, buttonName = 'Save') {
  const formPath = new URL(page.url()).pathname;
  await getButton(page, buttonName).click();
  await expect(getButton(page, buttonName)).toBeHidden();
  // The browser's history changes after the screen, and an earlier reload would reopen the form.
  await expect(page).toHaveURL(({ pathname }) => pathname !== formPath);
}

async function addPart(page: Page, { name, nominal, tolerance, takes }: PartEntry) {
  await getButton(page, 'Add part').click();
  await fillFields(page, { Name: name, Nominal: nominal, 'Plus tolerance': tolerance });
  if (takes) await getRadio(page, 'Takes from gap').click();
  await submitForm(page);
}

/** Enters the stack "Bracket" from the list, and ends on its Loop screen. */
export async function enterStack(
  page: Page,
  { gapMin = '0.35', gapMax = '0.65', parts = [PART_A, PART_B] } = {},
) {
  await getButton(page, 'New stack').click();
  await fillFields(page, { Name: 'Bracket', 'Minimum (mm)': gapMin, 'Maximum (mm)': gapMax });
  await submitForm(page);
  for (const part of parts) await addPart(page, part);
}

/** Launches a fresh install and runs `enterStack`. */
export async function createStack(page: Page, options?: Parameters<typeof enterStack>[1]) {
  await page.goto('/');
  await enterStack(page, options);
}

/** Starts and ends on the Builds screen. */
export async function addBuild(page: Page, partName: string, measuredSize: string) {
  await getButton(page, 'Add build').click();
  await fillFields(page, { [`${partName} measured size`]: measuredSize });
  await submitForm(page);
}

export async function confirmDeletion(page: Page) {
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
}

export function getTolerance(page: Page, partName: string, side: 'plus' | 'minus') {
  return page.getByRole('slider', { name: `${partName} ${side} tolerance`, exact: true });
}

export function getBadge(page: Page, name: string) {
  return page.getByRole('img', { name, exact: true });
}

/** Waits until `sql` returns `expectedRows` from the preview's SQLite database. */
export async function expectStoredRows(page: Page, sql: string, expectedRows: object[]) {
  await expect
    .poll(() => page.evaluate(`queryDatabase(${JSON.stringify(sql)})`))
    .toEqual(expectedRows);
}
