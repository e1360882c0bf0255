import type { Span } from '../types/analysis';
import type { PartSize } from '../types/model';
import { type Exact, toExact, toNumber } from './exact';
import { MAX_MAGNITUDE } from './limits';

export function getMidpoint({ nominal, plusTol, minusTol }: PartSize): Exact {
  return toExact(nominal) + (toExact(plusTol) - toExact(minusTol)) / 2n;
}

export function getHalfTolerance({ plusTol, minusTol }: PartSize): Exact {
  return (toExact(plusTol) + toExact(minusTol)) / 2n;
}

export function getPartLimits({ nominal, plusTol, minusTol }: PartSize): Span {
  return {
    min: toNumber(toExact(nominal) - toExact(minusTol)),
    max: toNumber(toExact(nominal) + toExact(plusTol)),
  };
}

export function isWithinInputLimit(...lengths: number[]): boolean {
  return lengths.every((length) => Math.abs(length) <= MAX_MAGNITUDE);
}

/** Adds `step`, which is negative to tighten, and stops at 0 and at the input limit. */
export function stepTolerance(tolerance: number, step: number): number {
  return Math.min(Math.max(toNumber(toExact(tolerance) + toExact(step)), 0), MAX_MAGNITUDE);
}
