import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const sessionKey = ['session'];

export const isSessionError = (error) => error?.code === 'unauthorized';

function markSessionExpired(error) {
  if (isSessionError(error)) {
    queryClient.setQueryData(sessionKey, (session) => session && { ...session, isExpired: true });
  }
}

const PERMANENT_ERROR_CODES = ['unauthorized', 'not_found', 'invalid_request'];

/** Query options that refetch every `intervalMs`, until an error that a retry cannot fix. */
export function getPollingOptions(intervalMs) {
  return {
    retry: false,
    refetchInterval: (query) =>
      !PERMANENT_ERROR_CODES.includes(query.state.error?.code) && intervalMs,
  };
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: markSessionExpired }),
  mutationCache: new MutationCache({
    onError: markSessionExpired,
    // Most changes affect several resources: a suspension changes trips, the board and its counts.
    // A failed request may have been applied too, or refused because the data on screen is stale.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  }),
  // Offline requests fail instead of pausing, so that the page can say so.
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => error.code === 'network' && failureCount < 1,
    },
    mutations: { networkMode: 'always' },
  },
});
