import { BURST_INTERVAL_MS } from '../../src/utils/undo-history';
import { createStackRecord, STACK_ID } from '../support/factories';
import { createStoreHarness, type StoreHarness } from '../support/store-harness';

const records = [createStackRecord(), createStackRecord({ id: 'stack-2' })];

let harness: StoreHarness;

const undoChange = (stackId = STACK_ID) => harness.actions.restoreSnapshot(stackId, 'undo');
const redoChange = () => harness.actions.restoreSnapshot(STACK_ID, 'redo');
const deleteHousing = () => harness.actions.deletePart(STACK_ID, 'part-1');
const getHousing = () => harness.getStacks().find(({ stack }) => stack.id === STACK_ID).parts[0];

function tapLoosen(delayMs, side: 'plusTol' | 'minusTol' = 'plusTol') {
  harness.advanceClock(delayMs);
  return harness.actions.stepPart(STACK_ID, 'part-1', side, 0.01);
}

beforeEach(async () => {
  harness = await createStoreHarness(records);
});

describe('undo', () => {
  it('restores a deleted part with its measures and complete builds', async () => {
    await deleteHousing();

    await undoChange();

    expect(await harness.readStoredRecords()).toEqual(records);
  });

  it('names the change in a toast, in each direction', async () => {
    await deleteHousing();

    await undoChange();
    expect(harness.getToast().message).toBe('Undone: Delete Housing');
    await redoChange();
    expect(harness.getToast().message).toBe('Redone: Delete Housing');
  });

  it('has nothing to redo after a new change', async () => {
    await deleteHousing();
    await undoChange();

    await tapLoosen(0);

    expect(await redoChange()).toBe(false);
  });

  it('has nothing to undo after the history is cleared', async () => {
    await deleteHousing();

    harness.actions.clearHistory();

    expect(await undoChange()).toBe(false);
  });

  it('does not apply a snapshot to another stack', async () => {
    await deleteHousing();

    expect(await undoChange('stack-2')).toBe(false);
  });

  it('does not bring back a deleted stack', async () => {
    await deleteHousing();
    await harness.actions.deleteStack(STACK_ID);

    expect(await undoChange()).toBe(false);
  });
});

describe('a burst of stepper taps', () => {
  it('is one change, however long it lasts', async () => {
    for (let index = 0; index < 5; index++) await tapLoosen(BURST_INTERVAL_MS);

    await undoChange();

    expect(getHousing().plusTol).toBe(0.1);
  });

  it('ends after a pause', async () => {
    await tapLoosen(0);
    await tapLoosen(BURST_INTERVAL_MS + 1);

    await undoChange();

    expect(getHousing().plusTol).toBe(0.11);
  });

  it('ends at a tap on another stepper', async () => {
    await tapLoosen(0);
    await tapLoosen(0, 'minusTol');

    await undoChange();

    expect(getHousing()).toMatchObject({ plusTol: 0.11, minusTol: 0.1 });
  });

  it('ends at an undo', async () => {
    await tapLoosen(0);
    await undoChange();
    await tapLoosen(0);

    await undoChange();

    expect(getHousing().plusTol).toBe(0.1);
  });
});
