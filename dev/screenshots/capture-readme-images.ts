import { type Browser, expect, test } from '@playwright/test';
import path from 'node:path';

import { openScreenState } from './screen-state';
import { SCREEN_STATES } from './screen-states';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/images');
const MAX_IMAGE_BYTES = 400_000;

const IMAGES = [
  { name: 'overview', colorScheme: 'light', stateNames: ['list', 'loop', 'analysis'] },
  { name: 'design', colorScheme: 'light', stateNames: ['part-edit', 'fill-iso286', 'allocation'] },
  {
    name: 'builds',
    colorScheme: 'dark',
    stateNames: ['builds', 'build-outside', 'builds-by-part'],
  },
] as const;

const GALLERY_STYLE = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; }
  img { width: 390px; border: 1px solid #8888; border-radius: 24px; }`;

test.use({ deviceScaleFactor: 4 / 3 });

/** Returns a data URL. A new context gives each state its own database. */
async function captureState(
  browser: Browser,
  stateName: string,
  colorScheme: 'light' | 'dark',
): Promise<string> {
  const state = SCREEN_STATES.find(({ name }) => name === stateName);
  if (!state) throw new Error(`SCREEN_STATES has no state named "${stateName}".`);
  const page = await browser.newPage({ colorScheme });
  await openScreenState(page, state);
  const image = await page.screenshot();
  await page.close();
  return `data:image/png;base64,${image.toString('base64')}`;
}

for (const { name, colorScheme, stateNames } of IMAGES) {
  test(name, async ({ browser, page }) => {
    let galleryHtml = `<!doctype html><style>${GALLERY_STYLE}</style>`;
    for (const stateName of stateNames) {
      galleryHtml += `<img src="${await captureState(browser, stateName, colorScheme)}">`;
    }
    await page.setContent(galleryHtml);

    const image = await page
      .locator('body')
      .screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });

    expect(image.byteLength).toBeLessThan(MAX_IMAGE_BYTES);
  });
}
