// Tail probabilities by methods that share nothing with the Fourier series under test.
// Lengths are integer counts of 10⁻⁶, as deviations from the mean.

const FRACTION_SCALE = 10n ** 30n;
const NORMAL_RANGE_SIGMAS = 8;
const INTERVAL_COUNT = 1000;

/** Returns x ↦ P(sum > x) for uniform variables, by inclusion–exclusion in exact integers. */
function createUniformTail(halfWidths: number[]) {
  // Offsets are scaled further, because quadrature nodes are not integers.
  const toInteger = (length: number) => BigInt(Math.round(length * 1024));
  let signedCounts = new Map([[0n, 1n]]);
  let denominator = 1n;
  halfWidths.forEach((halfWidth, index) => {
    const width = toInteger(2 * halfWidth);
    const nextCounts = new Map(signedCounts);
    for (const [sum, count] of signedCounts) {
      nextCounts.set(sum + width, (nextCounts.get(sum + width) ?? 0n) - count);
    }
    signedCounts = nextCounts;
    denominator *= width * BigInt(index + 1);
  });
  const supportEnd = halfWidths.reduce((sum, halfWidth) => sum + toInteger(halfWidth), 0n);
  const exponent = BigInt(halfWidths.length);

  return (offset: number) => {
    const depth = supportEnd - toInteger(offset);
    let numerator = 0n;
    for (const [sum, count] of signedCounts) {
      if (sum < depth) numerator += count * (depth - sum) ** exponent;
    }
    return Number((numerator * FRACTION_SCALE) / denominator) / Number(FRACTION_SCALE);
  };
}

/** Integrates the standard normal density times `getFactor` by Simpson's rule. */
function integrateNormal(getFactor: (score: number) => number, lower: number, upper: number) {
  const step = (upper - lower) / INTERVAL_COUNT;
  let sum = 0;
  for (let index = 0; index <= INTERVAL_COUNT; index++) {
    const score = lower + index * step;
    const weight = index % INTERVAL_COUNT === 0 ? 1 : 2 + 2 * (index % 2);
    sum += weight * Math.exp((-score * score) / 2) * getFactor(score);
  }
  return (sum * step) / 3 / Math.sqrt(2 * Math.PI);
}

/** Returns P(normal + uniform variables > `offset`) in ppm, by numeric convolution. */
export function computeOracleTailPpm(halfWidths: number[], sigma: number, offset: number) {
  const getUniformTail = createUniformTail(halfWidths);
  if (sigma === 0) return getUniformTail(offset) * 1e6;

  // The uniform tail is 0 below `lower` and 1 above `upper`, so only the range between varies.
  const supportEnd = halfWidths.reduce((sum, halfWidth) => sum + halfWidth, 0);
  const [lower, upper] = [offset - supportEnd, offset + supportEnd].map((length) =>
    Math.min(Math.max(length / sigma, -NORMAL_RANGE_SIGMAS), NORMAL_RANGE_SIGMAS),
  );
  const partialTail = integrateNormal(
    (score) => getUniformTail(offset - score * sigma),
    lower,
    upper,
  );
  return (partialTail + integrateNormal(() => 1, upper, NORMAL_RANGE_SIGMAS)) * 1e6;
}
