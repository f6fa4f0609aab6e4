/** Records that were kept from a deleted account upload only after the user agrees. */
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { commitChanges } from '../persistence/commitChanges';
import type { RootState } from '../rootReducer';
import { moveAccount } from '../session/accountTransitions';
import { SESSION_MUTEX } from '../session/switchAccount';
import type { AppThunk } from '../thunk';

export function selectKeptRecordsQuestion(
  state: RootState,
): { billCount: number } | null {
  return state.accountValues.keptRecordsQuestion;
}

/** Moves the kept records into the active account, from which sync uploads them. */
export function uploadKeptRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState, { getMutex }) =>
    getMutex(SESSION_MUTEX).runExclusive(async () => {
      if (selectKeptRecordsQuestion(getState()) !== null) {
        await dispatch(
          moveAccount(SIGNED_OUT_OWNER_ID, getState().session.ownerId, {
            keptRecordsQuestion: null,
          }),
        );
      }
    });
}

/** Leaves the kept records in the signed-out namespace. The next sign-in asks again. */
export function declineKeptRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      commitChanges(getState().session.ownerId, () => ({
        values: { keptRecordsQuestion: null },
      })),
    );
  };
}
