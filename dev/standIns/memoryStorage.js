/** Creates the part of the localStorage interface that the simulated phone uses. */
export function createMemoryStorage() {
  const items = new Map();
  let keys = null;

  return {
    get length() {
      return items.size;
    },
    key(index) {
      keys ??= [...items.keys()];
      return keys[index] ?? null;
    },
    getItem: (key) => items.get(key) ?? null,
    setItem(key, value) {
      if (!items.has(key)) keys = null;
      items.set(key, value);
    },
    removeItem(key) {
      keys = null;
      items.delete(key);
    },
  };
}
