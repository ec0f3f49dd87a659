import { Mutex } from 'async-mutex';

import { getDrivenPath } from '../tracking/drivenPath';
import { decodePolyline } from '../utils/polyline';
import { PreconditionError } from '../utils/preconditionError';
import { isTransitionApplied } from './deriveTrip';

const REQUIRED_STATUS = { accept: 'assigned', start: 'accepted', complete: 'in_progress' };

/** Creates what the driver can do with a trip. A transition resolves once it is stored. */
export function createTripActions({ store, getDriverSync, tripApi, tracker, readiness }) {
  const mutex = new Mutex();

  function requireDriverSync() {
    const driverSync = getDriverSync();
    if (!driverSync) throw new PreconditionError('signed_out', 'No driver is signed in');
    return driverSync;
  }

  /** `prepare` resolves to the action's payload, or rejects to refuse the transition. */
  function performTransition(type, tripId, prepare) {
    return mutex.runExclusive(async () => {
      const driverSync = requireDriverSync();
      const trip = store.getState().trips.find(({ id }) => id === tripId);
      if (trip && isTransitionApplied(trip, type)) return;
      if (trip?.status !== REQUIRED_STATUS[type]) {
        const message = `Cannot ${type} trip ${tripId} with status ${trip?.status}`;
        throw new PreconditionError('invalid_transition', message);
      }
      await driverSync.addTransition(type, tripId, await prepare?.());
      // Android starts the location service only in the foreground, so no request goes first.
      await tracker.waitUntilIdle();
      driverSync.worker.flushQueue();
    });
  }

  async function checkStartConditions() {
    await readiness.refresh();
    const { activeTripId } = store.getState();
    if (activeTripId) {
      throw new PreconditionError('trip_in_progress', `Trip ${activeTripId} is in progress`);
    }
    const { locationIssue } = readiness.store.getState();
    if (locationIssue) {
      throw new PreconditionError('location_not_ready', `Location issue: ${locationIssue}`);
    }
  }

  async function getPath(tripId) {
    const points = getDriverSync()?.points.getPoints(tripId) ?? [];
    if (points.length > 0) return getDrivenPath(points);
    const trip = store.getState().trips.find(({ id }) => id === tripId);
    if (trip?.isCompletionPending) return [];
    return decodePolyline((await tripApi.getTripPath(tripId)).polyline);
  }

  return {
    store,
    accept: (tripId) => performTransition('accept', tripId),
    start: (tripId) => performTransition('start', tripId, checkStartConditions),
    complete: (tripId) =>
      performTransition('complete', tripId, async () => ({
        distanceM: await tracker.keepLastFix(),
      })),
    refresh: async () => getDriverSync()?.worker.fetchTrips(),
    retryNow: async () => getDriverSync()?.worker.flushQueue(),
    markOpened: async (tripId) => getDriverSync()?.markOpened(tripId),
    acknowledgeConflict: async (tripId) => getDriverSync()?.acknowledgeConflict(tripId),
    getPath,
  };
}
