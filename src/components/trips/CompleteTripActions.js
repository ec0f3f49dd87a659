import { useState } from 'react';

import useFormats from '../../hooks/useFormats';
import useServiceStore from '../../hooks/useServiceStore';
import { useCompleteTrip } from '../../hooks/useTripActions';
import { getHaversineDistanceM } from '../../tracking/distance';
import { getStopName } from '../../utils/tripSelectors';
import ConfirmDialog from '../ConfirmDialog';
import TripActionRow from './TripActionRow';

const FAR_FROM_DROPOFF_M = 500;

function CompleteTripDialog({ trip, onCancel }) {
  const { formatDistance } = useFormats();
  const [completeTrip, isCompleting] = useCompleteTrip(trip.id);
  const position = useServiceStore('tracking', (state) => state.position);
  const dropoffDistanceM = position ? getHaversineDistanceM(position, trip.dropoff) : 0;
  const warning =
    dropoffDistanceM > FAR_FROM_DROPOFF_M
      ? `You’re still ${formatDistance(dropoffDistanceM)} from ${getStopName(trip.dropoff)}. `
      : '';

  return (
    <ConfirmDialog
      isVisible
      title="Complete this trip?"
      message={`${warning}Tracking will stop, and the trip can’t be reopened.`}
      confirmLabel="Complete"
      cancelLabel="Keep driving"
      isBusy={isCompleting}
      onConfirm={completeTrip}
      onCancel={onCancel}
    />
  );
}

/** The buttons of a trip in progress. */
export default function CompleteTripActions({ trip }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TripActionRow trip={trip} label="Complete trip" onPress={() => setIsConfirming(true)} />
      {isConfirming && <CompleteTripDialog trip={trip} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
