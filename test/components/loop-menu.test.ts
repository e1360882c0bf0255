import { screen } from '@testing-library/react-native';

import { dismissScreen, pressControl, selectMenuItem } from '../screens/actions';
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
  it('saves the new order and announces it', async () => {
    const app = await renderStack(PATHS.loop);
    await selectMenuItem('Reorder parts');

    await pressControl('Move Shaft up');

    expect((await app.readRecord()).parts).toMatchObject([{ name: 'Shaft' }, { name: 'Housing' }]);
    expect(listAnnouncements()).toEqual(['Shaft is now 1 of 2']);
  });

  it('cannot move a part past either end', async () => {
    await renderStack(PATHS.reorder);

    expect(getButton('Move Housing up')).toBeDisabled();
    expect(getButton('Move Shaft down')).toBeDisabled();
  });
});
