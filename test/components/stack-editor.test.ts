import { screen } from '@testing-library/react-native';

import { fillFields, pressControl, selectOption, submitForm } from '../screens/actions';
import { expectTexts, getField } from '../screens/queries';
import { PATHS } from '../screens/records';
import { renderApp, renderStack } from '../screens/render-app';

const MINIMUM = 'Minimum (mm)';
const MAXIMUM = 'Maximum (mm)';
const K_FACTOR = 'RSS coverage factor k';

describe('new stack', () => {
  it('saves a trimmed name and comma decimals, and opens the Loop screen', async () => {
    const app = await renderApp({ path: PATHS.newStack });

    await submitForm({ Name: ' Pump ', [MINIMUM]: '-0,05', [MAXIMUM]: '0,2' });

    expectTexts('Add the first part of the loop');
    expect(await app.readRecords()).toMatchObject([
      { stack: { name: 'Pump', unit: 'mm', decimals: 3, gapMin: -0.05, gapMax: 0.2, kFactor: 3 } },
    ]);
  });

  it('names every required field when saved empty', async () => {
    const app = await renderApp({ path: PATHS.newStack });

    await submitForm();

    expectTexts('Enter a name.', /^Enter a minimum/, /^Enter a maximum/);
    expect(await app.readRecords()).toEqual([]);
  });

  it('starts at 4 decimals in inches', async () => {
    await renderApp({ path: PATHS.newStack });

    await selectOption('in');

    expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
  });
});

describe('stack editor', () => {
  it.each([
    ['Name', 'x'.repeat(61), 'Use at most 60 characters. This has 61.'],
    [MAXIMUM, '0.3', 'The maximum can’t be below the minimum.'],
    [MINIMUM, '0.1234567', 'Use at most 6 decimals.'],
    [K_FACTOR, '6.01', 'Use a value from 1 to 6.'],
    [K_FACTOR, '2.555', 'Use at most 2 decimals.'],
  ])('refuses %s "%s" with its cause, and keeps the text', async (label, text, message) => {
    const app = await renderStack(PATHS.editStack);

    await submitForm({ [label]: text });

    expectTexts(message);
    expect(getField(label)).toHaveDisplayValue(text);
    expect(await app.readRecord()).toEqual(app.record);
  });

  it('clears the error of the maximum when the minimum is lowered', async () => {
    await renderStack(PATHS.editStack);
    await fillFields({ [MAXIMUM]: '0.3' });

    await fillFields({ [MINIMUM]: '0.1' });

    expect(screen.queryByText(/can’t be below/)).toBeNull();
  });

  it('says what k covers', async () => {
    await renderStack(PATHS.editStack);

    await fillFields({ [K_FACTOR]: '1' });

    expectTexts('k = 1 covers about 68% of assemblies.');
  });

  it('warns about a change of unit, and converts nothing', async () => {
    const app = await renderStack(PATHS.editStack);

    await selectOption('in');
    expectTexts(/relabelled, not converted\. 10\.000 mm becomes 10\.000 in/);
    await submitForm();

    expect(await app.readRecord()).toMatchObject({
      stack: { unit: 'in', decimals: 3, gapMin: 0.35, gapMax: 0.65 },
      parts: app.record.parts,
    });
  });

  it('restores one limit when the other is made absent', async () => {
    const app = await renderStack(PATHS.editStack);

    await pressControl('No minimum', 'checkbox');
    await pressControl('No maximum', 'checkbox');
    await submitForm();

    expect((await app.readRecord()).stack).toMatchObject({ gapMin: 0.35, gapMax: null });
  });

  it('keeps digits beyond the display decimals', async () => {
    const app = await renderStack(PATHS.editStack, { decimals: 1, gapMin: -0.000001 });

    await submitForm({ Name: 'Renamed' });

    expect((await app.readRecord()).stack).toMatchObject({ gapMin: -0.000001, gapMax: 0.65 });
  });

  it('discards the changes on Cancel, without a question', async () => {
    const app = await renderStack(PATHS.editStack);
    await fillFields({ Name: 'Renamed' });

    await pressControl('Cancel');

    expect(app.getPathname()).toBe(PATHS.list);
    expect(app.requestConfirmation).not.toHaveBeenCalled();
    expect(await app.readRecord()).toEqual(app.record);
  });
});
