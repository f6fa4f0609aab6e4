import { createUniqueLogin } from '../../../dev/standIns/testLogins';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBillEntries,
  buildDraft,
  buildPerson,
} from '../../../tests/support/recordFactories';
import { waitUntil } from '../../../tests/support/waitUntil';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { draftClosed, newBillDraftOpened } from '../editor/editorSlice';
import { listAccountKeys, readAccount } from '../persistence/readAccount';
import { getRecordKey } from '../persistence/storageKeys';
import { selectPreferences } from '../preferences/preferenceSelectors';
import { savePreferences } from '../preferences/preferenceThunks';
import { selectBackupStatus } from '../sync/syncSelectors';
import { selectIsSignedIn } from './sessionSlice';
import { loadActiveAccount, signIn, signOut } from './sessionThunks';

afterEach(() => jest.restoreAllMocks());

/** Simulates a killed process: every write or removal after the first `writeCount` fails. */
function limitWrites(storage, writeCount) {
  let remainingCount = writeCount;
  for (const methodName of ['setMany', 'removeMany']) {
    const method = storage[methodName];
    jest.spyOn(storage, methodName).mockImplementation(argument => {
      remainingCount -= 1;
      return remainingCount < 0
        ? Promise.reject(new Error('The process was killed'))
        : method(argument);
    });
  }
}

test('a failed load logs its cause', async () => {
  const { store, services } = await createTestStore();
  const error = new Error('The database is locked');
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(error);
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  await store.dispatch(loadActiveAccount());

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});

test('sign-in moves the records, draft and settings out of the signed-out namespace', async () => {
  const draft = buildDraft({ merchant: 'Som Tam Nua' });
  const device = await createTestStore({
    records: buildBillEntries({ id: 'dinner' }),
    draft,
    values: { selectedCurrency: 'USD' },
  });

  await device.store.dispatch(signIn('google'));

  const { accountValues, editor, records, session } = (
    await device.restart()
  ).store.getState();
  expect(records.bills.get('dinner').ownerId).toBe(session.user.uid);
  expect(editor.newBillDraft).toEqual(draft);
  expect(accountValues.selectedCurrency).toBe('USD');
  expect(
    await listAccountKeys(device.services.storage, SIGNED_OUT_OWNER_ID),
  ).toEqual([]);
});

test('sign-in drops tombstones, except that of a friend whom a bill names', async () => {
  const { store } = await createTestStore({
    records: [
      ...buildBillEntries({ id: 'dinner', personIds: ['me', 'named'] }),
      ...buildBillEntries({ deleted: true, personIds: ['me', 'unnamed'] }),
      ...['named', 'unnamed'].map(id => ({
        collection: 'people',
        record: buildPerson({ id, deleted: true }),
      })),
    ],
  });

  await store.dispatch(signIn('google'));

  const { bills, expenses, people } = store.getState().records;
  expect([...bills.keys(), ...expenses.keys(), ...people.keys()]).toEqual([
    'dinner',
    'bill_dinner',
    'named',
  ]);
});

test.each([0, 1, 2])(
  'sign-in stores a bill exactly once if the app is killed after %i writes',
  async writeCount => {
    const device = await createTestStore({
      records: buildBillEntries({ id: 'dinner' }),
    });
    const { storage } = device.services;
    jest.spyOn(console, 'warn').mockImplementation();
    limitWrites(storage, writeCount);
    await Promise.allSettled([device.store.dispatch(signIn('google'))]);
    jest.restoreAllMocks();

    const { session } = (await device.restart()).store.getState();

    const billKeys = (await storage.getAllKeys()).filter(key =>
      key.includes('/bills/'),
    );
    expect(billKeys).toEqual([
      getRecordKey(session.ownerId, 'bills', 'dinner'),
    ]);
  },
);

test('sign-in retains a signed-out record that fails validation', async () => {
  const { store, services } = await createTestStore();
  const textByKey = {
    [getRecordKey(SIGNED_OUT_OWNER_ID, 'bills', 'invalid')]: '{',
  };
  await services.storage.setMany(textByKey);

  await store.dispatch(signIn('google'));

  expect(await services.storage.getMany(Object.keys(textByKey))).toEqual(
    textByKey,
  );
});

test("sign-in offers the account's own draft again once the moved draft is closed", async () => {
  const device = await createTestStore({
    isSignedIn: true,
    draft: buildDraft({ merchant: 'Account' }),
  });
  const { store, services, ownerId } = device;
  await store.dispatch(signOut());
  store.dispatch(
    newBillDraftOpened(buildDraft({ id: 'moved', merchant: 'Signed out' })),
  );
  await store.dispatch(signIn('google'));
  expect(store.getState().editor.newBillDraft.id).toBe('moved');

  store.dispatch(draftClosed('moved'));
  await waitUntil(
    async () => (await readAccount(services.storage, ownerId)).draft === null,
  );

  const { editor } = (await device.restart()).store.getState();
  expect(editor.newBillDraft.merchant).toBe('Account');
});

test.each([
  ['', 'Mali', 'Mali'],
  ['Nok', 'Mali', 'Nok'],
  ['', `${'a'.repeat(39)}😀`, 'a'.repeat(39)],
])(
  'sign-in with the name "%s" and the provider name "%s", displays "%s"',
  async (displayName, providerName, expected) => {
    const { store } = await createTestStore({
      settings: { login: createUniqueLogin(providerName) },
    });
    await store.dispatch(savePreferences({ displayName }));

    await store.dispatch(signIn('google'));

    expect(selectPreferences(store.getState()).displayName).toBe(expected);
  },
);

test('sign-in resolves while the restore is still running', async () => {
  const { store } = await createTestStore({
    services: { database: { getDeletionTime: () => new Promise(() => {}) } },
  });

  await store.dispatch(signIn('google'));

  await waitUntil(() => store.getState().sync.tasks.records.isRunning);
  expect(selectBackupStatus(store.getState()).state).toBe('restoring');
});

test('sign-in leaves the local data intact if it is cancelled', async () => {
  const { store } = await createTestStore({
    records: buildBillEntries(),
    settings: { signInOutcome: 'cancel' },
  });

  await expect(store.dispatch(signIn('apple'))).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(store.getState().records.bills.size).toBe(1);
});

test('sign-out retains the language and no other preference', async () => {
  const device = await createTestStore({ isSignedIn: true });
  await device.store.dispatch(
    savePreferences({ language: 'th', displayName: 'Mali' }),
  );

  await device.store.dispatch(signOut());

  const { store } = await device.restart();
  expect(selectPreferences(store.getState())).toMatchObject({
    language: 'th',
    displayName: '',
  });
});
