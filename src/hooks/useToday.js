import { startOfToday } from 'date-fns';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

const CHECK_INTERVAL_MS = 30_000;

const getToday = () => startOfToday().getTime();

/** Returns the last local midnight in epoch ms, and re-renders the caller only when it changes. */
export default function useToday() {
  const { appState } = useServices();
  const subscribe = useCallback(
    (listener) => {
      const intervalId = setInterval(listener, CHECK_INTERVAL_MS);
      const unsubscribe = appState.store.subscribe(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, getToday);
}
