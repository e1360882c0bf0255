import { type Page, test as baseTest } from '@playwright/test';

import type { ScreenState } from './screen-state';

type Sample = ScreenState['sample'];

interface WorkerFixtures {
  getSamplePage: (sample: Sample) => Promise<Page>;
}

/**
 * Each worker keeps one `page` per `sample`. A page with compiled scripts and a seeded database
 * loads about three times faster than a new one, and no screen state changes the stored records.
 */
export const test = baseTest.extend<{ sample: Sample }, WorkerFixtures>({
  sample: [undefined, { option: true }],

  getSamplePage: [
    async ({ browser }, provide) => {
      const pages = new Map<Sample, Page>();
      await provide(async (sample) => {
        const page = pages.get(sample) ?? (await (await browser.newContext()).newPage());
        pages.set(sample, page);
        return page;
      });
    },
    { scope: 'worker' },
  ],

  page: async ({ getSamplePage, sample, viewport }, provide) => {
    const page = await getSamplePage(sample);
    if (viewport) await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: 'light' });
    await provide(page);
  },
});
