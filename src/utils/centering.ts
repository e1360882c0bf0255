import type { Part, Stack } from '../types/model';
import { type Exact, roundToEntered, toExact, toNumber } from './exact';
import { getScaledGain, SENSITIVITY_SCALE, sumLoop } from './loop-sums';
import { getMidpoint, isWithinInputLimit } from './part-size';
import { getGapCenter } from './verdict';

export interface NominalMove {
  part: Part;
  nominal: number;
}

/** Returns the change in the size of `part` that changes the gap by `gapChange`. */
export function getSizeChange(part: Part, gapChange: Exact): Exact {
  return (gapChange * BigInt(SENSITIVITY_SCALE)) / getScaledGain(part);
}

/** A move must change the nominal, keep its sign and stay within the input limit. */
export function isValidMove(part: Part, nominal: number): boolean {
  return (
    nominal !== part.nominal &&
    Math.sign(nominal) === Math.sign(part.nominal) &&
    isWithinInputLimit(nominal)
  );
}

/** Returns a copy of `moves` with the smallest change relative to its nominal first. */
export function rankMoves(moves: NominalMove[]): NominalMove[] {
  const getRelativeChange = ({ part, nominal }: NominalMove): number =>
    Math.abs(nominal / part.nominal - 1);
  return [...moves].sort((first, second) => getRelativeChange(first) - getRelativeChange(second));
}

/** Returns, for each open part that can do so, the nominal that centres the mean gap. */
export function listCenteringMoves(stack: Stack, parts: Part[]): NominalMove[] {
  const center = getGapCenter(stack);
  if (center === null) return [];
  const gapChange = center - sumLoop(parts).meanGap;
  return parts
    .filter((part) => !part.locked)
    .map((part) => {
      const nominal = toExact(part.nominal) + getSizeChange(part, gapChange);
      return { part, nominal: toNumber(roundToEntered(nominal)) };
    })
    .filter(({ part, nominal }) => isValidMove(part, nominal));
}

/** Gives each open part its midpoint as its nominal and no tolerance, ready for allocation. */
export function collapseOpenParts(parts: Part[]): Part[] {
  return parts.map((part) =>
    part.locked
      ? part
      : { ...part, nominal: toNumber(roundToEntered(getMidpoint(part))), plusTol: 0, minusTol: 0 },
  );
}

/** Returns the centring moves that an allocation can make. `part` is the part as it is now. */
export function listAllocationCenteringMoves(stack: Stack, parts: Part[]): NominalMove[] {
  const moves = listCenteringMoves(stack, collapseOpenParts(parts));
  const movesByPartId = new Map(moves.map((move) => [move.part.id, move]));
  return parts.flatMap((part) => {
    const move = movesByPartId.get(part.id);
    const keepsSign = move && Math.sign(move.nominal) === Math.sign(part.nominal);
    return keepsSign ? [{ part, nominal: move.nominal }] : [];
  });
}
