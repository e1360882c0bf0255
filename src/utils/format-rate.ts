import { formatEntered, formatFixed, formatGrouped } from './format-number';
import { computeNormalCoverage, PARTS_PER_MILLION } from './reject-rate';

/** The absolute accuracy of `computeRejectRate`. */
const MIN_DISPLAYED_PPM = 0.01;
const MIN_PERCENTAGE_PPM = 10_000;

/** Splits a rate into its figure and unit, for a layout that styles them differently. */
export function getRateText(ppm: number): { figure: string; unit: 'ppm' | '%' } {
  if (ppm < MIN_DISPLAYED_PPM) return { figure: `< ${MIN_DISPLAYED_PPM}`, unit: 'ppm' };
  if (ppm < 0.995) return { figure: formatFixed(ppm, 2), unit: 'ppm' };
  if (ppm < 9.95) return { figure: formatFixed(ppm, 1), unit: 'ppm' };
  if (Math.round(ppm) < MIN_PERCENTAGE_PPM) return { figure: formatGrouped(ppm), unit: 'ppm' };

  const percentage = (ppm / PARTS_PER_MILLION) * 100;
  if (percentage === 100) return { figure: '100', unit: '%' };
  if (percentage > 99.9) return { figure: '> 99.9', unit: '%' };
  return { figure: formatFixed(percentage, percentage < 9.995 ? 2 : 1), unit: '%' };
}

export function formatRate(ppm: number): string {
  const { figure, unit } = getRateText(ppm);
  return unit === '%' ? `${figure}%` : `${figure} ppm`;
}

/** Returns "about 1 in 55,000", with two significant digits. */
export function formatOdds(ppm: number): string {
  if (ppm < MIN_DISPLAYED_PPM) return 'fewer than 1 in 100 million';
  const assemblyCount = Number((PARTS_PER_MILLION / ppm).toPrecision(2));
  if (assemblyCount === 1) return ppm === PARTS_PER_MILLION ? 'every assembly' : 'nearly all';
  if (assemblyCount < 2) return `about ${Math.round((ppm / PARTS_PER_MILLION) * 100)} in 100`;
  if (assemblyCount < 10) return `about 1 in ${formatEntered(assemblyCount)}`;
  if (assemblyCount < 1e6) return `about 1 in ${formatGrouped(assemblyCount)}`;
  return `about 1 in ${formatEntered(assemblyCount / 1e6)} million`;
}

/** Returns "k = 1 covers about 68% of assemblies", with enough decimals to stay below 100%. */
export function formatCoverage(kFactor: number): string {
  const percentage = computeNormalCoverage(kFactor) * 100;
  const prefix = `k = ${formatEntered(kFactor)} covers`;
  if (percentage > 99.9999) return `${prefix} more than 99.9999% of assemblies`;
  const decimals = Math.max(0, Math.ceil(-Math.log10(100 - percentage)));
  return `${prefix} about ${formatFixed(percentage, decimals)}% of assemblies`;
}
