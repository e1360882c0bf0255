import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../src/components/ui/theme';
import { createSqlStackRepository } from '../../src/services/database/sql-stack-repository';
import {
  enterPart,
  enterStack,
  pressControl,
  selectOption,
  submitForm,
  swipeRow,
} from '../screens/actions';
import { expectTexts, getButton, getImage } from '../screens/queries';
import { createRecord, PATHS } from '../screens/records';
import { renderApp, renderStack } from '../screens/render-app';
import {
  createAdding,
  createHousingAndShaft,
  createStack,
  createTaking,
} from '../support/factories';
import { createSqliteFile } from '../support/sqlite-file';

let file;

beforeEach(async () => {
  file = await createSqliteFile();
});

function launchOnSqlite(records = []) {
  return renderApp({ repository: createSqlStackRepository(file.openConnection), records });
}

async function enterHousingAndShaft() {
  await enterStack(createStack());
  for (const part of createHousingAndShaft()) await enterPart(part);
}

function listBarWidths() {
  return getButton(/^Allowed gap/)
    .findAll(({ props }) => props.start !== undefined && props.end !== undefined)
    .map(({ props }) => props.end - props.start);
}

describe('acceptance check', () => {
  it('1: the first launch shows the empty state and New stack, with no sign-in', async () => {
    await launchOnSqlite();

    expectTexts('No stacks yet');
    expect(getButton('New stack')).toBeEnabled();
    expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
  });

  it('2: two entered parts give a nominal gap of 0.5 and a worst case of 0.35–0.65', async () => {
    await launchOnSqlite();

    await enterHousingAndShaft();

    expect(screen.getAllByText('0.500')).toHaveLength(2);
    expectTexts('0.350–0.650');
  });

  it('3: the RSS span is 0.5 ± 0.112', async () => {
    await renderStack(PATHS.loop);

    expectTexts('0.500 ± 0.112', '0.388–0.612');
  });

  it('4: a uniform first part changes the RSS half to 0.180', async () => {
    await renderStack(PATHS.loop);

    await pressControl(/^Housing, /);
    await selectOption('Uniform');
    await submitForm();

    expectTexts('0.500 ± 0.180');
  });

  it('5: worst case is red while RSS is green', async () => {
    await renderStack(PATHS.loop, { housing: createAdding(10, 0.08) });

    await pressControl(/^Allowed gap/);
    await submitForm({ 'Minimum (mm)': '0.39', 'Maximum (mm)': '0.61' });

    expect(getImage('Worst case fails')).toHaveStyle({ backgroundColor: LIGHT_COLORS.failSoft });
    expect(getImage('RSS passes')).toHaveStyle({ backgroundColor: LIGHT_COLORS.passSoft });
  });

  it('6: a stepper updates both spans and the bar without a save action', async () => {
    await renderStack(PATHS.loop);
    const initialWidths = listBarWidths();

    await pressControl('Tighten Housing plus tolerance');

    expectTexts('0.350–0.640', '0.388–0.602');
    expect(listBarWidths()).not.toEqual(initialWidths);
  });

  it('7: equal allocation gives the open parts one tolerance, and worst case fits', async () => {
    const parts = [
      createAdding(10, 0.05, { name: 'Housing' }),
      createTaking(5, 0.1, { name: 'Shaft' }),
      createTaking(4.5, 0.2, { name: 'Spacer' }),
    ];
    const app = await renderStack(PATHS.loop, { parts });

    await pressControl('Lock Housing', 'switch');
    await pressControl('Allocate');
    await pressControl('Apply');

    expect((await app.readRecord()).parts).toMatchObject([
      createAdding(10, 0.05),
      createTaking(5, 0.05),
      createTaking(4.5, 0.05),
    ]);
    expect(getImage('Worst case passes')).toBeOnTheScreen();
  });

  it('8: locked parts over the budget disable Apply, with an explanation', async () => {
    await renderStack(PATHS.loop, { housing: createAdding(10, 0.2, { locked: true }) });

    await pressControl('Allocate');

    expect(getButton('Apply')).toBeDisabled();
    expectTexts('Locked parts use the whole budget');
  });

  it('9: of three builds, the one outside the gap is flagged red', async () => {
    await renderStack(PATHS.builds);

    for (const size of ['10.02', '10.2', '9.95']) {
      await pressControl('Add build');
      await submitForm({ 'Housing measured size': size });
    }

    expectTexts('1 of 3 outside');
    expect(getButton(/^Build 2, .*0\.700, Out/)).toContainElement(getImage('Out'));
    expect(getImage('Out')).toHaveStyle({ backgroundColor: LIGHT_COLORS.failSoft });
  });

  it('10: the eighth build disables Add, with the limit message', async () => {
    await renderStack(PATHS.builds, { builds: Array(7).fill([10.02, 9.5]) });

    await pressControl('Add build');
    await submitForm({ 'Housing measured size': '10.01' });

    expect(getButton('Add build')).toBeDisabled();
    expectTexts(/A stack holds up to 8 builds/);
  });

  it('11: a stack and its parts are unchanged after a relaunch', async () => {
    const firstLaunch = await launchOnSqlite();
    await enterHousingAndShaft();
    const savedRecords = await firstLaunch.readRecords();
    firstLaunch.unmount();

    const secondLaunch = await launchOnSqlite();
    await pressControl(/^Shaft end play, 2 parts/);

    expectTexts('Housing', 'Shaft', '0.350–0.650');
    expect(await secondLaunch.readRecords()).toEqual(savedRecords);
  });

  it('12: deleting a stack removes it, its parts and its builds from storage', async () => {
    await launchOnSqlite([createRecord({ builds: [[10.02, 9.5]] })]);

    swipeRow(/^Shaft end play, /);
    await pressControl('Delete Shaft end play');

    expectTexts('No stacks yet');
    for (const table of ['stacks', 'parts', 'builds', 'buildMeasures']) {
      expect(file.runQuery(`SELECT * FROM ${table}`)).toEqual([]);
    }
  });
});
