import { Mutex } from 'async-mutex';

import { APPROVED_ALERT, SIGNED_OUT_DURING_TRIP_ALERT } from '../services/alertMessages';
import { ignoreApiError } from '../services/apiError';
import { createEventSocket } from '../services/eventSocket';
import { updateStore } from '../utils/updateStore';
import { createDriverLifecycle } from './driverLifecycle';

/** Routes the events of the phone and the server to the modules that act on them. */
export function startCoordinator({
  adapters,
  apiUrl,
  appStateStore,
  tripStore,
  storage,
  session,
  config,
  settings,
  connection,
  readiness,
  tracker,
  alerts,
  openSync,
}) {
  const { backgroundTask, crashReporter, pushService } = adapters;
  const backgroundTaskMutex = new Mutex();
  // Callbacks wait here while the keychain is locked, because points are only stored encrypted.
  const unrecordedCallbacks = [];

  const lifecycle = createDriverLifecycle({
    adapters,
    storage,
    session,
    openSync,
    loadPreferences: () =>
      Promise.all([config.load(), settings.load(), suppressErrors(readiness.refresh())]),
    onOpened: handleDriverOpened,
    onClosed: handleDriverClosed,
  });
  const socket = createEventSocket({
    url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
    createSocket: adapters.createSocket,
    timers: adapters.timers,
    getToken: session.getToken,
    onConnectedChange: handleSocketChange,
    onEvent: handleServerEvent,
    onRefused: () => suppressErrors(session.refreshDriver()),
  });

  /** Drops an API error, because a later event repeats the work, and reports any other. */
  function suppressErrors(promise) {
    return promise.catch(ignoreApiError).catch(crashReporter.recordError);
  }

  function getWorker() {
    return lifecycle.getDriverSync()?.worker;
  }

  function syncSocket() {
    const canConnect = getWorker() && session.getToken() && connection.store.getState().hasNetwork;
    if (canConnect) socket.start();
    else socket.stop();
  }

  function resync() {
    if (!getWorker()) return;
    getWorker().resync();
    suppressErrors(session.refreshDriver().then(session.renewTokenIfDue));
    suppressErrors(config.refresh());
    suppressErrors(tracker.loadServerPath());
  }

  function syncTracker(isResumed) {
    const { activeTripId: tripId } = tripStore.getState();
    const pointQueue = lifecycle.getDriverSync()?.points;
    const trip = tripId && pointQueue ? { tripId, pointQueue, isResumed } : null;
    return tracker.setTrip(trip);
  }

  /** Keeps the OS task registered while there is, or is about to be, something to send. */
  function needsBackgroundTask({ activeTripId, unsentCount }) {
    return activeTripId !== null || unsentCount > 0;
  }

  function syncBackgroundTask() {
    const setRegistration = () =>
      backgroundTask.setRegistered(needsBackgroundTask(tripStore.getState()));
    return suppressErrors(backgroundTaskMutex.runExclusive(setRegistration));
  }

  function recordWaitingCallbacks() {
    return Promise.all(unrecordedCallbacks.splice(0).map(tracker.recordFixes));
  }

  function handleDriverOpened() {
    syncTracker(true);
    suppressErrors(recordWaitingCallbacks());
    syncBackgroundTask();
    syncSocket();
    resync();
    suppressErrors(pushService.register());
  }

  async function handleDriverClosed() {
    const wasTracking = tracker.store.getState().tripId !== null;
    socket.stop();
    await Promise.all([syncTracker(false), syncBackgroundTask(), alerts.clearAll()]);
    // In the foreground, Phone entry gives the reason.
    if (wasTracking && !appStateStore.getState().isForeground) {
      await alerts.showAlert(SIGNED_OUT_DURING_TRIP_ALERT);
    }
  }

  function handleSocketChange(isConnected) {
    connection.setSocketConnected(isConnected);
    if (isConnected) resync();
  }

  // An event's content is not used: it may be late, and a fetch is always current.
  function handleServerEvent({ type }) {
    if (type === 'driver.updated') suppressErrors(session.refreshDriver());
    else getWorker()?.fetchTrips();
  }

  function checkDeadlines() {
    connection.checkDeadline();
    socket.checkDeadlines();
  }

  async function handleLocationCallback(fixes) {
    unrecordedCallbacks.push(fixes);
    if (!(await lifecycle.reconcile())) return;
    await recordWaitingCallbacks();
    checkDeadlines();
    await getWorker()?.run();
  }

  async function syncInBackground() {
    await lifecycle.reconcile();
    await getWorker()?.resync();
  }

  /** Also called when the app only regains focus, as after the system's quick settings. */
  async function handleAppState(isForeground) {
    const hasChanged = isForeground !== appStateStore.getState().isForeground;
    if (hasChanged) session.handleForegroundChange(isForeground);
    updateStore(appStateStore, { isForeground });
    if (!isForeground || !(await lifecycle.reconcile())) return;

    if (hasChanged) {
      connection.checkDeadline();
      syncSocket();
      resync();
    }
    await readiness.refresh();
    if (tripStore.getState().activeTripId) await tracker.syncLocationUpdates();
  }

  session.store.subscribe((state, previous) => {
    if (state.driver?.id !== previous.driver?.id) {
      socket.stop();
      lifecycle.reconcile();
    } else if (previous.driver?.status === 'pending' && state.driver.status === 'active') {
      alerts.showAlert(APPROVED_ALERT);
    }
    // Registration links to the terms, whose address is in the configuration.
    if (state.status === 'registering' && previous.status !== 'registering') {
      suppressErrors(config.refresh());
    }
  });

  tripStore.subscribe((state, previous) => {
    if (!getWorker()) return;
    if (state.activeTripId !== previous.activeTripId) {
      const activeTrip = state.trips.find((trip) => trip.id === state.activeTripId);
      const isResumed = activeTrip?.syncState === 'synced';
      syncTracker(isResumed);
      suppressErrors(tracker.loadServerPath());
    }
    if (needsBackgroundTask(state) !== needsBackgroundTask(previous)) syncBackgroundTask();
  });

  connection.store.subscribe((state, previous) => {
    if (state.hasNetwork === previous.hasNetwork) return;
    syncSocket();
    if (state.hasNetwork) getWorker()?.resync();
  });

  adapters.location.defineTask(handleLocationCallback);
  backgroundTask.defineTask(syncInBackground);
  pushService.onMessage(syncInBackground);
  adapters.network.subscribe(connection.setNetworkConnected);
  adapters.appState.subscribe((isForeground) => suppressErrors(handleAppState(isForeground)));
  lifecycle.reconcile();

  return lifecycle;
}
