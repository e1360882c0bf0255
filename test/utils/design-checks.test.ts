import { findLoosening, listReversalCandidates } from '../../src/utils/design-checks';
import { createHousingAndShaft, createParts, createStack } from '../support/factories';

const parts = createHousingAndShaft();

describe('listReversalCandidates', () => {
  const stack = createStack({ gapMin: 0.3, gapMax: 0.7 });

  it('is null when the mean gap is allowed', () => {
    expect(listReversalCandidates(stack, parts)).toBeNull();
  });

  it('names the part that was entered in the wrong direction', () => {
    const mistakenParts = parts.map((part) => ({ ...part, direction: 'add' }));

    expect(listReversalCandidates(stack, mistakenParts)).toEqual([mistakenParts[1]]);
  });
});

describe('findLoosening', () => {
  it('allocates by worst case when that is the wider span', () => {
    expect(findLoosening(createStack({ gapMin: 0.2, gapMax: 0.8 }), parts)?.method).toBe(
      'worstCase',
    );
  });

  it('allocates by RSS when a uniform part makes that the wider span', () => {
    const uniformParts = [{ ...parts[0], distribution: 'uniform' }, parts[1]];

    expect(findLoosening(createStack({ gapMin: 0.2, gapMax: 0.8 }), uniformParts)?.method).toBe(
      'rss',
    );
  });

  it('finds none when worst case is on its limits', () => {
    expect(findLoosening(createStack({ gapMin: 0.35, gapMax: 0.65 }), parts)).toBeUndefined();
  });

  it('finds none when rounding down would tighten the parts', () => {
    const stack = createStack({ gapMin: 0.445, gapMax: 0.555, decimals: 2 });
    const fineParts = createParts(
      parts.map((part) => ({ ...part, plusTol: 0.025, minusTol: 0.025 })),
    );

    expect(findLoosening(stack, fineParts)).toBeUndefined();
  });
});
