import * as fc from 'fast-check';

import { allocateTolerances, applyProposals } from '../../src/utils/allocate-tolerances';
import { computeBuildGap } from '../../src/utils/builds';
import { MAX_BUILD_COUNT } from '../../src/utils/limits';
import { BURST_INTERVAL_MS } from '../../src/utils/undo-history';
import { getPropertyOptions, partFieldsArbitrary } from '../support/arbitraries';
import {
  createPartFields,
  createStackFields,
  createStackRecord,
  STACK_ID,
} from '../support/factories';
import { createStoreHarness } from '../support/store-harness';

/** Each edit gets the actions and its generated input, and may return nothing to do nothing. */
const EDITS = {
  updateStack: (actions, { fields }) =>
    actions.updateStack(STACK_ID, createStackFields({ gapMin: fields.nominal, gapMax: null })),
  addPart: (actions, { newId, fields }) => actions.savePart(STACK_ID, newId, fields),
  editPart: (actions, { partId, fields }) => actions.savePart(STACK_ID, partId, fields),
  duplicatePart: (actions, { partId, newId }) => actions.duplicatePart(STACK_ID, partId, newId),
  deletePart: (actions, { partId }) => actions.deletePart(STACK_ID, partId),
  movePart: (actions, { partId, sign }) => actions.movePart(STACK_ID, partId, sign),
  toggleLock: (actions, { partId }) => actions.toggleLock(STACK_ID, partId),
  stepPart: (actions, { partId, sign }) => actions.stepPart(STACK_ID, partId, 'plusTol', sign / 10),
  deleteBuild: (actions, { buildId }) => actions.deleteBuild(STACK_ID, buildId),
  saveBuild(actions, { record, buildId, newId, sign, fields }) {
    const isNew = sign > 0 && record.builds.length < MAX_BUILD_COUNT;
    const measures = record.parts.map(({ id }) => ({ partId: id, value: fields.nominal }));
    return actions.saveBuild(STACK_ID, isNew ? newId : buildId, {
      label: newId,
      measuredAt: '2027-01-12',
      measures,
    });
  },
  allocate(actions, { record: { stack, parts } }) {
    const allocation = allocateTolerances(stack, parts, { method: 'rss', rule: 'equal' });
    if (allocation.status !== 'ready') return undefined;
    return actions.applyOutcome(
      { stack, parts: applyProposals(parts, allocation.proposals) },
      'Allocate',
    );
  },
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
    { weight: 1, arbitrary: fc.constantFrom('undo', 'undo', 'redo') },
  ),
  index: fc.nat(),
  sign: fc.constantFrom(-1, 1),
  fields: partFieldsArbitrary.map(createPartFields),
});

/** The commands of one batch do not wait for each other, so their writes queue and merge. */
const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 5,
  maxLength: 12,
});

/** Runs commands on the store and on the model: a list of snapshots with a cursor. */
function createCommandRunner({ actions, getStacks, advanceClock }) {
  const snapshots = [getStacks()[0]];
  let cursor = 0;
  let commandCount = 0;

  return function runCommand({ name, index, ...input }) {
    advanceClock(BURST_INTERVAL_MS + 1);
    const record = snapshots[cursor];
    if (name === 'undo' || name === 'redo') {
      const write = actions.restoreSnapshot(STACK_ID, name);
      cursor =
        name === 'undo' ? Math.max(cursor - 1, 0) : Math.min(cursor + 1, snapshots.length - 1);
      expect(getStacks()).toEqual([snapshots[cursor]]);
      return write;
    }
    const newId = `new-${++commandCount}`;
    const pickId = (rows) => rows[index % rows.length]?.id ?? newId;
    const ids = { newId, partId: pickId(record.parts), buildId: pickId(record.builds) };
    const write = EDITS[name](actions, { record, ...ids, ...input });
    if (getStacks()[0] !== record) snapshots.splice(++cursor, Infinity, getStacks()[0]);
    return write;
  };
}

describe('random edits, undos and redos', () => {
  it('keep the state equal to the database, and undoing all of them restores the start', async () => {
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const harness = await createStoreHarness();
      const runCommand = createCommandRunner(harness);

      for (const batch of batches) {
        await Promise.all(batch.map(runCommand));
        const [record] = await harness.readStoredRecords();
        expect(harness.getToast()?.tone).not.toBe('error');
        expect(harness.getStacks()).toEqual([record]);
        expect(record.builds.map(({ gap }) => gap)).toEqual(
          record.builds.map(({ measures }) => computeBuildGap(record.parts, measures)),
        );
      }
      while (harness.state.getState().history.undo.length > 0) {
        await harness.actions.restoreSnapshot(STACK_ID, 'undo');
      }

      expect(await harness.readRecordsAfterRestart()).toEqual([createStackRecord()]);
    });

    await fc.assert(property, getPropertyOptions(30));
  }, 30_000);
});
