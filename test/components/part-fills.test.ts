import { screen } from '@testing-library/react-native';

import {
  dismissScreen,
  fillFields,
  pressControl,
  selectOption,
  submitForm,
} from '../screens/actions';
import { expectTexts, getField } from '../screens/queries';
import { PATHS } from '../screens/records';
import { renderStack } from '../screens/render-app';

async function openFill(source, recordOptions = {}) {
  const app = await renderStack(PATHS.editPart, { housing: { nominal: 25 }, ...recordOptions });
  await pressControl(`Fill from ${source}`);
  return app;
}

async function selectShaftClass(toleranceClass) {
  await selectOption('Shaft');
  await selectOption(toleranceClass);
}

function listSizeTexts() {
  return ['Nominal', 'Plus tolerance', 'Minus tolerance'].map(
    (label) => getField(label).props.value,
  );
}

describe('fill from limits', () => {
  it('centres the nominal between a minimum and a maximum', async () => {
    await openFill('Limits');
    await fillFields({ 'Minimum size (mm)': '9.9', 'Maximum size (mm)': '10.2' });

    await pressControl('Use');

    expect(listSizeTexts()).toEqual(['10.050', '0.150', '0.150']);
  });

  it('shows the conversion of two negative deviations before its use', async () => {
    await openFill('Limits');
    await selectOption('Deviations');

    await fillFields({ 'Upper deviation': '-0.020', 'Lower deviation': '-0.041' });

    expectTexts('24.959–24.980', 'Fills in 24.980 +0.000/−0.021');
  });

  it('has a sign button on each deviation', async () => {
    await openFill('Limits');
    await selectOption('Deviations');
    await fillFields({ 'Upper deviation': '0.02', 'Lower deviation': '0.04' });

    await pressControl('Change sign of Upper deviation');
    await pressControl('Change sign of Lower deviation');

    expectTexts('24.960–24.980');
  });

  it('refuses a paste of 100,000 characters', async () => {
    await openFill('Limits');

    await fillFields({ 'Maximum size (mm)': '1'.repeat(100_000) });

    expectTexts('That is too long to be a number.');
  });

  it('stays open while the maximum is below the minimum', async () => {
    await openFill('Limits');
    await fillFields({ 'Minimum size (mm)': '10', 'Maximum size (mm)': '9' });

    await pressControl('Use');

    expectTexts('The maximum can’t be below the minimum.');
  });
});

describe('fill from an ISO 286 fit', () => {
  it('fills 25 H7', async () => {
    await openFill('ISO 286 fit');
    await selectOption('H7');

    await pressControl('Use');

    expect(listSizeTexts()).toEqual(['25.000', '0.021', '0.000']);
  });

  it('does not drift the basic size of 25 g6 after a save and a second lookup', async () => {
    await renderStack(PATHS.loop, { housing: { nominal: 25 } });

    for (let lookupCount = 0; lookupCount < 2; lookupCount++) {
      await pressControl(/^Housing, /);
      await pressControl('Fill from ISO 286 fit');
      await selectShaftClass('g6');
      await pressControl('Use');

      expect(listSizeTexts()).toEqual(['24.993', '0.000', '0.013']);
      await submitForm();
    }
  });

  it('starts from a nominal that was typed after the last lookup', async () => {
    await renderStack(PATHS.editPart, { housing: { nominal: 24.993, basicSize: 25 } });
    await fillFields({ Nominal: '40' });

    await pressControl('Fill from ISO 286 fit');

    expect(getField('Basic size')).toHaveDisplayValue('40');
  });
});

describe('fill from ISO 2768', () => {
  it('fills ±0.3 for 62 in class m', async () => {
    await openFill('ISO 2768');
    await fillFields({ 'Basic size': '62' });

    await pressControl('Use');

    expect(listSizeTexts()).toEqual(['62.000', '0.300', '0.300']);
  });
});

describe.each(['ISO 286 fit', 'ISO 2768'])('the %s table', (source) => {
  it('refuses a size that it does not cover', async () => {
    await openFill(source);

    await fillFields({ 'Basic size': '5000' });

    expectTexts(/^The table covers sizes/);
  });

  it('is not applied to a stack in inches', async () => {
    await openFill(source, { unit: 'in' });

    expectTexts('This table is metric');
    expect(screen.queryByRole('button', { name: 'Use' })).toBeNull();
  });
});

it.each([
  ['Back', () => pressControl('Back')],
  ['The system back gesture', dismissScreen],
])('%s returns from a fill to the form, with its text', async (_name, leaveFill) => {
  await renderStack(PATHS.editPart);
  await fillFields({ Name: 'Casing' });
  await pressControl('Fill from Limits');

  await leaveFill();

  expect(getField('Name')).toHaveDisplayValue('Casing');
});

describe('reopening a fill', () => {
  async function fillShaftFit() {
    await openFill('ISO 286 fit');
    await selectShaftClass('g6');
    await pressControl('Use');
  }

  it('keeps the basic size when the nominal is retyped with the same value', async () => {
    await fillShaftFit();
    await fillFields({ Nominal: '24.9930' });

    await pressControl('Fill from ISO 286 fit');

    expect(getField('Basic size')).toHaveDisplayValue('25');
  });

  it('keeps the chosen class', async () => {
    await fillShaftFit();

    await pressControl('Fill from ISO 286 fit');

    expect(screen.getByRole('radio', { name: 'g6' })).toBeChecked();
  });
});

it('asks before a second tap on Back discards the part', async () => {
  const app = await renderStack(PATHS.newPart);
  await fillFields({ Name: 'Washer' });
  await pressControl('Fill from Limits');
  await pressControl('Back');

  await pressControl('Cancel');

  expect(app.requestConfirmation).toHaveBeenCalledTimes(1);
});

it('warns about deviations that look like microns', async () => {
  await openFill('Limits');
  await selectOption('Deviations');

  await fillFields({ 'Upper deviation': '-20', 'Lower deviation': '-41' });

  expectTexts(/Check that the deviations are in mm/);
});
