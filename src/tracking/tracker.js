import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ignoreApiError } from '../services/apiError';
import { decodePolyline } from '../utils/polyline';
import { reuseIfEqual, updateStore } from '../utils/updateStore';
import { createAddressLookup } from './addressLookup';
import { createTripRecorder } from './tripRecorder';

const IDLE_STATE = {
  tripId: null,
  position: null,
  path: [],
  distanceM: 0,
  trackingSince: null,
  lastFixAt: null,
  address: null,
};

/** Runs the location updates and records their fixes, for exactly the trip given to `setTrip`. */
export function createTracker({
  api,
  location,
  notifications,
  crashReporter,
  isForeground,
  getSamplingRule,
  onStartRefused,
}) {
  const store = createStore(() => IDLE_STATE);
  const lookUpAddress = createAddressLookup(api.geocode);
  const updatesMutex = new Mutex();
  let recorder = null;
  let needsServerPath = false;

  function publishProgress(changes) {
    const { position, path, distanceM: previousDistanceM } = store.getState();
    const fix = recorder.getLastFix();
    const distanceM = recorder.path.getDistanceM();
    const isPathCurrent = distanceM === previousDistanceM && path.length > 1;
    const nextPosition = fix && {
      lat: fix.lat,
      lng: fix.lng,
      // A vehicle at rest reports no heading, and its marker should not turn north.
      heading: fix.heading ?? position?.heading ?? null,
      speedMps: fix.speedMps,
    };
    updateStore(store, {
      position: reuseIfEqual(position, nextPosition),
      path: isPathCurrent ? path : recorder.path.getDisplayPositions(),
      distanceM,
      ...changes,
    });
  }

  async function startLocationUpdates(tripId) {
    try {
      await location.startUpdates();
      await notifications.showTracking();
    } catch (error) {
      if (isForeground()) throw error;
      // Android refuses to start the service from the background.
      await onStartRefused(tripId);
    }
  }

  async function applyLocationUpdates() {
    const tripId = recorder?.tripId;
    if (!tripId) {
      await location.stopUpdates();
      await notifications.hideTracking();
    } else if (isForeground() || !(await location.hasStartedUpdates())) {
      await startLocationUpdates(tripId);
    }
  }

  /** Starts the updates again during a trip, because a registered task may deliver no fixes. */
  function syncLocationUpdates() {
    return updatesMutex.runExclusive(applyLocationUpdates).catch(crashReporter.recordError);
  }

  /** Sets the trip in progress, or none. `isResumed` means that it began before this process. */
  function setTrip(trip) {
    // A headless start joins updates that are running, and may last for only one fix.
    const mayReceiveCachedFix = !trip?.isResumed || isForeground();
    recorder = trip && createTripRecorder(trip.tripId, trip.pointQueue, { mayReceiveCachedFix });
    needsServerPath = Boolean(trip?.isResumed);
    store.setState(IDLE_STATE);
    if (recorder) publishProgress({ tripId: trip.tripId, trackingSince: Date.now() });
    return syncLocationUpdates();
  }

  function refreshAddress() {
    const { tripId, position } = store.getState();
    lookUpAddress(position, (address) => {
      if (store.getState().tripId === tripId) updateStore(store, { address });
    }).catch(crashReporter.recordError);
  }

  /** Resolves once the kept points are stored. */
  async function recordFixes(fixes) {
    // The OS kept the task of a trip that has ended.
    if (!recorder) return syncLocationUpdates();

    const activeRecorder = recorder;
    const hasUsableFix = await activeRecorder.recordFixes(fixes, getSamplingRule());
    if (!hasUsableFix || activeRecorder !== recorder) return;
    if (isForeground()) {
      publishProgress({ lastFixAt: Date.now() });
      refreshAddress();
    } else {
      // No screen shows the address now, and the old one would be wrong on return.
      publishProgress({ lastFixAt: Date.now(), address: null });
    }
  }

  /** Stores the newest fix, which the sampler may have skipped. Resolves to the trip's metres. */
  async function keepLastFix() {
    const activeRecorder = recorder;
    await activeRecorder.keepLastFix();
    return Math.round(activeRecorder.path.getDistanceM());
  }

  /** Adds to a resumed trip what another phone recorded of it. */
  async function loadServerPath() {
    if (!needsServerPath) return;
    const activeRecorder = recorder;
    const serverPath = await api.trips.getTripPath(recorder.tripId).catch(ignoreApiError);
    if (!serverPath || activeRecorder !== recorder) return;
    needsServerPath = false;
    recorder.path.setServerPath(decodePolyline(serverPath.polyline));
    publishProgress();
  }

  return {
    store,
    setTrip,
    syncLocationUpdates,
    recordFixes,
    keepLastFix,
    loadServerPath,
    waitUntilIdle: () => updatesMutex.waitForUnlock(),
  };
}
