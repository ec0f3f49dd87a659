import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns `getValue()`, read every `intervalMs`. The caller re-renders only when it changes. */
export default function useClockValue(getValue, intervalMs) {
  const { appState } = useServices();
  const [value, setValue] = useState(getValue);

  useEffect(() => {
    const updateValue = () => setValue(getValue());
    const intervalId = setInterval(updateValue, intervalMs);
    // Timers stop in the background, so the value is stale on return.
    const unsubscribe = appState.store.subscribe(updateValue);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, getValue, intervalMs]);

  return value;
}
