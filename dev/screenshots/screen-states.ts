import type { Page } from '@playwright/test';

import {
  chooseMenuItem,
  fillFields,
  getButton,
  getRadio,
  swipeRow,
  waitForStableLayout,
} from './page-actions';
import { type ScreenState, VIEWPORTS } from './screen-state';

type Step = (page: Page) => Promise<void>;

function pressButton(name: string | RegExp): Step {
  return async (page) => {
    const button = getButton(page, name).first();
    // Scrolling can pin the result over the button, which must happen before the press starts.
    await button.scrollIntoViewIfNeeded();
    await waitForStableLayout(page);
    await button.click();
  };
}

function pressRadio(name: string | RegExp): Step {
  return (page) => getRadio(page, name).click();
}

function enterTexts(texts: Record<string, string>): Step {
  return (page) => fillFields(page, texts);
}

function createState(name: string, path: string, ...steps: Step[]): ScreenState {
  return {
    name,
    path,
    async prepare(page) {
      for (const step of steps) await step(page);
    },
  };
}

function createEdgeState(name: string, path: string, ...steps: Step[]): ScreenState {
  return { ...createState(name, path, ...steps), sample: 'edge-cases' };
}

function createSwipedState(name: string, path: string, rowName: string): ScreenState {
  const swipe: Step = (page) => swipeRow(page, getButton(page, new RegExp(`^${rowName}`)));
  return { ...createState(name, path, swipe), displacedSelector: `[aria-label^="${rowName}"]` };
}

const MAX_PINNED_VIEWPORT_HEIGHT = 720;

const scrollToPinnedResult: Step = async (page) => {
  // A short stack fits a tablet's full height, and would not scroll.
  const { width, height } = page.viewportSize() ?? VIEWPORTS.phone;
  await page.setViewportSize({ width, height: Math.min(height, MAX_PINNED_VIEWPORT_HEIGHT) });
  await getButton(page, /^Step /).evaluate((button) => button.scrollIntoView());
  await page.getByLabel('Pinned result').waitFor();
};
const waitForToast: Step = (page) => page.getByRole('alert').waitFor();
const searchFor =
  (query: string): Step =>
  (page) =>
    page.getByRole('searchbox').fill(query);
const tightenFirstPart = pressButton(/^Tighten/);

const GEARBOX = '/stacks/gearbox';
const EXTREME = '/stacks/extreme';
const NEW_PART = `${GEARBOX}/parts/new`;

const LIST_STATES: ScreenState[] = [
  { name: 'list-empty', path: '/', sample: null },
  createState('list', '/'),
  createEdgeState('list-long', '/'),
  createEdgeState('list-search', '/', searchFor('spacer')),
  createEdgeState('list-no-matches', '/', searchFor('turbine')),
  createSwipedState('list-swiped', '/', 'Battery door flush'),
  createState('help', '/help'),
];

const STACK_EDITOR_STATES: ScreenState[] = [
  createState('stack-new', '/stacks/new'),
  createState('stack-errors', '/stacks/new', pressButton('Save')),
  createState('stack-unit-warning', `${GEARBOX}/edit`, pressRadio('in')),
  createState('stack-one-sided', '/stacks/zinc/edit'),
  createEdgeState('stack-extreme', `${EXTREME}/edit`),
];

const LOOP_STATES: ScreenState[] = [
  createState('loop', GEARBOX),
  createState('loop-step-size', '/stacks/valve', pressButton(/^Step /)),
  createState('loop-one-sided', '/stacks/zinc'),
  createEdgeState('loop-empty', '/stacks/empty'),
  createEdgeState('loop-rigid', '/stacks/rigid'),
  createEdgeState('loop-negative', '/stacks/press-fit'),
  createEdgeState('loop-extreme', EXTREME),
  createEdgeState('loop-fifty', '/stacks/fifty'),
  createState('reorder', `${GEARBOX}/reorder`),
  createEdgeState('reorder-extreme', `${EXTREME}/reorder`),
  ...[
    createState('loop-pinned', GEARBOX, scrollToPinnedResult),
    createEdgeState('loop-pinned-extreme', EXTREME, scrollToPinnedResult),
    createState('loop-menu', GEARBOX, pressButton('Stack menu')),
    createState('loop-delete-dialog', GEARBOX, (page) => chooseMenuItem(page, 'Delete stack')),
    createState('loop-undone', GEARBOX, tightenFirstPart, pressButton('Undo'), waitForToast),
    createState('loop-write-failure', `${GEARBOX}?failure=write`, tightenFirstPart, waitForToast),
  ].map((state) => ({ ...state, keepsViewport: true })),
];

