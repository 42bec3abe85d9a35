import type { DeviceStorage } from '../../services/cacheKeys';

/** AsyncStorage as Android has it: 6 MB in all, 2 MB an entry, and no empty lists. */
export function memoryStorage(initial: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initial));
  const bytes = () => [...entries].reduce((sum, entry) => sum + Buffer.byteLength(entry.join('')), 0);
  const state = { entries, bytes, capacity: 6_000_000 };
  const storage: DeviceStorage = {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(pairs) {
      const sizes = pairs.map((pair) => Buffer.byteLength(pair.join('')));
      if (Math.max(...sizes) > 2_000_000) throw new Error('Row too big to fit into CursorWindow');
      if (sizes.reduce((sum, size) => sum + size) + bytes() > state.capacity)
        throw new Error('database or disk is full');
      for (const [key, value] of pairs) entries.set(key, value);
    },
    async multiRemove(keys) {
      if (keys.length === 0) throw new Error('At least one key is needed');
      for (const key of keys) entries.delete(key);
    },
  };
  return Object.assign(state, storage);
}
