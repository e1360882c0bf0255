import type { Page } from '@playwright/test';

import { waitForStableLayout } from './page-actions';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface ScreenState {
  name: string;
  /** May include the preview's URL parameters. */
  path: string;
  /** The default is 'showcase'. Null leaves the database empty. */
  sample?: 'edge-cases' | null;
  /** Leads from the screen at `path` to the state. */
  prepare?: (page: Page) => Promise<void>;
  /** The state depends on the viewport's height, so it is not expanded to show all content. */
  keepsViewport?: boolean;
  /** Selects an element that the state moves partly out of view. */
  displacedSelector?: string;
  /** Matches the console error that the state causes. */
  expectedError?: RegExp;
}

/** Opens `state` and stops its toast, if it has one, from timing out. */
export async function openScreenState(
  page: Page,
  { path, sample, prepare }: ScreenState,
  fontScale = 1,
): Promise<void> {
  const [pathname, query] = path.split('?');
  const parameters = new URLSearchParams(query);
  if (sample !== null) parameters.set('sample', sample ?? 'showcase');
  if (fontScale !== 1) parameters.set('fontScale', String(fontScale));
  await page.goto(`${pathname}?${parameters}`);
  const readyRole = parameters.has('openDelayMs') ? 'progressbar' : 'heading';
  await page.getByRole('main').getByRole(readyRole).first().waitFor();
  if (readyRole === 'heading') await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await page.evaluate(suspendLongTimers);
  await prepare?.(page);
  await waitForStableLayout(page);
}

/** Runs in the page. A toast lasts at least 3 s, and every animation is far shorter. */
function suspendLongTimers(): void {
  const startTimer = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (callback: () => void, delayMs = 0, ...callbackArguments: unknown[]) =>
      delayMs >= 3000 ? 0 : startTimer(callback, delayMs, ...callbackArguments),
  });
}
