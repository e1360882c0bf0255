import { screen } from '@testing-library/react-native';

import {
  dismissScreen,
  fillFields,
  performAccessibilityAction,
  pressControl,
  pressTwice,
  swipeRow,
} from '../screens/actions';
import { expectTexts, getButton } from '../screens/queries';
import { PATHS } from '../screens/records';
import { renderApp, renderStack } from '../screens/render-app';
import { createStackRecord } from '../support/factories';

const STACK_ROW = /^Shaft end play, /;
const SEARCH_LABEL = 'Search stacks and parts';
const NAMES = ['Pump', 'Gearbox', 'Valve', 'Spindle', 'Hinge', 'Clutch'];

/** The stacks are dated so that the first name is the most recently changed. */
function renderList(names = NAMES) {
  const records = names.map((name, index) =>
    createStackRecord({ id: name, name, updatedAt: `2027-01-0${9 - index}T08:00:00.000Z` }),
  );
  return renderApp({ records });
}

function listStackNames() {
  return screen
    .queryAllByLabelText(/, 2 parts/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('stack list', () => {
  it('states that results do not replace a design review', async () => {
    await renderApp();

    expectTexts('Results are a calculation and do not replace a design review.');
  });

  it('shows the part count, nominal gap and both verdicts of a stack', async () => {
    await renderStack(PATHS.list, { gapMax: 0.62 });

    expect(getButton(STACK_ROW)).toHaveAccessibleName(
      'Shaft end play, 2 parts, nominal gap 0.500 mm, Worst case fails, RSS passes',
    );
  });

  it('shows no gap or verdict for a stack with no parts', async () => {
    await renderStack(PATHS.list, { parts: [] });

    expect(getButton(STACK_ROW)).toHaveTextContent('Shaft end play0 parts—Nominal gap');
  });

  it('creates and opens one example, even on a double tap', async () => {
    const app = await renderApp();

    await pressTwice('Open an example');

    expectTexts('Housing bore depth', '0.300');
    expect(await app.readRecords()).toMatchObject([{ stack: { name: 'Gearbox shaft end play' } }]);
  });

  it('moves a changed stack to the top', async () => {
    await renderList(['Pump', 'Gearbox', 'Valve']);

    await pressControl(/^Valve, /);
    await pressControl('Loosen Shaft plus tolerance');
    await dismissScreen();

    expect(listStackNames()).toEqual(['Valve', 'Pump', 'Gearbox']);
  });
});

describe('search', () => {
  it('is absent from a short list', async () => {
    await renderList(NAMES.slice(1));

    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
  });

  it.each([
    ['GEAR', ['Gearbox']],
    ['housing', NAMES],
    ['valve shaft', ['Valve']],
  ])('matches "%s" against stack and part names', async (query, expectedNames) => {
    await renderList();

    await fillFields({ [SEARCH_LABEL]: query });

    expect(listStackNames()).toEqual(expectedNames);
  });

  it('says when nothing matches, and restores the list when cleared', async () => {
    await renderList();
    await fillFields({ [SEARCH_LABEL]: 'turbine' });
    expectTexts('No matches');

    await pressControl('Clear search');

    expect(listStackNames()).toEqual(NAMES);
  });

  it('refuses a paste of 100,000 characters', async () => {
    await renderList();

    await fillFields({ [SEARCH_LABEL]: 'a '.repeat(50_000) });

    expectTexts('Use at most 200 characters.');
  });
});

describe('deleting a stack', () => {
  it('hides the action from a screen reader until the row is swiped', async () => {
    await renderStack(PATHS.list);
    expect(screen.queryByRole('button', { name: 'Delete Shaft end play' })).toBeNull();

    swipeRow(STACK_ROW);

    expect(getButton('Delete Shaft end play')).toBeOnTheScreen();
  });

  it('keeps the stack if the confirmation is declined', async () => {
    const app = await renderStack(PATHS.list);
    app.requestConfirmation.mockResolvedValue(false);

    swipeRow(STACK_ROW);
    await pressControl('Delete Shaft end play');

    expect(app.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Delete “Shaft end play”?', isDestructive: true }),
    );
    expect(await app.readRecord()).toEqual(app.record);
  });

  it('is offered as an accessibility action', async () => {
    const app = await renderStack(PATHS.list);
    const [{ name }] = getButton(STACK_ROW).props.accessibilityActions;

    await performAccessibilityAction(getButton(STACK_ROW), name);

    expect(await app.readRecords()).toEqual([]);
  });

  it('shows the stack again if the write fails', async () => {
    const app = await renderStack(PATHS.list);
    app.repository.failNextWrite();

    await performAccessibilityAction(getButton(STACK_ROW), 'delete');

    expect(getButton(STACK_ROW)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });
});

describe('help', () => {
  it('opens from the list, with every topic', async () => {
    await renderApp();

    await pressControl('Help');

    expectTexts(
      'Walk the loop',
      'Worst case or RSS',
      'The coverage factor k',
      'Normal or uniform',
      'Where records are kept',
    );
  });

  it('opens the example', async () => {
    await renderApp({ path: '/help' });

    await pressControl('Open an example');

    expectTexts('Housing bore depth');
  });
});
