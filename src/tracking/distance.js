const EARTH_RADIUS_M = 6371008.8;
const MAX_SPEED_MPS = 55;
const MIN_TRUSTED_POINT_COUNT = 3;

export const EMPTY_MEASUREMENT = { distanceM: 0, pointCount: 0, lastPoint: null };

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance in metres between two `{ lat, lng }` positions. */
export function getHaversineDistanceM(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Extends `measurement` with `point`, which is later than every point before it. Returns the same
 * object when `point` is a jump. A jump near the start restarts the measurement instead, because
 * the first fix may be the wrong one.
 */
export function extendMeasurement(measurement, point) {
  const { distanceM, pointCount, lastPoint } = measurement;
  if (lastPoint) {
    const segmentM = getHaversineDistanceM(lastPoint, point);
    const elapsedS = (point.timestamp - lastPoint.timestamp) / 1000;
    if (segmentM <= MAX_SPEED_MPS * elapsedS) {
      return { distanceM: distanceM + segmentM, pointCount: pointCount + 1, lastPoint: point };
    }
    if (pointCount >= MIN_TRUSTED_POINT_COUNT) return measurement;
  }
  return { distanceM: 0, pointCount: 1, lastPoint: point };
}

/** Returns `points` in time order, with only the first point of each timestamp. */
export function sortUniquePoints(points) {
  return [...points]
    .sort((first, second) => first.timestamp - second.timestamp)
    .filter((point, index, sorted) => point.timestamp !== sorted[index - 1]?.timestamp);
}

/** Returns the driven distance in metres of `{ lat, lng, timestamp }` points in any order. */
export function getPathDistanceM(points) {
  return sortUniquePoints(points).reduce(extendMeasurement, EMPTY_MEASUREMENT).distanceM;
}
