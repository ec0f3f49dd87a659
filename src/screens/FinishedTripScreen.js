import ErrorState from '../components/ErrorState';
import Skeleton from '../components/Skeleton';
import FinishedTrip from '../components/trips/FinishedTrip';
import MissingTrip from '../components/trips/MissingTrip';
import TripPlaceholderFrame from '../components/trips/TripPlaceholderFrame';
import useTripById from '../hooks/useTripById';
import { hasEnded } from '../utils/tripSelectors';

export default function FinishedTripScreen({ route }) {
  const { trip, error, refetch } = useTripById(route.params.tripId);

  if (error?.code === 'not_found') return <MissingTrip />;
  if (trip && hasEnded(trip)) return <FinishedTrip key={trip.id} trip={trip} />;
  if (trip) return <MissingTrip title="This trip hasn’t ended" body="It’s back on your list." />;
  return (
    <TripPlaceholderFrame>
      {error ? (
        <ErrorState title="Couldn’t load this trip" error={error} onRetry={refetch} />
      ) : (
        <Skeleton label="Loading trip" cardCount={2} />
      )}
    </TripPlaceholderFrame>
  );
}
