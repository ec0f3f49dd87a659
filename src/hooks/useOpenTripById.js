import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { hasEnded } from '../utils/tripSelectors';

function getTripRoute(trip) {
  if (!trip) return ['Tabs', { screen: 'Trips' }];
  if (trip.status === 'in_progress') return ['ActiveTrip', undefined];
  return [hasEnded(trip) ? 'FinishedTrip' : 'TripDetail', { tripId: trip.id }];
}

/** Returns a function that opens the screen for a trip's current status, or Trips when it is gone. */
export default function useOpenTripById() {
  const navigation = useNavigation();
  const { trips } = useServices();

  return useCallback(
    (tripId) => {
      const trip = trips.store.getState().trips.find(({ id }) => id === tripId);
      const [routeName, params] = getTripRoute(trip);
      navigation.navigate(routeName, params, { pop: true });
    },
    [navigation, trips],
  );
}
