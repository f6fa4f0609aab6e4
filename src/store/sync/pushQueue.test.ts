import fc from 'fast-check';
import { checkEachCommit } from '../../../tests/support/checkEachCommit';
import {
  buildBillEntries,
  buildExpenseEntry,
  buildPerson,
} from '../../../tests/support/recordFactories';
import { recordsStored } from '../records/recordsReducer';
import { iteratePushGroups, pushQueueReducer } from './pushQueue';

const SIGNED_OUT_ENTRIES = [
  buildExpenseEntry({ id: 'taxi' }),
  ...buildBillEntries({ id: 'dinner' }),
  { collection: 'people', record: buildPerson({ id: 'ploy' }) },
];

function copyToAccount({ collection, record }, syncState) {
  return { collection, record: { ...record, ownerId: 'user1', syncState } };
}

function listQueuedIds(entries) {
  const queue = pushQueueReducer(undefined, recordsStored(entries));
  return Array.from(iteratePushGroups(queue), group =>
    group.map(({ record }) => record.id),
  );
}

test('the groups are a friend, then a bill with its expense, then a manual expense', () => {
  const entries = SIGNED_OUT_ENTRIES.map(entry =>
    copyToAccount(entry, 'local'),
  );
  expect(listQueuedIds(entries)).toEqual([
    ['ploy'],
    ['dinner', 'bill_dinner'],
    ['taxi'],
  ]);
});

test('signed-out records are not queued', () => {
  expect(listQueuedIds(SIGNED_OUT_ENTRIES)).toEqual([]);
});

test('the queue holds exactly the unsynced records after any commits', () => {
  const entryArbitrary = fc
    .tuple(
      fc.constantFrom(...SIGNED_OUT_ENTRIES),
      fc.constantFrom('local', 'synced', 'error'),
    )
    .map(([entry, syncState]) => copyToAccount(entry, syncState));
  const compareIds = (first, second) => first.id.localeCompare(second.id);

  checkEachCommit(entryArbitrary, ({ pushQueue, records }) => {
    const queuedRecords = [...iteratePushGroups(pushQueue)]
      .flat()
      .map(({ record }) => record);
    const unsyncedRecords = Object.values(records)
      .flatMap(table => [...table.values()])
      .filter(record => record.syncState !== 'synced');
    expect(queuedRecords.sort(compareIds)).toEqual(
      unsyncedRecords.sort(compareIds),
    );
  });
});
