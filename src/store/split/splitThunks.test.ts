import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { selectBills } from '../bills/billSelectors';
import { saveSplit } from './splitThunks';

const draft = buildDraft({ items: [buildDraftItem('100')] });

test('saves the items of a bill with only Me as Me’s', async () => {
  const { store } = await createTestStore({ draft });
  await store.dispatch(saveSplit(draft.id));
  expect(selectBills(store.getState())).toMatchObject([
    { shares: [{ personId: 'me', amount: 10000 }] },
  ]);
});

test('writes nothing for a draft that is already saved', async () => {
  const { store } = await createTestStore({ draft });
  await store.dispatch(saveSplit(draft.id));
  const bills = selectBills(store.getState());
  expect(await store.dispatch(saveSplit(draft.id))).toBe(false);
  expect(selectBills(store.getState())).toBe(bills);
});
