import { createTestStore } from '../../../tests/support/createTestStore';
import { buildBillEntries } from '../../../tests/support/recordFactories';
import { commitChanges } from './commitChanges';

function commitBill(ownerId, fields = {}) {
  return commitChanges(ownerId, () => ({
    entries: buildBillEntries({ id: 'dinner', ownerId, ...fields }),
  }));
}

test('a failed write rejects and leaves the state unchanged', async () => {
  const { store, ownerId } = await createTestStore({
    settings: { faults: { 'storage.setMany': { code: 'unknown' } } },
  });

  await expect(store.dispatch(commitBill(ownerId))).rejects.toThrow(
    'storage.setMany',
  );

  expect(store.getState().records.bills.size).toBe(0);
});

test('a commit for an account that is not active is dropped', async () => {
  const { store, services } = await createTestStore();

  expect(await store.dispatch(commitBill('user2'))).toBe(false);

  expect(await services.storage.getAllKeys()).not.toContain(
    'accounts/user2/bills/dinner',
  );
});

test("one write holds a bill, its expense and its photo's upload, and nothing else", async () => {
  const { store, services, ownerId } = await createTestStore({
    isSignedIn: true,
  });
  const setMany = jest.spyOn(services.storage, 'setMany');

  await store.dispatch(commitBill(ownerId, { photoKey: 'photo1' }));

  expect(
    setMany.mock.calls.map(([textByKey]) => Object.keys(textByKey)),
  ).toEqual([
    ['bills/dinner', 'expenses/bill_dinner', 'values/photoQueue'].map(
      path => `accounts/${ownerId}/${path}`,
    ),
  ]);
});

test('a signed-out bill that loses its photo removes the file', async () => {
  const { store, services, ownerId } = await createTestStore();
  await services.photoStore.put('photo1', 'anBlZw==');
  await store.dispatch(commitBill(ownerId, { photoKey: 'photo1' }));

  await store.dispatch(commitBill(ownerId, { photoKey: null }));

  expect(await services.photoStore.get('photo1')).toBeNull();
});
