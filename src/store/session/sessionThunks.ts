import {
  COLLECTIONS,
  type RecordEntry,
  SIGNED_OUT_OWNER_ID,
} from '../../domain/records/collections';
import type { IdentityProvider } from '../../services/auth';
import type { KeyValueStorage } from '../../services/storage';
import {
  readActiveOwnerId,
  writeActiveOwnerId,
} from '../persistence/activeOwner';
import { readAccount } from '../persistence/readAccount';
import { getRecordKey } from '../persistence/storageKeys';
import { writeAccount } from '../persistence/writeAccount';
import type { AppThunk } from '../thunk';
import { accountLoaded } from './accountLoaded';
import { accountLoadFailed } from './sessionSlice';

/** Loads the account that was active when the app last ran. */
export function loadActiveAccount(): AppThunk<Promise<void>> {
  return (dispatch, _, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      try {
        const ownerId = await readActiveOwnerId(storage);
        dispatch(accountLoaded(await readAccount(storage, ownerId)));
      } catch {
        dispatch(accountLoadFailed());
      }
    });
}

export function signIn(provider: IdentityProvider): AppThunk<Promise<void>> {
  return async (dispatch, _, { auth, identity, storage, storageMutex }) => {
    const { uid } = await auth.signIn(
      await identity.requestCredential(provider),
    );
    await storageMutex.runExclusive(() => moveSignedOutRecords(storage, uid));
    await dispatch(activateAccount(uid));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _, { auth }) => {
    await auth.signOut();
    await dispatch(activateAccount(SIGNED_OUT_OWNER_ID));
  };
}

function activateAccount(ownerId: string): AppThunk<Promise<void>> {
  return (dispatch, _, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      const account = await readAccount(storage, ownerId);
      await writeActiveOwnerId(storage, ownerId);
      dispatch(accountLoaded(account));
    });
}

async function moveSignedOutRecords(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<void> {
  const { records } = await readAccount(storage, SIGNED_OUT_OWNER_ID);
  const entries = COLLECTIONS.flatMap(collection =>
    [...records[collection].values()].map(
      record => ({ collection, record: { ...record, ownerId } }) as RecordEntry,
    ),
  );
  await writeAccount(storage, ownerId, {
    entries: entries.filter(({ record }) => !record.deleted),
  });
  await storage.removeMany(
    entries.map(({ collection, record }) =>
      getRecordKey(SIGNED_OUT_OWNER_ID, collection, record.id),
    ),
  );
}
