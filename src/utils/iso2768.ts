export const ISO_2768_CLASSES = ['f', 'm', 'c', 'v'] as const;

export type Iso2768Class = (typeof ISO_2768_CLASSES)[number];

type TableRow = { upToMm: number } & Partial<Record<Iso2768Class, number>>;

/** The first row includes this size. Every later row excludes the previous row's `upToMm`. */
export const ISO_2768_MIN_SIZE_MM = 0.5;
export const ISO_2768_MAX_SIZE_MM = 4000;

/** ISO 2768-1:1989, permissible deviations for linear dimensions, ± mm. */
const TABLE: TableRow[] = [
  { upToMm: 3, f: 0.05, m: 0.1, c: 0.2 },
  { upToMm: 6, f: 0.05, m: 0.1, c: 0.3, v: 0.5 },
  { upToMm: 30, f: 0.1, m: 0.2, c: 0.5, v: 1 },
  { upToMm: 120, f: 0.15, m: 0.3, c: 0.8, v: 1.5 },
  { upToMm: 400, f: 0.2, m: 0.5, c: 1.2, v: 2.5 },
  { upToMm: 1000, f: 0.3, m: 0.8, c: 2, v: 4 },
  { upToMm: 2000, f: 0.5, m: 1.2, c: 3, v: 6 },
  { upToMm: ISO_2768_MAX_SIZE_MM, m: 2, c: 4, v: 8 },
];

/** Returns the ± tolerance in mm, or null if the table has no value for that size and class. */
export function getIso2768Tolerance(sizeMm: number, toleranceClass: Iso2768Class): number | null {
  if (sizeMm < ISO_2768_MIN_SIZE_MM) return null;
  return TABLE.find(({ upToMm }) => sizeMm <= upToMm)?.[toleranceClass] ?? null;
}
