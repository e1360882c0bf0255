import * as fc from 'fast-check';

import { STORAGE_TIMEOUT_MS } from '../../src/services/store/timeout';
import { getPropertyOptions } from '../support/arbitraries';
import { createStackRecord, STACK_ID } from '../support/factories';
import { createStoreHarness, type StoreHarness } from '../support/store-harness';

const TAP_COUNT = 200;

let harness: StoreHarness;

const tapLoosen = () => harness.actions.stepPart(STACK_ID, 'part-1', 'plusTol', 0.001);
const getDisplayedTolerance = () => harness.getStacks()[0].parts[0].plusTol;
const readStoredTolerance = async () => (await harness.readStoredRecords())[0].parts[0].plusTol;
const waitFor = (durationMs) => new Promise<void>((resolve) => setTimeout(resolve, durationMs));

beforeEach(async () => {
  harness = await createStoreHarness();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a stepper tap', () => {
  it('shows before its write settles', async () => {
    const write = tapLoosen();

    expect(getDisplayedTolerance()).toBe(0.101);
    await write;
  });

  it('is saved with no timer running, as when the app goes to the background', async () => {
    await Promise.all([tapLoosen(), tapLoosen()]);

    expect((await harness.readRecordsAfterRestart())[0].parts[0].plusTol).toBe(0.102);
  });

  it('is dropped when the write before it fails', async () => {
    harness.failStatement();

    const results = await Promise.all([tapLoosen(), tapLoosen()]);

    expect(results).toEqual([false, false]);
    expect(await readStoredTolerance()).toBe(0.1);
  });

  it('builds on the last saved value after a failure', async () => {
    harness.failStatement();
    await tapLoosen();

    await tapLoosen();

    expect(await readStoredTolerance()).toBe(0.101);
  });

  it('does not displace a waiting write to another stack', async () => {
    harness = await createStoreHarness([createStackRecord(), createStackRecord({ id: 'other' })]);

    await Promise.all([tapLoosen(), harness.actions.deleteStack('other'), tapLoosen()]);

    expect(await harness.readStoredRecords()).toMatchObject([{ parts: [{ plusTol: 0.102 }, {}] }]);
  });
});

describe('200 fast taps on a slow database', () => {
  async function tapRepeatedly(intervalMs) {
    const writes = [];
    for (let index = 0; index < TAP_COUNT; index++) {
      writes.push(tapLoosen());
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
    await jest.runAllTimersAsync();
    harness.file.setStatementHook(undefined);
    return (await Promise.all(writes)).filter(Boolean).length;
  }

  it('are all saved', async () => {
    harness.file.setStatementHook(() => waitFor(300));

    expect(await tapRepeatedly(10)).toBe(TAP_COUNT);
    expect(await readStoredTolerance()).toBe(0.3);
  });

  it('leave the screen and the database equal, with failures and timeouts mixed in', async () => {
    const outcomeArbitrary = fc.oneof(
      { weight: 40, arbitrary: fc.record({ delayMs: fc.nat(60) }) },
      { weight: 3, arbitrary: fc.constant({ delayMs: 20, fails: true }) },
      {
        weight: 1,
        arbitrary: fc.record({ delayMs: fc.constant(STORAGE_TIMEOUT_MS), fails: fc.boolean() }),
      },
    );
    const property = fc.asyncProperty(
      fc.infiniteStream(fc.noBias(outcomeArbitrary)),
      async (outcomes) => {
        harness = await createStoreHarness();
        harness.file.setStatementHook(async () => {
          const { delayMs, fails } = outcomes.next().value;
          await waitFor(delayMs);
          if (fails) throw new Error('disk I/O error');
        });

        const savedTapCount = await tapRepeatedly(50);

        expect(await harness.readRecordsAfterRestart()).toEqual(harness.getStacks());
        expect(Math.round(getDisplayedTolerance() * 1000)).toBeGreaterThanOrEqual(
          100 + savedTapCount,
        );
      },
    );

    await fc.assert(property, getPropertyOptions(5));
  });
});

describe('a write that times out', () => {
  let write: Promise<boolean>;
  let commit: { resolve: () => void; reject: (error: Error) => void };

  async function settleCommit(error?: Error) {
    harness.file.setStatementHook(undefined);
    if (error) commit.reject(error);
    else commit.resolve();
    await jest.runAllTimersAsync();
  }

  beforeEach(async () => {
    const pendingCommit = new Promise<void>((resolve, reject) => {
      commit = { resolve, reject };
    });
    harness.file.setStatementHook((source) => (source === 'COMMIT' ? pendingCommit : undefined));
    write = tapLoosen();
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);
  });

  it('restores the last saved values and says why', async () => {
    expect(await write).toBe(false);
    expect(getDisplayedTolerance()).toBe(0.1);
    expect(harness.getToast()).toEqual({
      tone: 'error',
      message: expect.stringContaining('not responding'),
    });
  });

  it('refuses other writes until it settles', async () => {
    expect(await tapLoosen()).toBe(false);
    expect(getDisplayedTolerance()).toBe(0.1);
  });

  it('shows its change when it succeeds late', async () => {
    await settleCommit();

    expect([getDisplayedTolerance(), await readStoredTolerance()]).toEqual([0.101, 0.101]);
    expect(harness.getToast()).toEqual({
      tone: 'info',
      message: expect.stringContaining('was saved'),
    });
  });

  it('changes nothing when it fails late', async () => {
    await settleCommit(new Error('disk I/O error'));

    expect([getDisplayedTolerance(), await readStoredTolerance()]).toEqual([0.1, 0.1]);
  });

  it.each([
    ['success', undefined],
    ['failure', new Error('disk I/O error')],
  ])('accepts writes again after a late %s', async (_name, error) => {
    await settleCommit(error);

    expect(await tapLoosen()).toBe(true);
  });
});
