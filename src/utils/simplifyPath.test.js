import { simplifyPath } from './simplifyPath';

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
