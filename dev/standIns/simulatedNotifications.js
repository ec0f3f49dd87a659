import { TRACKING_NOTIFICATION } from '../../src/config/trackingNotification';

/** Stands in for the notification adapter, and for Android's own location service notification. */
export function createSimulatedNotifications({ store, simulatedProcess, onOpenApp }) {
  let pressListener = null;
  let alertCount = 0;

  function removeNotifications(shouldRemove) {
    const { notifications } = store.getState();
    store.setState({ notifications: notifications.filter((item) => !shouldRemove(item)) });
  }

  function postNotification(notification) {
    if (store.getState().notificationPermission !== 'granted') return;
    removeNotifications(({ id }) => id === notification.id);
    store.setState({ notifications: [notification, ...store.getState().notifications] });
  }

  function showAlert({ title, body, tripId }) {
    alertCount += 1;
    postNotification({
      id: tripId ?? `alert-${alertCount}`,
      title,
      body,
      tripId,
      isOngoing: false,
    });
  }

  function requestPermission() {
    if (store.getState().notificationPermission !== 'undetermined') return;
    store.setState({ notificationPermission: 'granted' });
  }

  function pressNotification(notificationId) {
    const notification = store.getState().notifications.find(({ id }) => id === notificationId);
    if (!notification.isOngoing) removeNotifications(({ id }) => id === notificationId);
    if (notification.tripId) pressListener(notification.tripId);
    onOpenApp();
  }

  const adapter = {
    ...simulatedProcess.toNativeModule({
      getPermission: () => store.getState().notificationPermission,
      requestPermission,
      showAlert,
      showTracking: () =>
        postNotification({
          id: 'tracking',
          ...TRACKING_NOTIFICATION,
          tripId: null,
          isOngoing: true,
        }),
      hideTracking: () => removeNotifications(({ isOngoing }) => isOngoing),
      cancelAll: () => removeNotifications(({ isOngoing }) => !isOngoing),
    }),
    onPress(listener) {
      pressListener = listener;
    },
  };
  return { adapter, pressNotification };
}
