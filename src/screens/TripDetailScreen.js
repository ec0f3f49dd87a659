import { useEffect } from 'react';

import FinishedTrip from '../components/trips/FinishedTrip';
import MissingTrip from '../components/trips/MissingTrip';
import TripDetail from '../components/trips/TripDetail';
import TripPlaceholderFrame from '../components/trips/TripPlaceholderFrame';
import TripsPlaceholder from '../components/trips/TripsPlaceholder';
import { useServices } from '../context/ServicesContext';
import { useCachedTrip, useTripsStatus } from '../hooks/useTrips';
import { hasEnded } from '../utils/tripSelectors';

export default function TripDetailScreen({ route }) {
  const { tripId } = route.params;
  const { trips, device } = useServices();
  const status = useTripsStatus();
  const trip = useCachedTrip(tripId);

  useEffect(() => {
    trips.markOpened(tripId).catch(device.crashReporter.recordError);
  }, [trips, device, tripId]);

  if (trip) {
    const TripView = hasEnded(trip) ? FinishedTrip : TripDetail;
    return <TripView key={trip.id} trip={trip} />;
  }
  if (status.hasLoaded) return <MissingTrip />;
  return (
    <TripPlaceholderFrame>
      <TripsPlaceholder status={status} />
    </TripPlaceholderFrame>
  );
}
