import isDeepEqual from 'fast-deep-equal';
import type { AuthUser } from '../../services/auth';
import { commitChanges } from '../persistence/commitChanges';
import type { AppThunk } from '../thunk';
import { closeDeletedAccount } from './accountTransitions';
import { userChanged } from './sessionSlice';
import { SESSION_MUTEX } from './switchAccount';

/** Keeps `session.user` current. Returns the function that stops doing so. */
export function watchAuth(): AppThunk<() => void> {
  return (dispatch, _, { auth }) =>
    auth.subscribe(user => {
      dispatch(userChanged(user));
      dispatch(reconcileSession()).catch(error =>
        console.warn('Session reconciliation failed until next start', error),
      );
    });
}

/** Resolves a disagreement between Auth and the stored account. The stored account stays displayed. */
function reconcileSession(): AppThunk<Promise<void>> {
  return (dispatch, getState, { auth, getMutex }) =>
    getMutex(SESSION_MUTEX).runExclusive(async () => {
      const { ownerId, status, user } = getState().session;
      const { pendingDeletion } = getState().accountValues;
      if (status !== 'ready') {
        return;
      }
      if (user?.uid === ownerId) {
        await dispatch(updateProviderUserIds(user));
      } else if (pendingDeletion?.isCloudDataDeleted) {
        // The app was killed between `deleteUser` and the deletion's local step.
        await dispatch(closeDeletedAccount(pendingDeletion));
      } else if (user !== null) {
        // The keychain outlived a reinstall, or the app was killed during sign-in or sign-out.
        await auth.signOut();
      }
    });
}

/** A stored account can lack these, and a sign-in on another phone can link a provider. */
function updateProviderUserIds({
  uid,
  providerUserIds,
}: AuthUser): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (
      !isDeepEqual(providerUserIds, getState().accountValues.providerUserIds)
    ) {
      await dispatch(
        commitChanges(uid, () => ({ values: { providerUserIds } })),
      );
    }
  };
}
