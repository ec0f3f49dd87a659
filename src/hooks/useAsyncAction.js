import { useRef, useState } from 'react';

import { showErrorToast } from '../utils/toasts';

/**
 * Returns `[run, isBusy]`. `run` calls `action` unless a call is still pending, and passes a
 * rejection to `onError`.
 */
export default function useAsyncAction(action, onError = showErrorToast) {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` has rendered.
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  }

  return [run, isBusy];
}
