import { ServiceError } from '../../src/services/ServiceError';
import { syncNow } from '../../src/store/sync/syncThunks';
import { buildItem } from '../support/recordFactories';
import { TEST_NOW } from '../support/testDevice';
import {
  dropNextResponse,
  interceptNextCall,
  runBeforeNextResponse,
} from './support/interception';
import {
  getBackupStatus,
  listBills,
  readCloudRecords,
  saveTestBill,
  startPhone,
  startSecondPhone,
  syncPhones,
  waitForBackupState,
} from './support/phone';

test('three bills saved offline upload once each after a restart and reconnection', async () => {
  const phone = await startPhone();
  phone.settings.set({ isOnline: false });
  await Promise.all([1, 2, 3].map(() => saveTestBill(phone)));

  const restarted = await phone.restart();
  expect(getBackupStatus(restarted)).toMatchObject({
    state: 'offline',
    pendingCount: 3,
  });
  restarted.settings.set({ isOnline: true });
  await waitForBackupState(restarted, 'synced');

  expect(await readCloudRecords(restarted, 'bills')).toHaveLength(3);
  expect(await readCloudRecords(restarted, 'expenses')).toHaveLength(3);
});

test('an edit pushes only its bill and expense, in one batch, without a request to sync', async () => {
  const phone = await startPhone();
  await saveTestBill(phone, { id: 'edited' });
  await saveTestBill(phone, { id: 'unchanged' });
  await syncPhones(phone);
  const pushRecords = jest.spyOn(phone.services.database, 'pushRecords');

  await saveTestBill(phone, { id: 'edited', merchant: 'Som Tam Nua' });
  await waitForBackupState(phone, 'synced');

  const batches = pushRecords.mock.calls.map(([entries]) =>
    entries.map(({ record }) => record.id),
  );
  expect(batches).toEqual([['edited', 'bill_edited']]);
});

test('an edit made during a push stays local, then syncs', async () => {
  const phone = await startPhone();
  const saveTotal = total =>
    saveTestBill(phone, { id: 'dinner', items: [buildItem(total)] });
  await saveTotal(10000);
  await syncPhones(phone);

  await saveTotal(12000);
  runBeforeNextResponse(phone.services.database, 'pushRecords', () =>
    saveTotal(13000),
  );
  await phone.store.dispatch(syncNow());
  expect(listBills(phone)).toMatchObject([
    { total: 13000, syncState: 'local' },
  ]);

  await waitForBackupState(phone, 'synced');
  expect(await readCloudRecords(phone, 'bills')).toMatchObject([
    { total: 13000 },
  ]);
});

test('a failed push marks its records and is reported with its cause', async () => {
  const phone = await startPhone();
  phone.settings.set({
    faults: { 'database.pushRecords': { code: 'timeout' } },
  });
  await saveTestBill(phone);

  expect(await phone.store.dispatch(syncNow())).toBe(false);

  expect(listBills(phone)).toMatchObject([{ syncState: 'error' }]);
  expect(getBackupStatus(phone)).toEqual({
    state: 'error',
    pendingCount: 1,
    lastSyncedAt: TEST_NOW,
    errorCode: 'timeout',
  });
});

test('a push whose response was lost is confirmed without a second write', async () => {
  const phone = await startPhone();
  await saveTestBill(phone);
  dropNextResponse(phone.services.database, 'pushRecords');
  await phone.store.dispatch(syncNow());
  const pushRecords = jest.spyOn(phone.services.database, 'pushRecords');

  await syncPhones(phone);

  expect(listBills(phone)).toMatchObject([{ syncState: 'synced' }]);
  expect(pushRecords).not.toHaveBeenCalled();
});

test('one rejected bill does not block the others', async () => {
  const phone = await startPhone();
  const { database } = phone.services;
  const { pushRecords } = database;
  database.pushRecords = entries =>
    entries.some(({ record }) => record.id === 'c')
      ? Promise.reject(new ServiceError('denied', 'Bill c is invalid'))
      : pushRecords(entries);
  await Promise.all([...'abcde'].map(id => saveTestBill(phone, { id })));

  await phone.store.dispatch(syncNow());

  const cloudExpenses = await readCloudRecords(phone, 'expenses');
  expect(cloudExpenses.map(({ billId }) => billId).sort()).toEqual([...'abde']);
  expect(
    listBills(phone).filter(bill => bill.syncState !== 'synced'),
  ).toMatchObject([{ id: 'c', syncState: 'error' }]);
});

test('a denied push adopts the newer version that arrived after the pull', async () => {
  const first = await startPhone();
  const second = await startSecondPhone(first, { now: TEST_NOW + 1000 });
  await saveTestBill(first, { id: 'dinner', merchant: 'Older' });
  interceptNextCall(
    first.services.database,
    'pushRecords',
    async sendRequest => {
      await saveTestBill(second, { id: 'dinner', merchant: 'Newer' });
      await syncPhones(second);
      return sendRequest();
    },
  );

  expect(await first.store.dispatch(syncNow())).toBe(true);

  expect(listBills(first)).toMatchObject([
    { merchant: 'Newer', syncState: 'synced' },
  ]);
});
