import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/**
 * Each AsyncStorage call is one SQLite transaction that binds a variable for
 * each key. Before Android 12, SQLite allows 999 variables.
 */
const MAX_BATCH_SIZE = 999;

const database = createAsyncStorage('salueng');

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batches = [];
  for (let index = 0; index < items.length; index += MAX_BATCH_SIZE) {
    batches.push(items.slice(index, index + MAX_BATCH_SIZE));
  }
  return batches;
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const results = await Promise.all(
      splitIntoBatches(keys).map(batch => database.getMany(batch)),
    );
    return Object.assign({}, ...results);
  },

  async setMany(entries) {
    for (const batch of splitIntoBatches(Object.entries(entries))) {
      await database.setMany(Object.fromEntries(batch));
    }
  },

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
