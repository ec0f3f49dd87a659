import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { HISTORY_QUERY_KEY } from './useHistory';
import { useCachedTrip } from './useTrips';

function findHistoryTrip(queryClient, tripId) {
  return queryClient
    .getQueriesData({ queryKey: [HISTORY_QUERY_KEY] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.trips)
    .find((trip) => trip.id === tripId);
}

/** Reads the trip from the phone's cache, from a loaded History page, or else from the server. */
export default function useTripById(tripId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const cachedTrip = useCachedTrip(tripId);
  const { data, error, refetch } = useQuery({
    queryKey: ['trip', tripId],
    queryFn: () => api.trips.getTrip(tripId),
    initialData: () => findHistoryTrip(queryClient, tripId),
    enabled: !cachedTrip,
  });
  return { trip: cachedTrip ?? data, error, refetch };
}
