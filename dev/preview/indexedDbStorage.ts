import {
  clear,
  createStore,
  delMany,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage';

const STORES = {
  records: createStore('salueng-records', 'values'),
  photos: createStore('salueng-photos', 'values'),
};

export function createIndexedDbStorage(
  name: keyof typeof STORES,
): KeyValueStorage {
  const store = STORES[name];
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}

export async function clearIndexedDbStorage(): Promise<void> {
  await Promise.all(Object.values(STORES).map(store => clear(store)));
}
