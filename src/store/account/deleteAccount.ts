import type { IdentityCredential } from '../../services/auth';
import { getErrorCode, ServiceError } from '../../services/ServiceError';
import { selectBills } from '../bills/billSelectors';
import { commitChanges } from '../persistence/commitChanges';
import { ensurePhotoFile } from '../photos/photoThunks';
import type { RootState } from '../rootReducer';
import { closeDeletedAccount } from '../session/accountTransitions';
import { selectUser } from '../session/sessionSlice';
import type { PendingDeletion } from '../session/sessionValues';
import { SESSION_MUTEX } from '../session/switchAccount';
import { pullChanges } from '../sync/pullChanges';
import { getSyncScope } from '../sync/syncScope';
import { syncCancelled } from '../sync/syncSlice';
import type { AppThunk } from '../thunk';

/** `deleteAccount`, and `deleteUser` after it, each require a sign-in within five minutes. */
const MAX_CREDENTIAL_AGE_MS = 3 * 60_000;

/** Set while a deletion runs and after it was interrupted. Sync is stopped meanwhile. */
export function selectPendingDeletion(
  state: RootState,
): PendingDeletion | null {
  return state.accountValues.pendingDeletion;
}

/** Deletes the active account and signs out. After a failure at any step, it can be dispatched again. */
export function deleteAccount({
  keepLocalData,
}: {
  keepLocalData: boolean;
}): AppThunk<Promise<void>> {
  return (dispatch, getState, { auth, functions, getMutex }) =>
    getMutex(SESSION_MUTEX).runExclusive(async () => {
      const isResumed = selectPendingDeletion(getState())?.isCloudDataDeleted;
      if (!isResumed || !(await dispatch(retryUserDeletion(keepLocalData)))) {
        const credential = await dispatch(prepareDeletion(keepLocalData));
        await dispatch(
          savePendingDeletion({ keepLocalData, isCloudDataDeleted: false }),
        );
        dispatch(syncCancelled());
        await functions.deleteAccount({
          appleAuthorizationCode: credential.authorizationCode ?? null,
        });
        await dispatch(
          savePendingDeletion({ keepLocalData, isCloudDataDeleted: true }),
        );
        await auth.deleteUser();
      }
      await dispatch(closeDeletedAccount({ keepLocalData }));
    });
}

/** Resumes sync. If the server had begun the deletion, sync finds its marker and signs out with the records kept. */
export function cancelAccountDeletion(): AppThunk<Promise<void>> {
  return (dispatch, _, { getMutex }) =>
    getMutex(SESSION_MUTEX).runExclusive(() =>
      dispatch(savePendingDeletion(null)),
    );
}

/** Reauthenticates and, with `keepLocalData`, downloads the account. Returns a recent credential. */
function prepareDeletion(
  keepLocalData: boolean,
): AppThunk<Promise<IdentityCredential>> {
  return async (dispatch, _, { clock }) => {
    const credential = await dispatch(reauthenticateUser());
    const signedInAt = clock.now();
    if (keepLocalData) {
      await dispatch(downloadAccount());
    }
    return clock.now() - signedInAt > MAX_CREDENTIAL_AGE_MS
      ? dispatch(reauthenticateUser())
      : credential;
  };
}

function reauthenticateUser(): AppThunk<Promise<IdentityCredential>> {
  return async (_, getState, { auth, identity }) => {
    const user = selectUser(getState());
    if (user === null) {
      throw new ServiceError('unauthenticated', 'No user is signed in');
    }
    const credential = await identity.requestCredential(user.provider);
    await auth.reauthenticate(credential);
    return credential;
  };
}

/** Pulls the records, and every photo that is in the cloud and not on this phone. */
function downloadAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(pullChanges(getSyncScope(getState())));
    const keys = selectBills(getState()).flatMap(bill => bill.photoKey ?? []);
    for (const key of keys) {
      try {
        await dispatch(ensurePhotoFile(key));
      } catch (error) {
        if (getErrorCode(error) !== 'notFound') {
          throw error;
        }
      }
    }
  };
}

/**
 * Repeats `deleteUser` without reauthentication, which is impossible if only
 * the earlier response was lost. Returns false if Auth requires a recent sign-in.
 */
function retryUserDeletion(keepLocalData: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { auth }) => {
    // The user can have changed the choice, and a restart applies the stored one.
    await dispatch(
      savePendingDeletion({ keepLocalData, isCloudDataDeleted: true }),
    );
    try {
      await auth.deleteUser();
      return true;
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') {
        throw error;
      }
      // Auth ends the session of a user who no longer exists.
      return selectUser(getState()) === null;
    }
  };
}

function savePendingDeletion(
  pendingDeletion: PendingDeletion | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      commitChanges(getState().session.ownerId, () => ({
        values: { pendingDeletion },
      })),
    );
  };
}
