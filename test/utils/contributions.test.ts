import {
  computeContributions,
  computeCalculationRow,
  rankContributions,
} from '../../src/utils/contributions';
import {
  createAdding,
  createHousingAndShaft,
  createParts,
  createTaking,
} from '../support/factories';

describe('contributions', () => {
  it.each([
    ['worstCase', 2 / 3],
    ['rss', 0.8],
  ] as const)('gives ±0.1 beside ±0.05 its %s share', (method, expectedShare) => {
    const [{ share }] = computeContributions(createHousingAndShaft(), method);

    expect(share).toBeCloseTo(expectedShare, 12);
  });

  it('gives a share of 0 when every tolerance is 0', () => {
    expect(computeContributions(createParts([createAdding(1, 0)]), 'rss')[0].share).toBe(0);
  });

  it('ranks the largest first, and ties in loop order', () => {
    const parts = createParts([0.1, 0.2, 0.1].map((tolerance) => createAdding(1, tolerance)));

    expect(rankContributions(parts, 'worstCase').map(({ part }) => part.position)).toEqual([
      1, 0, 2,
    ]);
  });

  it('applies direction and sensitivity in a working row', () => {
    const parts = createParts([createTaking(15, 0.12, { plusTol: 0, sensitivity: 0.5 })]);

    expect(computeCalculationRow(parts)).toEqual({
      midpoint: -7.47,
      halfTolerance: 0.03,
      sigma: 0.01,
    });
  });
});
