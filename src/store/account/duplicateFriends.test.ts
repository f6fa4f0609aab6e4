import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBillEntries,
  buildDraft,
  buildItem,
  buildPerson,
  buildRepayment,
} from '../../../tests/support/recordFactories';
import { computeShares } from '../../domain/split';
import { selectBills } from '../bills/billSelectors';
import { selectBalances } from '../people/balanceSelectors';
import { selectFriends } from '../people/peopleSelectors';
import {
  dismissFriendMerge,
  mergeFriends,
  selectDuplicateFriends,
} from './duplicateFriends';

const FRIENDS = [
  buildPerson({ id: 'b', name: 'ploy' }),
  buildPerson({ id: 'a', name: 'Ploy' }),
].map(record => ({ collection: 'people', record }));

function createStoreWithDuplicate({
  records = [],
  hasRestored = true,
  draft,
  deferredDrafts = [],
} = {}) {
  return createTestStore({
    isSignedIn: true,
    records: [...FRIENDS, ...records],
    values: { hasRestored, deferredDrafts },
    draft,
  });
}

async function mergeDuplicate(setup) {
  const { store } = await createStoreWithDuplicate(setup);
  await store.dispatch(
    mergeFriends(selectDuplicateFriends(store.getState())[0]),
  );
  return store.getState();
}

test('no merge is offered during a restore', async () => {
  const { store } = await createStoreWithDuplicate({ hasRestored: false });

  expect(selectDuplicateFriends(store.getState())).toEqual([]);
});

test('a merge leaves one friend with the sum of both balances', async () => {
  const state = await mergeDuplicate({
    records: [
      ...buildBillEntries({
        personIds: ['me', 'a'],
        items: [buildItem(10000)],
      }),
      ...buildBillEntries({
        personIds: ['me', 'b'],
        items: [buildItem(4000)],
        payerPersonId: 'b',
      }),
      {
        collection: 'repayments',
        record: buildRepayment({ personId: 'b', amount: 500 }),
      },
    ],
  });

  expect(selectFriends(state)).toMatchObject([{ id: 'a' }]);
  expect(selectBalances(state)).toEqual(
    new Map([['a', [{ currency: 'THB', amount: 2500 }]]]),
  );
});

test.each(['equal', 'item'])(
  'a bill with both records and split mode %s retains its ratios',
  async splitMode => {
    const personIds = ['me', 'a', 'b'];
    const items = [buildItem(9000, splitMode === 'item' ? personIds : [])];

    const [bill] = selectBills(
      await mergeDuplicate({
        records: buildBillEntries({ personIds, items, splitMode }),
      }),
    );

    expect(bill.shares).toEqual([
      { personId: 'me', amount: 3000 },
      { personId: 'a', amount: 6000 },
    ]);
    expect(computeShares(bill)).toEqual(bill.shares);
  },
);

test('a merge updates the unfinished draft', async () => {
  const state = await mergeDuplicate({
    draft: buildDraft({ merchant: 'Som Tam Nua', personIds: ['me', 'b'] }),
  });

  expect(state.editor.newBillDraft.personIds).toEqual(['me', 'a']);
});

test('a merge updates a deferred draft', async () => {
  const { accountValues } = await mergeDuplicate({
    draft: buildDraft({ merchant: 'Som Tam Nua' }),
    deferredDrafts: [buildDraft({ personIds: ['me', 'b'] })],
  });

  expect(accountValues.deferredDrafts[0].personIds).toEqual(['me', 'a']);
});

test('a dismissed merge is not offered after a restart', async () => {
  const { store, restart } = await createStoreWithDuplicate();

  await store.dispatch(
    dismissFriendMerge(selectDuplicateFriends(store.getState())[0]),
  );

  expect(selectDuplicateFriends((await restart()).store.getState())).toEqual(
    [],
  );
});
