import { getHaversineDistanceM } from '../../src/tracking/distance';
import { decodePolyline } from '../../src/utils/polyline';

export const DRIVING_SPEED_MPS = 13;
export const FIX_INTERVAL_MS = 1000;
const STEP_DISTANCE_M = (DRIVING_SPEED_MPS * FIX_INTERVAL_MS) / 1000;

export function createParkedFix({ lat, lng, heading = 0 }) {
  return { lat, lng, heading, accuracyM: 5, speedMps: 0 };
}

function getHeading(from, to) {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

function createSegmentFixes(from, to) {
  const stepCount = Math.ceil(getHaversineDistanceM(from, to) / STEP_DISTANCE_M);
  return Array.from({ length: stepCount }, (_, stepIndex) => ({
    lat: from.lat + ((to.lat - from.lat) * (stepIndex + 1)) / stepCount,
    lng: from.lng + ((to.lng - from.lng) * (stepIndex + 1)) / stepCount,
    heading: getHeading(from, to),
    accuracyM: 5,
    speedMps: DRIVING_SPEED_MPS,
  }));
}

/** Returns the fixes, FIX_INTERVAL_MS apart and without timestamps, of a drive along the trip's route. */
export function createRouteFixes(trip) {
  const route = trip.plannedPolyline
    ? decodePolyline(trip.plannedPolyline)
    : [trip.pickup, trip.dropoff];
  const segmentFixes = route.slice(1).flatMap((to, index) => createSegmentFixes(route[index], to));
  // The tracker drops the first fix of a trip, so the pickup appears twice.
  return [createParkedFix(route[0]), createParkedFix(route[0]), ...segmentFixes];
}
