import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { mergeHistory } from '../utils/mergeHistory';
import useAsyncAction from './useAsyncAction';
import { useCachedTrip, useCachedTrips } from './useTrips';

const HISTORY_KEY = 'history';

// Offline, these queries fail at once and show Retry. By default they would pause and look busy.
const QUERY_OPTIONS = { networkMode: 'always', refetchOnReconnect: true };

/** The trips that ended in `range`, with their totals, including those only the phone knows. */
export function useHistory(range) {
  const { api, device } = useServices();
  const queryClient = useQueryClient();
  const cachedTrips = useCachedTrips();
  const queryKey = [HISTORY_KEY, range];

  const query = useInfiniteQuery({
    ...QUERY_OPTIONS,
    queryKey,
    queryFn: ({ pageParam }) =>
      api.history.getHistory({
        from: new Date(range.from).toISOString(),
        to: new Date(range.to).toISOString(),
        cursor: pageParam,
        timeZone: device.locale.getTimeZone(),
      }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

  const [refresh, isRefreshing] = useAsyncAction(() => {
    // A refetch requests every loaded page in turn, and the driver is looking at the first.
    queryClient.setQueryData(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return query.refetch();
  });

  const pages = query.data?.pages;
  const history = useMemo(
    () => mergeHistory(pages ?? [], cachedTrips, range),
    [pages, cachedTrips, range],
  );

  return {
    ...history,
    hasLoaded: Boolean(pages),
    error: query.isFetchNextPageError ? null : query.error,
    refresh,
    isRefreshing,
    hasNextPage: query.hasNextPage,
    hasNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadNextPage: () => query.fetchNextPage({ cancelRefetch: false }),
  };
}

function findHistoryTrip(queryClient, tripId) {
  return queryClient
    .getQueriesData({ queryKey: [HISTORY_KEY] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.trips)
    .find((trip) => trip.id === tripId);
}

/** Reads the trip from the phone's cache, from a loaded History page, or else from the server. */
export function useFinishedTrip(tripId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const cachedTrip = useCachedTrip(tripId);
  const { data, error, refetch } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['trip', tripId],
    queryFn: () => api.trips.getTrip(tripId),
    initialData: () => findHistoryTrip(queryClient, tripId),
    enabled: !cachedTrip,
  });
  return { trip: cachedTrip ?? data, error, refetch };
}

/** The path of an ended trip. Points that arrive late raise the version, which reloads it. */
export function useDrivenPath(trip) {
  const { trips } = useServices();
  const { data, isError, isLoading, refetch } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['tripPath', trip.id, trip.version],
    queryFn: () => trips.getPath(trip.id),
    placeholderData: keepPreviousData,
    enabled: Boolean(trip.startedAt),
  });
  return { path: data, isError, isLoading, refetch };
}
