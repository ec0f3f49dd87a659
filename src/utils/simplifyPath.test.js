import { simplifyPath, splitGrowingPath } from './simplifyPath';

// Twelve hours at one point every 2 s.
const LONG_PATH_POINT_COUNT = 21_600;

const createWindingPath = (pointCount) =>
  Array.from({ length: pointCount }, (_, index) => ({
    lat: 37 + index * 0.0001 + 0.002 * Math.cos(index / 7),
    lng: -122 + 0.002 * Math.sin(index / 5) + 0.05 * Math.sin(index / 500),
  }));

test('keeps a corner and drops the points along a straight street', () => {
  const [start, middle, corner, end] = [
    { lat: 0, lng: 0 },
    { lat: 0, lng: 0.001 },
    { lat: 0, lng: 0.002 },
    { lat: 0.002, lng: 0.002 },
  ];
  expect(simplifyPath([start, middle, corner, end])).toEqual([start, corner, end]);
});

test('reduces a 12-hour path to at most 2,000 points', () => {
  expect(simplifyPath(createWindingPath(LONG_PATH_POINT_COUNT)).length).toBeLessThanOrEqual(2000);
});

describe('splitGrowingPath', () => {
  const path = createWindingPath(LONG_PATH_POINT_COUNT);

  test('an empty path has empty parts', () => {
    expect(splitGrowingPath([])).toEqual({ head: [], tail: [] });
  });

  test('the parts join, and span the whole path', () => {
    const { head, tail } = splitGrowingPath(path);
    expect([head[0], head.at(-1), tail.at(-1)]).toEqual([path[0], tail[0], path.at(-1)]);
  });

  test('an appended point keeps the identity of the head', () => {
    expect(splitGrowingPath(path).head).toBe(splitGrowingPath(path.slice(0, -1)).head);
  });

  test('the tail has at most 100 points', () => {
    expect(splitGrowingPath(path).tail).toHaveLength(100);
  });
});
