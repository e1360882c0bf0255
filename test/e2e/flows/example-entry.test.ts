import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getField, getRadio, getText } from '../../../dev/screenshots/page-actions';
import { EXAMPLE_PARTS, EXAMPLE_STACK } from '../../../src/utils/example-stack';
import { expectStoredRows } from '../support/app-actions';
import { test } from '../support/fixtures';

const MAX_TAP_COUNT = 32;

/** Counts a phone user's input. The keyboard's Next key counts as a tap. */
function createInputCounter(page: Page) {
  const counts = { controlTaps: 0, nextKeyTaps: 0, characters: 0 };
  return {
    counts,
    async tapControl(control: Locator) {
      counts.controlTaps++;
      await control.click();
    },
    /** Types into the focused field and those after it, with Next between them. */
    async typeValues(values: (string | number | null)[]) {
      for (const [index, value] of values.entries()) {
        if (index > 0) {
          counts.nextKeyTaps++;
          const previousField = await page.locator(':focus').elementHandle();
          await page.keyboard.press('Enter');
          await page.waitForFunction((field) => field !== document.activeElement, previousField);
          await expect.poll(() => page.evaluate(isFocusedTextSelected)).toBe(true);
        }
        counts.characters += String(value).length;
        await page.keyboard.insertText(String(value));
      }
    },
  };
}

/** Runs in the page. True also for an empty field. */
function isFocusedTextSelected() {
  const { selectionStart, selectionEnd, value } = document.activeElement as HTMLInputElement;
  return selectionStart === 0 && selectionEnd === value.length;
}

test(`the example stack takes at most ${MAX_TAP_COUNT} taps to enter`, async ({ page }) => {
  const { counts, tapControl, typeValues } = createInputCounter(page);
  // A phone focuses the name when the sheet's transition ends. A browser has no transition.
  const openSheet = async (buttonName: string) => {
    await tapControl(getButton(page, buttonName));
    await getField(page, 'Name').focus();
  };
  await page.goto('/');

  await openSheet('New stack');
  await typeValues([EXAMPLE_STACK.name, EXAMPLE_STACK.gapMin, EXAMPLE_STACK.gapMax]);
  await tapControl(getButton(page, 'Save'));
  await openSheet('Add part');
  for (const part of EXAMPLE_PARTS) {
    const { name, nominal, plusTol, minusTol } = part;
    await expect(getField(page, 'Name')).toHaveValue('');
    await expect(getField(page, 'Name')).toBeFocused();
    await typeValues([name, nominal, plusTol, ...(minusTol === plusTol ? [] : [minusTol])]);
    for (const choice of [
      getRadio(page, part.direction === 'add' ? 'Adds to gap' : 'Takes from gap'),
      getRadio(page, part.distribution === 'normal' ? 'Normal' : 'Uniform'),
    ]) {
      if (!(await choice.isChecked())) await tapControl(choice);
    }
    if (part.locked) await tapControl(page.getByRole('switch', { name: 'Locked' }));
    await tapControl(
      getButton(page, part === EXAMPLE_PARTS.at(-1) ? 'Save' : 'Save and add another'),
    );
  }

  await expect(getText(page, '0.050–0.790')).toBeVisible();
  await expectStoredRows(
    page,
    `SELECT name, direction, nominal, plusTol, minusTol, distribution, locked, sensitivity, note,
      basicSize FROM parts ORDER BY position`,
    EXAMPLE_PARTS.map((part) => ({ ...part, locked: Number(part.locked) })),
  );
  console.log('Input for the example stack:', counts);
  expect(counts.controlTaps + counts.nextKeyTaps).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
