import { selectIsForeground } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { accountLoaded } from '../session/accountLoaded';
import type { StartListening } from '../thunk';
import { draftChanged } from './editorSlice';
import { writeDraft } from './writeDraft';

const WRITE_DEBOUNCE_MS = 300;

/**
 * Stores the new bill's draft. Edits are debounced, so that a tap does not wait
 * for the serialisation, except in the background, where the app can be killed.
 */
export function listenForDraftChanges(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      !accountLoaded.match(action) &&
      state.editor.newBillDraft !== previousState.editor.newBillDraft,
    effect: async (
      action,
      { cancelActiveListeners, condition, dispatch, getState },
    ) => {
      cancelActiveListeners();
      if (draftChanged.match(action) && selectIsForeground(getState())) {
        await condition(
          (_, state) => !selectIsForeground(state),
          WRITE_DEBOUNCE_MS,
        );
      }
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
