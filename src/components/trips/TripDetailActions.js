import { useNavigation } from '@react-navigation/native';

import { useAcceptTrip } from '../../hooks/useTripActions';
import { useActiveTripId } from '../../hooks/useTrips';
import CompleteTripActions from './CompleteTripActions';
import InlineNotice from './InlineNotice';
import TripActionRow from './TripActionRow';

/** Accept, then Start, then Complete. */
export default function TripDetailActions({ trip, isStarting, onStart }) {
  const navigation = useNavigation();
  const activeTripId = useActiveTripId();
  const [acceptTrip, isAccepting] = useAcceptTrip(trip.id);
  // `popTo` returns to an Active trip screen below this one, and otherwise replaces this one.
  const openActiveTrip = () => navigation.popTo('ActiveTrip');

  if (trip.status === 'assigned' || isAccepting) {
    return <TripActionRow trip={trip} label="Accept" isBusy={isAccepting} onPress={acceptTrip} />;
  }
  if (trip.status === 'in_progress' && !isStarting) {
    return (
      <>
        <InlineNotice
          icon="navigate-outline"
          message="This trip is being tracked"
          actionLabel="Open map"
          onAction={openActiveTrip}
        />
        <CompleteTripActions trip={trip} />
      </>
    );
  }

  const isAnotherTripActive = Boolean(activeTripId) && activeTripId !== trip.id;
  return (
    <>
      {isAnotherTripActive && (
        <InlineNotice
          icon="lock-closed-outline"
          message="Finish your current trip first"
          actionLabel="Open trip"
          onAction={openActiveTrip}
        />
      )}
      <TripActionRow
        trip={trip}
        label="Start trip"
        isBusy={isStarting}
        isDisabled={isAnotherTripActive}
        onPress={onStart}
      />
    </>
  );
}
