import { formatCount } from './formatCount';
import { formatDuration } from './formatDuration';
import { ALWAYS_OPTION } from './locationTexts';

// Each function returns `{ title, status, detail, remedy? }`. `status` is 'passed', 'warning',
// 'failed' or 'idle', and `remedy` is a key of the result of useTrackingRemedies.

export const FIX_TIMEOUT_MS = 60_000;

export function checkLocationPermission({ foregroundPermission, backgroundPermission }) {
  const title = 'Location permission';
  if (foregroundPermission === 'undetermined') {
    return { title, status: 'failed', detail: 'Not set up yet.', remedy: 'undetermined' };
  }
  if (foregroundPermission === 'denied') {
    const detail = `Not allowed. Choose ${ALWAYS_OPTION}.`;
    return { title, status: 'failed', detail, remedy: 'denied' };
  }
  if (backgroundPermission !== 'granted') {
    const detail = `Only while the app is open. Choose ${ALWAYS_OPTION}.`;
    return { title, status: 'failed', detail, remedy: 'foregroundOnly' };
  }
  return { title, status: 'passed', detail: 'Allowed all the time' };
}

export function checkPreciseLocation({ foregroundPermission, isPrecise }) {
  const title = 'Precise location';
  if (foregroundPermission !== 'granted') {
    return { title, status: 'idle', detail: 'Allow location first' };
  }
  if (isPrecise) return { title, status: 'passed', detail: 'On' };
  const detail = 'Off. An approximate position can’t record a route.';
  return { title, status: 'failed', detail, remedy: 'approximate' };
}

export function checkGps({ isGpsEnabled }) {
  const title = 'GPS';
  if (isGpsEnabled) return { title, status: 'passed', detail: 'On' };
  return { title, status: 'failed', detail: 'Off. Turn on location services.', remedy: 'gpsOff' };
}

export function checkBattery({ isBatteryOptimized }) {
  const title = 'Battery optimization';
  if (!isBatteryOptimized) return { title, status: 'passed', detail: 'Not limiting Amberline' };
  const detail = 'Your phone may stop tracking to save power. Turn this off for Amberline.';
  return { title, status: 'warning', detail, remedy: 'battery' };
}

export function checkNotifications({ notificationPermission }) {
  const title = 'Notifications';
  if (notificationPermission === 'granted') return { title, status: 'passed', detail: 'On' };
  return {
    title,
    status: 'warning',
    detail: 'Off. You may miss new and changed trips.',
    remedy: notificationPermission === 'denied' ? 'denied' : 'notifications',
  };
}

export function checkConnection(connectionStatus) {
  const title = 'Connection';
  if (connectionStatus === 'connected') return { title, status: 'passed', detail: 'Connected' };
  const detail =
    connectionStatus === 'offline'
      ? 'Offline. Turn on mobile data or Wi-Fi. Trips are still recorded.'
      : 'Reconnecting. Trips are still recorded.';
  return { title, status: 'warning', detail };
}

export function checkLastFix({ isTracking, lastFixAt, now }) {
  const title = 'Last position';
  if (!isTracking) return { title, status: 'idle', detail: 'Recorded only during a trip' };
  const advice = 'Keep the phone where it has a view of the sky.';
  if (!lastFixAt) return { title, status: 'warning', detail: `None yet. ${advice}` };

  const ageMs = now - lastFixAt;
  const age = ageMs < 1000 ? 'Just now' : `${formatDuration(ageMs / 1000)} ago`;
  return ageMs < FIX_TIMEOUT_MS
    ? { title, status: 'passed', detail: age }
    : { title, status: 'warning', detail: `${age}. ${advice}` };
}

export function checkUnsentItems(unsentCount) {
  const title = 'Unsent items';
  if (unsentCount === 0) return { title, status: 'passed', detail: 'Everything is sent' };
  const detail = `${formatCount(unsentCount, 'item')} saved on this phone`;
  return { title, status: 'warning', detail, remedy: 'unsent' };
}
