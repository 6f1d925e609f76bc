/** Returns an in-memory store with the part of AsyncStorage's interface that the app uses. `values` is its Map. */
export function createFakeKeyValueStore(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
