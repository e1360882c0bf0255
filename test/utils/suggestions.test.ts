import * as fc from 'fast-check';

import { analyzeStack, METHODS } from '../../src/utils/analyze-stack';
import {
  generateSuggestions,
  getOpenToleranceRatios,
  listSuggestions,
  SUGGESTION_KINDS,
} from '../../src/utils/suggestions';
import { getPropertyOptions, stackSummaryArbitrary } from '../support/arbitraries';
import { createHousingAndShaft, createStack } from '../support/factories';

const parts = createHousingAndShaft();
const narrowGap = { gapMin: 0.39, gapMax: 0.61 };

function findSuggestion(limits, kind) {
  const suggestions = listSuggestions(createStack(limits), parts, 'worstCase');
  return suggestions.find((suggestion) => suggestion.kind === kind);
}

function listKinds(limits, loop = parts) {
  return listSuggestions(createStack(limits), loop, 'worstCase').map(({ kind }) => kind);
}

describe('suggestions', () => {
  it.each(METHODS)('make %s pass and keep locked parts, for every kind', (method) => {
    const offeredKinds = new Set();
    const property = fc.property(stackSummaryArbitrary, (summary) => {
      const lockedParts = summary.parts.filter((part) => part.locked);
      for (const kind of SUGGESTION_KINDS) {
        for (const { outcome } of generateSuggestions(summary, method, kind)) {
          offeredKinds.add(kind);
          expect(analyzeStack(outcome.stack, outcome.parts).results[method].passes).toBe(true);
          expect(outcome.parts.filter((part) => part.locked)).toEqual(lockedParts);
        }
      }
    });

    fc.assert(property, getPropertyOptions(200));
    expect(offeredKinds).toEqual(new Set(SUGGESTION_KINDS));
  });

  it.each(METHODS)('exist if and only if %s fails', (method) => {
    const property = fc.property(stackSummaryArbitrary, ({ stack, parts: loop }) => {
      const { passes } = analyzeStack(stack, loop).results[method];
      expect(listSuggestions(stack, loop, method).length === 0).toBe(passes);
    });

    fc.assert(property, getPropertyOptions(100));
  });

  it('are empty for no parts', () => {
    expect(listKinds(narrowGap, [])).toEqual([]);
  });

  it('come least invasive first', () => {
    expect(listKinds({ gapMin: 0.4, gapMax: 0.66 })).toEqual([
      'tightenOne',
      'tightenAll',
      'centerAndTighten',
      'widenGap',
    ]);
  });

  it('only widen the gap when every part is locked', () => {
    expect(
      listKinds(
        narrowGap,
        parts.map((part) => ({ ...part, locked: true })),
      ),
    ).toEqual(['widenGap']);
  });

  it('do not tighten after centring when centring is enough', () => {
    expect(listKinds({ gapMin: 1, gapMax: 2 })).toEqual(['moveNominal', 'widenGap']);
  });

  it.each([
    [{ gapMin: 0.45, gapMax: 0.75 }, 10.1],
    [{ gapMin: 0.4005, gapMax: null }, 10.051],
    [{ gapMin: null, gapMax: 0.6 }, 9.95],
  ])('move the largest nominal to meet %j', (limits, nominal) => {
    const { partChange } = findSuggestion(limits, 'moveNominal');

    expect(partChange.after).toEqual({ ...parts[0], nominal });
  });

  it('tighten the largest contributor by no more than is needed', () => {
    const { outcome } = findSuggestion(narrowGap, 'tightenOne');

    expect(outcome.parts).toEqual([{ ...parts[0], plusTol: 0.06, minusTol: 0.06 }, parts[1]]);
  });

  it('tighten all open parts in proportion', () => {
    const { outcome } = findSuggestion({ gapMin: 0.425, gapMax: 0.575 }, 'tightenAll');

    expect(getOpenToleranceRatios(parts, outcome.parts)).toEqual({ min: 0.5, max: 0.5 });
  });

  it('widen only the limit that is crossed, rounded outward', () => {
    const { outcome } = findSuggestion({ gapMin: 0.4, gapMax: 0.77, decimals: 1 }, 'widenGap');

    expect(outcome.stack).toMatchObject({ gapMin: 0.3, gapMax: 0.77 });
  });
});
