import { PULL_PAGE_SIZE } from '../../src/services/firebase/pullRecords';
import { ServiceError } from '../../src/services/ServiceError';
import { deleteBill } from '../../src/store/bills/billThunks';
import { selectBalances } from '../../src/store/people/balanceSelectors';
import { commitChanges } from '../../src/store/persistence/commitChanges';
import { selectIsPremium } from '../../src/store/premium/premiumSelectors';
import { listActiveRecords } from '../../src/store/records/recordTables';
import { signIn } from '../../src/store/session/sessionThunks';
import { selectRestoreProgress } from '../../src/store/sync/syncSelectors';
import { syncNow } from '../../src/store/sync/syncThunks';
import { firestore } from '../functions/support/backend';
import { buildExpense, buildPerson } from '../support/recordFactories';
import { TEST_NOW } from '../support/testDevice';
import { runBeforeNextResponse } from './support/interception';
import {
  listBills,
  saveTestBill,
  startPhone,
  startSecondPhone,
  startSignedOutPhone,
  syncPhones,
  waitForBackupState,
} from './support/phone';

const HOUR_MS = 3_600_000;

async function startPhonesWithBill(firstSettings = {}) {
  const first = await startPhone(firstSettings);
  const bill = await saveTestBill(first, { personIds: ['me', 'a'] });
  await syncPhones(first);
  return { first, second: await startSecondPhone(first), bill };
}

async function countPulledRecords(phone, operation) {
  const pullRecords = jest.spyOn(phone.services.database, 'pullRecords');
  await operation();
  const pages = await Promise.all(
    pullRecords.mock.results.map(({ value }) => value),
  );
  return pages.flatMap(page => page.entries).length;
}

test('a deleted bill stays deleted when a phone with an older copy reconnects', async () => {
  const { first, second, bill } = await startPhonesWithBill();
  second.settings.set({ isOnline: false });
  await saveTestBill(second, { ...bill, merchant: 'Older edit' });
  first.settings.set({ now: TEST_NOW + HOUR_MS });
  await first.store.dispatch(deleteBill(bill));

  await syncPhones(first, second, first);

  for (const phone of [first, second]) {
    const state = phone.store.getState();
    expect(listBills(phone)).toEqual([]);
    expect(listActiveRecords(state.records.expenses)).toEqual([]);
    expect(selectBalances(state).size).toBe(0);
  }
});

test.each([
  ['an hour behind', -HOUR_MS],
  ['years ahead', 30_000 * HOUR_MS],
])(
  'an edit after a pull wins over a phone whose clock is %s',
  async (_, skewMs) => {
    const { first, second, bill } = await startPhonesWithBill({
      now: TEST_NOW + skewMs,
    });

    await saveTestBill(second, { ...bill, merchant: 'Later edit' });
    await syncPhones(second, first);

    expect(listBills(first)).toMatchObject([{ merchant: 'Later edit' }]);
    expect(listBills(second)).toEqual(listBills(first));
  },
);

test('edits with the same updatedAt converge on the first that was pushed', async () => {
  const { first, second, bill } = await startPhonesWithBill();
  second.settings.set({ isOnline: false });
  await saveTestBill(second, { ...bill, merchant: 'Second' });
  await saveTestBill(first, { ...bill, merchant: 'First' });
  expect(listBills(second)[0].updatedAt).toBe(listBills(first)[0].updatedAt);

  await syncPhones(first, second);

  expect(listBills(second)).toEqual(listBills(first));
  expect(listBills(second)).toMatchObject([{ merchant: 'First' }]);
});

test('an old edit that is pushed late reaches a phone that has pulled newer ones', async () => {
  const { first, second } = await startPhonesWithBill();
  first.settings.set({ now: TEST_NOW - HOUR_MS });

  await saveTestBill(first);
  await syncPhones(first, second);

  expect(listBills(second)).toHaveLength(2);
});

test.each([
  ['a new record', 'late'],
  ['an edit', 'earlier'],
])('%s that commits behind the cursor is still pulled', async (_, id) => {
  const phone = await startPhone();
  const { ownerId } = phone.store.getState().session;
  const commitFriend = (fields, receivedAt) =>
    firestore.doc(`users/${ownerId}/people/${fields.id}`).set({
      ...buildPerson({ ownerId, ...fields }),
      syncedAt: new Date(receivedAt),
    });
  await commitFriend({ id: 'earlier' }, TEST_NOW);
  await commitFriend({ id: 'later' }, TEST_NOW + 2000);
  await syncPhones(phone);

  await commitFriend({ id, name: 'Slow', updatedAt: 2 }, TEST_NOW + 1000);
  await syncPhones(phone);

  expect(phone.store.getState().records.people.get(id)?.name).toBe('Slow');
});

test('an idle sync reads no record again, also after a restart', async () => {
  const { second } = await startPhonesWithBill();

  const pulledCount = await countPulledRecords(second, async () =>
    syncPhones(await second.restart()),
  );

  expect(second.services.database.pullRecords).toHaveBeenCalled();
  expect(pulledCount).toBe(0);
});

test('an interrupted restore reports its progress and resumes after its last page', async () => {
  const expenseCount = PULL_PAGE_SIZE + 10;
  const records = Array.from({ length: expenseCount }, () => ({
    collection: 'expenses',
    record: buildExpense(),
  }));
  const first = await startPhone({}, { records });
  const second = await startSignedOutPhone({
    login: first.settings.get().login,
  });
  const { database } = second.services;
  const { pullRecords } = database;
  database.pullRecords = (ownerId, collection, cursor) =>
    cursor === null
      ? pullRecords(ownerId, collection, cursor)
      : Promise.reject(new ServiceError('unavailable', 'Page 2 was dropped'));

  await second.store.dispatch(signIn('google'));
  await waitForBackupState(second, 'error');
  expect(selectRestoreProgress(second.store.getState()).fraction).toBe(
    PULL_PAGE_SIZE / expenseCount,
  );

  database.pullRecords = pullRecords;
  expect(await countPulledRecords(second, () => syncPhones(second))).toBe(10);
  expect(second.store.getState().records.expenses.size).toBe(expenseCount);
  expect(selectRestoreProgress(second.store.getState())).toBeNull();
});

test('a new phone receives the entitlement even while its restore fails', async () => {
  const first = await startSignedOutPhone({}, { isPremium: true });
  const second = await startSignedOutPhone({
    login: first.settings.get().login,
    faults: { 'database.pullRecords': { code: 'timeout' } },
  });

  await second.store.dispatch(signIn('google'));
  await waitForBackupState(second, 'error');

  expect(selectIsPremium(second.store.getState())).toBe(true);
});

test('a scan count that is stored during a refresh is not replaced by the older response', async () => {
  const { services, store } = await startPhone();
  const scanUsage = { month: '2027-01', scanCount: 1 };
  runBeforeNextResponse(services.database, 'getScanUsage', () =>
    store.dispatch(
      commitChanges(store.getState().session.ownerId, () => ({
        values: { scanUsage },
      })),
    ),
  );

  await store.dispatch(syncNow());

  expect(store.getState().accountValues.scanUsage).toEqual(scanUsage);
});
