import { createStore } from 'zustand/vanilla';

import { updateStore } from '../utils/updateStore';

/** Returns the first condition for starting a trip that is not met, or null. */
function getLocationIssue(state) {
  if (state.foregroundPermission === 'undetermined') return 'undetermined';
  // With Location Services off, iOS also reports the permission as denied.
  if (!state.isGpsEnabled) return 'gpsOff';
  if (state.foregroundPermission === 'denied') return 'denied';
  if (!state.isPrecise) return 'approximate';
  return state.backgroundPermission === 'granted' ? null : 'foregroundOnly';
}

/** Holds the permissions and system settings that tracking depends on. */
export function createReadiness({ location, notifications, battery, linking }) {
  const store = createStore(() => ({
    locationIssue: 'undetermined',
    foregroundPermission: 'undetermined',
    backgroundPermission: 'undetermined',
    isPrecise: false,
    isGpsEnabled: true,
    isBatteryOptimized: false,
    notificationPermission: 'undetermined',
  }));

  async function refresh() {
    const [locationState, isBatteryOptimized, notificationPermission] = await Promise.all([
      location.getState(),
      battery.isOptimized(),
      notifications.getPermission(),
    ]);
    updateStore(store, {
      ...locationState,
      locationIssue: getLocationIssue(locationState),
      isBatteryOptimized,
      notificationPermission,
    });
  }

  async function requestLocationPermission() {
    await location.requestPermissions();
    await refresh();
  }

  async function requestNotificationPermission() {
    await notifications.requestPermission();
    await refresh();
  }

  return {
    store,
    refresh,
    requestLocationPermission,
    requestNotificationPermission,
    openAppSettings: linking.openAppSettings,
    openLocationSettings: linking.openLocationSettings,
    openBatterySettings: linking.openBatterySettings,
  };
}
