import { useMutation, useQuery } from '@tanstack/react-query';

import { dismissAttentionItem, listAttentionItems } from '../services/attentionApi';
import { getPollingOptions } from '../services/queryClient';

const POLL_INTERVAL_MS = 2000;

const attentionQuery = { queryKey: ['attention'], queryFn: listAttentionItems, retry: false };

/** Polls for the whole application, also in a hidden tab, whose title shows the count. */
export function useAttentionPolling() {
  return useQuery({
    ...attentionQuery,
    ...getPollingOptions(POLL_INTERVAL_MS),
    refetchIntervalInBackground: true,
  });
}

export function useAttention() {
  return useQuery({ ...attentionQuery, staleTime: POLL_INTERVAL_MS });
}

export function useDismissAttentionItem() {
  return useMutation({ mutationFn: dismissAttentionItem });
}
