import { format, isSameDay } from 'date-fns';

import { formatClockTime } from '../utils/formatTime';
import { getStopName } from '../utils/tripSelectors';

const MAX_ALERTS_PER_KIND = 3;
const GROUP_TITLES = {
  assigned: 'new trips assigned',
  changed: 'trips changed',
  cancelled: 'trips cancelled',
  removed: 'trips removed from your list',
};

export const APPROVED_ALERT = {
  kind: 'approved',
  title: 'Account approved',
  body: 'Dispatch can now assign you trips.',
  tripId: null,
};

export const SIGNED_OUT_DURING_TRIP_ALERT = {
  kind: 'signedOut',
  title: 'Trip tracking has stopped',
  body: 'You were signed out. Open Amberline to see why.',
  tripId: null,
};

const REMOVED_WHILE_SIGNED_OUT_ALERT = {
  kind: 'removed',
  title: 'Dispatch reassigned a trip you drove',
  body: 'Any route you drove is saved for dispatch.',
  tripId: null,
};

export const COMPLETION_STALLED_TITLE = 'Completion not synced – tap to retry';

export function createTrackingRefusedAlert(tripId) {
  return {
    kind: 'trackingRefused',
    title: 'Your trip isn’t being tracked',
    body: 'Open Amberline to start tracking.',
    tripId,
  };
}

function formatPickupTime(trip, uses24HourClock) {
  const time = formatClockTime(trip.scheduledAt, uses24HourClock);
  const date = new Date(trip.scheduledAt);
  return isSameDay(date, Date.now()) ? time : `${format(date, 'EEE d MMM')}, ${time}`;
}

function describeChange({ kind, trip, changedFields }, uses24HourClock) {
  const pickupTime = formatPickupTime(trip, uses24HourClock);
  const summary = `${pickupTime} · ${getStopName(trip.pickup)} to ${getStopName(trip.dropoff)}`;
  const fieldSentences = {
    scheduledAt: `Pickup time is now ${pickupTime}.`,
    pickup: `Pickup is now ${getStopName(trip.pickup)}.`,
    dropoff: `Drop-off is now ${getStopName(trip.dropoff)}.`,
    passengerCount: `Passenger count is now ${trip.passengerCount}.`,
    notes: 'The notes have changed.',
  };

  switch (kind) {
    case 'assigned':
      return { title: 'New trip assigned', body: summary };
    case 'changed':
      return {
        title: 'Trip changed',
        body: changedFields.map((field) => fieldSentences[field]).join(' '),
      };
    case 'cancelled':
      return {
        title: 'Trip cancelled',
        body: trip.cancelReason ? `${summary}. ${trip.cancelReason}` : summary,
      };
    case 'removed':
      return { title: 'Trip removed from your list', body: summary };
    case 'completedByDispatch':
      return { title: 'Trip completed by dispatch', body: summary };
    case 'rejected':
      return { title: 'Trip update not accepted', body: `${summary}. Contact dispatch.` };
    case 'completionStalled':
      return { title: COMPLETION_STALLED_TITLE, body: summary };
    default:
      throw new Error(`Unknown change kind "${kind}"`);
  }
}

/** Converts trip changes to alerts. Many changes of one kind, as from an import, make one alert. */
export function createAlertMessages(changes, uses24HourClock) {
  const kinds = [...new Set(changes.map((change) => change.kind))];
  return kinds.flatMap((kind) => {
    if (kind === 'removedWhileSignedOut') return REMOVED_WHILE_SIGNED_OUT_ALERT;
    const group = changes.filter((change) => change.kind === kind);
    if (group.length > MAX_ALERTS_PER_KIND && GROUP_TITLES[kind]) {
      const title = `${group.length} ${GROUP_TITLES[kind]}`;
      return { kind, title, body: 'Check your trips.', tripId: null };
    }
    return group.map((change) => ({
      kind,
      ...describeChange(change, uses24HourClock),
      tripId: kind === 'removed' ? null : change.trip.id,
    }));
  });
}
