import { parseDecimal, toggleSign } from '../../src/utils/parse-decimal';
import typedNumbers from '../fixtures/typed-numbers.json';

describe('parseDecimal', () => {
  it.each([
    ...typedNumbers.filter(({ expectedError }) => !expectedError),
    { text: '۱۲٫۵', value: 12.5 },
    { text: '\u200f－０，５', value: -0.5 },
    { text: '-999999.999999', value: -999999.999999 },
  ])('accepts $text', ({ text, value }) => {
    expect(parseDecimal(text)).toEqual({ ok: true, value });
  });

  it.each(typedNumbers.filter(({ expectedError }) => expectedError))(
    'refuses $text: $expectedError',
    ({ text, expectedError }) => {
      expect(parseDecimal(text)).toEqual({ ok: false, error: expectedError });
    },
  );

  it('refuses 100,000 pasted characters by their length', () => {
    expect(parseDecimal('1'.repeat(100_000))).toEqual({ ok: false, error: 'too long' });
  });
});

describe('toggleSign', () => {
  it.each([
    ['0,50', '−0,50'],
    ['−0,50', '0,50'],
    [' -1', '1'],
    ['+1', '−1'],
    ['', '−'],
    ['−', ''],
  ])('turns %j into %j', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
