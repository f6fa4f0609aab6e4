import type { BillDraft } from '../../domain/draft/billDraft';
import { isDraftEmpty } from '../../domain/draft/draftStatus';
import type { RootState } from '../rootReducer';

/** The draft that Review and Split display. */
export function selectActiveDraft({ editor }: RootState): BillDraft | null {
  return editor.savedBillDraft ?? editor.newBillDraft;
}

/** The new bill's draft, if it holds anything worth continuing. */
export function selectUnfinishedDraft({
  editor: { newBillDraft },
}: RootState): BillDraft | null {
  return newBillDraft === null || isDraftEmpty(newBillDraft)
    ? null
    : newBillDraft;
}

export function selectIsDraftActive(
  state: RootState,
  draftId: string,
): boolean {
  return selectActiveDraft(state)?.id === draftId;
}

export function selectIsEditingSavedBill({ editor }: RootState): boolean {
  return editor.savedBillDraft !== null;
}

/** An edit of a saved bill is never stored as a draft, so it has no failed write. */
export function selectHasDraftWriteFailed(state: RootState): boolean {
  return state.editor.hasWriteFailed && !selectIsEditingSavedBill(state);
}
