import type { Part } from '../types/model';
import { type Exact, toExact, toNumber } from './exact';
import { getGapEffect } from './loop-sums';

export interface LoopArrow {
  tail: number;
  head: number;
}

/** Positions are fractions of the diagram's width. */
interface LoopLayout {
  /** One arrow per part, head to tail. */
  partArrows: (LoopArrow & { part: Part })[];
  /** From the first part's tail to the last part's head. */
  gapArrow: LoopArrow;
}

/** The length given to a short arrow, as a fraction of the width before it is normalized. */
const MIN_ARROW_LENGTH = 0.09;

/**
 * Maps each arrow end to a fraction of the width. Short arrows are stretched, but the ends keep
 * their order along the axis, so every arrow points the right way and the loop still closes.
 */
function createStretchedScale(arrows: LoopArrow[]): (coordinate: number) => number {
  const coordinates = [...new Set(arrows.flatMap(({ tail, head }) => [tail, head]))];
  const [first = 0, ...later] = coordinates.sort((left, right) => left - right);
  const range = (later.at(-1) ?? first) - first;

  const offsets = new Map([[first, 0]]);
  let previous = first;
  let offset = 0;
  for (const coordinate of later) {
    offset += (coordinate - previous) / range;
    for (const { tail, head } of arrows) {
      const startOffset = offsets.get(Math.min(tail, head));
      if (Math.max(tail, head) === coordinate && startOffset !== undefined) {
        offset = Math.max(offset, startOffset + MIN_ARROW_LENGTH);
      }
    }
    offsets.set(coordinate, offset);
    previous = coordinate;
  }
  return (coordinate) => (offset === 0 ? 0 : (offsets.get(coordinate) ?? 0) / offset);
}

/** Lays the parts' nominal effects on the gap out along one axis. */
export function layOutLoop(parts: Part[]): LoopLayout {
  let coordinate: Exact = 0n;
  const partArrows = parts.map((part) => {
    const tail = toNumber(coordinate);
    coordinate += getGapEffect(part, toExact(part.nominal));
    return { part, tail, head: toNumber(coordinate) };
  });
  const gapArrow = { tail: 0, head: toNumber(coordinate) };
  const getPosition = createStretchedScale([...partArrows, gapArrow]);
  const scaleArrow = ({ tail, head }: LoopArrow): LoopArrow => ({
    tail: getPosition(tail),
    head: getPosition(head),
  });
  return {
    partArrows: partArrows.map((arrow) => ({ part: arrow.part, ...scaleArrow(arrow) })),
    gapArrow: scaleArrow(gapArrow),
  };
}
