import {
  createPartFields,
  createStackFields,
  createStackRecord,
  STACK_ID,
} from '../support/factories';
import { createStoreHarness, type StoreHarness } from '../support/store-harness';

const record = createStackRecord();
const [housing] = record.parts;

let harness: StoreHarness;
let actions: StoreHarness['actions'];

beforeEach(async () => {
  harness = await createStoreHarness([record]);
  actions = harness.actions;
});

describe('loading', () => {
  it('reports the cause when the list cannot be read', async () => {
    harness.failStatement();

    await actions.loadStacks();

    expect(harness.state.getState().loadState).toEqual({
      status: 'failed',
      error: new Error('disk I/O error'),
    });
  });

  it('lists the stacks on retry, without their builds', async () => {
    harness.failStatement();
    await actions.loadStacks();

    await actions.loadStacks();

    expect(harness.state.getState().loadState).toEqual({ status: 'ready' });
    expect(harness.getStacks()).toEqual([{ stack: record.stack, parts: record.parts }]);
  });

  it('rejects when the builds cannot be read', async () => {
    await actions.loadStacks();
    harness.failStatement();

    await expect(actions.loadRecord(STACK_ID)).rejects.toThrow('disk I/O error');
  });

  it('applies edits made before the builds are loaded, in order', async () => {
    await actions.loadStacks();

    await Promise.all([
      actions.stepPart(STACK_ID, housing.id, 'plusTol', -1),
      actions.stepPart(STACK_ID, housing.id, 'plusTol', 0.01),
    ]);

    expect(harness.getStacks()[0].parts[0].plusTol).toBe(0.01);
  });

  it('keeps an edit made between two overlapping loads of a stack', async () => {
    await actions.loadStacks();
    const [firstLoad, secondLoad] = [actions.loadRecord(STACK_ID), actions.loadRecord(STACK_ID)];

    await firstLoad;
    await Promise.all([actions.toggleLock(STACK_ID, housing.id), secondLoad]);

    expect(harness.getStacks()[0].parts[0].locked).toBe(true);
  });

  it('does not restore a stack that is deleted while its builds load', async () => {
    await actions.loadStacks();

    await Promise.all([actions.loadRecord(STACK_ID), actions.deleteStack(STACK_ID)]);

    expect(harness.getStacks()).toEqual([]);
  });
});

describe('stack actions', () => {
  it('moves a changed stack to the top', async () => {
    await actions.createStack('newer', createStackFields());
    harness.advanceClock(1);

    await actions.toggleLock(STACK_ID, housing.id);

    expect(harness.getStacks().map(({ stack }) => stack.id)).toEqual([STACK_ID, 'newer']);
  });

  it('duplicates a stack with new part ids and no builds', async () => {
    await actions.duplicateStack(STACK_ID, 'copy');

    expect(await harness.readStoredRecords()).toMatchObject([
      {
        stack: { id: 'copy', name: 'Shaft end play copy' },
        parts: [{ name: 'Housing' }, { name: 'Shaft' }],
        builds: [],
      },
      record,
    ]);
  });

  it('creates no duplicate parts when a creation is repeated', async () => {
    const createStack = () => actions.createStack('new', createStackFields(), [createPartFields()]);

    await createStack();
    await createStack();

    expect((await harness.readStoredRecords())[0].parts).toHaveLength(1);
  });
});

describe('part actions', () => {
  it('inserts a duplicate after its source', async () => {
    await actions.duplicatePart(STACK_ID, housing.id, 'copy');

    expect(harness.getStacks()[0].parts.map(({ name }) => name)).toEqual([
      'Housing',
      'Housing copy',
      'Shaft',
    ]);
  });

  it('does not move the first part up', async () => {
    expect(await actions.movePart(STACK_ID, housing.id, -1)).toBe(false);
  });

  it('steps a locked part', async () => {
    await actions.toggleLock(STACK_ID, housing.id);

    await actions.stepPart(STACK_ID, housing.id, 'minusTol', 0.01);

    expect(harness.getStacks()[0].parts[0]).toMatchObject({ plusTol: 0.1, minusTol: 0.11 });
  });

  it('reports that a tolerance of 0 cannot be tightened', async () => {
    await actions.stepPart(STACK_ID, housing.id, 'plusTol', -0.1);

    expect(await actions.stepPart(STACK_ID, housing.id, 'plusTol', -0.1)).toBe(false);
  });
});
