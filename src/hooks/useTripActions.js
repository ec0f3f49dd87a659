import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../utils/toasts';
import useAsyncAction from './useAsyncAction';

// Start takes the position of Accept, so the second tap of a double tap would start the trip.
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns `[acceptTrip, isAccepting]`. */
export function useAcceptTrip(tripId) {
  const { trips, device } = useServices();
  return useAsyncAction(async () => {
    await trips.accept(tripId);
    device.haptics.success();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });
}

/**
 * Starts the trip and opens Active trip. When location permission was never requested, it leads
 * through the disclosure first. `blockedCount` counts the starts that a location issue refused.
 */
export function useStartTrip(tripId) {
  const navigation = useNavigation();
  const { trips, readiness, device } = useServices();
  const [blockedCount, setBlockedCount] = useState(0);
  const isAwaitingPermissionRef = useRef(false);

  function handleError(error) {
    if (error.code !== 'location_not_ready') {
      showErrorToast(error);
    } else if (readiness.store.getState().locationIssue === 'undetermined') {
      isAwaitingPermissionRef.current = true;
      navigation.navigate('LocationDisclosure');
    } else {
      device.haptics.error();
      setBlockedCount((count) => count + 1);
    }
  }

  const [startTrip, isStarting] = useAsyncAction(async () => {
    await trips.start(tripId);
    device.haptics.success();
    if (navigation.isFocused()) navigation.popTo('ActiveTrip');
  }, handleError);

  const resumeAfterDisclosure = useEffectEvent(() => {
    if (!isAwaitingPermissionRef.current) return;
    isAwaitingPermissionRef.current = false;
    if (readiness.store.getState().locationIssue) setBlockedCount((count) => count + 1);
    else startTrip();
  });
  useEffect(() => navigation.addListener('focus', () => resumeAfterDisclosure()), [navigation]);

  return { startTrip, isStarting, blockedCount };
}

/** Returns `[completeTrip, isCompleting]`. */
export function useCompleteTrip(tripId) {
  const { trips, device } = useServices();
  return useAsyncAction(async () => {
    await trips.complete(tripId);
    device.haptics.success();
  });
}

/** Returns a function that hands a stop to the phone's map app. */
export function useNavigateToStop() {
  const { links } = useServices();
  return async function navigateToStop(stop) {
    try {
      await links.openNavigation(stop);
    } catch {
      showToast({ title: 'Couldn’t open a map app', body: stop.address, tone: 'danger' });
    }
  };
}
