import * as fc from 'fast-check';

import {
  allocateTolerances,
  applyProposals,
  moveNominal,
} from '../../src/utils/allocate-tolerances';
import { analyzeStack, METHODS } from '../../src/utils/analyze-stack';
import { listAllocationCenteringMoves } from '../../src/utils/centering';
import { getPropertyOptions, stackSummaryArbitrary } from '../support/arbitraries';
import {
  createAdding,
  createPart,
  createParts,
  createStack,
  createTaking,
} from '../support/factories';
import { REFERENCE_CASES } from '../support/reference-data';

const RULES = ['equal', 'proportional'] as const;
const EQUAL_WORST_CASE = { method: 'worstCase', rule: 'equal' } as const;
const OPTIONS = METHODS.flatMap((method) => RULES.map((rule) => ({ method, rule })));

function getHalfTolerances(stack, parts, options) {
  const allocation = allocateTolerances(stack, parts, options);
  if (allocation.status !== 'ready') return null;
  return allocation.proposals.map(({ halfTolerance }) => halfTolerance);
}

describe('allocateTolerances', () => {
  describe.each(OPTIONS)('by $method, $rule', (options) => {
    it.each(REFERENCE_CASES)('matches reference case $id', ({ stack, parts, allocation }) => {
      const expected = allocation[options.method][options.rule];

      expect(getHalfTolerances(stack, parts, options)).toEqual(expected);
    });

    it.each([false, true])(
      'passes after Apply and keeps locked parts (centring: %s)',
      (isCentered) => {
        let readyCount = 0;
        const property = fc.property(stackSummaryArbitrary, fc.nat(), ({ stack, parts }, index) => {
          const centeringPartId = isCentered ? parts[index % parts.length].id : undefined;
          const allocation = allocateTolerances(stack, parts, { ...options, centeringPartId });
          if (allocation.status !== 'ready') return;
          readyCount += 1;

          const appliedParts = applyProposals(parts, allocation.proposals);

          expect(analyzeStack(stack, appliedParts).results[options.method].passes).toBe(true);
          expect(appliedParts.filter((part) => part.locked)).toEqual(
            parts.filter((part) => part.locked),
          );
        });

        fc.assert(property, getPropertyOptions(200));
        expect(readyCount).toBeGreaterThan(30);
      },
    );
  });

  it('rounds down on decimals, so 0.15 stays 0.15', () => {
    const stack = createStack({ gapMin: 0.4, gapMax: 0.7, decimals: 2 });

    expect(
      getHalfTolerances(stack, createParts([createAdding(0.55, 0.1)]), EQUAL_WORST_CASE),
    ).toEqual([0.15]);
  });

  it('makes the midpoint of an asymmetric open part its nominal', () => {
    const stack = createStack({ gapMin: 14.91, gapMax: 14.97 });
    const part = createPart({ nominal: 15, plusTol: 0, minusTol: 0.12 });

    expect(allocateTolerances(stack, [part], EQUAL_WORST_CASE)).toMatchObject({
      proposals: [{ partId: part.id, nominal: 14.94, halfTolerance: 0.03 }],
    });
  });

  it('gives equal effects on the gap to parts with different sensitivities', () => {
    const parts = createParts([createAdding(21, 0.1, { sensitivity: 0.5 }), createTaking(10, 0.1)]);

    expect(getHalfTolerances(createStack(), parts, EQUAL_WORST_CASE)).toEqual([0.15, 0.075]);
  });

  it.each([
    ['worstCase', 0.075],
    ['rss', 0.106],
  ])('splits equally by %s when no open part has a tolerance', (method, expected) => {
    const parts = createParts([createAdding(10, 0), createTaking(9.5, 0)]);

    expect(getHalfTolerances(createStack(), parts, { method, rule: 'proportional' })).toEqual([
      expected,
      expected,
    ]);
  });

  it('reports the RSS budget as k·σ values that add in squares', () => {
    const parts = createParts([createAdding(10, 0.09, { locked: true }), createTaking(9.5, 0.2)]);

    const { budget } = allocateTolerances(createStack(), parts, { method: 'rss', rule: 'equal' });

    expect(budget).toEqual({ total: 0.15, lockedUse: 0.09, offCenterLoss: 0, remaining: 0.12 });
  });

  it('takes the distance to the only limit as the budget', () => {
    const stack = createStack({ gapMin: 0.1, gapMax: null });

    const { budget } = allocateTolerances(
      stack,
      createParts([createAdding(0.5, 0)]),
      EQUAL_WORST_CASE,
    );

    expect(budget).toEqual({ total: 0.4, lockedUse: 0, offCenterLoss: 0, remaining: 0.4 });
  });

  describe.each(METHODS)('blocks %s', (method) => {
    const createLocked = (tolerance) => createAdding(0, tolerance, { locked: true });
    const openPart = createAdding(0.5, 0.1);

    it.each([
      ['noParts', {}, []],
      ['noOpenParts', {}, [createLocked(0.01)]],
      ['zeroWidthGap', { gapMin: 0.5, gapMax: 0.5 }, [openPart]],
      ['lockedPartsUseBudget', {}, [openPart, createLocked(0.15)]],
      ['meanOutsideGap', { gapMin: 0.6 }, [openPart]],
      ['meanOutsideGap', { gapMin: null, gapMax: 0.4 }, [openPart]],
      ['meanOffCenter', { gapMin: 0.45 }, [openPart, createLocked(0.05)]],
      ['shareRoundsToZero', { decimals: 0 }, [openPart]],
      ['valueTooLarge', { gapMin: -1000, gapMax: 1000 }, [{ ...openPart, sensitivity: 0.0001 }]],
    ])('with %s for %j', (expected, stackFields, partFields) => {
      const options = { method, rule: 'equal' } as const;

      const { status } = allocateTolerances(
        createStack(stackFields),
        createParts(partFields),
        options,
      );

      expect(status).toBe(expected);
    });
  });
});

