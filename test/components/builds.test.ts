import { fireEvent } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { fillFields, pressControl, selectOption, submitForm, swipeRow } from '../screens/actions';
import {
  expectTexts,
  getButton,
  getField,
  getFocusedFieldLabel,
  getImage,
  listAnnouncements,
} from '../screens/queries';
import { createShims, PATHS } from '../screens/records';
import { advanceTime, renderStack } from '../screens/render-app';
import { configureTimeZone } from '../support/time-zone';

const HOUSING_SIZE = 'Housing measured size';
const SHAFT_SIZE = 'Shaft measured size';
const FIRST_ROW = /^Build 1, /;

/** Chooses `date` in the platform's own picker. */
async function pickDate(date: Date) {
  const timestamp = date.getTime();
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await pressControl(/^Date, /);
  } else {
    fireEvent(getField('Date'), 'change', { nativeEvent: { timestamp } });
    await advanceTime();
  }
}

describe('builds screen', () => {
  it('has an empty state', async () => {
    await renderStack(PATHS.builds);

    expectTexts('No measured builds');
  });

  it('takes no build for a stack with no parts', async () => {
    await renderStack(PATHS.builds, { parts: [] });

    expectTexts(/Add the parts first/);
    expect(getButton('Add build')).toBeDisabled();
  });

  it.each([
    ['a gap exactly on a limit as in', [10, 9.65], /0\.350, In, On the limit/],
    ['a part beyond its limits while the gap is in', [10.12, 9.54], /In, .*Housing is 0\.020 over/],
    ['the count of sizes at nominal', [10, 9.51], /1 part at nominal/],
    ['a part that was not measured', [10.02], /Incomplete, Shaft not measured/],
  ])('shows %s', async (_name, sizes, expectedName) => {
    await renderStack(PATHS.builds, { builds: [sizes] });

    expect(getButton(FIRST_ROW)).toHaveAccessibleName(expectedName);
  });

  it('leaves an incomplete build out of the count', async () => {
    await renderStack(PATHS.builds, { builds: [[10.3, 9.5], [10.3]] });

    expectTexts('1 of 1 outside', /^2 of 8 builds used/);
  });

  it('shows the mean, range and outliers of each part', async () => {
    const builds = [
      [10.02, 9.5],
      [10.12, 9.52],
    ];
    await renderStack(PATHS.builds, { builds });

    await selectOption('By part');

    expectTexts('Mean 10.070', 'Range 10.020–10.120', '1 of 2 beyond its limits', 'Mean 9.510');
  });

  it('deletes a swiped build', async () => {
    const app = await renderStack(PATHS.builds, { builds: [[10.02, 9.5]] });

    swipeRow(FIRST_ROW);
    await pressControl('Delete Build 1');

    expect((await app.readRecord()).builds).toEqual([]);
  });

  it('replaces the form that a link opens for a ninth build', async () => {
    await renderStack(PATHS.newBuild, { builds: Array(8).fill([10.02, 9.5]) });

    expectTexts('No room for another build');
  });
});

describe('build form', () => {
  it('starts with the next label and the nominals', async () => {
    await renderStack(PATHS.newBuild, { builds: [[10.02, 9.5]] });

    expect(getField('Label')).toHaveDisplayValue('Build 2');
    expect(getField(SHAFT_SIZE)).toHaveDisplayValue('9.500');
    expectTexts('2 of 2 at nominal');
  });

  it('selects a prefilled size on focus', async () => {
    await renderStack(PATHS.newBuild);

    fireEvent(getField(SHAFT_SIZE), 'focus');

    expect(getField(SHAFT_SIZE)).toHaveProp('selectTextOnFocus', true);
  });

  it('shows and announces the live gap and verdict', async () => {
    await renderStack(PATHS.newBuild);

    await fillFields({ [HOUSING_SIZE]: '10,17' });

    expectTexts('0.670', '0.020 over max', '0.070 over 10.100');
    expect(listAnnouncements()).toEqual([expect.stringContaining('Out')]);
  });

  it('shows no gap while a size is invalid, and Save focuses that field', async () => {
    const app = await renderStack(PATHS.newBuild, { parts: createShims(50) });

    await submitForm({ 'Shim 48 measured size': '0..1' });
    await advanceTime(1);

    expectTexts('—', /^Use one decimal separator/);
    expect(getFocusedFieldLabel()).toBe('Shim 48 measured size');
    expect((await app.readRecord()).builds).toEqual([]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('asks before saving only nominals: answer %s saves %i', async (isConfirmed, buildCount) => {
    const app = await renderStack(PATHS.newBuild);
    app.requestConfirmation.mockResolvedValue(isConfirmed);

    await submitForm();

    expect(app.requestConfirmation).toHaveBeenCalledTimes(1);
    expect((await app.readRecord()).builds).toHaveLength(buildCount);
  });

  it('edits a build in place', async () => {
    const app = await renderStack(PATHS.builds, { builds: [[10.02, 9.5]] });
    await pressControl(FIRST_ROW);

    await submitForm({ Label: 'Prototype', [SHAFT_SIZE]: '9.3' });

    expect(getButton(/^Prototype, .*0\.720, Out/)).toBeOnTheScreen();
    expect((await app.readRecord()).builds).toMatchObject([{ id: 'build-1', gap: 0.72 }]);
  });

  it('completes a build once its missing size is entered', async () => {
    await renderStack(PATHS.builds, { builds: [[10.02]] });
    await pressControl(FIRST_ROW);
    expect(getField(SHAFT_SIZE)).toHaveDisplayValue('');

    await submitForm({ [SHAFT_SIZE]: '9.51' });

    expect(getImage('In')).toBeOnTheScreen();
  });

  it('completes a build that lost a part once it is saved again', async () => {
    await renderStack(PATHS.loop, { builds: [[10.02, 9.5]] });
    await pressControl(/^Shaft, /);
    await pressControl('Delete part');
    await pressControl('Builds');

    await pressControl(/^Build 1, .*Incomplete, A measured part was deleted/);
    await submitForm();

    expectTexts('1 of 1 outside');
  });

  it('deletes its build', async () => {
    const app = await renderStack(PATHS.editBuild, { builds: [[10.02, 9.5]] });

    await pressControl('Delete build');

    expect((await app.readRecord()).builds).toEqual([]);
  });
});

describe.each([
  { timeZone: 'America/Los_Angeles', time: '2027-01-12T07:30:00Z' },
  { timeZone: 'Pacific/Auckland', time: '2027-01-10T11:30:00Z' },
])('build dates in $timeZone', ({ timeZone, time }) => {
  configureTimeZone(timeZone);

  it('start at the local date, although the UTC date differs', async () => {
    await renderStack(PATHS.builds);
    jest.setSystemTime(Date.parse(time));
    await pressControl('Add build');

    await submitForm({ [HOUSING_SIZE]: '10.01' });

    expectTexts('11 Jan 2027');
  });

  it('store the local date that was picked', async () => {
    const app = await renderStack(PATHS.editBuild, { builds: [[10.02, 9.5]] });

    await pickDate(new Date(time.replace('-01-', '-02-')));
    await submitForm();

    expect((await app.readRecord()).builds).toMatchObject([{ measuredAt: '2027-02-11' }]);
  });
});
