import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { buildPerson } from '../../../tests/support/recordFactories';
import { readActiveOwnerId, writeActiveOwnerId } from './activeOwner';
import version1Fixture from './formatVersion1.fixture.json';
import { readAccount } from './readAccount';
import { getRecordKey } from './storageKeys';
import { writeAccount } from './writeAccount';

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );
}

// Installed apps hold this data. If this test fails, add a migration: never edit the fixture.
test('loads every key of format version 1 unchanged', async () => {
  const storage = createMemoryStorage();
  await storage.setMany(mapValues(version1Fixture, JSON.stringify));

  const { ownerId, records, values, draft } = await readAccount(
    storage,
    await readActiveOwnerId(storage),
  );

  const entries = Object.entries(records).flatMap(([collection, table]) =>
    Array.from(table.values(), record => ({ collection, record })),
  );
  const copy = createMemoryStorage();
  await writeActiveOwnerId(copy, ownerId, { entries, values, draft });
  const copiedTextByKey = await copy.getMany(Object.keys(version1Fixture));
  expect(mapValues(copiedTextByKey, JSON.parse)).toEqual(version1Fixture);
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  [
    'an invalid field',
    JSON.stringify({ version: 1, data: buildPerson({ name: '' }) }),
  ],
  [
    'a later format version',
    JSON.stringify({ version: 2, data: buildPerson() }),
  ],
])('skips and retains a record with %s', async (_, text) => {
  const storage = createMemoryStorage();
  const key = getRecordKey('user1', 'people', 'invalid');
  await storage.setMany({ [key]: text });
  await writeAccount(storage, 'user1', {
    entries: [{ collection: 'people', record: buildPerson({ id: 'valid' }) }],
  });

  const { records } = await readAccount(storage, 'user1');

  expect([...records.people.keys()]).toEqual(['valid']);
  expect(await storage.getMany([key])).toEqual({ [key]: text });
});
