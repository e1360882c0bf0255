import { fireEvent, screen } from '@testing-library/react-native';

import { dismissScreen, pressControl, selectOption } from '../screens/actions';
import { expectTexts, getField, getImage } from '../screens/queries';
import { PATHS } from '../screens/records';
import { advanceTime, renderStack } from '../screens/render-app';
import { createAdding, createTaking } from '../support/factories';

const SHIFTED_GAP = { gapMin: 0.4, gapMax: 0.72 };
const NARROW_GAP = { gapMin: 0.4, gapMax: 0.66 };

/** Reports the list's size, so that it mounts the sections under the fold. */
async function renderAllSections(recordOptions = {}) {
  const app = await renderStack(PATHS.analysis, recordOptions);
  const list = screen.UNSAFE_getAllByType('RCTScrollView').at(-1);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(list, 'contentSizeChange', 390, 800);
  for (let batchIndex = 0; batchIndex < 4; batchIndex++) await advanceTime(100);
  return app;
}

describe('reject rate', () => {
  it('opens from the Loop screen, with both tails and Cpk', async () => {
    await renderStack(PATHS.loop);

    await pressControl('Analysis. Predicted outside 57 ppm');

    expectTexts('57', 'ppm · about 1 in 18,000', '1.34');
    expect(screen.getAllByText('28 ppm')).toHaveLength(2);
  });

  it('uses the exact distribution of a uniform part', async () => {
    await renderStack(PATHS.analysis, { housing: { distribution: 'uniform' } });

    expectTexts('64');
  });

  it('has one tail for a one-sided requirement', async () => {
    await renderStack(PATHS.analysis, { gapMax: null });

    expectTexts('28 ppm', 'No limit');
  });
});

describe('ways to pass', () => {
  it.each([
    ['Move one nominal', 'worst case', SHIFTED_GAP],
    ['Tighten one part', 'worst case', NARROW_GAP],
    ['Tighten every open part', 'worst case', NARROW_GAP],
    ['Centre the gap, then tighten', 'worst case', NARROW_GAP],
    ['Accept a wider gap', 'worst case', NARROW_GAP],
    ['Move one nominal', 'RSS', SHIFTED_GAP],
    ['Tighten every open part', 'RSS', NARROW_GAP],
  ])('"%s" writes nothing until applied, and then %s passes', async (title, method, limits) => {
    const app = await renderStack(PATHS.loop, limits);
    await pressControl(/^Analysis/);
    await pressControl(`Review: ${title}, for ${method}`);
    expect(await app.readRecord()).toEqual(app.record);

    await pressControl('Apply');
    await dismissScreen();

    expect(app.getPathname()).toBe(PATHS.loop);
    expect(getImage(new RegExp(`^${method} passes`, 'i'))).toBeOnTheScreen();
  });

  it('let the user choose the part to change', async () => {
    const app = await renderStack(PATHS.analysis, SHIFTED_GAP);
    await pressControl('Review: Move one nominal, for worst case');

    await selectOption(/^Shaft, /);
    await pressControl('Apply');

    const [housing, shaft] = (await app.readRecord()).parts;
    expect(housing.nominal).toBe(10);
    expect(shaft.nominal).toBeLessThan(9.5);
  });

  it('refuse a link to a change that the stack does not need', async () => {
    await renderStack(`${PATHS.loop}/review?method=rss&kind=tightenOne`);

    expectTexts('This change no longer applies');
  });

  it('are replaced by the room to loosen when both methods pass', async () => {
    const app = await renderStack(PATHS.analysis, { gapMin: 0.3, gapMax: 0.7 });
    expectTexts('Both methods pass', '0.050 to spare', '0.088 to spare');

    await pressControl('Loosen in Allocation');

    expect(app.getPathname()).toBe(PATHS.allocation);
  });
});

describe('analysis', () => {
  it('ranks the parts by worst-case share and by variance share', async () => {
    await renderAllSections();
    expect(getImage('Housing, 67%')).toBeOnTheScreen();

    await selectOption('RSS');

    expect(getImage('Housing, 80%')).toBeOnTheScreen();
  });

  it('shows the working with its sums', async () => {
    await renderAllSections();

    expect(getImage('Gap, Midpoint +0.500, Half 0.150, σ 0.03727')).toBeOnTheScreen();
  });

  it('opens a part from the loop diagram', async () => {
    await renderAllSections();

    await pressControl(/^2 of 2: Shaft/);

    expect(getField('Name')).toHaveDisplayValue('Shaft');
  });

  it('names a negative gap as an interference', async () => {
    await renderAllSections({ shaft: { nominal: 10.2 } });

    expectTexts('Gap −0.200, an interference');
  });

  it('offers Add part with zero parts', async () => {
    const app = await renderStack(PATHS.analysis, { parts: [] });

    await pressControl('Add part');

    expect(app.getPathname()).toBe(PATHS.newPart);
  });

  it('says that nothing varies when every tolerance is 0', async () => {
    await renderAllSections({ housing: createAdding(10, 0), shaft: createTaking(9.5, 0) });

    expectTexts(/^Every tolerance is 0/, /^No part has a tolerance/, '—');
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });
});

it('names the part whose direction looks wrong', async () => {
  await renderStack(PATHS.analysis, { shaft: { direction: 'add' } });

  expectTexts(/^Reversing Shaft would bring it inside/);
});
