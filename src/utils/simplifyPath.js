import simplify from 'simplify-js';

// About 3 m, which is less than the width of the drawn line at street level.
const TOLERANCE_DEGREES = 0.00003;
const MAX_POINT_COUNT = 2000;
const TAIL_POINT_COUNT = 100;

/** Drops the points that do not change the shape of `path`, leaving at most 2,000. */
export function simplifyPath(path) {
  let points = path.map(({ lat, lng }) => ({ x: lng, y: lat }));
  let tolerance = TOLERANCE_DEGREES;
  do {
    points = simplify(points, tolerance);
    tolerance *= 2;
  } while (points.length > MAX_POINT_COUNT);
  return points.map(({ x, y }) => ({ lat: y, lng: x }));
}

const headsByLastPoint = new WeakMap();

/**
 * Splits a growing `path` into a simplified `head`, which keeps its identity for 100 appended
 * points, and a short `tail`. A new fix then costs the same however long the trip is.
 */
export function splitGrowingPath(path) {
  if (path.length === 0) return { head: path, tail: path };
  const splitIndex = Math.floor((path.length - 1) / TAIL_POINT_COUNT) * TAIL_POINT_COUNT;
  const splitPoint = path[splitIndex];
  if (!headsByLastPoint.has(splitPoint)) {
    headsByLastPoint.set(splitPoint, simplifyPath(path.slice(0, splitIndex + 1)));
  }
  return { head: headsByLastPoint.get(splitPoint), tail: path.slice(splitIndex) };
}
