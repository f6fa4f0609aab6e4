import type { IdentityProvider } from '../../services/auth';
import type { KeyValueStorage } from '../../services/storage';
import { readActiveOwnerId } from '../persistence/activeOwner';
import { attemptPendingRemoval } from '../persistence/pendingRemoval';
import { readAccount, type StoredAccount } from '../persistence/readAccount';
import { writeAccount } from '../persistence/writeAccount';
import { removeOrphanedPhotos } from '../photos/removeOrphanedPhotos';
import { recoverScanPhoto } from '../scan/scanBackup';
import type { AppThunk } from '../thunk';
import { accountLoaded } from './accountLoaded';
import {
  activateSignedOutAccount,
  activateUserAccount,
  recoverDeletedAccounts,
} from './accountTransitions';
import { accountLoadFailed, userChanged } from './sessionSlice';
import { applyChanges, SESSION_MUTEX } from './switchAccount';

/** Loads the account that was active when the app last ran. It waits for neither Auth nor the network. */
export function loadActiveAccount(): AppThunk<Promise<void>> {
  return (dispatch, _, { getMutex, storage, storageMutex }) =>
    getMutex(SESSION_MUTEX).runExclusive(() =>
      storageMutex.runExclusive(async () => {
        try {
          await attemptPendingRemoval(storage);
          const ownerId = await readActiveOwnerId(storage);
          const account = await dispatch(
            recoverDrafts(await readAccount(storage, ownerId)),
          );
          dispatch(removeOrphanedPhotos(account)).catch(error =>
            console.warn('Orphaned photos remain until the next start', error),
          );
          dispatch(accountLoaded(account));
        } catch (error) {
          console.warn('The active account failed to load', error);
          dispatch(accountLoadFailed());
        }
      }),
    );
}

/** Resolves once the account is active. Its restore runs in the background. */
export function signIn(provider: IdentityProvider): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth, getMutex, identity }) => {
    const credential = await identity.requestCredential(provider);
    await getMutex(SESSION_MUTEX).runExclusive(async () => {
      const user = await auth.signIn(credential);
      dispatch(userChanged(user));
      // After an expired session, the account is already active.
      if (getState().session.ownerId !== user.uid) {
        await dispatch(recoverDeletedAccounts(user));
        await dispatch(activateUserAccount(user));
      }
    });
  };
}

/** The account's records stay in storage, unsynced edits included, for its next sign-in. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _, { auth, getMutex }) =>
    getMutex(SESSION_MUTEX).runExclusive(async () => {
      await dispatch(activateSignedOutAccount(null));
      await auth.signOut();
    });
}

/** A full disk must not keep the records from loading, so a failure only postpones this. */
function recoverDrafts(
  account: StoredAccount,
): AppThunk<Promise<StoredAccount>> {
  return async (dispatch, _, { storage }) => {
    try {
      return await resumeDeferredDraft(
        storage,
        await dispatch(recoverScanPhoto(account)),
      );
    } catch (error) {
      console.warn('Draft recovery failed until the next start', error);
      return readAccount(storage, account.ownerId);
    }
  };
}

async function resumeDeferredDraft(
  storage: KeyValueStorage,
  account: StoredAccount,
): Promise<StoredAccount> {
  const [draft, ...deferredDrafts] = account.values.deferredDrafts;
  if (account.draft !== null || draft === undefined) {
    return account;
  }
  const changes = { draft, values: { deferredDrafts } };
  await writeAccount(storage, account.ownerId, changes);
  return applyChanges(account, changes);
}
