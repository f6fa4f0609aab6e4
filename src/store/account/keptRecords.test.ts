import { createUniqueLogin } from '../../../dev/standIns/testLogins';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildBillEntries } from '../../../tests/support/recordFactories';
import { getValueKey } from '../persistence/storageKeys';
import { signIn, signOut } from '../session/sessionThunks';
import { selectKeptRecordsQuestion, uploadKeptRecords } from './keptRecords';

async function signInWithBill() {
  const app = await createTestStore({ records: buildBillEntries() });
  await app.store.dispatch(signIn('google'));
  return app;
}

/** As for a token that expired after the deletion, Auth only ends this phone's session. */
function deleteAccountElsewhere({ services }) {
  return services.auth.deleteUser();
}

async function getQuestionAfterSignIn({ store }) {
  await store.dispatch(signIn('google'));
  return selectKeptRecordsQuestion(store.getState());
}

describe('the records of an account that another phone deleted', () => {
  test('are offered to the same user’s new account', async () => {
    const app = await signInWithBill();
    await deleteAccountElsewhere(app);

    expect(await getQuestionAfterSignIn(app)).toEqual({ billCount: 1 });
  });

  test('move into that account only after the user agrees', async () => {
    const app = await signInWithBill();
    await deleteAccountElsewhere(app);
    await app.store.dispatch(signIn('google'));
    expect(app.store.getState().records.bills.size).toBe(0);

    await app.store.dispatch(uploadKeptRecords());

    expect(app.store.getState().records.bills.size).toBe(1);
  });

  test('are not offered to another user', async () => {
    const app = await signInWithBill();
    await deleteAccountElsewhere(app);
    app.settings.set({ login: createUniqueLogin() });

    expect(await getQuestionAfterSignIn(app)).toBeNull();
    expect(app.store.getState().records.bills.size).toBe(0);
  });

  test('are offered after a sign-out too', async () => {
    const app = await signInWithBill();
    await deleteAccountElsewhere(app);
    await app.store.dispatch(signOut());

    expect(await getQuestionAfterSignIn(app)).toEqual({ billCount: 1 });
  });

  test('are offered although the sign-in stored no providerUserIds', async () => {
    const { store, services, restart } = await signInWithBill();
    await services.storage.removeMany([
      getValueKey(store.getState().session.ownerId, 'providerUserIds'),
    ]);
    const app = await restart();
    await deleteAccountElsewhere(app);

    expect(await getQuestionAfterSignIn(app)).toEqual({ billCount: 1 });
  });
});
