import { EMPTY_HISTORY } from '../../src/utils/undo-history';
import {
  createPartFields,
  createStackFields,
  createStackRecord,
  STACK_ID,
} from '../support/factories';
import { createStoreHarness } from '../support/store-harness';

const record = createStackRecord();
const [housing, shaft] = record.parts;
const buildFields = {
  label: 'Bench 2',
  measuredAt: '2027-01-12',
  measures: record.parts.map(({ id }) => ({ partId: id, value: 9.9 })),
};

const deleteHousing = (actions) => actions.deletePart(STACK_ID, housing.id);
const undoChange = (actions) => actions.restoreSnapshot(STACK_ID, 'undo');

/** Every kind of write. The `setup` actions run first, and succeed. */
const WRITES = [
  {
    name: 'create a stack',
    write: (actions) => actions.createStack('new', createStackFields(), [createPartFields()]),
  },
  { name: 'duplicate a stack', write: (actions) => actions.duplicateStack(STACK_ID, 'copy') },
  { name: 'delete a stack', write: (actions) => actions.deleteStack(STACK_ID) },
  {
    name: 'edit a stack',
    write: (actions) => actions.updateStack(STACK_ID, createStackFields({ gapMax: null })),
  },
  {
    name: 'apply an allocation',
    write: (actions) =>
      actions.applyOutcome(
        { ...record, parts: record.parts.map((part) => ({ ...part, plusTol: 0.01 })) },
        'Allocate',
      ),
  },
  { name: 'add a part', write: (actions) => actions.savePart(STACK_ID, 'new', createPartFields()) },
  {
    name: 'reverse a part',
    write: (actions) => actions.savePart(STACK_ID, shaft.id, { ...shaft, direction: 'add' }),
  },
  {
    name: 'duplicate a part',
    write: (actions) => actions.duplicatePart(STACK_ID, housing.id, 'copy'),
  },
  { name: 'delete a part', write: deleteHousing },
  { name: 'move a part', write: (actions) => actions.movePart(STACK_ID, housing.id, 1) },
  { name: 'lock a part', write: (actions) => actions.toggleLock(STACK_ID, housing.id) },
  {
    name: 'step a tolerance',
    write: (actions) => actions.stepPart(STACK_ID, housing.id, 'plusTol', -0.01),
  },
  { name: 'add a build', write: (actions) => actions.saveBuild(STACK_ID, 'new', buildFields) },
  { name: 'edit a build', write: (actions) => actions.saveBuild(STACK_ID, 'build-1', buildFields) },
  { name: 'delete a build', write: (actions) => actions.deleteBuild(STACK_ID, 'build-1') },
  { name: 'undo', setup: [deleteHousing], write: undoChange },
  {
    name: 'redo',
    setup: [deleteHousing, undoChange],
    write: (actions) => actions.restoreSnapshot(STACK_ID, 'redo'),
  },
];

describe.each(WRITES)('$name', ({ setup = [], write }) => {
  async function prepareHarness() {
    const harness = await createStoreHarness();
    for (const runAction of setup) await runAction(harness.actions);
    return { ...harness, initialStacks: harness.getStacks() };
  }

  async function countStatements() {
    const { file, actions } = await prepareHarness();
    const hook = jest.fn();
    file.setStatementHook(hook);
    await write(actions);
    return hook.mock.calls.length;
  }

  it('is whole after a restart', async () => {
    const { actions, initialStacks, getStacks, readRecordsAfterRestart } = await prepareHarness();

    expect(await write(actions)).toBe(true);

    expect(getStacks()).not.toEqual(initialStacks);
    expect(await readRecordsAfterRestart()).toEqual(getStacks());
  });

  it('changes nothing and reports the failure, whichever statement fails', async () => {
    const statementCount = await countStatements();
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
      const { file, state, actions, initialStacks, ...harness } = await prepareHarness();
      harness.failStatement(statementIndex);

      expect(await write(actions)).toBe(false);

      expect(state.getState()).toMatchObject({ history: EMPTY_HISTORY, toast: { tone: 'error' } });
      expect(harness.getStacks()).toEqual(initialStacks);
      expect(await harness.readStoredRecords()).toEqual(initialStacks);
      expect(file.runQuery('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
      expect(file.runQuery('PRAGMA foreign_key_check')).toEqual([]);
    }
  });
});

describe('user text', () => {
  it.each([
    `O'Brien "shim" \\`,
    '100% _fit_ ?1 :name',
    '🔩'.repeat(40),
    'محور \u202eציר',
    "'); DROP TABLE parts; --",
    '007',
  ])('stays text after a restart: %j', async (text) => {
    const { actions, readRecordsAfterRestart } = await createStoreHarness();

    await actions.updateStack(STACK_ID, createStackFields({ name: text }));
    await actions.savePart(STACK_ID, housing.id, { ...housing, name: text, note: text });
    await actions.saveBuild(STACK_ID, 'build-1', { ...buildFields, label: text });

    expect(await readRecordsAfterRestart()).toMatchObject([
      {
        stack: { name: text },
        parts: [{ name: text, note: text }, shaft],
        builds: [{ label: text }],
      },
    ]);
  });
});
