import { createSelector } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import type { BillDraft } from '../../domain/draft/billDraft';
import { createDraftFromBill } from '../../domain/draft/createDraft';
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

const selectUneditedDraft = createSelector(
  ({ editor: { savedBillDraft }, records }: RootState) =>
    savedBillDraft && records.bills.get(savedBillDraft.id),
  bill => bill && createDraftFromBill(bill),
);

const selectHasSavedBillEdits = createSelector(
  [({ editor }: RootState) => editor.savedBillDraft, selectUneditedDraft],
  (draft, uneditedDraft) => !isDeepEqual(draft, uneditedDraft),
);

/** True if the draft `draftId` is active and holds anything that no saved bill does. */
export function selectHasUnsavedEdits(
  state: RootState,
  draftId: string,
): boolean {
  if (!selectIsDraftActive(state, draftId)) {
    return false;
  }
  return selectIsEditingSavedBill(state)
    ? selectHasSavedBillEdits(state)
    : selectUnfinishedDraft(state) !== null;
}

/** An edit of a saved bill is never stored as a draft, so it has no failed write. */
export function selectHasDraftWriteFailed(state: RootState): boolean {
  return state.editor.hasWriteFailed && !selectIsEditingSavedBill(state);
}
