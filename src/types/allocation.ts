import type { Method } from './analysis';

export type AllocationRule = 'equal' | 'proportional';

export interface AllocationOptions {
  method: Method;
  rule: AllocationRule;
  /** The open part whose nominal moves to centre the gap. Ignored if that part cannot do so. */
  centeringPartId?: string;
}

export interface Proposal {
  partId: string;
  nominal: number;
  halfTolerance: number;
}

/** Lengths in the stack's unit. For RSS, `lockedUse` and `remaining` are k·σ. */
export interface AllocationBudget {
  total: number;
  lockedUse: number;
  offCenterLoss: number;
  /** Negative if the budget is exceeded. */
  remaining: number;
}

export type BlockedStatus =
  | 'noParts'
  | 'noOpenParts'
  | 'zeroWidthGap'
  | 'meanOutsideGap'
  | 'meanOffCenter'
  | 'lockedPartsUseBudget'
  | 'shareRoundsToZero'
  | 'valueTooLarge';

export type Allocation =
  | { status: 'ready'; budget: AllocationBudget; proposals: Proposal[] }
  | {
      status: BlockedStatus;
      budget: AllocationBudget;
      /** The part whose proposal cannot be used, if one part is the cause. */
      blockingPartId?: string;
    };
