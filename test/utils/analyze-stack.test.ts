import { analyzeStack } from '../../src/utils/analyze-stack';
import { EXAMPLE_PARTS, EXAMPLE_STACK } from '../../src/utils/example-stack';
import { formatFixed } from '../../src/utils/format-number';
import { formatSpan } from '../../src/utils/format-result';
import {
  createAdding,
  createHousingAndShaft,
  createParts,
  createStack,
  createTaking,
} from '../support/factories';
import { PUBLISHED_CASES, REFERENCE_CASES } from '../support/reference-data';

const [housing, shaft] = createHousingAndShaft();

describe('analyzeStack', () => {
  it.each(REFERENCE_CASES)('matches reference case $id', ({ stack, parts, analysis }) => {
    const { rssHalf, rssMin, rssMax, ...exactValues } = analysis;

    expect(analyzeStack(stack, parts)).toMatchObject({
      ...exactValues,
      rssHalf: expect.closeTo(rssHalf, 12),
      rssMin: expect.closeTo(rssMin, 11),
      rssMax: expect.closeTo(rssMax, 11),
    });
  });

  for (const { id, source, stack, parts, published } of PUBLISHED_CASES) {
    it(`prints the digits of ${id}, from ${source}`, () => {
      const analysis = analyzeStack(stack, parts);

      const printedEntries = Object.entries<string>(published).map(([field, text]) => [
        field,
        formatFixed(analysis[field], text.split('.')[1].length).replace('−', '-'),
      ]);
      expect(Object.fromEntries(printedEntries)).toEqual(published);
    });
  }

  it('returns null for no parts', () => {
    expect(analyzeStack(createStack(), [])).toBeNull();
  });

  it('passes worst case with margin 0 when the span equals the allowed gap', () => {
    const analysis = analyzeStack(createStack({ gapMin: 0.35, gapMax: 0.65 }), [housing, shaft]);

    expect(analysis.results.worstCase).toMatchObject({
      passes: true,
      lowerMargin: 0,
      upperMargin: 0,
    });
  });

  it('fails worst case when the span exceeds the allowed gap by 0.000001', () => {
    expect(analyzeStack(createStack({ gapMax: 0.649999 }), [housing, shaft]).wcPass).toBe(false);
  });

  it('fails RSS by less than any epsilon', () => {
    const parts = createParts([createAdding(1, 0.1), createAdding(0, 0.00001)]);

    expect(analyzeStack(createStack({ gapMin: 0.9, gapMax: 1.1 }), parts).rssPass).toBe(false);
  });

  it('passes RSS when a 3-4-5 root lands on both limits', () => {
    const parts = createParts([createAdding(10, 0.09), createTaking(9.5, 0.12)]);

    expect(analyzeStack(createStack(), parts).rssPass).toBe(true);
  });

  it.each([1, 10.000001, 150_000.000001])(
    'decides RSS exactly for a 3-4-5 root at scale %d',
    (scale) => {
      const [first, second, root] = [3, 4, 5].map((factor) => Number((factor * scale).toFixed(6)));
      const stack = createStack({ gapMin: null, gapMax: root });
      const isPassing = (tolerance) =>
        analyzeStack(
          stack,
          createParts([first, second, tolerance].map((half) => createAdding(0, half))),
        ).rssPass;

      expect([0, 0.000001].map(isPassing)).toEqual([true, false]);
    },
  );

  it('centres both spans on the mean of asymmetric parts', () => {
    const parts = createParts([
      createAdding(20, 0.2, { minusTol: 0 }),
      createTaking(19.9, 0.2, { plusTol: 0 }),
    ]);

    const { nominalGap, meanGap, results } = analyzeStack(createStack(), parts);

    expect([nominalGap, meanGap, formatSpan(results.rss, 3)]).toEqual([0.1, 0.3, '0.159–0.441']);
  });

  it('counts a part whose nominal is 0', () => {
    const parts = createParts([
      createAdding(10, 0.1),
      createTaking(9.5, 0.1),
      createAdding(0, 0.3),
    ]);

    expect(analyzeStack(createStack(), parts).rssHalf).toBeCloseTo(0.332, 3);
  });

  it('fails worst case and passes RSS on one stack', () => {
    const stack = createStack({ gapMin: 0.39, gapMax: 0.61 });

    const analysis = analyzeStack(stack, [{ ...housing, ...createAdding(10, 0.08) }, shaft]);

    expect(analysis).toMatchObject({ wcPass: false, rssPass: true });
  });

  it('divides a uniform half tolerance by √3', () => {
    const analysis = analyzeStack(createStack(), [{ ...housing, distribution: 'uniform' }, shaft]);

    expect(analysis.rssHalf).toBeCloseTo(0.18, 3);
  });

  it('stays exact for 50 parts at the input limits', () => {
    const fields = { sensitivity: 100, distribution: 'uniform' } as const;
    const parts = createParts([
      ...Array(25).fill(createAdding(1_000_000, 1_000_000, fields)),
      ...Array(25).fill(createTaking(999_999.999999, 999_999.999999, fields)),
    ]);

    expect(analyzeStack(createStack(), parts)).toMatchObject({
      meanGap: 0.0025,
      wcHalf: 4_999_999_999.9975,
    });
  });

  it.each([
    [0.35, 1],
    [0.6, -1],
  ])('measures Cpk from the nearer limit when the minimum is %d', (gapMin, sign) => {
    const parts = createParts([createAdding(0.5, 0.05)]);

    const { cpk } = analyzeStack(createStack({ gapMin, gapMax: 0.6 }), parts);

    expect(cpk).toBeCloseTo(2 * sign, 9);
  });

  it('has no Cpk when every tolerance is 0', () => {
    expect(analyzeStack(createStack(), createParts([createAdding(0.5, 0)])).cpk).toBeNull();
  });

  it('gives the example stack a split verdict', () => {
    const analysis = analyzeStack(createStack(EXAMPLE_STACK), createParts(EXAMPLE_PARTS));

    expect(analysis).toMatchObject({
      nominalGap: 0.3,
      meanGap: 0.42,
      wcPass: false,
      rssPass: true,
    });
  });
});
