import { createUniqueLogin } from '../../../dev/standIns/testLogins';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildBillEntries } from '../../../tests/support/recordFactories';
import { waitUntil } from '../../../tests/support/waitUntil';
import { selectBackupStatus } from '../sync/syncSelectors';
import { selectIsSignedIn } from './sessionSlice';
import { signIn } from './sessionThunks';

async function createExpiredStore() {
  const device = await createTestStore({
    isSignedIn: true,
    records: buildBillEntries(),
  });
  await device.services.auth.signOut();
  return device;
}

test('start-up displays the account although Auth never reports', async () => {
  const { store } = await createTestStore({
    isSignedIn: true,
    records: buildBillEntries(),
    services: { auth: { subscribe: () => () => {} } },
  });

  expect(selectIsSignedIn(store.getState())).toBe(true);
  expect(store.getState().records.bills.size).toBe(1);
});

test('an expired session needs a sign-in and still displays its records', async () => {
  const { store } = await createExpiredStore();

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectBackupStatus(store.getState()).state).toBe('sessionExpired');
  expect(store.getState().records.bills.size).toBe(1);
});

test.each([
  ['the same user has', {}, 1],
  ['another user does not have', { login: createUniqueLogin() }, 0],
])(
  "after an expired session, %s the account's bill",
  async (_, changes, billCount) => {
    const { store, settings } = await createExpiredStore();
    settings.set(changes);

    await store.dispatch(signIn('google'));

    expect(selectIsSignedIn(store.getState())).toBe(true);
    expect(store.getState().records.bills.size).toBe(billCount);
  },
);

test.each([
  ['a reinstalled app', false],
  ["another user's account", true],
])(
  'an Auth session found with %s is ended before any sync',
  async (_, isSignedIn) => {
    const { store, services, settings, outputs, ownerId } =
      await createTestStore({ isSignedIn });
    await waitUntil(() =>
      ['signedOut', 'error'].includes(
        selectBackupStatus(store.getState()).state,
      ),
    );
    settings.set({ login: createUniqueLogin() });
    const credential = await services.identity.requestCredential('google');
    outputs.set({ calls: [] });

    await services.auth.signIn(credential);
    await waitUntil(() => store.getState().session.user === null);

    expect(outputs.get().calls).toEqual(['auth.signIn', 'auth.signOut']);
    expect(store.getState().session.ownerId).toBe(ownerId);
  },
);
