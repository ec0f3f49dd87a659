import { formatDistance } from '../../../src/utils/formatDistance';
import { formatDuration, formatRelativeTime } from '../../../src/utils/formatDuration';
import { decodePolyline } from '../../../src/utils/polyline';
import { getRouteProgress } from '../../../src/utils/routeProgress';
import { getStopName, isUpcoming } from '../../../src/utils/tripSelectors';
import { getFirstName } from './driverText';

const STALE_POSITION_AGE_S = 120;

export const TRIP_FIELD_LABELS = {
  scheduledAt: 'Pickup time',
  pickup: 'Pickup',
  dropoff: 'Drop-off',
  passengerCount: 'Passengers',
  reference: 'Reference',
  notes: 'Notes',
  plannedPolyline: 'Planned route',
};

export const isStale = (vehicle) => vehicle.ageS >= STALE_POSITION_AGE_S;

export const isAssignable = (trip) => trip.status === 'unassigned' || isUpcoming(trip);

export const formatRoute = ({ pickup, dropoff }) =>
  `${getStopName(pickup)} → ${getStopName(dropoff)}`;

export const formatAge = (ageS) => (ageS < 1 ? 'now' : `${formatDuration(ageS)} ago`);

export function getVehicleLabel(vehicle) {
  const name = getFirstName(vehicle.driverName);
  const age = formatAge(vehicle.ageS);
  return isStale(vehicle) ? `${name} · ${age}` : `${name} · ${vehicle.plate} · ${age}`;
}

const plannedRoutesByTrip = new WeakMap();

/** Cached, because the board needs the routes of up to 100 trips on every poll. */
export function getPlannedRoute(trip) {
  if (!plannedRoutesByTrip.has(trip))
    plannedRoutesByTrip.set(trip, decodePolyline(trip.plannedPolyline));
  return plannedRoutesByTrip.get(trip);
}

function describeDrive(trip, vehicle, now) {
  if (!vehicle) {
    const isOverdue = now - Date.parse(trip.startedAt) >= STALE_POSITION_AGE_S * 1000;
    return { text: 'No position yet', isProblem: isOverdue };
  }
  if (isStale(vehicle)) {
    return { text: `No signal for ${formatDuration(vehicle.ageS)}`, isProblem: true };
  }
  const progress = getRouteProgress(getPlannedRoute(trip), vehicle);
  return { text: progress ? `${formatDistance(progress.remainingM)} to go` : 'On the road' };
}

const LATE_CAUSES = { unassigned: 'No driver', assigned: 'Not accepted', accepted: 'Not started' };

/** Where `trip` stands at `now`, as `{ text, isProblem }`. `vehicle` is its latest location. */
export function describeProgress(trip, vehicle, now) {
  if (trip.status === 'in_progress') return describeDrive(trip, vehicle, now);
  if (trip.status === 'cancelled') return { text: trip.cancelReason ?? '' };
  if (trip.status === 'completed') {
    return { text: `${formatDistance(trip.distanceM)} · ${formatDuration(trip.durationS)}` };
  }
  const lateMin = Math.floor((now - Date.parse(trip.scheduledAt)) / 60_000);
  if (lateMin < 1) return { text: formatRelativeTime(trip.scheduledAt, now) ?? '' };
  const lateness = lateMin < 24 * 60 ? `${formatDuration(lateMin * 60)} late` : 'overdue';
  return { text: `${LATE_CAUSES[trip.status]}, ${lateness}`, isProblem: true };
}

/** Whether the driver's app has the latest change by dispatch; null when that does not apply. */
export function describeDelivery(trip, timeFormat) {
  if (!trip.driver || trip.status === 'completed') return null;
  const status = trip.isDelivered ? 'Delivered' : 'Not delivered';
  return trip.reminderSentAt
    ? `${status}, SMS ${timeFormat.formatShortDateTime(trip.reminderSentAt)}`
    : status;
}
