import { ISO_286_TABLE } from './iso286-table';

export type FitFeature = 'hole' | 'shaft';

export interface Iso286Deviations {
  upperMm: number;
  lowerMm: number;
}

export const ISO_286_MAX_SIZE_MM = 500;

const MICRONS_PER_MM = 1000;
const TABLES_BY_CLASS = new Map(Object.entries(ISO_286_TABLE));

export function listIso286Classes(feature: FitFeature): string[] {
  return [...TABLES_BY_CLASS.keys()].filter(
    (toleranceClass) => /^[A-Z]/.test(toleranceClass) === (feature === 'hole'),
  );
}

/** `toleranceClass` is case-sensitive. Returns null for a class or size outside the table. */
export function getIso286Deviations(
  basicSizeMm: number,
  toleranceClass: string,
): Iso286Deviations | null {
  const table = TABLES_BY_CLASS.get(toleranceClass);
  if (!table || basicSizeMm <= 0) return null;
  const rangeIndex = table.upToMm.findIndex((upToMm) => basicSizeMm <= upToMm);
  const upperMicrons = table.upperMicrons[rangeIndex];
  const lowerMicrons = table.lowerMicrons[rangeIndex];
  if (upperMicrons === undefined || lowerMicrons === undefined) return null;
  return { upperMm: upperMicrons / MICRONS_PER_MM, lowerMm: lowerMicrons / MICRONS_PER_MM };
}
