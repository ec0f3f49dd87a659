import { getRouteLengthM } from '../utils/routeProgress';
import { EMPTY_MEASUREMENT, extendMeasurement, getHaversineDistanceM } from './distance';

const RECENT_POSITION_COUNT = 300;
const MAX_OLDER_POSITION_COUNT = 700;
// Polylines round coordinates to about a metre.
const SAME_POSITION_RADIUS_M = 2;

/** Accumulates a trip's positions and distance, without its jumps and its repeats while parked. */
export function createDrivenPath() {
  let measurement = EMPTY_MEASUREMENT;
  let positions = [];
  let earlierPositions = [];
  let earlierDistanceM = 0;

  function addPoint(point) {
    const previous = measurement;
    measurement = extendMeasurement(previous, point);
    if (measurement === previous) return;
    if (measurement.pointCount === 1) positions = [];
    if (positions.length === 0 || measurement.distanceM > previous.distanceM) {
      positions.push({ lat: point.lat, lng: point.lng });
    }
  }

  /** Prepends the part of the server's path that another phone recorded. */
  function setServerPath(serverPositions) {
    const [firstPosition] = positions;
    const ownStartIndex = serverPositions.findIndex(
      (position) =>
        firstPosition && getHaversineDistanceM(position, firstPosition) < SAME_POSITION_RADIUS_M,
    );
    earlierPositions =
      ownStartIndex === -1 ? serverPositions : serverPositions.slice(0, ownStartIndex);
    earlierDistanceM = getRouteLengthM(earlierPositions);
  }

  function getDistanceM() {
    const hasGap = earlierPositions.length > 0 && positions.length > 0;
    const gapM = hasGap ? getHaversineDistanceM(earlierPositions.at(-1), positions[0]) : 0;
    return earlierDistanceM + gapM + measurement.distanceM;
  }

  /** Returns the recent positions and a sample of the older ones, so that a redraw is bounded. */
  function getDisplayPositions() {
    const recentStartIndex = Math.max(0, positions.length - RECENT_POSITION_COUNT);
    return samplePositions(earlierPositions, earlierPositions.length).concat(
      samplePositions(positions, recentStartIndex),
      positions.slice(recentStartIndex),
    );
  }

  return {
    addPoint,
    setServerPath,
    getDistanceM,
    getDisplayPositions,
    getOwnPositions: () => positions,
  };
}

function samplePositions(positions, endIndex) {
  const stride = Math.ceil(endIndex / MAX_OLDER_POSITION_COUNT);
  const sample = [];
  for (let index = 0; index < endIndex; index += stride) sample.push(positions[index]);
  return sample;
}

/** Returns every position of the path through `points`, which are in time order. */
export function getDrivenPath(points) {
  const path = createDrivenPath();
  points.forEach(path.addPoint);
  return path.getOwnPositions();
}