const PART_EDITOR_STATES: ScreenState[] = [
  createState('part-new', NEW_PART),
  createState('part-edit', `${GEARBOX}/parts/gearbox-2`),
  createState(
    'part-errors',
    NEW_PART,
    enterTexts({ 'Minus tolerance': '0,1.2' }),
    pressButton('Save'),
  ),
  createEdgeState('part-extreme', `${EXTREME}/parts/extreme-0`),
  createEdgeState('part-limit', '/stacks/fifty/parts/new'),
  createState('fill-limits', NEW_PART, pressButton('Fill from Limits')),
  createState(
    'fill-deviations',
    NEW_PART,
    pressButton('Fill from Limits'),
    pressRadio('Deviations'),
    enterTexts({ 'Basic size': '25', 'Upper deviation': '-0.02', 'Lower deviation': '-0.041' }),
  ),
  createState(
    'fill-iso286',
    NEW_PART,
    enterTexts({ Nominal: '25' }),
    pressButton('Fill from ISO 286 fit'),
    pressRadio('H7'),
  ),
  createState('fill-iso2768', `${GEARBOX}/parts/gearbox-0`, pressButton('Fill from ISO 2768')),
  createState('fill-inch', '/stacks/valve/parts/new', pressButton('Fill from ISO 2768')),
];

const ALLOCATION_STATES: ScreenState[] = [
  createState('allocation', `${GEARBOX}/allocation?rule=proportional`),
  createState('allocation-centering', `${GEARBOX}/allocation`, pressButton(/^Centre the gap/)),
  createState('allocation-centered', `${GEARBOX}/allocation?method=rss&centeringPartId=gearbox-3`),
  createEdgeState('allocation-blocked', '/stacks/locked/allocation'),
  createEdgeState('allocation-empty', '/stacks/empty/allocation'),
  createEdgeState('allocation-extreme', `${EXTREME}/allocation`),
  createEdgeState('allocation-fifty', '/stacks/fifty/allocation'),
];

const ANALYSIS_STATES: ScreenState[] = [
  createState('analysis', `${GEARBOX}/analysis`),
  createState('analysis-one-sided', '/stacks/zinc/analysis'),
  createState('analysis-passing', '/stacks/latch/analysis'),
  createEdgeState('analysis-empty', '/stacks/empty/analysis'),
  createEdgeState('analysis-rigid', '/stacks/rigid/analysis'),
  createEdgeState('analysis-negative', '/stacks/press-fit/analysis'),
  createEdgeState('analysis-extreme', `${EXTREME}/analysis`),
  createEdgeState('analysis-fifty', '/stacks/fifty/analysis'),
  createEdgeState('review-part', '/stacks/shifted/review?kind=moveNominal'),
  createState('review-gap', `${GEARBOX}/review?kind=widenGap`),
  createState('review-outdated', '/stacks/latch/review'),
];

const BUILD_STATES: ScreenState[] = [
  createState('builds', `${GEARBOX}/builds`),
  createState('builds-by-part', `${GEARBOX}/builds`, pressRadio('By part')),
  createSwipedState('builds-swiped', `${GEARBOX}/builds`, 'SN-0145'),
  createState('builds-empty', '/stacks/latch/builds'),
  createEdgeState('builds-no-parts', '/stacks/empty/builds'),
  createEdgeState('builds-limit', '/stacks/fifty/builds'),
  createEdgeState('builds-extreme', `${EXTREME}/builds`),
  createEdgeState('builds-by-part-extreme', `${EXTREME}/builds`, pressRadio('By part')),
  createState('build-outside', `${GEARBOX}/builds/gearbox-build-3`),
  createState('build-incomplete', `${GEARBOX}/builds/gearbox-build-0`),
  createState(
    'build-errors',
    `${GEARBOX}/builds/new`,
    enterTexts({ 'Housing bore depth measured size': '62 mm' }),
    pressButton('Save'),
  ),
  createEdgeState('build-extreme', `${EXTREME}/builds/extreme-build-0`),
  createEdgeState('build-fifty', '/stacks/fifty-open/builds/new'),
];

const STATUS_STATES: ScreenState[] = [
  createState('loading', '/?openDelayMs=600000'),
  createState('database-unavailable', '/?failure=unavailable'),
  createState('database-corrupt', '/?failure=corrupt'),
  createState('database-newer', '/?failure=newer'),
  createState('unknown-route', '/unknown'),
  createState('deleted-stack', '/stacks/deleted'),
  {
    name: 'render-error',
    path: `${GEARBOX}/builds/new?failure=render`,
    expectedError: /Simulated render error/,
  },
];

/** Every screen and state. The screenshots and the accessibility and layout tests cover each. */
export const SCREEN_STATES: ScreenState[] = [
  ...LIST_STATES,
  ...STACK_EDITOR_STATES,
  ...LOOP_STATES,
  ...PART_EDITOR_STATES,
  ...ALLOCATION_STATES,
  ...ANALYSIS_STATES,
  ...BUILD_STATES,
  ...STATUS_STATES,
];
