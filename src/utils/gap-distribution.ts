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

export function getStandardDeviation({ sigma, uniformHalfWidths }: GapDistribution): number {
  let squareSum = 0;
  for (const halfWidth of uniformHalfWidths) squareSum += halfWidth * halfWidth;
  return Math.sqrt(sigma * sigma + squareSum / 3);
}

/** Samples the characteristic function exp(−σ²ω²/2) · Π sin(hω)/(hω) at multiples of a frequency. */
function computeFourierCoefficients(
  { sigma, uniformHalfWidths }: GapDistribution,
  baseFrequency: number,
): number[] {
  const { exp, sin } = Math;
  const quarterPeriod = Math.PI / 2;
  const uniformCount = uniformHalfWidths.length;
  const coefficients: number[] = [];
  for (let harmonic = 1; harmonic <= MAX_TERM_COUNT; harmonic++) {
    const frequency = harmonic * baseFrequency;
    // The envelope bounds this coefficient and all later ones: sin t / t decreases up to π/2, and
    // its magnitude is at most 1/t after that.
    let envelope = exp((-sigma * sigma * frequency * frequency) / 2);
    let oscillation = 1;
    for (let index = 0; index < uniformCount; index++) {
      const angle = (uniformHalfWidths[index] ?? 0) * frequency;
      if (angle < quarterPeriod) {
        envelope *= sin(angle) / angle;
      } else {
        envelope /= angle;
        oscillation *= sin(angle);
      }
    }
    if (envelope < ENVELOPE_THRESHOLD) break;
    coefficients.push(envelope * oscillation);
  }
  return coefficients;
}

/**
 * Returns the function x ↦ P(deviation > x). It integrates the Fourier series of the density over
 * a period that covers the support, whose width must be positive.
 */
export function createTailFunction(distribution: GapDistribution): (offset: number) => number {
  // A shorter period needs fewer terms. The sum is sub-Gaussian, so its tail beyond 7 of its own
  // standard deviations is below exp(−7²/2) = 2.3 × 10⁻¹¹.
  const halfPeriod = Math.min(
    getSupportHalfWidth(distribution),
    NORMAL_SUPPORT_SIGMAS * getStandardDeviation(distribution),
  );
  const baseFrequency = Math.PI / halfPeriod;
  const coefficients = computeFourierCoefficients(distribution, baseFrequency);
  const termCount = coefficients.length;
  return (offset) => {
    if (Math.abs(offset) >= halfPeriod) return offset > 0 ? 0 : 1;
    // sin((n + 1)θ) = 2 cos θ · sin(nθ) − sin((n − 1)θ) avoids one Math.sin call per term.
    const doubleCosine = 2 * Math.cos(baseFrequency * offset);
    let sine = Math.sin(baseFrequency * offset);
    let previousSine = 0;
    let seriesSum = 0;
    for (let harmonic = 1; harmonic <= termCount; harmonic++) {
      seriesSum += ((coefficients[harmonic - 1] ?? 0) * sine) / harmonic;
      const nextSine = doubleCosine * sine - previousSine;
      previousSine = sine;
      sine = nextSine;
    }
    const probability = (1 - offset / halfPeriod) / 2 - seriesSum / Math.PI;
    return Math.min(Math.max(probability, 0), 1);
  };
}
