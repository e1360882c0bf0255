import {
  collapseOpenParts,
  listAllocationCenteringMoves,
  rankMoves,
} from '../../src/utils/centering';
import {
  createAdding,
  createPart,
  createParts,
  createStack,
  createTaking,
} from '../support/factories';

function listNominals(stackFields, partFields) {
  const moves = listAllocationCenteringMoves(createStack(stackFields), createParts(partFields));
  return moves.map(({ nominal }) => nominal);
}

describe('listAllocationCenteringMoves', () => {
  it('offers nothing when the mean is centred', () => {
    expect(listNominals({}, [createAdding(0.5, 0.1)])).toEqual([]);
  });

  it('offers nothing for a one-sided requirement', () => {
    expect(listNominals({ gapMax: null }, [createAdding(0.2, 0.1)])).toEqual([]);
  });

  it.each([0.1, 0.2, 0])('omits a nominal of %d, whose sign would change', (nominal) => {
    const parts = [createAdding(0.7 - nominal, 0, { locked: true }), createAdding(nominal, 0.01)];

    expect(listNominals({}, parts)).toEqual([]);
  });

  it('omits a nominal that would pass the input limit', () => {
    expect(listNominals({}, [createAdding(1_000_000, 0), createTaking(999_999.9, 0)])).toEqual([
      999_999.5,
    ]);
  });

  it('divides the move by the sensitivity and rounds it to 6 decimals', () => {
    expect(listNominals({}, [createAdding(1, 0.1, { sensitivity: 0.3 })])).toEqual([1.666667]);
  });
});

describe('collapseOpenParts', () => {
  it('rounds a 7-decimal midpoint to 6 decimals', () => {
    const [part] = collapseOpenParts([createPart({ nominal: 1, plusTol: 0.000001, minusTol: 0 })]);

    expect(part).toMatchObject({ nominal: 1.000001, plusTol: 0, minusTol: 0 });
  });
});

describe('rankMoves', () => {
  it('puts the smallest relative change first', () => {
    const moves = [1, 100].map((nominal) => ({
      part: createPart({ nominal }),
      nominal: nominal + 1,
    }));

    expect(rankMoves(moves).map(({ nominal }) => nominal)).toEqual([101, 2]);
  });
});
