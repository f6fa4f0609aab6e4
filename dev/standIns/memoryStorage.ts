import type { KeyValueStorage } from '../../src/services/storage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  };
}