describe('an off-centre stack with locked bearings', () => {
  const stack = createStack({ gapMin: 0.05, gapMax: 0.45 });
  const bearing = createTaking(15, 0.12, { plusTol: 0, locked: true });
  const circlip = createTaking(1.2, 0.06, { plusTol: 0, locked: true });
  const parts = createParts([
    createAdding(47.4, 0.1),
    bearing,
    bearing,
    createTaking(16, 0.1),
    circlip,
  ]);
  const centeredOptions = { ...EQUAL_WORST_CASE, centeringPartId: 'part-4' };

  it('is blocked until it is centred', () => {
    expect(allocateTolerances(stack, parts, EQUAL_WORST_CASE)).toEqual({
      status: 'meanOffCenter',
      budget: { total: 0.2, lockedUse: 0.15, offCenterLoss: 0.1, remaining: -0.05 },
    });
  });

  it('offers each open part for centring', () => {
    const moves = listAllocationCenteringMoves(stack, parts);

    expect(moves.map(({ part, nominal }) => [part.nominal, nominal])).toEqual([
      [47.4, 47.3],
      [16, 16.1],
    ]);
  });

  it('moves only the chosen nominal and restores the full budget', () => {
    expect(allocateTolerances(stack, parts, centeredOptions)).toMatchObject({
      proposals: [
        { nominal: 47.4, halfTolerance: 0.025 },
        { nominal: 16.1, halfTolerance: 0.025 },
      ],
    });
  });

  it('fills the allowed gap exactly after Apply', () => {
    const { proposals } = allocateTolerances(stack, parts, centeredOptions);

    const analysis = analyzeStack(stack, applyProposals(parts, proposals));

    expect(analysis).toMatchObject({ wcMin: 0.05, wcMax: 0.45, wcPass: true });
  });

  it('ignores a locked part as the centring part', () => {
    const options = { ...EQUAL_WORST_CASE, centeringPartId: 'part-2' };

    expect(allocateTolerances(stack, parts, options).status).toBe('meanOffCenter');
  });
});

describe('moveNominal', () => {
  const shaft = createPart({ nominal: 24.993, plusTol: 0, minusTol: 0.013, basicSize: 25 });

  it('keeps the basic size for a nominal within the old limits', () => {
    expect(moveNominal(shaft, 24.9865).basicSize).toBe(25);
  });

  it('clears the basic size for a nominal outside the old limits', () => {
    expect(moveNominal(shaft, 24.5).basicSize).toBeNull();
  });
});
