import { useMemo } from 'react';
import type { BillDraft } from '../../domain/draft/billDraft';
import {
  type EvaluatedDraft,
  evaluateDraft,
} from '../../domain/draft/evaluateDraft';
import { updateDraft } from '../../store/editor/editorThunks';
import { useAppDispatch } from '../../store/hooks';

/** What each part of the Review screen receives. */
export interface DraftForm {
  draft: BillDraft;
  evaluated: EvaluatedDraft;
  editDraft(edit: (draft: BillDraft) => BillDraft): void;
  setFields(fields: Partial<BillDraft>): void;
}

export function useDraftForm(draft: BillDraft): DraftForm {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    function editDraft(edit: (current: BillDraft) => BillDraft): void {
      // A field can blur after `draft` is closed, when another draft is active.
      dispatch(
        updateDraft(current =>
          current.id === draft.id ? edit(current) : current,
        ),
      );
    }
    return {
      draft,
      evaluated: evaluateDraft(draft),
      editDraft,
      setFields: fields => editDraft(current => ({ ...current, ...fields })),
    };
  }, [dispatch, draft]);
}
