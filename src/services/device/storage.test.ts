import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();
  function bindKeys(keys) {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  }
  return {
    createAsyncStorage: () => ({
      getAllKeys: async () => [...values.keys()],
      getMany: async keys =>
        Object.fromEntries(bindKeys(keys).map(key => [key, values.get(key)])),
      setMany: async entries =>
        bindKeys(Object.keys(entries)).forEach(key =>
          values.set(key, entries[key]),
        ),
      removeMany: async keys =>
        bindKeys(keys).forEach(key => values.delete(key)),
    }),
  };
});

const recordKeys = Array.from(
  { length: 20_000 },
  (_, index) => `bill/${index}`,
);
const records = Object.fromEntries(recordKeys.map(key => [key, `"${key}"`]));

test('writes and reads 20,000 keys within the SQLite variable limit', async () => {
  await storage.setMany(records);

  expect(await storage.getMany(recordKeys)).toEqual(records);
});

test('removes 20,000 keys within the SQLite variable limit', async () => {
  await storage.setMany({ ...records, draft: '{}' });

  await storage.removeMany(recordKeys);

  expect(await storage.getAllKeys()).toEqual(['draft']);
});
