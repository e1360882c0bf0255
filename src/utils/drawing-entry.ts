import type { PartSize } from '../types/model';
import { type Exact, roundToEntered, toExact, toNumber } from './exact';

function createPartSize(nominal: Exact, min: Exact, max: Exact): PartSize {
  return {
    nominal: toNumber(nominal),
    plusTol: toNumber(max - nominal),
    minusTol: toNumber(nominal - min),
  };
}

/** The nominal is the midpoint, rounded to 6 decimals. `min` must not exceed `max`. */
export function convertLimits(min: number, max: number): PartSize {
  const midpoint = (toExact(min) + toExact(max)) / 2n;
  return createPartSize(roundToEntered(midpoint), toExact(min), toExact(max));
}

/**
 * The nominal is `basicSize`, or the limit nearer to it if both deviations have one sign.
 * `lowerDeviation` must not exceed `upperDeviation`.
 */
export function convertDeviations(
  basicSize: number,
  upperDeviation: number,
  lowerDeviation: number,
): PartSize {
  const nominalDeviation = Math.min(Math.max(0, lowerDeviation), upperDeviation);
  const addDeviation = (deviation: number): Exact => toExact(basicSize) + toExact(deviation);
  return createPartSize(
    addDeviation(nominalDeviation),
    addDeviation(lowerDeviation),
    addDeviation(upperDeviation),
  );
}
