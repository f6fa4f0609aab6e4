import { createUniqueLogin } from '../../dev/standIns/testLogins';
import {
  cancelAccountDeletion,
  deleteAccount,
} from '../../src/store/account/deleteAccount';
import {
  declineKeptRecords,
  selectKeptRecordsQuestion,
  uploadKeptRecords,
} from '../../src/store/account/keptRecords';
import { listAccountKeys } from '../../src/store/persistence/readAccount';
import { selectWasAccountDeletedElsewhere } from '../../src/store/session/sessionSlice';
import { signIn, signOut } from '../../src/store/session/sessionThunks';
import { signInPhone } from '../functions/support/phone';
import { TEST_NOW } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import {
  dropNextResponse,
  runBeforeNextResponse,
} from './support/interception';
import {
  getBackupStatus,
  listBills,
  readCloudRecords,
  saveTestBill,
  signInAndSync,
  startPhone,
  startSecondPhone,
  syncPhones,
  waitForBackupState,
} from './support/phone';
import {
  hasCloudPhoto,
  hasLocalPhoto,
  saveBillWithPhoto,
} from './support/photos';

function runDeletion({ store }, keepLocalData) {
  return store.dispatch(deleteAccount({ keepLocalData }));
}

async function failDeletion(phone, callName) {
  phone.settings.set({ faults: { [callName]: { code: 'unavailable' } } });
  await expect(runDeletion(phone, false)).rejects.toThrow(callName);
  phone.settings.set({ faults: {} });
}

async function startPhoneWithBill() {
  const phone = await startPhone();
  await saveTestBill(phone);
  await syncPhones(phone);
  return phone;
}

function waitForDeletionNotice({ store }) {
  return waitUntil(() => selectWasAccountDeletedElsewhere(store.getState()));
}

test('wiping signs out and leaves nothing on the phone or at the next sign-in', async () => {
  const phone = await startPhone();
  const { ownerId } = phone.store.getState().session;
  const { photoKey } = await saveBillWithPhoto(phone);
  await syncPhones(phone);

  await runDeletion(phone, false);

  expect(getBackupStatus(phone).state).toBe('signedOut');
  expect(await listAccountKeys(phone.services.storage, ownerId)).toEqual([]);
  expect(await hasLocalPhoto(phone, photoKey)).toBe(false);
  await signInAndSync(phone);
  expect(listBills(phone)).toEqual([]);
});

test("keeping first downloads another phone's bill and photo", async () => {
  const first = await startPhone();
  const second = await startSecondPhone(first);
  const { id, photoKey } = await saveBillWithPhoto(second);
  await syncPhones(second);

  await runDeletion(first, true);

  expect(listBills(first)).toMatchObject([
    { id, ownerId: 'signed-out', syncState: 'local' },
  ]);
  expect(await hasLocalPhoto(first, photoKey)).toBe(true);
});

test('a long last pull is followed by a second reauthentication', async () => {
  const phone = await startPhone();
  const reauthenticate = jest.spyOn(phone.services.auth, 'reauthenticate');
  runBeforeNextResponse(phone.services.database, 'pullRecords', () =>
    phone.settings.set({ now: TEST_NOW + 5 * 60_000 }),
  );

  await runDeletion(phone, true);

  expect(reauthenticate).toHaveBeenCalledTimes(2);
});

test('reauthenticating as another user deletes nothing', async () => {
  const phone = await startPhoneWithBill();
  phone.settings.set({ login: createUniqueLogin() });

  await expect(runDeletion(phone, false)).rejects.toMatchObject({
    code: 'denied',
  });

  expect(await readCloudRecords(phone, 'bills')).toHaveLength(1);
});

describe('kept records at a later sign-in', () => {
  async function signInWithKeptBill() {
    const phone = await startPhone();
    const bill = await saveBillWithPhoto(phone);
    await runDeletion(phone, true);
    await signInAndSync(phone);
    return { phone, bill };
  }

  test('upload only after the user agrees', async () => {
    const { phone, bill } = await signInWithKeptBill();
    expect(selectKeptRecordsQuestion(phone.store.getState())).toEqual({
      billCount: 1,
    });
    expect(await readCloudRecords(phone, 'bills')).toEqual([]);

    await phone.store.dispatch(uploadKeptRecords());
    await waitForBackupState(phone, 'synced');

    expect(await readCloudRecords(phone, 'bills')).toMatchObject([
      { id: bill.id },
    ]);
    expect(await hasCloudPhoto(phone, bill.photoKey)).toBe(true);
  });

  test('stay on the phone if the user declines', async () => {
    const { phone, bill } = await signInWithKeptBill();

    await phone.store.dispatch(declineKeptRecords());
    expect(selectKeptRecordsQuestion(phone.store.getState())).toBeNull();
    expect(listBills(phone)).toEqual([]);

    await phone.store.dispatch(signOut());
    expect(listBills(phone)).toMatchObject([{ id: bill.id }]);
  });
});

