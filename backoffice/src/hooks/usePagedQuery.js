import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { getPollingOptions } from '../services/queryClient';

const POLL_INTERVAL_MS = 10_000;

/** A polled list with cursor pagination. `data` is the `itemsKey` arrays of all loaded pages. */
export function usePagedQuery({ itemsKey, params, fetchPage, enabled = true }) {
  return useInfiniteQuery({
    queryKey: [itemsKey, 'list', params],
    queryFn: ({ pageParam, signal }) => fetchPage({ ...params, cursor: pageParam }, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page[itemsKey]),
    placeholderData: keepPreviousData,
    enabled,
    ...getPollingOptions(POLL_INTERVAL_MS),
  });
}
