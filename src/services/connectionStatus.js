import { createStore } from 'zustand/vanilla';

import { createDeadline } from '../utils/deadline';
import { updateStore } from '../utils/updateStore';

const OFFLINE_DELAY_MS = 30_000;

/** Derives the connection badge from the phone's network and the socket. */
export function createConnectionStatus(timers) {
  const store = createStore(() => ({ status: 'reconnecting', hasNetwork: true }));
  const offlineDeadline = createDeadline(timers, () => updateStore(store, { status: 'offline' }));
  let hasHadNetwork = false;

  function setNetworkConnected(hasNetwork) {
    if (hasNetwork) {
      hasHadNetwork = true;
      offlineDeadline.clear();
    }
    if (hasNetwork === store.getState().hasNetwork) return;
    if (!hasNetwork) offlineDeadline.set(OFFLINE_DELAY_MS);
    store.setState({ hasNetwork, status: hasHadNetwork ? 'reconnecting' : 'offline' });
  }

  function setSocketConnected(isConnected) {
    if (!store.getState().hasNetwork) return;
    updateStore(store, { status: isConnected ? 'connected' : 'reconnecting' });
  }

  return { store, setNetworkConnected, setSocketConnected, checkDeadline: offlineDeadline.check };
}
