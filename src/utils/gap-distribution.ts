import type { Part } from '../types/model';

/** The gap's deviation from its mean: one normal variable plus independent uniform variables. */
export interface GapDistribution {
  sigma: number;
  uniformHalfWidths: number[];
}

/** The normal variable is treated as bounded here. Its tail beyond 7σ is 1.3 × 10⁻¹². */
const NORMAL_SUPPORT_SIGMAS = 7;
const ENVELOPE_THRESHOLD = 1e-8;
const MAX_TERM_COUNT = 500;

export function getGapDistribution(parts: Part[]): GapDistribution {
  const uniformHalfWidths: number[] = [];
  let normalVariance = 0;
  for (const { plusTol, minusTol, sensitivity, distribution } of parts) {
    const halfWidth = ((plusTol + minusTol) / 2) * sensitivity;
    if (distribution === 'normal') normalVariance += (halfWidth * halfWidth) / 9;
    else if (halfWidth > 0) uniformHalfWidths.push(halfWidth);
  }
  return { sigma: Math.sqrt(normalVariance), uniformHalfWidths };
}

export function getSupportHalfWidth({ sigma, uniformHalfWidths }: GapDistribution): number {
  let supportHalfWidth = NORMAL_SUPPORT_SIGMAS * sigma;
  for (const halfWidth of uniformHalfWidths) supportHalfWidth += halfWidth;
  return supportHalfWidth;
}

/** Samples the characteristic function exp(−σ²ω²/2) · Π sin(hω)/(hω) at multiples of a frequency. */
function computeFourierCoefficients(
  { sigma, uniformHalfWidths }: GapDistribution,
  baseFrequency: number,
): number[] {
  const { exp, sin } = Math;
  const uniformCount = uniformHalfWidths.length;
  const coefficients: number[] = [];
  for (let harmonic = 1; harmonic <= MAX_TERM_COUNT; harmonic++) {
    const frequency = harmonic * baseFrequency;
    let coefficient = exp(-((sigma * frequency) ** 2) / 2);
    // The envelope bounds this coefficient and all later ones, because |sin t / t| ≤ min(1, 1/t).
    let envelope = coefficient;
    for (let index = 0; index < uniformCount; index++) {
      const angle = (uniformHalfWidths[index] ?? 0) * frequency;
      coefficient *= sin(angle) / angle;
      if (angle > 1) envelope /= angle;
    }
    if (envelope < ENVELOPE_THRESHOLD) break;
    coefficients.push(coefficient);
  }
  return coefficients;
}

/**
 * Returns the function x ↦ P(deviation > x), valid for x within the support, whose width must be
 * positive. It integrates the Fourier series of the density over a period of that width.
 */
export function createTailFunction(distribution: GapDistribution): (offset: number) => number {
  const supportHalfWidth = getSupportHalfWidth(distribution);
  const baseFrequency = Math.PI / supportHalfWidth;
  const coefficients = computeFourierCoefficients(distribution, baseFrequency);
  return (offset) => {
    let seriesSum = 0;
    let harmonic = 0;
    for (const coefficient of coefficients) {
      harmonic += 1;
      seriesSum += (coefficient * Math.sin(harmonic * baseFrequency * offset)) / harmonic;
    }
    const probability = (1 - offset / supportHalfWidth) / 2 - seriesSum / Math.PI;
    return Math.min(Math.max(probability, 0), 1);
  };
}
