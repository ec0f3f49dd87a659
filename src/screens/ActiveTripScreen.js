import { useState } from 'react';

import ActiveTrip from '../components/trips/ActiveTrip';
import FinishedTrip from '../components/trips/FinishedTrip';
import MissingTrip from '../components/trips/MissingTrip';
import { useActiveTripId, useCachedTrip } from '../hooks/useTrips';
import { hasEnded } from '../utils/tripSelectors';

export default function ActiveTripScreen() {
  const activeTripId = useActiveTripId();
  // The id outlives the trip's progress, so that the screen can turn into its summary.
  const [tripId, setTripId] = useState(activeTripId);
  if (activeTripId && activeTripId !== tripId) setTripId(activeTripId);
  const trip = useCachedTrip(tripId);

  if (trip?.status === 'in_progress') return <ActiveTrip key={trip.id} trip={trip} />;
  if (trip && hasEnded(trip)) return <FinishedTrip trip={trip} />;
  if (tripId && !trip) return <MissingTrip />;
  return <MissingTrip title="No trip in progress" body="Start a trip to see it on the map." />;
}
