import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns the time in epoch ms, and re-renders the caller every `intervalMs`. */
export default function useNow(intervalMs = 1000) {
  const { appState } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const intervalId = setInterval(updateNow, intervalMs);
    // Timers stop in the background, so the value is stale on return.
    const unsubscribe = appState.store.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, intervalMs]);

  return now;
}
