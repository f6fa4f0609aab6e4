import { ServiceError } from '../../services/ServiceError';
import { closeDeletedAccount } from '../session/accountTransitions';
import { accountDeletedElsewhere } from '../session/sessionSlice';
import { SESSION_MUTEX } from '../session/switchAccount';
import type { AppThunk } from '../thunk';
import { assertScopeCurrent, commitInScope, type SyncScope } from './syncScope';

/**
 * If another phone has deleted the account since this one first synced, signs
 * out with the records kept, and rejects. The security rules alone do not
 * suffice: they accept writes again after a new sign-in.
 */
export function checkDeletionMarker(scope: SyncScope): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, getMutex }) => {
    const { knownDeletionTime } = getState().accountValues;
    const deletionTime = (await database.getDeletionTime(scope.ownerId)) ?? 0;
    if (knownDeletionTime === null) {
      const values = { knownDeletionTime: deletionTime };
      await dispatch(commitInScope(scope, () => ({ values })));
    } else if (deletionTime > knownDeletionTime) {
      await getMutex(SESSION_MUTEX).runExclusive(async () => {
        assertScopeCurrent(getState(), scope);
        await dispatch(closeDeletedAccount({ keepLocalData: true }));
        dispatch(accountDeletedElsewhere());
      });
      throw new ServiceError(
        'unauthenticated',
        `The account of ownerId "${scope.ownerId}" was deleted at ${deletionTime}`,
      );
    }
  };
}
