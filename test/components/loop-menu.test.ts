import { screen } from '@testing-library/react-native';

import {
  dismissScreen,
  performAccessibilityAction,
  pressControl,
  selectMenuItem,
  selectOption,
} from '../screens/actions';
import { expectTexts, getButton, listAnnouncements } from '../screens/queries';
import { createShims, PATHS } from '../screens/records';
import { renderStack } from '../screens/render-app';

describe('stack menu', () => {
  it('opens the stack editor', async () => {
    const app = await renderStack(PATHS.loop);

    await selectMenuItem('Edit stack');

    expect(app.getPathname()).toBe(PATHS.editStack);
  });

  it('disables the items that cannot act', async () => {
    await renderStack(PATHS.loop, { parts: createShims(1) });

    await pressControl('Stack menu');

    const disabledItems = screen.getAllByRole('menuitem', { disabled: true });
    expect(disabledItems.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Redo',
      'Reorder parts',
    ]);
  });

  it('closes on the system back gesture, and the screen stays', async () => {
    const app = await renderStack(PATHS.loop);
    await pressControl('Stack menu');

    await dismissScreen();

    expect(screen.queryAllByRole('menuitem')).toEqual([]);
    expect(app.getPathname()).toBe(PATHS.loop);
  });

  it('opens a duplicate that has the parts but not the builds', async () => {
    const app = await renderStack(PATHS.loop, { builds: [[10.02, 9.5]] });

    await selectMenuItem('Duplicate stack');

    const [copy, original] = await app.readRecords();
    expect(copy).toMatchObject({
      stack: { name: 'Shaft end play copy' },
      parts: [{ name: 'Housing' }, { name: 'Shaft' }],
      builds: [],
    });
    expect(original).toEqual(app.record);
    expect(app.getPathname()).toBe(`/stacks/${copy.stack.id}`);
  });

  it('deletes the stack and returns to the list', async () => {
    const app = await renderStack(PATHS.loop);

    await selectMenuItem('Delete stack');

    expectTexts('No stacks yet');
    expect(await app.readRecords()).toEqual([]);
  });
});

describe('reordering', () => {
  it('moves the selected part once per tap on the same button', async () => {
    const app = await renderStack(PATHS.loop, { parts: createShims(3) });
    await selectMenuItem('Reorder parts');
    await selectOption('Shim 3, 3 of 3');

    await pressControl('Move up');
    await pressControl('Move up');

    const { parts } = await app.readRecord();
    expect(parts.map(({ name }) => name)).toEqual(['Shim 3', 'Shim 1', 'Shim 2']);
  });

  it('moves a part by its screen reader action, and announces the position', async () => {
    await renderStack(PATHS.reorder);

    await performAccessibilityAction(screen.getByRole('radio', { name: /^Shaft/ }), 'moveUp');

    expect(listAnnouncements()).toEqual(['Shaft is now 1 of 2']);
  });

  it('cannot move a part past the end', async () => {
    await renderStack(PATHS.reorder);

    await selectOption('Shaft, 2 of 2');

    expect(getButton('Move down')).toBeDisabled();
  });
});
