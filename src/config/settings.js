import { createStore } from 'zustand/vanilla';

import { updateStore } from '../utils/updateStore';

const STORAGE_KEY = 'settings';
const DEFAULT_SETTINGS = { distanceUnit: 'km' };

/** Holds the preferences that the driver sets on this phone. */
export function createSettings(storage) {
  const store = createStore(() => DEFAULT_SETTINGS);

  async function load() {
    updateStore(store, (await storage.getValue(STORAGE_KEY)) ?? DEFAULT_SETTINGS);
  }

  async function setDistanceUnit(distanceUnit) {
    await storage.setValue(STORAGE_KEY, { ...store.getState(), distanceUnit });
    updateStore(store, { distanceUnit });
  }

  async function reset() {
    await storage.removeValues([STORAGE_KEY]);
    updateStore(store, DEFAULT_SETTINGS);
  }

  return { store, load, setDistanceUnit, reset };
}
