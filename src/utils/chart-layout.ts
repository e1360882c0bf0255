import type { Span } from '../types/analysis';
import type { GapLimits } from '../types/model';

export interface GapScale {
  /** Maps a value to a fraction of the chart's width. */
  getPosition: (value: number) => number;
  /** The allowed band, as fractions. It runs to the chart's edge on a side with no limit. */
  band: Span;
}

interface LabelBox {
  /** The fraction of the axis that the label is centred on. */
  position: number;
  width: number;
}

/** The fraction of the range that is added on a side with no limit. */
const OPEN_SIDE_PADDING = 0.15;
const MIN_LABEL_SPACING = 6;

/** Returns a scale that covers `limits` and `values`, plus `padding` of their range on each side. */
export function createGapScale(
  { gapMin, gapMax }: GapLimits,
  values: number[],
  padding = 0,
): GapScale {
  const coveredValues = [gapMin, gapMax, ...values].filter((value) => value !== null);
  const min = Math.min(...coveredValues);
  const range = Math.max(...coveredValues) - min;
  const startPadding = gapMin === null ? OPEN_SIDE_PADDING : padding;
  const endPadding = gapMax === null ? OPEN_SIDE_PADDING : padding;
  const getPosition = (value: number): number =>
    range === 0 ? 0.5 : ((value - min) / range + startPadding) / (1 + startPadding + endPadding);
  return {
    getPosition,
    band: {
      min: gapMin === null ? 0 : getPosition(gapMin),
      max: gapMax === null ? 1 : getPosition(gapMax),
    },
  };
}

/** Returns each label's left edge inside the axis, or null if any two would collide. */
export function layOutLabels(labels: LabelBox[], axisWidth: number): number[] | null {
  const boxes = labels.map(({ position, width }) => {
    const left = Math.min(Math.max(position * axisWidth - width / 2, 0), axisWidth - width);
    return { left, right: left + width };
  });
  let freeEdge = 0;
  for (const { left, right } of [...boxes].sort((first, second) => first.left - second.left)) {
    if (left < freeEdge) return null;
    freeEdge = right + MIN_LABEL_SPACING;
  }
  return boxes.map(({ left }) => left);
}

/** Returns a row index for each position, so that two dots in one row are `minDistance` apart. */
export function assignDotRows(positions: number[], minDistance: number): number[] {
  const rows: number[][] = [];
  return positions.map((position) => {
    const freeRowIndex = rows.findIndex((row) =>
      row.every((other) => Math.abs(other - position) >= minDistance),
    );
    const rowIndex = freeRowIndex === -1 ? rows.length : freeRowIndex;
    (rows[rowIndex] ??= []).push(position);
    return rowIndex;
  });
}

export function toPercentage(fraction: number): `${number}%` {
  return `${Math.round(fraction * 10_000) / 100}%`;
}
