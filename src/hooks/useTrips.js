import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { getUpcomingTrips } from '../utils/tripSelectors';
import useAsyncAction from './useAsyncAction';
import useServiceStore from './useServiceStore';

export function useCachedTrips() {
  return useServiceStore('trips', (state) => state.trips);
}

/** Returns undefined when the phone has no trip with `tripId`. */
export function useCachedTrip(tripId) {
  return useServiceStore('trips', (state) => state.trips.find((trip) => trip.id === tripId));
}

export function useActiveTripId() {
  return useServiceStore('trips', (state) => state.activeTripId);
}

export function useUpcomingTrips() {
  const trips = useCachedTrips();
  return useMemo(() => getUpcomingTrips(trips), [trips]);
}

/** The state of the trip cache. `isRefreshing` covers only a refresh that the driver asked for. */
export function useTripsStatus() {
  const { trips } = useServices();
  const hasLoaded = useServiceStore('trips', (state) => state.hasLoaded);
  const fetchError = useServiceStore('trips', (state) => state.fetchError);
  const isOffline = useServiceStore('connection', (state) => !state.hasNetwork);
  const [refresh, isRefreshing] = useAsyncAction(() => trips.refresh());
  const error = isOffline ? { code: 'network' } : fetchError;
  return { hasLoaded, error, refresh, isRefreshing };
}