describe('an interrupted deletion', () => {
  test('can be repeated after the response to deleteAccount is lost', async () => {
    const phone = await startPhoneWithBill();
    dropNextResponse(phone.services.functions, 'deleteAccount');
    await expect(runDeletion(phone, true)).rejects.toThrow('dropped');

    await runDeletion(phone, true);

    expect(getBackupStatus(phone).state).toBe('signedOut');
    expect(listBills(phone)).toHaveLength(1);
  });

  test('can be repeated after the response to deleteUser is lost', async () => {
    const phone = await startPhone();
    await failDeletion(phone, 'auth.deleteUser');
    // Another session deletes the user, so that this phone's SDK sees no response.
    const credential =
      await phone.services.identity.requestCredential('google');
    await (await signInPhone(credential)).auth.deleteUser();

    await runDeletion(phone, false);

    expect(getBackupStatus(phone).state).toBe('signedOut');
  });

  test('ends at the next start if only its local step remained', async () => {
    const phone = await startPhoneWithBill();
    const { ownerId } = phone.store.getState().session;
    runBeforeNextResponse(phone.services.auth, 'deleteUser', () =>
      phone.settings.set({
        faults: { 'storage.setMany': { code: 'unknown' } },
      }),
    );
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await expect(runDeletion(phone, false)).rejects.toThrow('storage.setMany');
    await waitUntil(() => warn.mock.calls.length > 0);
    warn.mockRestore();

    phone.settings.set({ faults: {} });
    await waitForBackupState(await phone.restart(), 'signedOut');

    expect(await listAccountKeys(phone.services.storage, ownerId)).toEqual([]);
  });

  test('stops sync across a restart, until it is cancelled', async () => {
    const phone = await startPhone();
    await failDeletion(phone, 'functions.deleteAccount');
    const restarted = await phone.restart();
    await saveTestBill(restarted);
    expect(getBackupStatus(restarted).state).toBe('deletionPending');

    await restarted.store.dispatch(cancelAccountDeletion());
    await waitForBackupState(restarted, 'synced');

    expect(await readCloudRecords(restarted, 'bills')).toHaveLength(1);
  });
});

describe('a second phone', () => {
  test('signs out with its records kept, and pushes nothing', async () => {
    const first = await startPhoneWithBill();
    const second = await startSecondPhone(first);
    second.settings.set({ isOnline: false });
    await saveTestBill(second);
    await runDeletion(first, false);
    const pushRecords = jest.spyOn(second.services.database, 'pushRecords');

    second.settings.set({ isOnline: true });
    await waitForDeletionNotice(second);

    expect(pushRecords).not.toHaveBeenCalled();
    expect(getBackupStatus(second).state).toBe('signedOut');
    expect(listBills(second)).toHaveLength(2);
  });

  test('that missed the marker offers its records at the next sign-in', async () => {
    const first = await startPhoneWithBill();
    const second = await startSecondPhone(first);
    // The SDK does this when the refresh of a deleted user's token fails.
    await second.services.auth.signOut();
    await runDeletion(first, false);

    await signInAndSync(second);

    expect(selectKeptRecordsQuestion(second.store.getState())).toEqual({
      billCount: 1,
    });
  });

  test('cannot write the data back by signing in to the same uid again', async () => {
    const first = await startPhoneWithBill();
    const second = await startSecondPhone(first);
    second.settings.set({ isOnline: false });
    await saveTestBill(second);
    await second.store.dispatch(signOut());
    await failDeletion(first, 'auth.deleteUser');
    const pushRecords = jest.spyOn(second.services.database, 'pushRecords');

    second.settings.set({ isOnline: true });
    await second.store.dispatch(signIn('google'));
    await waitForDeletionNotice(second);

    expect(pushRecords).not.toHaveBeenCalled();
    expect(await readCloudRecords(first, 'bills')).toEqual([]);
  });
});
