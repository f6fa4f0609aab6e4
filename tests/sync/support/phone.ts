/** The real store and Firebase services on the emulators. Each phone has its own storage and Auth session. */
import { createEmulatorServices } from '../../../dev/emulatorServices';
import { createUniqueLogin } from '../../../dev/standIns/testLogins';
import { selectBills } from '../../../src/store/bills/billSelectors';
import { saveBill } from '../../../src/store/bills/billThunks';
import { signIn, signOut } from '../../../src/store/session/sessionThunks';
import {
  selectBackupStatus,
  selectCanSync,
} from '../../../src/store/sync/syncSelectors';
import { syncNow } from '../../../src/store/sync/syncThunks';
import { createTestStore } from '../../support/createTestStore';
import { buildBill } from '../../support/recordFactories';
import { waitUntil } from '../../support/waitUntil';

export function startSignedOutPhone(settings = {}, setup = {}) {
  return createTestStore({
    ...setup,
    settings,
    services: createEmulatorServices(),
  });
}

export async function startPhone(settings = {}, setup = {}) {
  const phone = await startSignedOutPhone(settings, setup);
  await signInAndSync(phone);
  return phone;
}

/** Starts another phone on the account of `phone`. */
export function startSecondPhone(phone, settings = {}, setup = {}) {
  return startPhone({ login: phone.settings.get().login, ...settings }, setup);
}

export async function signInAndSync(phone) {
  await phone.store.dispatch(signIn('google'));
  await waitForBackupState(phone, 'synced');
}

export async function switchUser(phone, login = createUniqueLogin('Alex')) {
  await phone.store.dispatch(signOut());
  phone.settings.set({ login, isOnline: true });
  await signInAndSync(phone);
}

export function getBackupStatus({ store }) {
  return selectBackupStatus(store.getState());
}

export function waitForBackupState(phone, state) {
  return waitUntil(() => getBackupStatus(phone).state === state);
}

/** Syncs each phone in turn, photos included, after reconnecting it if it is offline. */
export async function syncPhones(...phones) {
  for (const phone of phones) {
    if (selectCanSync(phone.store.getState())) {
      await phone.store.dispatch(syncNow());
    } else {
      phone.settings.set({ isOnline: true });
    }
    await waitForBackupState(phone, 'synced');
  }
}

export async function saveTestBill({ store }, fields = {}) {
  const bill = buildBill(fields);
  await store.dispatch(saveBill(bill));
  return bill;
}

export function listBills({ store }) {
  return selectBills(store.getState());
}

/** Reads the first page of a collection in the phone's active account. */
export async function readCloudRecords({ services, store }, collection) {
  const { ownerId } = store.getState().session;
  const page = await services.database.pullRecords(ownerId, collection, null);
  return page.entries.map(entry => entry.record);
}
