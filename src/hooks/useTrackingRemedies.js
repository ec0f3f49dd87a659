import { useServices } from '../context/ServicesContext';
import useAsyncAction from './useAsyncAction';
import useLocationRemedies from './useLocationRemedies';

/** Returns the `{ actionLabel, onAction }` of each `remedy` that a tracking check can name. */
export default function useTrackingRemedies() {
  const { readiness, trips } = useServices();
  const [openBatterySettings] = useAsyncAction(readiness.openBatterySettings);
  const [requestNotificationPermission] = useAsyncAction(readiness.requestNotificationPermission);
  const [sendUnsentItems] = useAsyncAction(trips.retryNow);

  return {
    ...useLocationRemedies(),
    battery: { actionLabel: 'Open battery settings', onAction: openBatterySettings },
    notifications: { actionLabel: 'Allow notifications', onAction: requestNotificationPermission },
    unsent: { actionLabel: 'Send now', onAction: sendUnsentItems },
  };
}
