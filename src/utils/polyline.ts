export interface Point {
  x: number;
  y: number;
}

function interpolatePoint(points: Point[], x: number): Point {
  const nextIndex = points.findIndex((point) => point.x >= x);
  const next = points[nextIndex] ?? { x, y: 0 };
  const previous = points[nextIndex - 1];
  if (!previous) return { x, y: next.y };
  return { x, y: previous.y + ((next.y - previous.y) * (x - previous.x)) / (next.x - previous.x) };
}

/** Returns the part of a line from `start` to `end`. `points` is ordered by x and covers both. */
export function clipPolyline(points: Point[], start: number, end: number): Point[] {
  const innerPoints = points.filter(({ x }) => x > start && x < end);
  return [interpolatePoint(points, start), ...innerPoints, interpolatePoint(points, end)];
}
