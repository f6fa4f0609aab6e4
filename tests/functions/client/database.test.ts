import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { COLLECTIONS } from '../../../src/domain/records/collections';
import { PULL_PAGE_SIZE } from '../../../src/services/firebase/pullRecords';
import { firestore, readDocument } from '../support/backend';
import { buildEntry, buildLargestBill } from '../support/entries';
import { signInPhone } from '../support/phone';

let database;
let ownerId;

beforeEach(async () => {
  ({ database, uid: ownerId } = await signInPhone());
});

afterEach(() => jest.restoreAllMocks());

function markSynced({ collection, record }) {
  return { collection, record: { ...record, syncState: 'synced' } };
}

describe.each(COLLECTIONS)('%s', collection => {
  test('a pull returns a pushed record once', async () => {
    const entry = buildEntry(collection, { ownerId });
    await database.pushRecords([entry]);

    const { entries, cursor } = await database.pullRecords(
      ownerId,
      collection,
      null,
    );

    expect(entries).toEqual([markSynced(entry)]);
    expect(await database.pullRecords(ownerId, collection, cursor)).toEqual({
      entries: [],
      cursor,
      hasNextPage: false,
    });
  });

  test('a pull returns an edit that was pushed after its cursor', async () => {
    const { record } = buildEntry(collection, { ownerId });
    await database.pushRecords([{ collection, record }]);
    const { cursor } = await database.pullRecords(ownerId, collection, null);
    const edit = { collection, record: { ...record, updatedAt: 2 } };
    await database.pushRecords([edit]);

    expect(
      await database.pullRecords(ownerId, collection, cursor),
    ).toMatchObject({ entries: [markSynced(edit)] });
  });
});

test.each(['profiles', 'bills'])(
  'reads one record of %s, or null before its push',
  async collection => {
    const entry = buildEntry(collection, { ownerId });

    expect(
      await database.getRecord(ownerId, collection, entry.record.id),
    ).toBeNull();
    await database.pushRecords([entry]);
    expect(
      await database.getRecord(ownerId, collection, entry.record.id),
    ).toEqual(markSynced(entry));
  },
);

test('pages through one batch, whose documents share a timestamp', async () => {
  // With a marker, the rules make their largest number of document reads.
  await firestore.doc(`deletionMarkers/${ownerId}`).set({ deletedAt: 0 });
  const entries = Array.from({ length: PULL_PAGE_SIZE + 1 }, () =>
    buildEntry('bills', { ownerId }),
  );
  await database.pushRecords(entries);

  const firstPage = await database.pullRecords(ownerId, 'bills', null);
  const lastPage = await database.pullRecords(
    ownerId,
    'bills',
    firstPage.cursor,
  );

  expect([firstPage.hasNextPage, lastPage.hasNextPage]).toEqual([true, false]);
  expect(
    [...firstPage.entries, ...lastPage.entries].map(({ record }) => record.id),
  ).toEqual(entries.map(({ record }) => record.id).sort());
});

test('the cursor keeps microseconds', async () => {
  const { record } = buildEntry('people', { ownerId });
  const syncedAt = new Timestamp(1_800_000_000, 123_456_000);
  await firestore
    .doc(`users/${ownerId}/people/${record.id}`)
    .set({ ...record, syncedAt });

  const { cursor } = await database.pullRecords(ownerId, 'people', null);

  expect(await database.pullRecords(ownerId, 'people', cursor)).toMatchObject({
    entries: [],
  });
});

test('the rules accept the largest bill that the app allows', async () => {
  const entry = buildLargestBill(ownerId);

  await database.pushRecords([entry]);

  expect(await database.getRecord(ownerId, 'bills', entry.record.id)).toEqual(
    markSynced(entry),
  );
});

test('stores negative zero as zero', async () => {
  const entry = buildEntry('bills', { ownerId, roundingAdjustment: -0 });

  await database.pushRecords([entry]);

  expect(
    await readDocument(`users/${ownerId}/bills/${entry.record.id}`),
  ).toMatchObject({ roundingAdjustment: 0 });
});

test('writes nothing of a batch that has a stale record', async () => {
  const stale = buildEntry('people', { ownerId });
  const added = buildEntry('people', { ownerId });
  await database.pushRecords([stale]);

  await expect(database.pushRecords([added, stale])).rejects.toMatchObject({
    code: 'denied',
  });
  expect(
    await database.getRecord(ownerId, 'people', added.record.id),
  ).toBeNull();
});

test('a pull skips and reports a document with an invalid list element', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const valid = buildEntry('bills', { ownerId });
  const invalid = buildEntry('bills', { ownerId });
  invalid.record.items[0].quantity = 0;
  await database.pushRecords([valid, invalid]);

  const { entries } = await database.pullRecords(ownerId, 'bills', null);

  expect(entries).toEqual([markSynced(valid)]);
  expect(warn).toHaveBeenCalledWith(
    expect.stringContaining('items.0.quantity is invalid'),
  );
});

test('a new account has no entitlement and no scan usage', async () => {
  expect(await database.getEntitlement(ownerId)).toBeNull();
  expect(await database.getScanUsage(ownerId)).toBeNull();
});

test('stores feedback with the server time', async () => {
  const feedback = {
    id: randomUUID(),
    userId: ownerId,
    text: 'ขอบคุณ',
    photoKey: 'screenshot',
  };

  await database.createFeedback(feedback);

  expect(await readDocument(`feedback/${feedback.id}`)).toEqual({
    ...feedback,
    createdAt: expect.any(Timestamp),
  });
});

test('counts the records of one collection', async () => {
  await database.pushRecords(
    ['bills', 'bills', 'expenses'].map(collection =>
      buildEntry(collection, { ownerId }),
    ),
  );

  expect(await database.countRecords(ownerId, 'bills')).toBe(2);
});

test('reads the deletion time, or null before any deletion', async () => {
  expect(await database.getDeletionTime(ownerId)).toBeNull();
  await firestore.doc(`deletionMarkers/${ownerId}`).set({ deletedAt: 1000 });
  expect(await database.getDeletionTime(ownerId)).toBe(1000);
});
