import { onlineManager, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { getBoard, listLatestLocations } from '../services/boardApi';
import { getPollingOptions } from '../services/queryClient';
import { isFailing } from '../utils/queryState';

const POLL_INTERVAL_MS = 2000;

const subscribeToNetwork = (listener) => onlineManager.subscribe(listener);

export function useBoard() {
  return useQuery({
    queryKey: ['board'],
    queryFn: getBoard,
    ...getPollingOptions(POLL_INTERVAL_MS),
  });
}

/** `vehicles` maps a trip id to its latest location, whose `ageS` keeps growing while polls fail. */
export function useVehicles({ enabled = true } = {}) {
  const query = useQuery({
    queryKey: ['locations'],
    queryFn: listLatestLocations,
    enabled,
    gcTime: 0,
    ...getPollingOptions(POLL_INTERVAL_MS),
  });
  const { data, dataUpdatedAt, errorUpdatedAt } = query;
  const hasFailed = isFailing(query);
  const outageS = hasFailed ? Math.round((errorUpdatedAt - dataUpdatedAt) / 1000) : 0;
  const vehicles = useMemo(
    () =>
      new Map(
        data?.locations.map((location) => [
          location.tripId,
          { ...location, ageS: location.ageS + outageS },
        ]),
      ),
    [data, outageS],
  );
  return { vehicles, hasLoaded: data !== undefined, hasFailed };
}

export function useIsOnline() {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}
