import { createStore } from 'zustand/vanilla';

import { reuseIfEqual, updateStore } from '../utils/updateStore';

const STORAGE_KEY = 'config';

/** Holds the server's AppConfig. It is cached, so that the support number is there offline. */
export function createServerConfig({ configApi, storage }) {
  const store = createStore(() => ({ config: null }));

  async function load() {
    updateStore(store, { config: await storage.getValue(STORAGE_KEY) });
  }

  async function refresh() {
    const previous = store.getState().config;
    const config = reuseIfEqual(previous, await configApi.getConfig());
    if (config === previous) return;
    store.setState({ config });
    await storage.setValue(STORAGE_KEY, config);
  }

  return { store, load, refresh };
}
