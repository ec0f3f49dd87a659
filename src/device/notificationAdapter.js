import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { TRACKING_NOTIFICATION } from '../config/trackingNotification';
import { colors } from '../styles/tokens';

const TRACKING_NOTIFICATION_ID = 'tracking';
// The expo-location plugin generates this monochrome drawable from assets/notification-icon.png.
const SMALL_ICON = 'location_foreground_service_icon';
const ALERT_CHANNEL = {
  id: 'trip-alerts',
  name: 'Trip alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Android renders a notification's body as HTML. */
function escapeBody(body) {
  return Platform.OS === 'android' ? body.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : body;
}

/** Creates the only module that uses Notifee. */
export function createNotificationAdapter() {
  // On Android the location service posts the tracking notification itself.
  const postsTrackingNotification = Platform.OS === 'ios';
  let hasRequestedPermission = false;
  let isTrackingShown = false;

  async function getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    // Android reports DENIED before it has ever asked.
    const canAsk =
      Platform.OS === 'android'
        ? !hasRequestedPermission
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return canAsk ? 'undetermined' : 'denied';
  }

  async function requestPermission() {
    await notifee.requestPermission();
    hasRequestedPermission = true;
  }

  /** Must run at module scope, where Notifee requires its background handler. */
  function onPress(listener) {
    function openTrip(notification) {
      if (notification?.data?.tripId) listener(notification.data.tripId);
    }
    async function handleEvent({ type, detail }) {
      if (type === EventType.PRESS) openTrip(detail.notification);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS reports the press that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then((initial) => openTrip(initial?.notification));
    }
  }

  async function showAlert({ title, body, tripId }) {
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.displayNotification({
      // A newer alert for a trip replaces its older one.
      ...(tripId && { id: tripId, data: { tripId } }),
      title,
      body: escapeBody(body),
      android: {
        channelId: ALERT_CHANNEL.id,
        smallIcon: SMALL_ICON,
        color: colors.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  }

  async function showTracking() {
    if (!postsTrackingNotification || isTrackingShown) return;
    await notifee.displayNotification({
      id: TRACKING_NOTIFICATION_ID,
      ...TRACKING_NOTIFICATION,
      ios: {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: { banner: false, sound: false, badge: false, list: true },
      },
    });
    isTrackingShown = true;
  }

  async function hideTracking() {
    isTrackingShown = false;
    if (postsTrackingNotification) await notifee.cancelNotification(TRACKING_NOTIFICATION_ID);
  }

  return {
    getPermission,
    requestPermission,
    onPress,
    showAlert,
    showTracking,
    hideTracking,
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
