import { toLocalDate } from '../../domain/dates';
import type { BillDraft } from '../../domain/draft/billDraft';
import { convertDraftToBill } from '../../domain/draft/convertDraftToBill';
import {
  createDraftFromBill,
  createEmptyDraft,
} from '../../domain/draft/createDraft';
import { getUnassignedItems } from '../../domain/draft/draftStatus';
import { evaluateDraft } from '../../domain/draft/evaluateDraft';
import type { Bill } from '../../domain/records/bill';
import { saveBill } from '../bills/billThunks';
import { selectSelectedCurrency } from '../preferences/preferenceSelectors';
import type { AppThunk } from '../thunk';
import { selectActiveDraft, selectUnfinishedDraft } from './editorSelectors';
import {
  draftChanged,
  draftClosed,
  newBillDraftOpened,
  savedBillDraftOpened,
} from './editorSlice';

/** Opens an empty draft in place of any unfinished one. */
export function startManualDraft(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const draft = createEmptyDraft(
      toLocalDate(clock.now()),
      selectSelectedCurrency(getState()),
    );
    dispatch(newBillDraftOpened(draft));
  };
}

export function startBillEdit(bill: Bill): AppThunk {
  return dispatch => {
    dispatch(savedBillDraftOpened(createDraftFromBill(bill)));
  };
}

/** Replaces the active draft with the result of a pure `edit`. */
export function updateDraft(edit: (draft: BillDraft) => BillDraft): AppThunk {
  return (dispatch, getState) => {
    const draft = selectActiveDraft(getState());
    if (draft !== null) {
      dispatch(draftChanged(edit(draft)));
    }
  };
}

/** Closes an abandoned edit or an empty draft. An unfinished new bill stays, to be continued. */
export function releaseDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectUnfinishedDraft(getState())?.id !== draftId) {
      dispatch(draftClosed(draftId));
    }
  };
}

/** Stores `draft` as a bill and closes it. If the write fails, the draft stays open. */
export function saveDraft(draft: BillDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    if (
      evaluateDraft(draft).error !== null ||
      getUnassignedItems(draft).length > 0
    ) {
      throw new Error(
        `Draft "${draft.id}" has an invalid field or an unassigned item`,
      );
    }
    const createdAt =
      getState().records.bills.get(draft.id)?.createdAt ?? clock.now();
    await dispatch(saveBill(convertDraftToBill(draft, createdAt)));
    dispatch(draftClosed(draft.id));
  };
}
