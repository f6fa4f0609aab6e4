import { commitChanges } from '../persistence/commitChanges';
import type { AppThunk } from '../thunk';
import { selectUnfinishedDraft } from './editorSelectors';
import { draftWriteSettled } from './editorSlice';

/** Stores the new bill's draft. A failure sets `hasWriteFailed`, which Review and Split display. */
export function writeDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(
        commitChanges(getState().session.ownerId, state => ({
          draft: selectUnfinishedDraft(state),
        })),
      );
      dispatch(draftWriteSettled({ hasFailed: false }));
    } catch (error) {
      console.warn('The draft write failed', error);
      dispatch(draftWriteSettled({ hasFailed: true }));
    }
  };
}
