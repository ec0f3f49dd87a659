export const KEY_VALUE_PREFIX = 'asyncStorage:';
export const KEYCHAIN_PREFIX = 'keychain:';

// Android's defaults. The app raises the total, but should not depend on it.
const DEFAULT_CAPACITY = 6 * 1024 * 1024;
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;
const KEYCHAIN_KEY_PATTERN = /^[\w.-]+$/;

/** Returns the keys of the localStorage-like `storage` that start with `prefix`, without it. */
export function listStoredKeys(storage, prefix) {
  return Array.from({ length: storage.length }, (_, index) => storage.key(index))
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

/** Stands in for AsyncStorage, with Android's limits. `onWrite` follows each committed change. */
export function createSimulatedKeyValueStore({ storage, capacity = DEFAULT_CAPACITY, onWrite }) {
  const getLength = (key) => storage.getItem(KEY_VALUE_PREFIX + key)?.length ?? 0;
  const getAllKeys = () => listStoredKeys(storage, KEY_VALUE_PREFIX);
  let usedLength = getAllKeys().reduce((sum, key) => sum + getLength(key), 0);

  function getItem(key) {
    if (getLength(key) > MAX_READABLE_LENGTH) throw new Error('Row too big for CursorWindow');
    return storage.getItem(KEY_VALUE_PREFIX + key);
  }

  function setItem(key, value) {
    const nextUsedLength = usedLength - getLength(key) + value.length;
    if (nextUsedLength > capacity) throw new Error('database or disk is full');
    storage.setItem(KEY_VALUE_PREFIX + key, value);
    usedLength = nextUsedLength;
    onWrite();
  }

  function multiRemove(keys) {
    for (const key of keys) {
      usedLength -= getLength(key);
      storage.removeItem(KEY_VALUE_PREFIX + key);
    }
    onWrite();
  }

  return {
    getItem,
    setItem,
    getAllKeys,
    multiGet: (keys) => keys.map((key) => [key, getItem(key)]),
    multiRemove,
  };
}

/** Stands in for SecureStore, which throws while the keychain is locked. */
export function createSimulatedSecureStore({ storage, isLocked, onWrite }) {
  function getStorageKey(key) {
    if (!KEYCHAIN_KEY_PATTERN.test(key)) throw new Error(`Invalid keychain key "${key}"`);
    if (isLocked()) throw new Error('User interaction is not allowed');
    return KEYCHAIN_PREFIX + key;
  }

  return {
    getItem: (key) => storage.getItem(getStorageKey(key)),
    setItem(key, value) {
      storage.setItem(getStorageKey(key), value);
      onWrite();
    },
    removeItem: (key) => storage.removeItem(getStorageKey(key)),
  };
}
