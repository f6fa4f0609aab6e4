import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBill,
  buildBillEntries,
  buildPerson,
} from '../../../tests/support/recordFactories';
import { saveBill } from '../bills/billThunks';
import { selectBalanceTotals } from './balanceSelectors';
import {
  selectActiveFriendSummaries,
  selectArchivedFriendSummaries,
} from './friendSelectors';
import { deleteFriend, setFriendArchived } from './peopleThunks';

const friend = buildPerson({ id: 'a' });
const billFields = { personIds: ['me', 'a'] };
const balances = [{ currency: 'THB', amount: 5000 }];

async function createStoreWithFriend(fields, records = []) {
  const { store } = await createTestStore({
    records: [
      { collection: 'people', record: { ...friend, ...fields } },
      ...records,
    ],
  });
  return store;
}

test('a friend with a balance cannot be deleted', async () => {
  const store = await createStoreWithFriend({}, buildBillEntries(billFields));
  await expect(store.dispatch(deleteFriend(friend))).rejects.toThrow(
    'non-zero balance',
  );
});

test('a deleted friend at zero is in no list', async () => {
  const store = await createStoreWithFriend({});
  await store.dispatch(deleteFriend(friend));
  expect(selectActiveFriendSummaries(store.getState())).toEqual([]);
  expect(selectArchivedFriendSummaries(store.getState())).toEqual([]);
});

test('a deleted friend who gains a balance is listed with the archived', async () => {
  const store = await createStoreWithFriend({ deleted: true });
  await store.dispatch(saveBill(buildBill(billFields)));
  expect(selectArchivedFriendSummaries(store.getState())).toMatchObject([
    { status: 'deleted', balances },
  ]);
});

describe.each(['archived', 'deleted'])('a friend who is %s', status => {
  test('counts in the totals', async () => {
    const store = await createStoreWithFriend(
      { [status]: true },
      buildBillEntries(billFields),
    );
    expect(selectBalanceTotals(store.getState())).toMatchObject([
      { owedToMe: 5000 },
    ]);
  });

  test('can be restored', async () => {
    const store = await createStoreWithFriend({ [status]: true });
    await store.dispatch(
      setFriendArchived({ ...friend, [status]: true }, false),
    );
    expect(selectActiveFriendSummaries(store.getState())).toHaveLength(1);
  });
});

test("a balance is listed before its friend's record arrives", async () => {
  const { store } = await createTestStore({
    records: buildBillEntries(billFields),
  });
  expect(selectActiveFriendSummaries(store.getState())).toMatchObject([
    { personId: 'a', balances },
  ]);
});
