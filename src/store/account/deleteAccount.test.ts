import { createTestStore } from '../../../tests/support/createTestStore';
import { buildBillEntries } from '../../../tests/support/recordFactories';
import { waitUntil } from '../../../tests/support/waitUntil';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { deleteAccount } from './deleteAccount';

test('a resumed deletion that now keeps the local data does so although the app is killed', async () => {
  const app = await createTestStore({
    isSignedIn: true,
    records: buildBillEntries(),
    values: {
      pendingDeletion: { keepLocalData: false, isCloudDataDeleted: true },
    },
    services: { auth: { deleteUser: () => new Promise(() => {}) } },
  });
  app.store.dispatch(deleteAccount({ keepLocalData: true }));
  await waitUntil(() => app.outputs.get().calls.includes('auth.deleteUser'));
  await app.services.auth.signOut();

  const { store } = await app.restart();

  await waitUntil(
    () => store.getState().session.ownerId === SIGNED_OUT_OWNER_ID,
  );
  expect(store.getState().records.bills.size).toBe(1);
});
