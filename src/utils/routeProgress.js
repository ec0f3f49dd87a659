import { getHaversineDistanceM } from '../tracking/distance';

const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_HEADING_SPEED_MPS = 1;

// Both penalties are of the order of the GPS error, so they only choose between parts of the
// route that are about equally near.
const OPPOSITE_HEADING_PENALTY_M = 40;
const MAX_ODOMETER_PENALTY_M = 25;
const ODOMETER_HALF_PENALTY_M = 1000;

const cumulativeDistancesByRoute = new WeakMap();

function getCumulativeDistancesM(route) {
  if (!cumulativeDistancesByRoute.has(route)) {
    const distancesM = [0];
    for (let index = 1; index < route.length; index += 1) {
      distancesM.push(
        distancesM[index - 1] + getHaversineDistanceM(route[index - 1], route[index]),
      );
    }
    cumulativeDistancesByRoute.set(route, distancesM);
  }
  return cumulativeDistancesByRoute.get(route);
}

export function getRouteLengthM(route) {
  return getCumulativeDistancesM(route).at(-1);
}

/** Projects `position` onto a segment, in a local plane with x east and y north, in metres. */
function projectOntoSegment(start, end, position) {
  const metresPerDegreeLng = METRES_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  const segmentX = (end.lng - start.lng) * metresPerDegreeLng;
  const segmentY = (end.lat - start.lat) * METRES_PER_DEGREE;
  const positionX = (position.lng - start.lng) * metresPerDegreeLng;
  const positionY = (position.lat - start.lat) * METRES_PER_DEGREE;

  const lengthSquared = segmentX ** 2 + segmentY ** 2;
  const dotProduct = positionX * segmentX + positionY * segmentY;
  const ratio = lengthSquared === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / lengthSquared));
  return {
    ratio,
    offsetM: Math.hypot(positionX - ratio * segmentX, positionY - ratio * segmentY),
    bearing: Math.atan2(segmentX, segmentY) / RADIANS_PER_DEGREE,
  };
}

function getHeadingPenaltyM({ heading, speedMps }, bearing) {
  const isHeadingReliable = heading != null && (speedMps ?? Infinity) >= MIN_HEADING_SPEED_MPS;
  const isOpposite = isHeadingReliable && Math.cos((heading - bearing) * RADIANS_PER_DEGREE) < -0.5;
  return isOpposite ? OPPOSITE_HEADING_PENALTY_M : 0;
}

function getOdometerPenaltyM(alongM, drivenM) {
  const differenceM = Math.abs(alongM - drivenM);
  return (MAX_ODOMETER_PENALTY_M * differenceM) / (differenceM + ODOMETER_HALF_PENALTY_M);
}

function matchPosition(route, position, drivenM) {
  const distancesM = getCumulativeDistancesM(route);
  let bestMatch = { cost: Infinity };
  for (let index = 0; index < route.length - 1; index += 1) {
    const { ratio, offsetM, bearing } = projectOntoSegment(
      route[index],
      route[index + 1],
      position,
    );
    const alongM = distancesM[index] + ratio * (distancesM[index + 1] - distancesM[index]);
    const cost =
      offsetM + getHeadingPenaltyM(position, bearing) + getOdometerPenaltyM(alongM, drivenM);
    if (cost < bestMatch.cost) bestMatch = { cost, offsetM, alongM };
  }
  return bestMatch;
}

/**
 * Returns `{ remainingM, fraction }`, or null when `route` has no length. Off the route,
 * `remainingM` includes the way back to it. Where the route passes a location twice,
 * `position.heading` and `drivenM` select the pass.
 */
export function getRouteProgress(route, position, drivenM = 0) {
  const lengthM = getRouteLengthM(route);
  if (lengthM === 0) return null;
  if (!position) return { remainingM: lengthM, fraction: 0 };

  const { offsetM, alongM } = matchPosition(route, position, drivenM);
  const remainingM = lengthM - alongM + offsetM;
  return { remainingM, fraction: Math.max(0, 1 - remainingM / lengthM) };
}
