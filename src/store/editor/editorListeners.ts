import { deviceChanged } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { accountLoaded } from '../session/accountLoaded';
import type { StartListening } from '../thunk';
import { writeDraft } from './writeDraft';

/**
 * Stores the new bill's draft at each change. The changes during one write share
 * the next. A failed write is repeated at each clock tick and lifecycle change.
 */
export function listenForDraftChanges(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      (!accountLoaded.match(action) &&
        state.editor.newBillDraft !== previousState.editor.newBillDraft) ||
      (deviceChanged.match(action) && state.editor.hasWriteFailed),
    effect: async (_, { dispatch, extra, subscribe, unsubscribe }) => {
      // A queued write reads the draft when its turn comes, so no change until then needs another.
      unsubscribe();
      void extra.storageMutex.runExclusive(subscribe);
      await dispatch(writeDraft());
    },
  });
}

/** Removes the file of a photo that a draft released and no saved bill uses. */
export function listenForReleasedPhotos(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      !accountLoaded.match(action) &&
      findReleasedPhotoKeys(state, previousState).length > 0,
    effect: async (_, { extra, getOriginalState, getState }) => {
      const keys = findReleasedPhotoKeys(getState(), getOriginalState());
      await Promise.all(keys.map(key => extra.photoStore.remove(key)));
    },
  });
}

function findReleasedPhotoKeys(
  { editor, records }: RootState,
  { editor: previousEditor }: RootState,
): string[] {
  return [previousEditor.newBillDraft, previousEditor.savedBillDraft].flatMap(
    draft => {
      if (!draft?.photoKey) {
        return [];
      }
      const referrers = [
        editor.newBillDraft,
        editor.savedBillDraft,
        records.bills.get(draft.id),
      ];
      return referrers.some(referrer => referrer?.photoKey === draft.photoKey)
        ? []
        : [draft.photoKey];
    },
  );
}
