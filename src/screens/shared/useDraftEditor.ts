import { useCallback } from 'react';
import type { BillDraft } from '../../domain/draft/billDraft';
import { updateDraft } from '../../store/editor/editorThunks';
import { useAppDispatch } from '../../store/hooks';

export type DraftEditor = (edit: (draft: BillDraft) => BillDraft) => void;

/** Returns a stable function that applies a pure edit to the draft with `draftId`. */
export function useDraftEditor(draftId: string): DraftEditor {
  const dispatch = useAppDispatch();
  return useCallback(
    edit =>
      // A blur or an Undo can arrive after the draft is closed, when another one is active.
      dispatch(
        updateDraft(draft => (draft.id === draftId ? edit(draft) : draft)),
      ),
    [dispatch, draftId],
  );
}
