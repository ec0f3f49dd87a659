import { createDeadline } from '../utils/deadline';
import { hasEnded } from '../utils/tripSelectors';
import { reuseIfEqual, updateStore } from '../utils/updateStore';
import { loadActionQueue } from './actionQueue';
import { deriveTrip, isWaiting, WAITING_DELAY_MS } from './deriveTrip';
import { createSyncOperations } from './syncOperations';
import { createSyncWorker } from './syncWorker';
import { loadTripCache } from './tripCache';

export const EMPTY_TRIP_STATE = {
  trips: [],
  activeTripId: null,
  newTripId: null,
  hasLoaded: false,
  isFetching: false,
  fetchError: null,
  unsentCount: 0,
  conflicts: [],
};

/** Returns `items`, reusing each unchanged item of `previousItems`, or that whole array. */
function reuseItems(previousItems, items) {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  return reuseIfEqual(
    previousItems,
    items.map((item) => reuseIfEqual(previousById.get(item.id), item)),
  );
}

/**
 * Loads one driver's queue, cache and worker, and derives `store` from them until `close()`.
 * `api` must hold only this driver's token.
 */
export async function openDriverSync({
  driverId,
  store,
  api,
  storage,
  timers,
  crashReporter,
  getUploadIntervalMs,
  onTripChanges,
}) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const queue = await loadActionQueue({ storage, driverId, crashReporter });
  const cache = await loadTripCache({ storage, driverId, getLocalWork });
  const waitingDeadline = createDeadline(timers, publishState);

  function getLocalWork(tripId) {
    const types = queue.transitions.getForTrip(tripId).map((action) => action.type);
    const isCompleted = types.includes('complete');
    return {
      isCompleted,
      isDrivenOffline:
        isCompleted || types.includes('start') || queue.points.hasFailedUpload(tripId),
    };
  }

  function getUnsentCount() {
    return queue.points
      .getTripIds()
      .reduce(
        (count, tripId) => count + queue.points.getUnsentBatches(tripId).length,
        queue.transitions.getAll().length,
      );
  }

  function deriveTrips() {
    return cache
      .getOwnRecords()
      .map((record) =>
        deriveTrip(
          record,
          queue.transitions.getForTrip(record.trip.id),
          queue.points.hasFailedUpload(record.trip.id),
        ),
      )
      .sort((first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt));
  }

  function publishState() {
    if (signal.aborted) return;
    const state = store.getState();
    const trips = reuseItems(state.trips, deriveTrips());
    const newTrip = trips.find((trip) => trip.id === cache.getNewTripId());
    const conflicts = cache
      .getConflictRecords()
      .map(({ trip, conflictKind }) => ({ id: trip.id, kind: conflictKind, trip }));
    updateStore(store, {
      trips,
      activeTripId: trips.find((trip) => trip.status === 'in_progress')?.id ?? null,
      newTripId: newTrip?.status === 'assigned' ? newTrip.id : null,
      hasLoaded: cache.hasLoaded(),
      unsentCount: getUnsentCount(),
      conflicts: reuseItems(state.conflicts, conflicts),
    });
  }

  /** A path stays on the phone until the server has all of it and the trip's end. */
  function isPathNeeded(tripId) {
    const trip = cache.getOwnRecord(tripId)?.trip;
    const isOpen = trip ? !hasEnded(trip) : !cache.hasLoaded();
    return isOpen || queue.points.getUnsentBatches(tripId).length > 0;
  }

  async function handleProgress() {
    if (signal.aborted) return;
    publishState();
    const syncedTripIds = queue.points.getTripIds().filter((tripId) => !isPathNeeded(tripId));
    await Promise.all(syncedTripIds.map(queue.points.removeTrip));
  }

  async function handleTripChanges(changes) {
    publishState();
    if (changes.length > 0 && !signal.aborted) await onTripChanges(changes);
  }

  const worker = createSyncWorker({
    operations: createSyncOperations({
      api,
      queue,
      cache,
      signal,
      onTripChanges: handleTripChanges,
    }),
    queue,
    timers,
    signal,
    crashReporter,
    getUploadIntervalMs,
    isTrackedOnServer: (tripId) => cache.getOwnRecord(tripId)?.trip.status === 'in_progress',
    onProgress: handleProgress,
    onFetchStateChange: (changes) => !signal.aborted && updateStore(store, changes),
  });

  function refreshWaitingState() {
    publishState();
    if (queue.transitions.getAll().every(isWaiting)) return;
    waitingDeadline.set(WAITING_DELAY_MS);
  }

  async function addTransition(type, tripId, payload) {
    await queue.transitions.add(type, tripId, payload);
    refreshWaitingState();
  }

  function withPublish(updateCache) {
    return (tripId) => updateCache(tripId).then(publishState);
  }

  async function close() {
    abortController.abort();
    waitingDeadline.clear();
    store.setState(EMPTY_TRIP_STATE);
    await cache.waitForWrites();
  }

  refreshWaitingState();

  return {
    worker,
    points: queue.points,
    addTransition,
    markOpened: withPublish(cache.markOpened),
    acknowledgeConflict: withPublish(cache.acknowledgeConflict),
    close,
  };
}
