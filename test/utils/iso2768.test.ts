import { getIso2768Tolerance, ISO_2768_CLASSES } from '../../src/utils/iso2768';
import { readCsvFixture } from '../support/reference-data';

function listTolerances(sizeMm) {
  return ISO_2768_CLASSES.map((toleranceClass) => getIso2768Tolerance(sizeMm, toleranceClass));
}

describe('ISO 2768', () => {
  it.each(readCsvFixture('iso2768.csv'))('matches both ends of $over_mm to $up_to_mm', (row) => {
    const expected = [row.f, row.m, row.c, row.v].map((cell) => (cell ? Number(cell) : null));

    expect(listTolerances(Number(row.over_mm) + 0.000001)).toEqual(expected);
    expect(listTolerances(Number(row.up_to_mm))).toEqual(expected);
  });

  it('includes 0.5 in the first row', () => {
    expect(getIso2768Tolerance(0.5, 'm')).toBe(0.1);
  });

  it.each([0.499999, 4000.000001, -10])('has no value for %d', (sizeMm) => {
    expect(listTolerances(sizeMm)).toEqual([null, null, null, null]);
  });
});
