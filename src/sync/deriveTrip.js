import { isDue } from '../utils/deadline';
import { hasEnded } from '../utils/tripSelectors';
import { isStalled } from './backoff';

export const WAITING_DELAY_MS = 2000;

const STATUS_ORDER = ['assigned', 'accepted', 'in_progress', 'completed'];
const STATUS_AFTER_TRANSITION = { accept: 'accepted', start: 'in_progress', complete: 'completed' };

/** Returns whether `trip` already has the status that `transitionType` leads to, or a later one. */
export function isTransitionApplied(trip, transitionType) {
  const targetStatus = STATUS_AFTER_TRANSITION[transitionType];
  return STATUS_ORDER.indexOf(trip.status) >= STATUS_ORDER.indexOf(targetStatus);
}

function applyTransition(trip, { type, payload }) {
  if (hasEnded(trip) || isTransitionApplied(trip, type)) return trip;
  const status = STATUS_AFTER_TRANSITION[type];
  const occurredAt = new Date(payload.occurredAt).toISOString();
  if (type === 'accept') return { ...trip, status };
  if (type === 'start') return { ...trip, status, startedAt: occurredAt };

  const durationMs = payload.occurredAt - Date.parse(trip.startedAt ?? occurredAt);
  return {
    ...trip,
    status,
    completedAt: occurredAt,
    distanceM: payload.distanceM,
    durationS: Math.max(0, Math.round(durationMs / 1000)),
    isCompletionPending: true,
  };
}

export function isWaiting({ attempts, payload }) {
  return attempts > 0 || isDue(payload.occurredAt + WAITING_DELAY_MS, WAITING_DELAY_MS);
}

function getSyncState(transitions, hasFailedUpload) {
  if (transitions.some(isStalled)) return 'stalled';
  if (hasFailedUpload || transitions.some(isWaiting)) return 'waiting';
  return transitions.length > 0 ? 'sending' : 'synced';
}

/** Returns the trip that screens show: the cached one with its pending `transitions` applied. */
export function deriveTrip({ trip, phoneStartedAt }, transitions, hasFailedUpload) {
  // Elapsed time is measured on the phone's clock, which may differ from the server's.
  const usesPhoneClock = trip.status === 'in_progress' && phoneStartedAt;
  return transitions.reduce(applyTransition, {
    ...trip,
    startedAt: usesPhoneClock ? new Date(phoneStartedAt).toISOString() : trip.startedAt,
    syncState: getSyncState(transitions, hasFailedUpload),
    isCompletionPending: false,
  });
}
