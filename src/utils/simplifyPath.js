import simplify from 'simplify-js';

// About 3 m, which is less than the width of the drawn line at street level.
const TOLERANCE_DEGREES = 0.00003;
const MAX_POINT_COUNT = 2000;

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
