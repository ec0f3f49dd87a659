import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useActiveTripId } from './useTrips';

/**
 * Wraps `verifyPin`, which resolves to whether a PIN is correct. Returns `checkPin`, which adds
 * the error haptic, and the `error` text for the tries that are left.
 */
export default function usePinCheck(verifyPin) {
  const { device } = useServices();
  const { pinTriesLeft } = useSession();
  const hasActiveTrip = Boolean(useActiveTripId());
  const [hasFailed, setHasFailed] = useState(false);

  async function checkPin(pin) {
    const isCorrect = await verifyPin(pin);
    if (!isCorrect) device.haptics.error();
    setHasFailed(!isCorrect);
    return isCorrect;
  }

  function getError() {
    // The count survives a restart, so this warning does not depend on `hasFailed`.
    if (pinTriesLeft === 1) {
      const consequence = hasActiveTrip ? 'signs you out and stops trip tracking' : 'signs you out';
      return `1 try left. Another wrong PIN ${consequence}.`;
    }
    return hasFailed ? `Wrong PIN. ${pinTriesLeft} tries left.` : undefined;
  }

  return { checkPin, error: getError() };
}
