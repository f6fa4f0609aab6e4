import { ServiceError } from '../../services/ServiceError';
import { commitChanges } from '../persistence/commitChanges';
import type { AccountChanges } from '../persistence/writeAccount';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';

/**
 * The account for which some work began. A change of account, a deletion or the
 * app's stop ends the scope, and a response that arrives later is discarded.
 */
export interface SyncScope {
  ownerId: string;
  generation: number;
}

export function getSyncScope({ session, sync }: RootState): SyncScope {
  return { ownerId: session.ownerId, generation: sync.generation };
}

export function isScopeCurrent(state: RootState, scope: SyncScope): boolean {
  return state.sync.generation === scope.generation;
}

export function assertScopeCurrent(state: RootState, scope: SyncScope): void {
  if (!isScopeCurrent(state, scope)) {
    throw new ServiceError(
      'cancelled',
      `Sync generation ${scope.generation} of ownerId "${scope.ownerId}" has ended`,
    );
  }
}

/** Like `commitChanges`, but rejects with `cancelled` once `scope` has ended. */
export function commitInScope(
  scope: SyncScope,
  computeChanges: (state: RootState) => AccountChanges,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      commitChanges(scope.ownerId, state => {
        assertScopeCurrent(state, scope);
        return computeChanges(state);
      }),
    );
    assertScopeCurrent(getState(), scope);
  };
}
