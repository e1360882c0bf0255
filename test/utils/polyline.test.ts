import { clipPolyline } from '../../src/utils/polyline';

function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

const triangle = createPoints([0, 0], [2, 8], [4, 0]);

describe('clipPolyline', () => {
  it('interpolates both ends and keeps the points between them', () => {
    expect(clipPolyline(triangle, 1, 3.5)).toEqual(createPoints([1, 4], [2, 8], [3.5, 2]));
  });

  it('repeats no point when the range ends on points', () => {
    expect(clipPolyline(triangle, 0, 4)).toEqual(triangle);
  });

  it('returns two points for a range inside one segment', () => {
    expect(clipPolyline(triangle, 0.5, 1.5)).toEqual(createPoints([0.5, 2], [1.5, 6]));
  });

  it('keeps a vertical edge', () => {
    const step = createPoints([0, 0], [1, 0], [1, 5], [2, 5]);

    expect(clipPolyline(step, 0, 2)).toEqual(step);
  });
});
