import { useInfiniteQuery } from '@tanstack/react-query';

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
    // The previous rows stay while new `params` load. An empty list would pass for their result.
    placeholderData: (previous) => (previous?.pages[0][itemsKey].length ? previous : undefined),
    enabled,
    ...getPollingOptions(POLL_INTERVAL_MS),
  });
}
