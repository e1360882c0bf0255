import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 140;
/** Chromium cannot capture a taller page. */
const MAX_VIEWPORT_HEIGHT = 16_000;
const QUIET_PERIOD_MS = 100;

/** A string matches the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Ignores the screens under the current one, which stay mounted. A string matches a whole text. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** `texts` maps the label of each field to its new text. */
export async function fillFields(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) await getField(page, label).fill(text);
}

export async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Stack menu').click();
  await page.getByRole('menuitem', { name }).click();
}

/** Resolves once the fonts have loaded and the DOM has not changed for `QUIET_PERIOD_MS`. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (quietPeriodMs) => {
    await document.fonts.ready;
    let mutationCount = 0;
    const observer = new MutationObserver(() => mutationCount++);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    do {
      mutationCount = 0;
      // The frame delivers resize and scroll events, which start a list's next batch.
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
    } while (mutationCount > 0);
    observer.disconnect();
  }, QUIET_PERIOD_MS);
}

/** Drags `row` to the left with the mouse. */
export async function swipeRow(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box.');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, {
    steps: 10,
  });
  await page.mouse.up();
  await waitForStableLayout(page);
}

/** Makes the viewport tall enough for all scrolling content, so that every list row mounts. */
export async function expandViewport(page: Page): Promise<void> {
  for (;;) {
    await waitForStableLayout(page);
    const { width, height, overflowHeight } = await page.evaluate(() => ({
      width: window.innerWidth,
      height: window.innerHeight,
      overflowHeight: Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter((element) => getComputedStyle(element).overflowY === 'auto')
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    }));
    if (overflowHeight <= 1 || height === MAX_VIEWPORT_HEIGHT) return;
    await page.setViewportSize({
      width,
      height: Math.min(height + overflowHeight, MAX_VIEWPORT_HEIGHT),
    });
  }
}
