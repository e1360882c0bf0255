export type Unit = 'mm' | 'in';
export type Direction = 'add' | 'take';
export type Distribution = 'normal' | 'uniform';
export type ToleranceSide = 'plusTol' | 'minusTol';

export interface Stack {
  id: string;
  name: string;
  unit: Unit;
  decimals: number;
  /** At most one of `gapMin` and `gapMax` is null. */
  gapMin: number | null;
  gapMax: number | null;
  kFactor: number;
  createdAt: string;
  updatedAt: string;
}

export interface Part {
  id: string;
  stackId: string;
  position: number;
  name: string;
  direction: Direction;
  nominal: number;
  plusTol: number;
  minusTol: number;
  distribution: Distribution;
  locked: boolean;
  /** Multiplies the part's effect on the gap. */
  sensitivity: number;
  note: string;
  /** The drawing's basic size if `nominal` was filled from it. The next lookup starts here. */
  basicSize: number | null;
}

export interface BuildMeasure {
  id: string;
  buildId: string;
  partId: string;
  value: number;
}

export interface Build {
  id: string;
  stackId: string;
  label: string;
  /** Local calendar date, `yyyy-MM-dd`. */
  measuredAt: string;
  gap: number;
  /** True if a part that this build had measured was deleted after the build was saved. */
  hasDeletedPart: boolean;
  createdAt: string;
  /** Ordered by `partId`. */
  measures: BuildMeasure[];
}

/** A stack without its builds. `parts` is ordered by `position`. */
export interface StackSummary {
  stack: Stack;
  parts: Part[];
}

/** A stack with all of its data: the unit of editing and of undo. `builds` is ordered by `id`. */
export interface StackRecord extends StackSummary {
  builds: Build[];
}

export type GapLimits = Pick<Stack, 'gapMin' | 'gapMax'>;
export type PartSize = Pick<Part, 'nominal' | 'plusTol' | 'minusTol'>;
export type StackFields = Omit<Stack, 'id' | 'createdAt' | 'updatedAt'>;
export type PartFields = Omit<Part, 'id' | 'stackId' | 'position'>;

export interface BuildFields extends Pick<Build, 'label' | 'measuredAt'> {
  measures: Pick<BuildMeasure, 'partId' | 'value'>[];
}

/** The sources of non-determinism that an edit needs. */
export interface EditContext {
  createId: () => string;
  /** ISO 8601, in UTC. */
  timestamp: string;
}
