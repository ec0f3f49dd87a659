import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // A failed load offers Retry at once, and is refetched on reconnect and on foreground.
      // Offline, the default network mode would pause it and look busy.
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    },
  });
}

/** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
function observeStore(store, listener) {
  listener(store.getState());
  return store.subscribe(listener);
}

export function QueryProvider({ children }) {
  const { appState, connection, session } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      observeStore(connection.store, (state) => setOnline(state.hasNetwork)),
    );
    focusManager.setEventListener((setFocused) =>
      observeStore(appState.store, (state) => setFocused(state.isForeground)),
    );
  }, [appState, connection]);

  useEffect(
    () =>
      session.store.subscribe((state) => {
        // The next driver on this phone must not see the previous driver's data.
        if (state.status === 'signedOut') queryClient.clear();
      }),
    [queryClient, session],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
