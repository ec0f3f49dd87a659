import useServiceStore from './useServiceStore';

function getTrackingStatus({ locationIssue, isBatteryOptimized, notificationPermission }) {
  if (locationIssue) return 'blocked';
  return isBatteryOptimized || notificationPermission !== 'granted' ? 'degraded' : 'ready';
}

/** Returns 'blocked' when no trip can start, 'degraded' when a setting lowers reliability, or else 'ready'. */
export default function useTrackingStatus() {
  return useServiceStore('readiness', getTrackingStatus);
}
