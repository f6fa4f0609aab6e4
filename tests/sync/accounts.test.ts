import { BUILT_IN_CATEGORIES } from '../../src/domain/categories';
import { selectDuplicateFriends } from '../../src/store/account/duplicateFriends';
import { deleteBill } from '../../src/store/bills/billThunks';
import { selectCategories } from '../../src/store/categories/categorySelectors';
import { selectFriends } from '../../src/store/people/peopleSelectors';
import { readAccount } from '../../src/store/persistence/readAccount';
import { selectPreferences } from '../../src/store/preferences/preferenceSelectors';
import { savePreferences } from '../../src/store/preferences/preferenceThunks';
import { selectIsPremium } from '../../src/store/premium/premiumSelectors';
import { signIn } from '../../src/store/session/sessionThunks';
import { syncNow } from '../../src/store/sync/syncThunks';
import {
  buildBillEntries,
  buildBudget,
  buildPerson,
} from '../support/recordFactories';
import { TEST_NOW } from '../support/testDevice';
import { runBeforeNextResponse } from './support/interception';
import {
  listBills,
  readCloudRecords,
  saveTestBill,
  signInAndSync,
  startPhone,
  startSecondPhone,
  startSignedOutPhone,
  switchUser,
  syncPhones,
} from './support/phone';

function buildBudgetSetup(fields) {
  return { records: [{ collection: 'budgets', record: buildBudget(fields) }] };
}

function buildFriendSetup(name) {
  return { records: [{ collection: 'people', record: buildPerson({ name }) }] };
}

test('the first sign-in uploads the signed-out records under the uid', async () => {
  const phone = await startPhone(
    {},
    { records: buildBillEntries({ id: 'dinner' }) },
  );

  const { uid } = phone.store.getState().session.user;
  expect(await readCloudRecords(phone, 'bills')).toMatchObject([
    { id: 'dinner', ownerId: uid },
  ]);
  expect(await readCloudRecords(phone, 'expenses')).toMatchObject([
    { billId: 'dinner', ownerId: uid },
  ]);
});

test('a fresh install duplicates no default and restores no deleted record', async () => {
  const first = await startPhone();
  await saveTestBill(first, { id: 'retained' });
  await first.store.dispatch(deleteBill(await saveTestBill(first)));
  await syncPhones(first);

  const second = await startSecondPhone(first);

  expect(listBills(second)).toMatchObject([
    { id: 'retained', personIds: ['me'] },
  ]);
  expect(selectFriends(second.store.getState())).toEqual([]);
  expect(selectCategories(second.store.getState())).toEqual(
    BUILT_IN_CATEGORIES,
  );
});

test("a new phone's preferences do not overwrite the account's older profile", async () => {
  const first = await startPhone({ language: 'th' });
  const second = await startSignedOutPhone({
    login: first.settings.get().login,
  });
  await second.store.dispatch(savePreferences({ defaultCurrency: 'USD' }));

  await signInAndSync(second);

  const expected = { language: 'th', defaultCurrency: 'THB' };
  expect(selectPreferences(second.store.getState())).toMatchObject(expected);
  expect(await readCloudRecords(second, 'profiles')).toMatchObject([expected]);
});

test.each([
  ['ahead', TEST_NOW + 60_000],
  ['behind', TEST_NOW - 60_000],
])(
  'a preference edit before the first pull changes only that preference, with the clock %s',
  async (_skew, now) => {
    const first = await startPhone();
    await first.store.dispatch(
      savePreferences({ displayName: 'Nok', defaultCurrency: 'JPY' }),
    );
    await syncPhones(first);
    const second = await startSignedOutPhone({
      login: first.settings.get().login,
      now,
      faults: { 'database.pullRecords': { code: 'unavailable' } },
    });
    await second.store.dispatch(signIn('google'));

    await second.store.dispatch(savePreferences({ language: 'th' }));
    second.settings.set({ isOnline: false, faults: {} });
    await syncPhones(await second.restart());

    expect(await readCloudRecords(first, 'profiles')).toMatchObject([
      { displayName: 'Nok', defaultCurrency: 'JPY', language: 'th' },
    ]);
  },
);

test("the account's budget wins over a newer signed-out one", async () => {
  const first = await startPhone(
    {},
    buildBudgetSetup({ limit: 100000, updatedAt: 1 }),
  );

  const second = await startSecondPhone(
    first,
    {},
    buildBudgetSetup({ limit: 500000, updatedAt: TEST_NOW }),
  );

  const expected = [{ limit: 100000 }];
  const { budgets } = second.store.getState().records;
  expect([...budgets.values()]).toMatchObject(expected);
  expect(await readCloudRecords(second, 'budgets')).toMatchObject(expected);
});

test("a signed-out friend with the name of the account's friend is offered for merging", async () => {
  const first = await startPhone({}, buildFriendSetup('A'));

  const second = await startSecondPhone(first, {}, buildFriendSetup('A'));

  expect(selectDuplicateFriends(second.store.getState())).toMatchObject([
    { friend: { name: 'A' }, duplicate: { name: 'A' } },
  ]);
});

test('a pull for user 1 that returns after user 2 signs in is discarded', async () => {
  const first = await startPhone();
  const second = await startSecondPhone(first);
  await first.store.dispatch(savePreferences({ displayName: 'User 1' }));
  await syncPhones(first);
  runBeforeNextResponse(second.services.database, 'pullRecords', () =>
    switchUser(second),
  );

  expect(await second.store.dispatch(syncNow())).toBe(false);

  const { records, session } = second.store.getState();
  const stored = await readAccount(second.services.storage, session.ownerId);
  expect([...records.profiles.values()]).toMatchObject([
    { displayName: 'Alex' },
  ]);
  expect(stored.records).toEqual(records);
});

test("user 2 has neither user 1's bills nor Premium", async () => {
  const phone = await startSignedOutPhone(
    {},
    { isPremium: true, records: buildBillEntries() },
  );

  await switchUser(phone);

  expect(listBills(phone)).toEqual([]);
  expect(await readCloudRecords(phone, 'bills')).toEqual([]);
  expect(selectIsPremium(phone.store.getState())).toBe(false);
});

test("user 1's unsynced edit survives user 2's session and then uploads", async () => {
  const phone = await startPhone();
  const { login } = phone.settings.get();
  phone.settings.set({ isOnline: false });
  await saveTestBill(phone, { id: 'unsynced' });

  await switchUser(phone);
  await switchUser(phone, login);

  expect(await readCloudRecords(phone, 'bills')).toMatchObject([
    { id: 'unsynced' },
  ]);
});
