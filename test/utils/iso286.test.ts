import { getIso286Deviations, listIso286Classes } from '../../src/utils/iso286';
import { readCsvFixture } from '../support/reference-data';

const rows = readCsvFixture('iso286_deviations.csv');
const toleranceClasses = [...new Set(rows.map((row) => row.class))];

describe('ISO 286', () => {
  it.each(toleranceClasses)('matches each %s row at both ends of its range', (toleranceClass) => {
    for (const row of rows.filter((candidate) => candidate.class === toleranceClass)) {
      const expected = {
        upperMm: Number(`${row.upper_um}e-3`),
        lowerMm: Number(`${row.lower_um}e-3`),
      };
      expect(getIso286Deviations(Number(row.over_mm) + 0.000001, toleranceClass)).toEqual(expected);
      expect(getIso286Deviations(Number(row.up_to_mm), toleranceClass)).toEqual(expected);
    }
  });

  it.each([
    ['hole', /^[A-Z]/],
    ['shaft', /^[a-z]/],
  ] as const)('lists the %s classes by letter case', (feature, pattern) => {
    const expected = toleranceClasses.filter((toleranceClass) => pattern.test(toleranceClass));

    expect(new Set(listIso286Classes(feature))).toEqual(new Set(expected));
  });

  it.each([
    [0, 'H7'],
    [-25, 'H7'],
    [500.000001, 'H7'],
    [25, 'Z99'],
    [25, 'constructor'],
  ])('has no value for %d %s', (sizeMm, toleranceClass) => {
    expect(getIso286Deviations(sizeMm, toleranceClass)).toBeNull();
  });
});
