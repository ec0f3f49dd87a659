import { Mutex } from 'async-mutex';

import { SESSION_KEY } from '../storage/keychain';

const EMPTY_RECORD = { version: 1, token: null, renewAt: null, driver: null, pin: null };

/** Keeps the token, the driver and the PIN in one keychain item, so that a change is atomic. */
export function createSessionRecord(secureStore) {
  const mutex = new Mutex();
  let record = EMPTY_RECORD;

  async function load() {
    const text = await secureStore.getItem(SESSION_KEY);
    record = text === null ? EMPTY_RECORD : JSON.parse(text);
  }

  /** Applies `changes` in memory at once, and resolves when the keychain has them. */
  function update(changes) {
    record = { ...record, ...changes };
    return mutex.runExclusive(() => secureStore.setItem(SESSION_KEY, JSON.stringify(record)));
  }

  /** Applies `changes` only if the keychain takes them. */
  function save(changes) {
    return mutex.runExclusive(async () => {
      await secureStore.setItem(SESSION_KEY, JSON.stringify({ ...record, ...changes }));
      record = { ...record, ...changes };
    });
  }

  return { load, update, save, read: () => record };
}
