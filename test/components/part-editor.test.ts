import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressControl, selectOption, submitForm } from '../screens/actions';
import { expectTexts, getButton, getField, getFocusedFieldLabel } from '../screens/queries';
import { createShims, PATHS } from '../screens/records';
import { advanceTime, renderStack } from '../screens/render-app';

const PLUS = 'Plus tolerance';
const MINUS = 'Minus tolerance';
const WASHER = { Name: 'Washer', Nominal: '1,5', [PLUS]: '0.02' };

describe('new part', () => {
  it('saves every field', async () => {
    const app = await renderStack(PATHS.newPart, { parts: [] });
    await selectOption('Takes from gap');
    await selectOption('Uniform');
    fireEvent(getField('Locked'), 'valueChange', true);
    await pressControl('More');

    await submitForm({ ...WASHER, [MINUS]: '0.04', Sensitivity: '0.7071', Note: 'DRW-104' });

    expect((await app.readRecord()).parts).toMatchObject([
      {
        name: 'Washer',
        direction: 'take',
        nominal: 1.5,
        plusTol: 0.02,
        minusTol: 0.04,
        distribution: 'uniform',
        locked: true,
        sensitivity: 0.7071,
        note: 'DRW-104',
      },
    ]);
  });

  it('copies the plus tolerance to the minus, and shows the limits', async () => {
    await renderStack(PATHS.newPart);

    await fillFields(WASHER);

    expect(getField(MINUS)).toHaveDisplayValue('0.02');
    expectTexts('1.480–1.520 mm');
  });

  it('stops copying once the minus tolerance is edited', async () => {
    await renderStack(PATHS.newPart);

    await fillFields({ [MINUS]: '0', [PLUS]: '0.3' });

    expect(getField(MINUS)).toHaveDisplayValue('0');
  });

  it('starts an empty, focused form after Save and add another', async () => {
    await renderStack(PATHS.newPart);
    await fillFields(WASHER);

    await pressControl('Save and add another');
    await advanceTime(1);

    expect(getField('Nominal')).toHaveDisplayValue('');
    expect(getFocusedFieldLabel()).toBe('Name');
  });

  it('saves consecutive parts in order', async () => {
    const app = await renderStack(PATHS.newPart, { parts: [] });
    await fillFields(WASHER);

    await pressControl('Save and add another');
    await submitForm({ ...WASHER, Name: 'Nut' });

    expect((await app.readRecord()).parts).toMatchObject([{ name: 'Washer' }, { name: 'Nut' }]);
  });
});

describe('the limit of 50 parts', () => {
  it('accepts the 50th part, and then disables Add part', async () => {
    await renderStack(PATHS.loop, { parts: createShims(49) });
    await pressControl('Add part');
    expect(screen.queryByRole('button', { name: 'Save and add another' })).toBeNull();

    await submitForm(WASHER);

    expect(getButton('Add part')).toBeDisabled();
    expectTexts(/A stack holds up to 50 parts/);
  });

  it('replaces the form that a link opens', async () => {
    await renderStack(PATHS.newPart, { parts: createShims(50) });

    expectTexts('No room for another part');
  });

  it('removes Duplicate part', async () => {
    await renderStack(PATHS.editPart, { parts: createShims(50) });

    await pressControl('More');

    expect(screen.queryByRole('button', { name: 'Duplicate part' })).toBeNull();
  });
});

describe('part editor', () => {
  it.each([
    ['Name', '  ', 'Enter a name.'],
    ['Nominal', '1.2.3', /^Use one decimal separator/],
    ['Nominal', '10 mm', /^Use digits only/],
    ['Nominal', '1000001', 'Use a value within ±1,000,000.'],
    [PLUS, '-0.1', /^A tolerance can’t be negative/],
    [MINUS, '', 'Enter a tolerance, or 0.'],
    ['Sensitivity', '0', 'Use a value above 0 and up to 100.'],
  ])('refuses %s "%s" inline, and keeps the text', async (label, text, message) => {
    await renderStack(PATHS.editPart, { housing: { sensitivity: 2 } });

    await fillFields({ [label]: text });

    expectTexts(message);
    expect(getField(label)).toHaveDisplayValue(text);
  });

  it('changes only the edited tolerance, even with digits beyond the display decimals', async () => {
    const housing = { nominal: 10.123456, minusTol: 0.000001 };
    const app = await renderStack(PATHS.editPart, { decimals: 1, housing });

    await submitForm({ [PLUS]: '0.3' });

    expect((await app.readRecord()).parts[0]).toEqual({ ...app.record.parts[0], plusTol: 0.3 });
  });

  it('opens More when a field in it blocks Save', async () => {
    await renderStack(PATHS.editPart);
    await pressControl('More');
    fireEvent.changeText(getField('Sensitivity'), '101');
    await pressControl('More');

    await submitForm();

    expect(getField('Sensitivity')).toHaveDisplayValue('101');
  });

  it('halves the effect of a diameter, and shows that and the note on its row', async () => {
    await renderStack(PATHS.loop);
    await pressControl(/^Housing, /);
    await pressControl('More');

    await pressControl('Diameter, counts half', 'checkbox');
    await submitForm({ Note: 'DRW-104' });

    expectTexts('−4.500', /^Adds × 0\.5/, 'DRW-104');
  });

  it('inserts a duplicate after the part, and applies unsaved edits to the copy only', async () => {
    const app = await renderStack(PATHS.editPart);
    await fillFields({ Nominal: '12' });
    await pressControl('More');

    await pressControl('Duplicate part');

    expect((await app.readRecord()).parts).toMatchObject([
      { name: 'Housing', nominal: 10 },
      { name: 'Housing copy', nominal: 12 },
      { name: 'Shaft' },
    ]);
  });

  it('deletes the part and closes', async () => {
    const app = await renderStack(PATHS.editPart);

    await pressControl('Delete part');

    expect((await app.readRecord()).parts).toMatchObject([{ name: 'Shaft', position: 0 }]);
    expect(app.getPathname()).not.toBe(PATHS.editPart);
  });

  it('asks before deleting, with the count of builds that become incomplete', async () => {
    const builds = [[10, 9.51], [10.01, 9.5], [10.02]];
    const app = await renderStack(PATHS.editPart, { builds });
    app.requestConfirmation.mockResolvedValue(false);

    await pressControl('Delete part');

    const [{ message }] = app.requestConfirmation.mock.lastCall;
    expect(message).toMatch(/2 builds will become incomplete/);
    expect(await app.readRecord()).toEqual(app.record);
  });
});

it('warns that taking a negative size widens the gap', async () => {
  await renderStack(PATHS.newPart);

  await selectOption('Takes from gap');
  await fillFields({ Nominal: '-15' });

  expectTexts('Taking a negative size widens the gap. If this part narrows it, enter 15.');
});

it('closes with Done when nothing is entered after Save and add another', async () => {
  const app = await renderStack(PATHS.newPart);
  await fillFields(WASHER);
  await pressControl('Save and add another');

  await pressControl('Done');

  expect(app.getPathname()).not.toBe(PATHS.newPart);
});

it('says how many builds a new part makes incomplete', async () => {
  await renderStack(PATHS.newPart, { builds: [[10.02, 9.5]] });

  await submitForm(WASHER);

  expectTexts('Added Washer. 1 build became incomplete.');
});
