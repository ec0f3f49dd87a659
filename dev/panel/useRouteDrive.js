import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { createParkedFix, createRouteFixes, FIX_INTERVAL_MS } from '../simulation/routeFixes';

const INITIAL_DRIVE = { fixIndex: 0, isMoving: false };

/** Acts as the GPS receiver during `trip`: one fix a second, parked or moving along its route. */
export default function useRouteDrive(trip, controls) {
  const routeFixes = useMemo(() => (trip ? createRouteFixes(trip) : []), [trip]);
  const [driveByTripId, setDriveByTripId] = useState({});
  const tripId = trip?.id;
  const { fixIndex, isMoving } = driveByTripId[tripId] ?? INITIAL_DRIVE;
  const lastFixIndex = routeFixes.length - 1;
  const hasArrived = fixIndex >= lastFixIndex;

  function updateDrive(changes) {
    setDriveByTripId((drives) => ({
      ...drives,
      [tripId]: { ...INITIAL_DRIVE, ...drives[tripId], ...changes },
    }));
  }

  const emitNextFix = useEffectEvent(() => {
    if (isMoving && !hasArrived) {
      updateDrive({ fixIndex: fixIndex + 1 });
      controls.emitFixes([{ ...routeFixes[fixIndex + 1], timestamp: Date.now() }]);
    } else {
      const parkedFix = createParkedFix(routeFixes[Math.min(fixIndex, lastFixIndex)]);
      controls.emitFixes([{ ...parkedFix, timestamp: Date.now() }]);
    }
  });

  useEffect(() => {
    if (!tripId) return undefined;
    const timer = setInterval(emitNextFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tripId]);

  const motionStatus = isMoving ? 'driving' : 'parked';
  return {
    status: trip && hasArrived ? 'arrived' : motionStatus,
    progress: trip ? fixIndex / lastFixIndex : 0,
    setMoving: (value) => updateDrive({ isMoving: value }),
  };
}
