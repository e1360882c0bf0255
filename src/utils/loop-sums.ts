import type { Distribution, Part } from '../types/model';
import {
  computeCeilingRoot,
  countEnteredSteps,
  divideCeiling,
  ENTERED_STEP,
  type Exact,
} from './exact';
import { K_FACTOR_DECIMALS, SENSITIVITY_DECIMALS } from './limits';

export const SENSITIVITY_SCALE = 10 ** SENSITIVITY_DECIMALS;
const K_FACTOR_SCALE = 10 ** K_FACTOR_DECIMALS;

/** The unit of the per-part products in `sumLoop`: half an entered step at sensitivity 0.0001. */
const EFFECT_STEP: Exact = ENTERED_STEP / 2n / BigInt(SENSITIVITY_SCALE);

/** (3σ)² ÷ h²: σ is h/3 for a normal part and h/√3 for a uniform part. */
const VARIANCE_WEIGHTS: Record<Distribution, bigint> = { normal: 1n, uniform: 3n };

/** A weighted RSS square is (k·σ)² times this divisor, which keeps it an integer. */
export const RSS_SQUARE_DIVISOR = BigInt(3 * K_FACTOR_SCALE) ** 2n;

export interface LoopSums {
  nominalGap: Exact;
  meanGap: Exact;
  wcHalf: Exact;
  /** (3σ)² of the gap, in squared `Exact` units. */
  threeSigmaSquared: bigint;
}

/** Returns the change in the gap per unit of the part's size, times `SENSITIVITY_SCALE`. */
export function getScaledGain(part: Part): bigint {
  const gain = Math.round(part.sensitivity * SENSITIVITY_SCALE);
  return BigInt(part.direction === 'add' ? gain : -gain);
}

/** Returns the effect on the gap of `size`, a size of `part`. */
export function getGapEffect(part: Part, size: Exact): Exact {
  return (size * getScaledGain(part)) / BigInt(SENSITIVITY_SCALE);
}

/** Sums the parts' effects on the gap, with no rounding. It runs on every edit. */
export function sumLoop(parts: Part[]): LoopSums {
  let nominalSum = 0n;
  let asymmetrySum = 0n;
  let bandSum = 0n;
  let squareSum = 0n;
  for (const part of parts) {
    const gain = getScaledGain(part);
    const plusSteps = countEnteredSteps(part.plusTol);
    const minusSteps = countEnteredSteps(part.minusTol);
    const band = BigInt(plusSteps + minusSteps) * (gain < 0n ? -gain : gain);
    nominalSum += BigInt(countEnteredSteps(part.nominal)) * gain;
    asymmetrySum += BigInt(plusSteps - minusSteps) * gain;
    bandSum += band;
    squareSum += band * band * VARIANCE_WEIGHTS[part.distribution];
  }
  return {
    nominalGap: 2n * nominalSum * EFFECT_STEP,
    meanGap: (2n * nominalSum + asymmetrySum) * EFFECT_STEP,
    wcHalf: bandSum * EFFECT_STEP,
    threeSigmaSquared: squareSum * EFFECT_STEP * EFFECT_STEP,
  };
}

/** Returns (k·σ)² × `RSS_SQUARE_DIVISOR`. */
export function getWeightedRssSquare(sums: LoopSums, kFactor: number): bigint {
  return BigInt(Math.round(kFactor * K_FACTOR_SCALE)) ** 2n * sums.threeSigmaSquared;
}

/**
 * Returns k·σ rounded up to an integer. For an integer distance d ≥ 0, d ≥ ⌈√x⌉ if and only if
 * d² ≥ x, so comparing this half with a limit is the exact comparison of squares.
 */
export function getRssHalf(sums: LoopSums, kFactor: number): Exact {
  return computeCeilingRoot(divideCeiling(getWeightedRssSquare(sums, kFactor), RSS_SQUARE_DIVISOR));
}
