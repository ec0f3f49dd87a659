import { shallow } from 'zustand/vanilla/shallow';

import { hasEnded } from '../utils/tripSelectors';

const ALERTED_FIELDS = ['scheduledAt', 'pickup', 'dropoff', 'passengerCount', 'notes'];

/**
 * Returns what dispatch did between two versions of a trip, or null if the driver need not know.
 * `previous` is null for a trip new to the phone, and `next` for one taken from the driver.
 * `localWork` is `{ isDrivenOffline, isCompleted }`, from the trip's unsent actions.
 */
export function getTripChange(previous, next, localWork) {
  const isConflict = localWork.isDrivenOffline;
  if (previous && hasEnded(previous)) return null;
  if (!next) return { kind: 'removed', trip: previous, isConflict };
  if (next.status === 'cancelled') {
    return previous || isConflict ? { kind: 'cancelled', trip: next, isConflict } : null;
  }
  if (next.status === 'completed') {
    return previous && !localWork.isCompleted ? { kind: 'completedByDispatch', trip: next } : null;
  }

  const isAssignedAgain = previous?.status === 'accepted' && next.status === 'assigned';
  if (!previous || (isAssignedAgain && !isConflict)) return { kind: 'assigned', trip: next };

  const changedFields = ALERTED_FIELDS.filter((field) => !shallow(previous[field], next[field]));
  return changedFields.length > 0 ? { kind: 'changed', trip: next, changedFields } : null;
}
