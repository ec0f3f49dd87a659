import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import { createAlertMessages } from './alertMessages';

/** Delivers alerts: to subscribers in the foreground, and as notifications in the background. */
export function createAlerts({ notifications, locale, crashReporter, isForeground }) {
  const store = createStore(() => ({ tripIdToOpen: null }));
  const emitter = mitt();

  notifications.onPress((tripId) => store.setState({ tripIdToOpen: tripId }));

  function subscribe(listener) {
    emitter.on('alert', listener);
    return () => emitter.off('alert', listener);
  }

  async function showAlert(alert) {
    if (isForeground()) emitter.emit('alert', alert);
    else await notifications.showAlert(alert).catch(crashReporter.recordError);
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
    clearTripIdToOpen();
    await notifications.cancelAll().catch(crashReporter.recordError);
  }

  return { store, subscribe, clearTripIdToOpen, showAlert, showTripChanges, clearAll };
}
