import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import useOpenTripById from './useOpenTripById';
import useServiceStore from './useServiceStore';

/** Opens the trip of a pressed notification once the app is unlocked. */
export default function usePressedNotification() {
  const { alerts } = useServices();
  const { isUnlocked } = useSession();
  const tripId = useServiceStore('alerts', (state) => state.tripIdToOpen);
  const openTrip = useOpenTripById();

  useEffect(() => {
    if (!tripId || !isUnlocked) return;
    alerts.clearTripIdToOpen();
    openTrip(tripId);
  }, [alerts, isUnlocked, openTrip, tripId]);
}
