import { ApiError, isRejection } from '../services/apiError';
import { MAX_COMPLETION_ATTEMPTS } from './backoff';
import { getUnsentPoints } from './pointQueue';

// Many trips with their routes may never download within the default timeout on a slow network.
const FETCH_RETRY_TIMEOUT_MS = 30_000;

function toRfc3339(timestamp) {
  return new Date(timestamp).toISOString();
}

function toApiPoint({ timestamp, ...fields }) {
  return { ...fields, recordedAt: toRfc3339(timestamp) };
}

/**
 * Creates the worker's three operations. Each stores the server's response before it removes
 * anything from the queue, so a crash at any line at worst repeats an idempotent request. After
 * `signal` aborts, a response is discarded and its action stays queued.
 */
export function createSyncOperations({ api, queue, cache, signal, onTripChanges }) {
  let hasLastFetchFailed = false;

  /** Resolves to `{ response }`, `{ rejection }` if the API refused, or `{ failure }` to retry. */
  async function getOutcome(request) {
    const outcome = await request.then(
      (response) => ({ response }),
      (error) => {
        if (!(error instanceof ApiError)) throw error;
        return isRejection(error) ? { rejection: error } : { failure: error };
      },
    );
    if (signal.aborted) throw new Error('The sync worker was stopped');
    return outcome;
  }

  /** Resolves to the ApiError, or null on success. */
  async function fetchTrips() {
    const timeoutMs = hasLastFetchFailed ? FETCH_RETRY_TIMEOUT_MS : undefined;
    const outcome = await getOutcome(api.trips.getChangedTrips(cache.getUpdatedSince(), timeoutMs));
    hasLastFetchFailed = !outcome.response;
    if (!outcome.response) return outcome.rejection ?? outcome.failure;
    await onTripChanges(await cache.applySync(outcome.response));
    return null;
  }

  async function requestTransition({ type, tripId, payload }) {
    const send = (transitionType) =>
      api.trips.sendTransition(tripId, transitionType, {
        occurredAt: toRfc3339(payload.occurredAt),
        sentAt: toRfc3339(Date.now()),
      });
    try {
      return await send(type);
    } catch (error) {
      // Dispatch took the trip away and gave it back, which undid the driver's Accept.
      if (type !== 'start' || error.trip?.status !== 'assigned') throw error;
      await send('accept');
      return send('start');
    }
  }

  function applyAcceptedTransition({ type, payload }, trip) {
    return cache.applyTrip(trip, type === 'start' ? { phoneStartedAt: payload.occurredAt } : null);
  }

  async function applyRejectedTransition({ type, tripId }, { status, trip }) {
    if (status === 404) {
      // A sign-out erases the cache, so no record is left to raise this conflict's dialog.
      const isUnreported = type === 'start' && !cache.hasRecord(tripId);
      return isUnreported ? [{ kind: 'removedWhileSignedOut' }] : cache.applyRemoval(tripId);
    }
    const changes = trip ? await cache.applyTrip(trip) : [];
    const currentTrip = cache.getOwnRecord(tripId)?.trip;
    // A cancellation explains itself. Any other refusal would undo the driver's tap in silence.
    const needsAlert = currentTrip && currentTrip.status !== 'cancelled' && type !== 'accept';
    return needsAlert ? [...changes, { kind: 'rejected', trip: currentTrip }] : changes;
  }

  function getNewlyStalledChanges() {
    return queue.transitions
      .getAll()
      .filter(({ type, attempts }) => type === 'complete' && attempts === MAX_COMPLETION_ATTEMPTS)
      .map(({ tripId }) => ({ kind: 'completionStalled', trip: cache.getOwnRecord(tripId)?.trip }))
      .filter((change) => change.trip);
  }

  /** Resolves to whether the action left the queue. */
  async function sendTransition(action) {
    const { response, rejection, failure } = await getOutcome(requestTransition(action));
    if (failure) {
      await queue.transitions.recordFailure(failure);
      await onTripChanges(getNewlyStalledChanges());
      return false;
    }
    const changes = response
      ? await applyAcceptedTransition(action, response)
      : await applyRejectedTransition(action, rejection);
    await queue.transitions.remove(action);
    await onTripChanges(changes);
    return true;
  }

  /** Resolves to whether the points left the queue, and to the server's view of the trip. */
  async function sendBatch(batch) {
    const points = getUnsentPoints(batch);
    const { response, failure } = await getOutcome(
      api.locations.uploadBatch({
        tripId: batch.tripId,
        sentAt: toRfc3339(Date.now() + batch.payload.clockShiftMs),
        points: points.map(toApiPoint),
      }),
    );
    if (failure) await queue.points.recordFailure(batch, failure);
    else await queue.points.markSent(batch, points.length);
    return { isSent: !failure, isTripInProgress: response?.isTripInProgress ?? false };
  }

  return { fetchTrips, sendTransition, sendBatch };
}
