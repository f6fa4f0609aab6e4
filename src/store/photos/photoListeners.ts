import { recordsStored } from '../records/recordsReducer';
import type { StartListening } from '../thunk';
import { findPhotoChanges } from './photoOperations';
import { removeReleasedPhoto } from './photoThunks';

/** Removes a photo's file when its bill loses it, by an edit on this phone or by a pull. */
export function listenForBillPhotoChanges(
  startListening: StartListening,
): void {
  startListening({
    actionCreator: recordsStored,
    effect: async ({ payload: entries }, { dispatch, getOriginalState }) => {
      const storedBills = getOriginalState().records.bills;
      const releasedKeys = findPhotoChanges(storedBills, entries).flatMap(
        ({ releasedKey }) => releasedKey ?? [],
      );
      await Promise.all(
        releasedKeys.map(key => dispatch(removeReleasedPhoto(key))),
      );
    },
  });
}
