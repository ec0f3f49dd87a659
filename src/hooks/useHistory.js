import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { mergeHistory } from '../utils/mergeHistory';
import useAsyncAction from './useAsyncAction';
import { useCachedTrips } from './useTrips';

export const HISTORY_QUERY_KEY = 'history';

/** The trips that ended in `range`, with their totals, including those only the phone knows. */
export default function useHistory(range) {
  const { api, device } = useServices();
  const queryClient = useQueryClient();
  const cachedTrips = useCachedTrips();
  const queryKey = [HISTORY_QUERY_KEY, range];

  const query = useInfiniteQuery({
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
