import { generateSuggestions } from '../../src/utils/suggestions';
import { createAdding, createParts, createStack, createTaking } from '../support/factories';

function listMovedNominals(stackFields, parts) {
  const summary = { stack: createStack(stackFields), parts: createParts(parts) };
  return [...generateSuggestions(summary, 'worstCase', 'moveNominal')].map(
    ({ partChange }) => partChange.after.nominal,
  );
}

function lockPart(part) {
  return { ...part, locked: true };
}

describe('moving one nominal', () => {
  it('moves no further than the crossed limit needs', () => {
    const parts = [createAdding(20, 0.1), lockPart(createTaking(19.82, 0.05))];

    expect(listMovedNominals({ gapMin: 0.1, gapMax: 5 }, parts)).toEqual([20.07]);
  });

  it('thins a shim that is too thin to centre the gap', () => {
    const parts = [
      lockPart(createAdding(20, 0.1)),
      lockPart(createTaking(19.5, 0.05)),
      createTaking(0.3, 0.01),
    ];

    expect(listMovedNominals({ gapMin: 0.1, gapMax: 1.1 }, parts)).toEqual([0.24]);
  });

  it('centres the gap when a whole display step would cross the other limit', () => {
    const parts = [createAdding(10, 0.1), lockPart(createTaking(9.5, 0.05))];

    expect(listMovedNominals({ gapMin: 0.4, gapMax: 0.7, decimals: 0 }, parts)).toEqual([10.05]);
  });

  it('never takes a lower limit below 0', () => {
    const parts = [
      lockPart(createAdding(10, 0.1)),
      lockPart(createTaking(9.7, 0.05)),
      createTaking(0.2, 0.03),
    ];

    expect(listMovedNominals({ gapMin: 0.1, gapMax: 0.5 }, parts)).toEqual([]);
  });
});
