import { createStore } from 'zustand/vanilla';

import { createServerConfig } from './config/serverConfig';
import { createSettings } from './config/settings';
import { createTrackingRefusedAlert } from './services/alertMessages';
import { createAlerts } from './services/alerts';
import { createConnectionStatus } from './services/connectionStatus';
import { createApi } from './services/createApi';
import { createLinks } from './services/links';
import { createAccountActions } from './session/accountActions';
import { createSession } from './session/session';
import { createEncryptedStorage } from './storage/encryptedStorage';
import { startCoordinator } from './sync/coordinator';
import { EMPTY_TRIP_STATE, openDriverSync } from './sync/driverSync';
import { createTripActions } from './sync/tripActions';
import { createReadiness } from './tracking/readiness';
import { getSamplingRule } from './tracking/sampler';
import { createTracker } from './tracking/tracker';

/**
 * Builds and starts everything below React from the phone's `adapters`. It defines the background
 * tasks before it returns, so an entry point must call it at module scope.
 */
export function createServices({ adapters, apiUrl }) {
  const { crashReporter, locale, location, notifications, random, secureStore, timers } = adapters;
  const appStateStore = createStore(() => ({ isForeground: adapters.appState.isForeground() }));
  const tripStore = createStore(() => EMPTY_TRIP_STATE);
  const storage = createEncryptedStorage(adapters);
  const api = createSessionApi(() => session.getToken());
  const session = createSession({ api, secureStore, random, crashReporter });
  const config = createServerConfig({ configApi: api.config, storage });
  const settings = createSettings(storage);
  const connection = createConnectionStatus(timers);
  const readiness = createReadiness(adapters);
  const alerts = createAlerts({ notifications, locale, crashReporter, isForeground });
  const tracker = createTracker({
    api,
    location,
    notifications,
    crashReporter,
    isForeground,
    getSamplingRule: getCurrentSamplingRule,
    onStartRefused: (tripId) => alerts.showAlert(createTrackingRefusedAlert(tripId)),
  });

  function isForeground() {
    return appStateStore.getState().isForeground;
  }

  function getCurrentSamplingRule() {
    return getSamplingRule(isForeground(), config.store.getState().config?.locationIntervalS);
  }

  function createSessionApi(getToken) {
    return createApi({
      apiUrl,
      httpAdapter: adapters.httpAdapter,
      getToken,
      onSessionError: (error, token) => session.handleSessionError(error, token),
    });
  }

  function openSync(driverId) {
    // One driver's queue must never be sent with another driver's token.
    const getOwnToken = () =>
      session.store.getState().driver?.id === driverId ? session.getToken() : null;
    return openDriverSync({
      driverId,
      store: tripStore,
      api: createSessionApi(getOwnToken),
      storage,
      timers,
      crashReporter,
      getUploadIntervalMs: () => getCurrentSamplingRule().intervalMs,
      onTripChanges: alerts.showTripChanges,
    });
  }

  const lifecycle = startCoordinator({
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
  });

  return {
    ready: lifecycle.ready,
    startup: { store: lifecycle.store, retry: lifecycle.reconcile },
    session: createAccountActions({
      session,
      lifecycle,
      tripStore,
      storage,
      settings,
      imagePicker: adapters.imagePicker,
    }),
    trips: createTripActions({
      store: tripStore,
      getDriverSync: lifecycle.getDriverSync,
      tripApi: api.trips,
      tracker,
      readiness,
    }),
    tracking: { store: tracker.store },
    connection: { store: connection.store },
    appState: { store: appStateStore },
    config: { store: config.store, refresh: config.refresh },
    settings: { store: settings.store, setDistanceUnit: settings.setDistanceUnit },
    alerts: {
      store: alerts.store,
      takePendingAlerts: alerts.takePendingAlerts,
      clearTripIdToOpen: alerts.clearTripIdToOpen,
    },
    readiness,
    api: { history: api.history, tickets: api.tickets, trips: { getTrip: api.trips.getTrip } },
    createId: random.createId,
    links: createLinks(adapters),
    device: {
      keepAwake: adapters.keepAwake,
      haptics: adapters.haptics,
      imagePicker: adapters.imagePicker,
      splashScreen: adapters.splashScreen,
      crashReporter,
      locale,
    },
  };
}
