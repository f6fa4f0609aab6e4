import { useMemo } from 'react';
import type { BillDraft } from '../../domain/draft/billDraft';
import {
  type EvaluatedDraft,
  evaluateDraft,
} from '../../domain/draft/evaluateDraft';
import { type DraftEditor, useDraftEditor } from '../shared/useDraftEditor';

/** What each part of the Review screen receives. */
export interface DraftForm {
  draft: BillDraft;
  evaluated: EvaluatedDraft;
  editDraft: DraftEditor;
  setFields(fields: Partial<BillDraft>): void;
}

export function useDraftForm(draft: BillDraft): DraftForm {
  const editDraft = useDraftEditor(draft.id);
  return useMemo(
    () => ({
      draft,
      evaluated: evaluateDraft(draft),
      editDraft,
      setFields: fields => editDraft(current => ({ ...current, ...fields })),
    }),
    [draft, editDraft],
  );
}
