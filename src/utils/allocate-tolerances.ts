import type {
  Allocation,
  AllocationBudget,
  AllocationOptions,
  BlockedStatus,
  Proposal,
} from '../types/allocation';
import type { Method } from '../types/analysis';
import type { Part, Stack } from '../types/model';
import { getMethodHalf } from './analyze-stack';
import { collapseOpenParts, listAllocationCenteringMoves } from './centering';
import {
  computeFloorRoot,
  type Exact,
  getDecimalStep,
  getMagnitude,
  toExact,
  toNumber,
} from './exact';
import { getWeightedRssSquare, RSS_SQUARE_DIVISOR, sumLoop } from './loop-sums';
import { getPartLimits, isWithinInputLimit } from './part-size';
import { getDistanceToNearerLimit, getGapCenter } from './verdict';

/*
 * A "cost" is the quantity that adds over parts: the half tolerance for worst case, and the
 * weighted square of k·σ for RSS. In costs, both methods share one integer algorithm.
 */
interface CostModel {
  getPartsCost: (parts: Part[]) => bigint;
  /** Returns the cost that fits in `halfWidth`, with its sign. */
  getCapacity: (halfWidth: Exact) => bigint;
  /** The inverse of `getCapacity`. */
  getHalfWidth: (cost: bigint) => Exact;
  /** Returns the count of steps whose cost is at most `costRatio` times that of one step. */
  getStepCount: (costRatio: bigint) => bigint;
}

function createCostModel(stack: Stack, method: Method): CostModel {
  if (method === 'worstCase') {
    return {
      getPartsCost: (parts) => sumLoop(parts).wcHalf,
      getCapacity: (halfWidth) => halfWidth,
      getHalfWidth: (cost) => cost,
      getStepCount: (costRatio) => costRatio,
    };
  }
  return {
    getPartsCost: (parts) => getWeightedRssSquare(sumLoop(parts), stack.kFactor),
    getCapacity: (halfWidth) => halfWidth * getMagnitude(halfWidth) * RSS_SQUARE_DIVISOR,
    getHalfWidth: (cost) =>
      (cost < 0n ? -1n : 1n) * computeFloorRoot(getMagnitude(cost) / RSS_SQUARE_DIVISOR),
    getStepCount: computeFloorRoot,
  };
}

/** Returns `parts` with the nominals that Apply writes, and no tolerance on the open parts. */
function positionParts(stack: Stack, parts: Part[], centeringPartId: string | undefined): Part[] {
  const collapsedParts = collapseOpenParts(parts);
  if (centeringPartId === undefined) return collapsedParts;
  const move = listAllocationCenteringMoves(stack, parts).find(
    ({ part }) => part.id === centeringPartId,
  );
  return collapsedParts.map((part) =>
    part.id === move?.part.id ? { ...part, nominal: move.nominal } : part,
  );
}

/**
 * Shares the remaining budget among the open parts, rounded down to the display decimals. The
 * budget is the distance from the mean gap to the nearer limit, so a 'ready' result always passes.
 */
export function allocateTolerances(
  stack: Stack,
  parts: Part[],
  { method, rule, centeringPartId }: AllocationOptions,
): Allocation {
  const model = createCostModel(stack, method);
  const positionedParts = positionParts(stack, parts, centeringPartId);
  const lockedSums = sumLoop(positionedParts);
  const limitDistance = getDistanceToNearerLimit(stack, lockedSums.meanGap);
  const center = getGapCenter(stack);
  const totalBudget = center === null ? limitDistance : toExact(stack.gapMax ?? 0) - center;
  const lockedCost = model.getPartsCost(positionedParts);
  const remainingCost = model.getCapacity(limitDistance) - lockedCost;
  const budget: AllocationBudget = {
    total: toNumber(totalBudget),
    lockedUse: toNumber(getMethodHalf(stack, lockedSums, method)),
    offCenterLoss: toNumber(totalBudget - limitDistance),
    remaining: toNumber(model.getHalfWidth(remainingCost)),
  };
  const createBlockedResult = (status: BlockedStatus, blockingPartId?: string): Allocation => ({
    status,
    budget,
    blockingPartId,
  });

  const openParts = parts.filter((part) => !part.locked);
  if (parts.length === 0) return createBlockedResult('noParts');
  if (openParts.length === 0) return createBlockedResult('noOpenParts');
  if (stack.gapMin === stack.gapMax) return createBlockedResult('zeroWidthGap');
  if (totalBudget > 0n && lockedCost >= model.getCapacity(totalBudget)) {
    return createBlockedResult('lockedPartsUseBudget');
  }
  if (limitDistance <= 0n) return createBlockedResult('meanOutsideGap');
  if (remainingCost <= 0n) return createBlockedResult('meanOffCenter');

  const openCost = model.getPartsCost(openParts);
  const isProportional = rule === 'proportional' && openCost > 0n;
  const totalWeight = isProportional ? openCost : BigInt(openParts.length);
  const displayStep = getDecimalStep(stack.decimals);
  const displayStepLength = toNumber(displayStep);

  const proposals: Proposal[] = [];
  for (const [index, part] of parts.entries()) {
    if (part.locked) continue;
    const weight = isProportional ? model.getPartsCost([part]) : 1n;
    const stepCost = model.getPartsCost([
      { ...part, plusTol: displayStepLength, minusTol: displayStepLength },
    ]);
    const stepCount = model.getStepCount((remainingCost * weight) / (totalWeight * stepCost));
    if (stepCount === 0n && weight > 0n) return createBlockedResult('shareRoundsToZero', part.id);

    const { nominal } = positionedParts[index] ?? part;
    const halfTolerance = toNumber(stepCount * displayStep);
    if (!isWithinInputLimit(nominal, halfTolerance))
      return createBlockedResult('valueTooLarge', part.id);
    proposals.push({ partId: part.id, nominal, halfTolerance });
  }
  return { status: 'ready', budget, proposals };
}

/** Sets the nominal. A nominal outside the part's old limits no longer has its basic size. */
export function moveNominal(part: Part, nominal: number): Part {
  if (part.basicSize === null) return { ...part, nominal };
  const { min, max } = getPartLimits(part);
  return { ...part, nominal, basicSize: nominal >= min && nominal <= max ? part.basicSize : null };
}

export function applyProposals(parts: Part[], proposals: Proposal[]): Part[] {
  const proposalsByPartId = new Map(proposals.map((proposal) => [proposal.partId, proposal]));
  return parts.map((part) => {
    const proposal = proposalsByPartId.get(part.id);
    if (!proposal) return part;
    const { nominal, halfTolerance } = proposal;
    return { ...moveNominal(part, nominal), plusTol: halfTolerance, minusTol: halfTolerance };
  });
}
