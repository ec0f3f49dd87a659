import { isSameDay } from 'date-fns';

export const isUpcoming = (trip) => trip.status === 'assigned' || trip.status === 'accepted';

export const hasEnded = (trip) => trip.status === 'completed' || trip.status === 'cancelled';

export const getEndTime = (trip) => Date.parse(trip.completedAt ?? trip.cancelledAt);

export const getStopName = (stop) => stop.label || stop.address;

/** Assigned and accepted trips, earliest pickup first. */
export function getUpcomingTrips(trips) {
  return trips
    .filter(isUpcoming)
    .sort((first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt));
}

/** The Dashboard's figures. `distanceM` covers ended trips, cancelled ones included. */
export function getTodayCounts(trips, now) {
  const endedTrips = trips.filter((trip) => hasEnded(trip) && isSameDay(getEndTime(trip), now));
  return {
    assignedCount: trips.filter((trip) => isUpcoming(trip) && isSameDay(trip.scheduledAt, now))
      .length,
    inProgressCount: trips.filter((trip) => trip.status === 'in_progress').length,
    completedCount: endedTrips.filter((trip) => trip.status === 'completed').length,
    distanceM: endedTrips.reduce((sumM, trip) => sumM + trip.distanceM, 0),
  };
}

/** A 'sending' trip is left out, so that the tag does not flash on a good connection. */
export const isSyncDelayed = (trip) => trip.syncState === 'waiting' || trip.syncState === 'stalled';

export function getPassengerStat({ passengerCount }) {
  return { label: passengerCount === 1 ? 'Passenger' : 'Passengers', value: passengerCount };
}
