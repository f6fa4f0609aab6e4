import { applyImplicitAssignments } from '../../domain/draft/splitEdits';
import { selectActiveDraft } from '../editor/editorSelectors';
import { saveDraft } from '../editor/editorThunks';
import type { AppThunk } from '../thunk';

/** Saves the draft with `draftId`. Resolves to false, without a write, if it is already closed. */
export function saveSplit(draftId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectActiveDraft(getState());
    if (draft?.id !== draftId) {
      return false;
    }
    await dispatch(saveDraft(applyImplicitAssignments(draft)));
    return true;
  };
}
