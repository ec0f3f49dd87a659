import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { COMPLETION_STALLED_TITLE } from '../services/alertMessages';
import { removeToast, showToast } from '../utils/toasts';
import useOpenTripById from './useOpenTripById';
import useServiceStore from './useServiceStore';

// A driver may not look at the phone at once, so alerts last longer than other toasts.
const ALERT_DURATION_MS = 10_000;
const STALLED_TOAST_ID = 'completionStalled';

const STYLES_BY_KIND = {
  assigned: { tone: 'accent', icon: 'bus' },
  changed: { tone: 'info', icon: 'create' },
  cancelled: { tone: 'danger', icon: 'close-circle' },
  removed: { tone: 'info', icon: 'swap-horizontal' },
  completedByDispatch: { tone: 'success' },
  rejected: { tone: 'danger' },
  approved: { tone: 'success' },
};

/** Toasts the alerts of `services.alerts`. Those that arrive under the PIN lock wait for the unlock. */
export default function useAlertToasts() {
  const { alerts, trips } = useServices();
  const { isUnlocked, status } = useSession();
  const openTrip = useOpenTripById();
  const pendingAlerts = useServiceStore('alerts', (state) => state.pendingAlerts);
  const hasStalledCompletion = useServiceStore('trips', (state) =>
    state.trips.some((trip) => trip.syncState === 'stalled'),
  );

  useEffect(() => {
    if (!isUnlocked || pendingAlerts.length === 0) return;
    for (const { kind, title, body, tripId } of alerts.takePendingAlerts()) {
      if (kind === 'completionStalled') continue;
      showToast({
        title,
        body,
        durationMs: ALERT_DURATION_MS,
        onPress: tripId ? () => openTrip(tripId) : undefined,
        ...STYLES_BY_KIND[kind],
      });
    }
  }, [alerts, isUnlocked, openTrip, pendingAlerts]);

  // Derived from the trips instead of the alert, so that it also appears after a restart.
  useEffect(() => {
    if (!isUnlocked || !hasStalledCompletion) return undefined;
    showToast({
      id: STALLED_TOAST_ID,
      title: COMPLETION_STALLED_TITLE,
      tone: 'danger',
      icon: 'cloud-offline',
      durationMs: ALERT_DURATION_MS,
      onPress: () => trips.retryNow(),
    });
    return () => removeToast(STALLED_TOAST_ID);
  }, [hasStalledCompletion, isUnlocked, trips]);

  useEffect(() => {
    if (status === 'signedOut') removeToast();
  }, [status]);
}
