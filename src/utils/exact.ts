import { LENGTH_DECIMALS } from './limits';

/**
 * A length as an integer count of 10⁻²⁰ units. An entered length has 6 decimals, halving adds 1
 * and a sensitivity adds 4, so no sum of part effects is rounded. The other 9 serve square roots.
 */
export type Exact = bigint;

const EXACT_DECIMALS = 20;
const ENTERED_SCALE = 10 ** LENGTH_DECIMALS;

/** Returns 10^-decimals as an exact length. */
export function getDecimalStep(decimals: number): Exact {
  return 10n ** BigInt(EXACT_DECIMALS - decimals);
}

/** The smallest length that can be entered. */
export const ENTERED_STEP: Exact = getDecimalStep(LENGTH_DECIMALS);

/** Returns an entered length as an integer count of `ENTERED_STEP`. */
export function countEnteredSteps(enteredLength: number): number {
  return Math.round(enteredLength * ENTERED_SCALE);
}

/** Recovers the decimal that was typed. `enteredLength` must have at most 6 decimals. */
export function toExact(enteredLength: number): Exact {
  return BigInt(countEnteredSteps(enteredLength)) * ENTERED_STEP;
}

/** Returns the nearest float. Parsing rounds once; `Number(length) / 1e20` would round twice. */
export function toNumber(length: Exact): number {
  return Number(`${length}e-${EXACT_DECIMALS}`);
}

export function getMagnitude(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** Rounds half away from zero. `divisor` must be positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const quotient = (2n * getMagnitude(dividend) + divisor) / (2n * divisor);
  return dividend < 0n ? -quotient : quotient;
}

/** Rounds toward positive infinity. `divisor` must be positive. */
export function divideCeiling(dividend: bigint, divisor: bigint): bigint {
  return dividend > 0n ? (dividend + divisor - 1n) / divisor : dividend / divisor;
}

/** Rounds toward positive infinity. */
export function roundUpToDecimals(length: Exact, decimals: number): Exact {
  const step = getDecimalStep(decimals);
  return divideCeiling(length, step) * step;
}

/** Rounds half away from zero to the 6 decimals that a field can hold. */
export function roundToEntered(length: Exact): Exact {
  return divideRounded(length, ENTERED_STEP) * ENTERED_STEP;
}

/** Returns the largest integer whose square is at most `value`, which must not be negative. */
export function computeFloorRoot(value: bigint): bigint {
  if (value === 0n) return 0n;
  // One Newton step from any estimate is at or above the result, and later steps decrease to it.
  const estimate = BigInt(Math.ceil(Math.sqrt(Number(value))));
  let root = (estimate + value / estimate) / 2n;
  while (root * root > value) root = (root + value / root) / 2n;
  return root;
}

/** Returns the smallest integer whose square is at least `value`, which must not be negative. */
export function computeCeilingRoot(value: bigint): bigint {
  const root = computeFloorRoot(value);
  return root * root === value ? root : root + 1n;
}
