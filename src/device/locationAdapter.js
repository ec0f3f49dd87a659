import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { TRACKING_NOTIFICATION } from '../config/trackingNotification';
import { colors } from '../styles/tokens';
import { waitUntilActive } from './appStateAdapter';

const TASK_NAME = 'trip-location';

// Android requires both intervals to pass and iOS ignores the time, so neither can express "15 s
// or 25 m". The app asks for a dense stream and samples it itself.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  deferredUpdatesInterval: 5000,
  // The native default is true, whatever the typings say.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: TRACKING_NOTIFICATION.title,
    notificationBody: TRACKING_NOTIFICATION.body,
    notificationColor: colors.accent,
    killServiceOnDestroy: false,
  },
};

/** iOS reports an unknown value as -1, and Android an unknown accuracy or heading as 0. */
function toFix({ timestamp, coords: { latitude, longitude, accuracy, speed, heading } }) {
  const speedMps = speed !== null && speed >= 0 ? speed : null;
  const hasHeading = heading > 0 || (heading === 0 && speedMps > 0);
  return {
    timestamp: Math.round(timestamp),
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy > 0 ? accuracy : null,
    speedMps,
    heading: hasHeading ? heading : null,
  };
}

function hasStartedUpdates() {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

export const locationAdapter = {
  /** Must run at module scope: an event for an undefined task unregisters that task. */
  defineTask(handleFixes) {
    // An event with an error has no locations, and still lets the app upload.
    TaskManager.defineTask(TASK_NAME, ({ data }) =>
      handleFixes((data?.locations ?? []).map(toFix)),
    );
  },

  async getState() {
    const [foreground, background, isGpsEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foregroundPermission: foreground.status,
      backgroundPermission: background.status,
      isPrecise: foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
      isGpsEnabled,
    };
  },

  async requestPermissions() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return;
    // iOS resolves a request as denied if it is made while the first prompt is still closing.
    await waitUntilActive();
    await Location.requestBackgroundPermissionsAsync();
  },

  hasStartedUpdates,

  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),

  async stopUpdates() {
    if (await hasStartedUpdates()) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
