import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBillEntries,
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { selectBills } from '../bills/billSelectors';
import { listActiveRecords } from '../records/recordTables';
import { selectActiveDraft } from './editorSelectors';
import { saveDraft, startBillEdit, updateDraft } from './editorThunks';

const draft = buildDraft({
  items: [buildDraftItem('150')],
  personIds: ['me', 'a'],
  splitMode: 'equal',
});
const WRITE_FAULT = { faults: { 'storage.setMany': { code: 'unknown' } } };

function listExpenseAmounts(store) {
  return listActiveRecords(store.getState().records.expenses).map(
    expense => expense.amount,
  );
}

describe('a new bill', () => {
  test('is stored with an expense for Me’s share alone', async () => {
    const { store, restart } = await createTestStore({ draft });
    await store.dispatch(saveDraft(draft));
    const restarted = await restart();
    expect(selectBills(restarted.store.getState())).toMatchObject([
      { id: draft.id, total: 15000 },
    ]);
    expect(listExpenseAmounts(restarted.store)).toEqual([7500]);
  });

  test('closes its draft', async () => {
    const { store } = await createTestStore({ draft });
    await store.dispatch(saveDraft(draft));
    expect(selectActiveDraft(store.getState())).toBeNull();
  });

  test('is rejected with an unassigned item', async () => {
    const { store } = await createTestStore({ draft });
    await expect(
      store.dispatch(saveDraft({ ...draft, splitMode: 'item' })),
    ).rejects.toThrow('unassigned item');
  });

  test('stays a draft when the write fails', async () => {
    const { store } = await createTestStore({ draft, settings: WRITE_FAULT });
    await expect(store.dispatch(saveDraft(draft))).rejects.toThrow();
    expect(selectActiveDraft(store.getState())).toEqual(draft);
    expect(selectBills(store.getState())).toEqual([]);
    expect(listExpenseAmounts(store)).toEqual([]);
  });
});

describe('an edit of a saved bill', () => {
  async function saveEdit(fields) {
    const testStore = await createTestStore({
      draft,
      records: buildBillEntries({ personIds: ['me', 'a'], createdAt: 42 }),
    });
    const { dispatch, getState } = testStore.store;
    dispatch(startBillEdit(selectBills(getState())[0]));
    dispatch(updateDraft(current => ({ ...current, ...fields })));
    await dispatch(saveDraft(selectActiveDraft(getState())));
    return testStore;
  }

  test('replaces the bill and keeps its creation time', async () => {
    const { store } = await saveEdit({ merchant: 'Soi 11' });
    expect(selectBills(store.getState())).toMatchObject([
      { merchant: 'Soi 11', createdAt: 42 },
    ]);
  });

  test('updates the expense', async () => {
    const { store } = await saveEdit({ items: [buildDraftItem('300')] });
    expect(listExpenseAmounts(store)).toEqual([15000]);
  });

  test('removes the expense when Me has no share left', async () => {
    const { store } = await saveEdit({
      splitMode: 'item',
      items: [
        buildDraftItem('300', { assignments: [{ personId: 'a', weight: 1 }] }),
      ],
    });
    expect(listExpenseAmounts(store)).toEqual([]);
  });

  test('keeps the new bill’s draft, in memory and in storage', async () => {
    const { store, restart } = await saveEdit({ merchant: 'Soi 11' });
    expect(selectActiveDraft(store.getState())).toEqual(draft);
    expect(selectActiveDraft((await restart()).store.getState())).toEqual(
      draft,
    );
  });
});
