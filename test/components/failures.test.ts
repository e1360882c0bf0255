import { screen, within } from '@testing-library/react-native';

import { createSqlStackRepository } from '../../src/services/database/sql-stack-repository';
import { pressControl } from '../screens/actions';
import { expectTexts, getButton } from '../screens/queries';
import { createRecord, PATHS } from '../screens/records';
import { advanceTime, renderApp, renderStack } from '../screens/render-app';
import { createSqliteFile } from '../support/sqlite-file';

const FAILURE_TITLE = 'Couldn’t open your stacks';

function renderOnFile(file) {
  return renderApp({ repository: createSqlStackRepository(file.openConnection) });
}

async function createNewerFile() {
  const file = await createSqliteFile();
  await (await file.openConnection()).execAsync('PRAGMA user_version = 999');
  return file;
}

describe('a link to nothing', () => {
  it.each([
    ['/no/such/page', 'This page doesn’t exist'],
    ['/stacks/deleted', 'This stack no longer exists'],
    [`${PATHS.loop}/parts/deleted`, 'This part no longer exists'],
    [`${PATHS.builds}/deleted`, 'This build no longer exists'],
  ])('%s says "%s" and leads to the list', async (path, title) => {
    await renderStack(path);
    expectTexts(title);

    await pressControl('Go to stacks');

    expect(getButton('New stack')).toBeOnTheScreen();
  });
});

describe('a database', () => {
  it.each([
    ['that is corrupt', () => createSqliteFile(new Uint8Array(4096).fill(7)), /is damaged/],
    ['from a newer version', createNewerFile, /^A newer version of Endplay/],
  ])('%s is explained, and is unchanged after Retry', async (_name, createFile, cause) => {
    const file = await createFile();
    const initialBytes = Buffer.from(file.readBytes());
    await renderOnFile(file);

    await pressControl('Retry');

    expectTexts(FAILURE_TITLE, cause);
    expect(initialBytes.equals(file.readBytes())).toBe(true);
  });

  it('that cannot be opened shows the cause, and opens on Retry', async () => {
    const file = await createSqliteFile();
    jest.spyOn(file, 'openConnection').mockRejectedValueOnce(new Error('database is locked'));
    await renderOnFile(file);
    expectTexts(FAILURE_TITLE, /database is locked/);

    await pressControl('Retry');

    expectTexts('No stacks yet');
  });

  it('that fails while a stack opens shows the stack on Retry', async () => {
    const app = await renderStack(PATHS.list);
    jest.spyOn(app.repository, 'listBuilds').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl(/^Shaft end play, /);
    expectTexts(FAILURE_TITLE);

    await pressControl('Retry');

    expectTexts('0.350–0.650');
  });

  it('that does not answer a write gets a toast, and the saved value returns', async () => {
    const app = await renderStack(PATHS.loop);
    jest.spyOn(app.repository, 'saveChanges').mockReturnValueOnce(new Promise(jest.fn()));
    await pressControl('Lock Shaft', 'switch');

    await advanceTime(5000);

    expect(within(screen.getByRole('alert')).getByText(/not responding/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Lock Shaft' })).not.toBeChecked();
  });
});

it('a render error shows the error boundary, and Retry returns to the list', async () => {
  const DateField = jest.fn(() => {
    throw new Error('DateField failed to render.');
  });
  await renderApp({ path: PATHS.builds, records: [createRecord()], DateField });
  // React logs the error that the boundary caught.
  jest.mocked(console.error).mockImplementationOnce(jest.fn());
  await pressControl('Add build');
  expectTexts('Something went wrong', /DateField failed to render/);

  await pressControl('Retry');

  expect(getButton(/^Shaft end play, 2 parts/)).toBeOnTheScreen();
});
