import { accountValuesStored } from '../accountValues/accountValuesSlice';
import { addPhotoOperations } from '../photos/photoOperations';
import { recordsStored } from '../records/recordsReducer';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';
import { type AccountChanges, writeAccount } from './writeAccount';

/**
 * The one path by which records and account values change: it computes the
 * changes from the latest state, stores them, and only then updates the state.
 * Commits run one at a time. A commit is dropped, and resolves to false, if
 * `ownerId` is no longer the active account when its turn comes.
 */
export function commitChanges(
  ownerId: string,
  computeChanges: (state: RootState) => AccountChanges,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      if (getState().session.ownerId !== ownerId) {
        return false;
      }
      const { accountValues: values, records } = getState();
      const changes = addPhotoOperations(
        { ownerId, records, values },
        computeChanges(getState()),
      );
      await writeAccount(storage, ownerId, changes);
      if (changes.entries?.length) {
        dispatch(recordsStored(changes.entries));
      }
      if (changes.values) {
        dispatch(accountValuesStored(changes.values));
      }
      return true;
    });
}
