import { screen } from '@testing-library/react-native';

import { pressControl, selectOption } from '../screens/actions';
import { expectTexts, getButton, getImage } from '../screens/queries';
import { PATHS } from '../screens/records';
import { renderStack } from '../screens/render-app';
import { createAdding, createTaking } from '../support/factories';

const LOCKED = { locked: true };
const BEARING = { direction: 'take', nominal: 15, plusTol: 0, minusTol: 0.12, locked: true };

/** The budget is 0.2, the mean is 0.1 off centre, and the locked parts use 0.15. */
const OFF_CENTER_STACK = {
  gapMin: 0.05,
  gapMax: 0.45,
  parts: [
    createAdding(47.4, 0.1, { name: 'Housing' }),
    { ...BEARING, name: 'Bearing A' },
    { ...BEARING, name: 'Bearing B' },
    createTaking(16, 0.1, { name: 'Spacer' }),
    { ...BEARING, name: 'Circlip', nominal: 1.2, minusTol: 0.06 },
  ],
};

function renderAllocation(recordOptions = {}) {
  return renderStack(PATHS.allocation, recordOptions);
}

async function centerOnSpacer() {
  await pressControl(/^Centre the gap/);
  await selectOption('Spacer, 16.000 to 16.100');
}

describe('allocation', () => {
  it('shows the budget, the locked use, the remainder and the proposal', async () => {
    await renderAllocation({ gapMin: 0.3, gapMax: 0.7, shaft: LOCKED });

    expectTexts('±0.200 mm', /^Used by 1 locked part\s*$/, '0.050', '0.150');
    expect(getImage('from ±0.100 to ±0.150')).toBeOnTheScreen();
  });

  it.each([
    ['Worst case', 'Equal split', [0.075, 0.075]],
    ['Worst case', 'Proportional', [0.1, 0.05]],
    ['RSS', 'Equal split', [0.106, 0.106]],
    ['RSS', 'Proportional', [0.134, 0.067]],
  ])('applies %s with %s, rounded down', async (method, rule, expectedHalves) => {
    const app = await renderAllocation({
      housing: createAdding(10, 0.2),
      shaft: createTaking(9.5, 0.1),
    });
    await selectOption(method);
    await selectOption(rule);

    await pressControl('Apply');

    expect((await app.readRecord()).parts).toMatchObject(
      expectedHalves.map((half) => ({ plusTol: half, minusTol: half })),
    );
  });

  it('shows the new nominal of an asymmetric open part', async () => {
    const parts = [createAdding(15.44, 0.12, LOCKED), { ...BEARING, locked: false }];

    await renderAllocation({ parts });

    expect(getImage('from 15.000 +0.000/−0.120 to 14.940 ±0.030')).toBeOnTheScreen();
  });

  it('writes a draft lock with Apply', async () => {
    const app = await renderAllocation({ housing: createAdding(10, 0.3) });

    await pressControl('Lock Shaft', 'switch');
    await pressControl('Apply');

    expect((await app.readRecord()).parts).toMatchObject([
      createAdding(10, 0.1),
      createTaking(9.5, 0.05, LOCKED),
    ]);
  });

  it('changes nothing on Cancel, after a draft lock and centring', async () => {
    const app = await renderAllocation(OFF_CENTER_STACK);
    await pressControl('Lock Circlip', 'switch');
    await centerOnSpacer();

    await pressControl('Cancel');

    expect(app.getPathname()).not.toBe(PATHS.allocation);
    expect(await app.readRecord()).toEqual(app.record);
  });

  it('stays open with a toast if the write fails', async () => {
    const app = await renderAllocation();
    app.repository.failNextWrite();

    await pressControl('Apply');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(getButton('Apply')).toBeEnabled();
  });
});

describe('blocked allocation', () => {
  it.each([
    ['This stack has no parts', { parts: [] }],
    ['Every part is locked', { housing: LOCKED, shaft: LOCKED }],
    ['The allowed gap has no width', { gapMin: 0.5, gapMax: 0.5 }],
    ['Locked parts use the whole budget', { housing: createAdding(10, 0.15, LOCKED) }],
    ['The mean gap is not inside the allowed gap', { gapMin: 1, gapMax: 2 }],
    ['The mean gap is too far off centre', OFF_CENTER_STACK],
    ['A share rounds down to 0 at 1 decimal', { decimals: 1 }],
    [
      'A proposal is larger than 1,000,000',
      { gapMin: -1000, gapMax: 1000, parts: [{ sensitivity: 0.0001 }] },
    ],
  ])('says "%s" and disables Apply', async (explanation, recordOptions) => {
    await renderAllocation(recordOptions);

    expectTexts(explanation);
    expect(getButton('Apply')).toBeDisabled();
  });

  it('is resolved by unlocking a part', async () => {
    await renderAllocation({ housing: LOCKED, shaft: LOCKED });

    await pressControl('Lock Shaft', 'switch');

    expect(getButton('Apply')).toBeEnabled();
  });
});

describe('centring', () => {
  it('moves one nominal and restores the full budget', async () => {
    const app = await renderAllocation(OFF_CENTER_STACK);
    await centerOnSpacer();
    expectTexts('0.050–0.450');

    await pressControl('Apply');

    const { parts } = await app.readRecord();
    expect(parts.filter(({ locked }) => !locked)).toMatchObject([
      createAdding(47.4, 0.025),
      createTaking(16.1, 0.025),
    ]);
  });

  it('can be turned off again', async () => {
    await renderAllocation(OFF_CENTER_STACK);
    await centerOnSpacer();

    await pressControl('Change centring');
    await selectOption('Don’t centre');

    expect(getButton('Apply')).toBeDisabled();
  });

  it('ends when its part is locked', async () => {
    await renderAllocation(OFF_CENTER_STACK);
    await centerOnSpacer();

    await pressControl('Lock Spacer', 'switch');

    expect(screen.queryByText(/^Centred by/)).toBeNull();
  });

  it('is not offered for a one-sided requirement', async () => {
    await renderAllocation({ gapMax: null });

    expect(screen.queryByRole('button', { name: /^Centre the gap/ })).toBeNull();
  });
});

it('keeps both verdicts of the proposal beside Apply', async () => {
  await renderStack(PATHS.allocation);

  await selectOption('RSS');

  expect(getImage('After applying: Worst case fails, RSS passes')).toBeOnTheScreen();
});

it('warns when a proposal takes a thin part below 0', async () => {
  await renderStack(PATHS.allocation, {
    gapMin: 0.05,
    gapMax: null,
    parts: [createAdding(1, 0, LOCKED), createTaking(0.2, 0.01)],
  });

  expectTexts(/^Its lower limit would be −0.550/);
});
