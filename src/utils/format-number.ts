import { divideRounded } from './exact';

/** Shown in place of a value that does not exist. */
export const NO_VALUE = '—';

/**
 * Splits the shortest decimal that identifies `value` into `digits` × 10^`exponent`. Rounding that
 * decimal gives 1.01 for 1.005, where `toFixed` rounds the binary value and gives 1.00.
 */
function splitDecimal(value: number): { digits: bigint; exponent: number } {
  const [mantissa = '', exponent = ''] = Math.abs(value).toExponential().split('e');
  const digitText = mantissa.replace('.', '');
  return { digits: BigInt(digitText), exponent: Number(exponent) - (digitText.length - 1) };
}

/** Returns |value| × 10^decimals, rounded half away from zero. */
function scaleMagnitude(value: number, decimals: number): bigint {
  const { digits, exponent } = splitDecimal(value);
  const shift = exponent + decimals;
  return shift >= 0 ? digits * 10n ** BigInt(shift) : divideRounded(digits, 10n ** BigInt(-shift));
}

export function countDecimals(value: number): number {
  return Math.max(0, -splitDecimal(value).exponent);
}

/** Formats a derived value, rounded half away from zero, with no exponent and no negative zero. */
export function formatFixed(value: number, decimals: number): string {
  const magnitude = scaleMagnitude(value, decimals);
  const digits = magnitude.toString().padStart(decimals + 1, '0');
  const sign = value < 0 && magnitude > 0n ? '−' : '';
  if (decimals === 0) return `${sign}${digits}`;
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Formats an entered value with at least `minimumDecimals`, and with every digit that it has. */
export function formatEntered(value: number, minimumDecimals = 0): string {
  return formatFixed(value, Math.max(minimumDecimals, countDecimals(value)));
}

/** Like `formatFixed`, but adds decimals until a non-zero `value` has a non-zero digit. */
export function formatNonZero(value: number, minimumDecimals: number): string {
  let decimals = minimumDecimals;
  while (value !== 0 && scaleMagnitude(value, decimals) === 0n) decimals += 1;
  return formatFixed(value, decimals);
}

/** Formats a non-negative value as an integer with thousands separators. */
export function formatGrouped(value: number): string {
  return formatFixed(value, 0).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a fraction from 0 to 1. It reads 0% or 100% only if `share` is exactly that. */
export function formatShare(share: number): string {
  const percentage = Math.round(share * 100);
  if (percentage === 0 && share > 0) return '<1%';
  if (percentage === 100 && share < 1) return '>99%';
  return `${percentage}%`;
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
