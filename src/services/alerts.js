import { createStore } from 'zustand/vanilla';

import { createAlertMessages } from './alertMessages';

const EMPTY_STATE = { pendingAlerts: [], tripIdToOpen: null };

/**
 * Delivers alerts. In the background an alert is a notification. In the foreground it waits in
 * `pendingAlerts`, because the screens may be locked or not mounted yet.
 */
export function createAlerts({ notifications, locale, crashReporter, isForeground }) {
  const store = createStore(() => EMPTY_STATE);

  notifications.onPress((tripId) => store.setState({ tripIdToOpen: tripId }));

  function takePendingAlerts() {
    const { pendingAlerts } = store.getState();
    store.setState({ pendingAlerts: [] });
    return pendingAlerts;
  }

  async function showAlert(alert) {
    if (isForeground()) {
      store.setState(({ pendingAlerts }) => ({ pendingAlerts: [...pendingAlerts, alert] }));
    } else {
      await notifications.showAlert(alert).catch(crashReporter.recordError);
    }
  }

  async function showTripChanges(changes) {
    // In the foreground a conflict has its own dialog.
    const alertedChanges = changes.filter((change) => !(change.isConflict && isForeground()));
    const alerts = createAlertMessages(alertedChanges, locale.uses24HourClock());
    await Promise.all(alerts.map(showAlert));
  }

  function clearTripIdToOpen() {
    store.setState({ tripIdToOpen: null });
  }

  async function clearAll() {
    store.setState(EMPTY_STATE);
    await notifications.cancelAll().catch(crashReporter.recordError);
  }

  return { store, takePendingAlerts, clearTripIdToOpen, showAlert, showTripChanges, clearAll };
}
