import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  dismissScreen,
  fillFields,
  pressControl,
  pressReturnKey,
  pressTwice,
  submitForm,
} from '../screens/actions';
import {
  expectTexts,
  findHostElements,
  getActiveScreen,
  getButton,
  getField,
  getFocusedFieldLabel,
  listAnnouncements,
} from '../screens/queries';
import { PATHS } from '../screens/records';
import { advanceTime, renderStack } from '../screens/render-app';

/** `texts` is valid input. Its first field takes text, and the others take numbers. */
const FORMS = [
  { path: PATHS.newStack, texts: { Name: 'Pump', 'Minimum (mm)': '0.1', 'Maximum (mm)': '0.2' } },
  {
    path: PATHS.newPart,
    texts: { Name: 'Washer', Nominal: '1', 'Plus tolerance': '0.1', 'Minus tolerance': '0' },
  },
  {
    path: PATHS.newBuild,
    texts: { Label: 'Prototype', 'Housing measured size': '10.01', 'Shaft measured size': '9.5' },
  },
];

async function submitAfterFailure() {
  const app = await renderStack(PATHS.editPart);
  app.repository.failNextWrite();
  await submitForm({ Name: 'Casing' });
  await submitForm();
  return app;
}

describe.each(FORMS)('the form at $path', ({ path, texts }) => {
  const labels = Object.keys(texts);
  const [textLabel, ...numberLabels] = labels;

  it('is a modal sheet whose first tap is not lost to the keyboard', async () => {
    await renderStack(path);

    const scrollView = within(getActiveScreen()).UNSAFE_getByType('RCTScrollView');

    expect(getActiveScreen()).toHaveProp('stackPresentation', 'modal');
    expect(scrollView).toHaveProp('keyboardShouldPersistTaps', 'handled');
    expect(scrollView).not.toContainElement(getButton('Save'));
  });

  it('uses the decimal pad, with a return key, for numbers', async () => {
    await renderStack(path);

    for (const label of numberLabels) {
      expect(getField(label)).toHaveProp('inputMode', 'decimal');
      expect(getField(label)).toHaveProp('returnKeyType', expect.stringMatching(/next|done/));
    }
  });

  it('moves through its fields with Next, and closes the keyboard after the last', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderStack(path);
    const focusedLabels = [];

    for (const label of labels) {
      await pressReturnKey(label);
      focusedLabels.push(getFocusedFieldLabel());
    }

    expect(focusedLabels.slice(0, -1)).toEqual(numberLabels);
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('writes once on a double tap of Save', async () => {
    const app = await renderStack(path);
    const saveChanges = jest.spyOn(app.repository, 'saveChanges');
    await fillFields(texts);

    await pressTwice('Save');

    expect(saveChanges).toHaveBeenCalledTimes(1);
  });

  it('keeps its text after a failed write, with an announced toast inside the sheet', async () => {
    const app = await renderStack(path);
    app.repository.failNextWrite();

    await submitForm(texts);

    expect(within(getActiveScreen()).getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(listAnnouncements()).toContainEqual(expect.stringMatching(/^Couldn’t save/));
    expect(getField(textLabel)).toHaveDisplayValue(texts[textLabel]);
    expect(await app.readRecords()).toEqual([app.record]);
  });

  it('stays open on the system back gesture if the user keeps editing', async () => {
    const app = await renderStack(path);
    app.requestConfirmation.mockResolvedValue(false);
    await fillFields({ [textLabel]: 'Edited' });

    await dismissScreen();

    expect(app.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Discard your changes?' }),
    );
    expect(getField(textLabel)).toHaveDisplayValue('Edited');
  });
});

describe('a form', () => {
  it('closes on the system back gesture once the user discards', async () => {
    const app = await renderStack(PATHS.editPart);
    await fillFields({ Name: 'Edited' });

    await dismissScreen();

    expect(app.getPathname()).toBe(PATHS.list);
    expect(await app.readRecord()).toEqual(app.record);
  });

  it('closes on the system back gesture without a question if it is unchanged', async () => {
    const app = await renderStack(PATHS.editPart);

    await dismissScreen();

    expect(app.getPathname()).toBe(PATHS.list);
    expect(app.requestConfirmation).not.toHaveBeenCalled();
  });

  it('saves on a second attempt after a failed write', async () => {
    const app = await submitAfterFailure();

    expect((await app.readRecord()).parts[0].name).toBe('Casing');
  });

  it('removes the failure toast once a second attempt is saved', async () => {
    await submitAfterFailure();

    expect(screen.queryByText(/^Couldn’t save/)).not.toBeOnTheScreen();
  });

  it('opens once and closes once on double taps', async () => {
    const app = await renderStack(PATHS.loop);

    await pressTwice('Add part');
    await pressTwice('Cancel');

    expect(app.getPathname()).toBe(PATHS.loop);
  });

  it('focuses its first field only after the sheet has opened', async () => {
    await renderStack(PATHS.newPart);
    await advanceTime(1000);
    expect(getFocusedFieldLabel()).toBeUndefined();

    act(() => getActiveScreen().props.onAppear({ nativeEvent: {} }));
    await advanceTime();

    expect(getFocusedFieldLabel()).toBe('Name');
  });

  it('announces an inline error', async () => {
    await renderStack(PATHS.editPart);

    await fillFields({ Nominal: '' });

    expect(listAnnouncements()).toEqual(['Enter the nominal size.']);
  });

  // Switch does not translate aria-label, so only accessibilityLabel reaches the platform.
  it('names its native switch for a screen reader', async () => {
    await renderStack(PATHS.editPart);

    const [nativeSwitch] = findHostElements(({ type }) => /Switch$/.test(type));

    expect(nativeSwitch).toHaveProp('accessibilityLabel', 'Locked');
  });
});

describe('a sign button', () => {
  it.each([
    [PATHS.editStack, 'Minimum (mm)', 'Minimum (mm)', '−0.350'],
    [PATHS.editStack, 'Maximum (mm)', 'Maximum (mm)', '−0.650'],
    [PATHS.editPart, 'Nominal', 'Nominal', '−0.050'],
    [PATHS.newBuild, 'Housing', 'Housing measured size', '−0.050'],
  ])('at %s negates %s', async (path, name, label, expectedText) => {
    await renderStack(path, { housing: { nominal: 0.05 } });

    await pressControl(`Change sign of ${name}`);

    expect(getField(label)).toHaveDisplayValue(expectedText);
  });

  // Android selects the text at the next layout if selectTextOnFocus turns on during focus.
  it('does not cause the digits typed after it to be selected', async () => {
    await renderStack(PATHS.newPart);
    await pressControl('Change sign of Nominal');

    fireEvent(getField('Nominal'), 'focus');
    fireEvent.changeText(getField('Nominal'), '−5');
    await advanceTime();

    expect(getField('Nominal')).toHaveProp('selectTextOnFocus', false);
  });

  it('is absent from sizes whose lower limit is above 0', async () => {
    await renderStack(PATHS.newBuild);

    expect(screen.queryAllByRole('button', { name: /^Change sign/ })).toEqual([]);
  });
});

it.each([
  [PATHS.editStack, 'Name', /^Use at most 60 characters\. This has 100,000/],
  [PATHS.editStack, 'Minimum (mm)', /too long/],
  [PATHS.editStack, 'RSS coverage factor k', /too long/],
  [PATHS.editPart, 'Plus tolerance', /too long/],
  [PATHS.editPart, 'Note', /^Use at most 200 characters/],
  [PATHS.newBuild, 'Label', /^Use at most 40 characters/],
  [PATHS.newBuild, 'Housing measured size', /too long/],
])('a paste of 100,000 characters at %s in %s is refused', async (path, label, message) => {
  const app = await renderStack(path, { housing: { note: 'DRW-104' } });

  await submitForm({ [label]: '1'.repeat(100_000) });

  expectTexts(message);
  expect(getField(label).props.value).toHaveLength(100_000);
  expect(await app.readRecord()).toEqual(app.record);
});
