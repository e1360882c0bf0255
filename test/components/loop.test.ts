import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import {
  dismissScreen,
  performAccessibilityAction,
  pressControl,
  pressTwice,
  selectMenuItem,
  selectOption,
} from '../screens/actions';
import { expectTexts, getButton, getImage, listAnnouncements } from '../screens/queries';
import { PATHS } from '../screens/records';
import { advanceTime, renderStack } from '../screens/render-app';

const TIGHTEN = 'Tighten Housing plus tolerance';
const LOOSEN = 'Loosen Housing plus tolerance';

function renderLoop(recordOptions = {}) {
  return renderStack(PATHS.loop, recordOptions);
}

function getStepper() {
  return screen.getByRole('adjustable', { name: 'Housing plus tolerance' });
}

/** Advances in short steps, so that React renders between timers as it does on a phone. */
async function holdButton(name, durationMs) {
  async function advanceTimers(remainingMs) {
    for (; remainingMs > 0; remainingMs -= 50) await advanceTime(Math.min(remainingMs, 50));
    await advanceTime();
  }
  await userEvent.setup({ advanceTimers }).longPress(getButton(name), { duration: durationMs });
}

function scrollParts(offset) {
  const panel = screen.getByText('Nominal gap');
  fireEvent(panel, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(panel, {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
}

describe('result panel', () => {
  it('shows dashes and no verdict with zero parts', async () => {
    await renderLoop({ parts: [] });

    expect(screen.getAllByText('—')).toHaveLength(4);
    expect(screen.queryByRole('img', { name: /passes|fails/ })).toBeNull();
  });

  it.each([
    ['an exact hit', {}, 'On the limit'],
    ['a margin below the display decimals', { decimals: 2, gapMin: 0.39 }, '0.002 under min'],
    ['a span with a negative end', { shaft: { nominal: 9.9 } }, '−0.050 to 0.250'],
    ['a k below 3', { kFactor: 1 }, /^k = 1 covers about 68%/],
    ['a wide RSS span', { housing: { distribution: 'uniform' } }, /^RSS is wider than worst/],
  ])('describes %s', async (_name, recordOptions, expectedText) => {
    await renderLoop(recordOptions);

    expectTexts(expectedText);
  });

  it('announces a change of verdict, and no other step', async () => {
    await renderLoop();

    await pressControl(LOOSEN);
    await pressControl(LOOSEN);

    expect(listAnnouncements()).toEqual(['Worst case fails, RSS passes']);
  });

  it('is pinned with live spans once it scrolls away', async () => {
    await renderLoop();

    scrollParts(400);
    await pressControl(TIGHTEN);

    expect(within(screen.getByLabelText('Pinned result')).getByText('0.350–0.640')).toBeVisible();
  });

  it('is not pinned after a scroll back to the top', async () => {
    await renderLoop();

    scrollParts(400);
    scrollParts(0);

    expect(screen.queryByLabelText('Pinned result')).toBeNull();
  });
});

describe('steppers', () => {
  it('save each of two fast taps, with a haptic tick for each', async () => {
    const app = await renderLoop();

    await pressTwice('Loosen Shaft minus tolerance');

    expect((await app.readRecord()).parts[1]).toMatchObject({ plusTol: 0.05, minusTol: 0.07 });
    expect(app.playHapticTick).toHaveBeenCalledTimes(2);
  });

  it('repeat while held, and stop on release', async () => {
    await renderLoop();

    await holdButton(LOOSEN, 750);
    await advanceTime(1000);

    expect(getStepper()).toHaveAccessibilityValue({ text: '+0.140' });
  });

  it('stop at 0', async () => {
    await renderLoop({ housing: { plusTol: 0.015 } });

    await holdButton(TIGHTEN, 1000);

    expect(getStepper()).toHaveAccessibilityValue({ text: '+0.000' });
    expect(getButton(TIGHTEN)).toBeDisabled();
  });

  it('use the chosen step size, with all of its digits', async () => {
    await renderLoop();
    await pressControl('Step 0.01');
    await selectOption('0.0001');

    await pressControl(TIGHTEN);

    expect(getStepper()).toHaveAccessibilityValue({ text: '+0.0999' });
  });

  it.each([
    ['increment', '+0.101'],
    ['decrement', '+0.099'],
  ])('%s a locked part in inches by 0.001 for a screen reader', async (actionName, text) => {
    await renderLoop({ unit: 'in', housing: { locked: true } });

    await performAccessibilityAction(getStepper(), actionName);

    expect(getStepper()).toHaveAccessibilityValue({ text });
  });

  it('are outside the press target of their row', async () => {
    await renderLoop();

    expect(getButton(/^Housing, /)).not.toContainElement(getStepper());
  });

  it('show a toast and the saved values, with no undo, if the write fails', async () => {
    const app = await renderLoop();
    app.repository.failNextWrite();

    await pressControl(LOOSEN);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(getStepper()).toHaveAccessibilityValue({ text: '+0.100' });
    expect(getImage('Worst case passes')).toBeOnTheScreen();
    expect(getButton('Undo')).toBeDisabled();
  });
});

it('a lock is saved at once', async () => {
  const app = await renderLoop();

  await pressControl('Lock Shaft', 'switch');

  expect(screen.getByRole('switch', { name: 'Lock Shaft' })).toBeChecked();
  expect((await app.readRecord()).parts[1].locked).toBe(true);
});

describe('undo', () => {
  it('reverts a burst of steps as one change, and names it', async () => {
    const app = await renderLoop();
    await pressTwice(LOOSEN);

    await pressControl('Undo');

    expect(await app.readRecord()).toEqual(app.record);
    expect(listAnnouncements()).toContain('Undone: Change Housing plus tolerance');
  });

  it('is reverted by Redo', async () => {
    await renderLoop();
    await pressControl(LOOSEN);
    await pressControl('Undo');

    await selectMenuItem('Redo');

    expect(getStepper()).toHaveAccessibilityValue({ text: '+0.110' });
  });

  it('restores a deleted part with its measures', async () => {
    const app = await renderLoop({ builds: [[10.02, 9.5]] });
    await pressControl(/^Housing, /);
    await pressControl('Delete part');

    await pressControl('Undo');

    expect(await app.readRecord()).toEqual(app.record);
  });

  it('is cleared by leaving the stack', async () => {
    await renderLoop();
    await pressControl(LOOSEN);

    await dismissScreen();
    await pressControl(/^Shaft end play, /);

    expect(getButton('Undo')).toBeDisabled();
  });
});

it('adds the line about a wide RSS span only after a burst of taps has ended', async () => {
  await renderLoop({
    housing: { distribution: 'uniform' },
    shaft: { plusTol: 0.1, minusTol: 0.1 },
  });

  await pressControl('Tighten Shaft plus tolerance');
  expect(screen.queryByText(/^RSS is wider/)).toBeNull();
  await advanceTime(1000);

  expectTexts(/^RSS is wider/);
});
