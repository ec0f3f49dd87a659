import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** The path of an ended trip. Points that arrive late raise the version, which reloads it. */
export default function useDrivenPath(trip) {
  const { trips } = useServices();
  const { data, isError, isLoading, refetch } = useQuery({
    queryKey: ['tripPath', trip.id, trip.version],
    queryFn: () => trips.getPath(trip.id),
    placeholderData: keepPreviousData,
    enabled: Boolean(trip.startedAt),
  });
  return { path: data, isError, isLoading, refetch };
}
