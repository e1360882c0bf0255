import type { Part } from '../types/model';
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

/** The effect on the gap of half an entered step at sensitivity 0.0001. */
const EFFECT_STEP: Exact = ENTERED_STEP / 2n / BigInt(SENSITIVITY_SCALE);

/** (3σ)² ÷ h² for a uniform part, whose σ is h/√3. It is 1 for a normal part, whose σ is h/3. */
const UNIFORM_VARIANCE_WEIGHT = 3;

/** A weighted RSS square is (k·σ)² times this divisor, which keeps it an integer. */
export const RSS_SQUARE_DIVISOR = BigInt(3 * K_FACTOR_SCALE) ** 2n;

export interface LoopSums {
  nominalGap: Exact;
  meanGap: Exact;
  wcHalf: Exact;
  /** (3σ)² of the gap, in squared `Exact` units. */
  threeSigmaSquared: bigint;
}

/** Sums over parts that have one sensitivity, as counts of `ENTERED_STEP`. */
interface StepSums {
  sensitivity: number;
  nominal: number;
  asymmetry: number;
  band: number;
  /** The weighted squares of the bands that fit in a safe integer. `largeSquare` has the rest. */
  square: number;
  largeSquare: bigint;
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

/**
 * Sums entered steps over each run of parts with one sensitivity; most loops are a single run.
 * Fifty lengths stay far below 2⁵³ steps, so only large squares need `bigint`, which is slow.
 */
function sumStepsBySensitivity(parts: Part[]): StepSums[] {
  const groups: StepSums[] = [];
  let group: StepSums | undefined;
  for (const { direction, nominal, plusTol, minusTol, distribution, sensitivity } of parts) {
    if (group?.sensitivity !== sensitivity) {
      group = { sensitivity, nominal: 0, asymmetry: 0, band: 0, square: 0, largeSquare: 0n };
      groups.push(group);
    }
    const sign = direction === 'add' ? 1 : -1;
    const band = countEnteredSteps(plusTol + minusTol);
    group.nominal += sign * countEnteredSteps(nominal);
    group.asymmetry += sign * countEnteredSteps(plusTol - minusTol);
    group.band += band;
    const weightedBand = distribution === 'uniform' ? UNIFORM_VARIANCE_WEIGHT * band : band;
    const square = group.square + band * weightedBand;
    if (square <= Number.MAX_SAFE_INTEGER) group.square = square;
    else group.largeSquare += BigInt(band) * BigInt(weightedBand);
  }
  return groups;
}

/** Sums the parts' effects on the gap, with no rounding. It runs on every edit. */
export function sumLoop(parts: Part[]): LoopSums {
  const sums = { nominalGap: 0n, meanGap: 0n, wcHalf: 0n, threeSigmaSquared: 0n };
  for (const group of sumStepsBySensitivity(parts)) {
    const halfStepEffect = BigInt(Math.round(group.sensitivity * SENSITIVITY_SCALE)) * EFFECT_STEP;
    sums.nominalGap += BigInt(2 * group.nominal) * halfStepEffect;
    sums.meanGap += BigInt(2 * group.nominal + group.asymmetry) * halfStepEffect;
    sums.wcHalf += BigInt(group.band) * halfStepEffect;
    sums.threeSigmaSquared +=
      (BigInt(group.square) + group.largeSquare) * halfStepEffect * halfStepEffect;
  }
  return sums;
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
