import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { clearKeychainAfterReinstall } from '../storage/keychain';
import { createDeadline } from '../utils/deadline';
import { updateStore } from '../utils/updateStore';
import { eraseTripCaches } from './tripCache';

const LOAD_RETRY_DELAY_MS = 2000;

/**
 * Loads the stored state, and keeps the signed-in driver's sync open and no other. A failed load,
 * as with a locked keychain, changes nothing and is tried again.
 */
export function createDriverLifecycle({
  adapters,
  storage,
  session,
  loadPreferences,
  openSync,
  onOpened,
  onClosed,
}) {
  const store = createStore(() => ({ hasFailed: false }));
  const mutex = new Mutex();
  const retryDeadline = createDeadline(adapters.timers, reconcile);
  let isLoaded = false;
  // Undefined until the first reconciliation, which must also clean up after an earlier process.
  let openDriverId;
  let driverSync = null;
  let resolveReady;
  const ready = new Promise((resolve) => {
    resolveReady = resolve;
  });

  async function load() {
    await clearKeychainAfterReinstall(adapters);
    await storage.open();
    await loadPreferences();
    await session.load();
    isLoaded = true;
  }

  async function switchDriver(driverId) {
    const previousSync = driverSync;
    driverSync = null;
    openDriverId = undefined;
    await previousSync?.close();
    if (previousSync || !driverId) {
      await onClosed();
      await eraseTripCaches(storage);
    }
    if (driverId) driverSync = await openSync(driverId);
    openDriverId = driverId;
    if (driverSync) onOpened();
  }

  /** Resolves to whether the state is loaded and matches the session. It never rejects. */
  function reconcile() {
    return mutex.runExclusive(async () => {
      try {
        if (!isLoaded) await load();
        const driverId = session.store.getState().driver?.id ?? null;
        if (driverId !== openDriverId) await switchDriver(driverId);
        updateStore(store, { hasFailed: false });
        resolveReady();
        return true;
      } catch (error) {
        if (!store.getState().hasFailed) adapters.crashReporter.recordError(error);
        updateStore(store, { hasFailed: true });
        retryDeadline.set(LOAD_RETRY_DELAY_MS);
        return false;
      }
    });
  }

  return { store, ready, reconcile, getDriverSync: () => driverSync };
}
