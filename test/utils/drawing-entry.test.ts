import { convertDeviations, convertLimits } from '../../src/utils/drawing-entry';
import { getIso286Deviations } from '../../src/utils/iso286';
import { getPartLimits } from '../../src/utils/part-size';

describe('convertDeviations', () => {
  it.each([
    [-0.02, -0.041, { nominal: 24.98, plusTol: 0, minusTol: 0.021 }],
    [0.035, 0.022, { nominal: 25.022, plusTol: 0.013, minusTol: 0 }],
    [0.1, -0.05, { nominal: 25, plusTol: 0.1, minusTol: 0.05 }],
    [0, 0, { nominal: 25, plusTol: 0, minusTol: 0 }],
  ])('converts 25 with deviations %d and %d', (upper, lower, expected) => {
    expect(convertDeviations(25, upper, lower)).toEqual(expected);
  });

  it.each([
    ['g6', 24.98, 24.993],
    ['H7', 25, 25.021],
  ])('gives 25 %s the limits %d and %d', (toleranceClass, min, max) => {
    const { upperMm, lowerMm } = getIso286Deviations(25, toleranceClass);

    expect(getPartLimits(convertDeviations(25, upperMm, lowerMm))).toEqual({ min, max });
  });
});

describe('convertLimits', () => {
  it('makes the midpoint the nominal', () => {
    expect(convertLimits(24.959, 24.98)).toEqual({
      nominal: 24.9695,
      plusTol: 0.0105,
      minusTol: 0.0105,
    });
  });

  it('keeps both limits when the midpoint needs 7 decimals', () => {
    expect(getPartLimits(convertLimits(1, 1.000003))).toEqual({ min: 1, max: 1.000003 });
  });
});
