import { Mutex } from 'async-mutex';

import { ENCRYPTION_KEY } from './keychain';

const FORMAT_VERSION = 1;
const RESERVE_KEY = 'reserve';
const RESERVE_LENGTH = 256 * 1024;

/**
 * Creates a key-value storage of encrypted JSON values. Operations take effect in call order, and
 * a value is serialized at the time of the call.
 */
export function createEncryptedStorage({ keyValueStore, secureStore, cipher, crashReporter }) {
  const mutex = new Mutex();
  let encryptionKey = null;
  let hasReserve = false;

  /** Rejects while the keychain is unreadable. Only a key confirmed absent is generated. */
  async function open() {
    let key = await secureStore.getItem(ENCRYPTION_KEY);
    if (key === null) {
      key = await cipher.generateKey();
      await secureStore.setItem(ENCRYPTION_KEY, key);
    }
    encryptionKey = key;
  }

  /** Returns null for an unreadable value, so that it cannot block the others. */
  async function decodeValue(ciphertext) {
    try {
      const { version, value } = JSON.parse(await cipher.decrypt(encryptionKey, ciphertext));
      if (version !== FORMAT_VERSION) throw new Error(`Unknown format version ${version}`);
      return value;
    } catch (cause) {
      crashReporter.recordError(new Error('A stored value is unreadable', { cause }));
      return null;
    }
  }

  function writeValue(value, writeCiphertext) {
    const plaintext = JSON.stringify({ version: FORMAT_VERSION, value });
    return mutex.runExclusive(async () =>
      writeCiphertext(await cipher.encrypt(encryptionKey, plaintext)),
    );
  }

  async function listKeys(prefix) {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  function getValue(key) {
    return mutex.runExclusive(async () => {
      const ciphertext = await keyValueStore.getItem(key);
      return ciphertext === null ? null : decodeValue(ciphertext);
    });
  }

  /** Returns `{ key, value }` for each key that starts with `prefix`. */
  function getEntries(prefix) {
    return mutex.runExclusive(async () => {
      const pairs = await keyValueStore.multiGet(await listKeys(prefix));
      return Promise.all(
        pairs.map(async ([key, ciphertext]) => ({ key, value: await decodeValue(ciphertext) })),
      );
    });
  }

  /** Writes `value`, and frees the reserve for it if the storage is full. */
  function setValue(key, value) {
    return writeValue(value, async (ciphertext) => {
      try {
        await keyValueStore.setItem(key, ciphertext);
      } catch {
        hasReserve = false;
        await keyValueStore.multiRemove([RESERVE_KEY]);
        await keyValueStore.setItem(key, ciphertext);
      }
    });
  }

  /** Writes `value` only beside the reserve, so that points never use the space of a Complete. */
  function setBulkValue(key, value) {
    return writeValue(value, async (ciphertext) => {
      if (!hasReserve) {
        await keyValueStore.setItem(RESERVE_KEY, '0'.repeat(RESERVE_LENGTH));
        hasReserve = true;
      }
      await keyValueStore.setItem(key, ciphertext);
    });
  }

  function removeValues(keys) {
    return mutex.runExclusive(() => keyValueStore.multiRemove(keys));
  }

  function removeByPrefix(prefix) {
    return mutex.runExclusive(async () => keyValueStore.multiRemove(await listKeys(prefix)));
  }

  return { open, getValue, getEntries, setValue, setBulkValue, removeValues, removeByPrefix };
}
