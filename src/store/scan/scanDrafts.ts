import { toLocalDate } from '../../domain/dates';
import type { BillDraft } from '../../domain/draft/billDraft';
import { createEmptyDraft } from '../../domain/draft/createDraft';
import { newBillDraftOpened } from '../editor/editorSlice';
import { startManualDraft } from '../editor/editorThunks';
import { storePhoto } from '../photos/photoThunks';
import { selectSelectedCurrency } from '../preferences/preferenceSelectors';
import type { AppThunk } from '../thunk';
import { selectActiveScan } from './scanSlice';

/**
 * Stores the photo of the scan `requestId`, and only then opens `draft` with it
 * in place of any unfinished draft. Returns false, with nothing changed, if
 * that scan is closed first.
 */
export function openDraftWithPhoto(
  requestId: string,
  draft: BillDraft,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { photoStore }) => {
    const scan = selectActiveScan(getState());
    if (scan?.requestId !== requestId) {
      return false;
    }
    const photoKey = await dispatch(storePhoto(scan.imageBase64));
    if (selectActiveScan(getState())?.requestId !== requestId) {
      await photoStore.remove(photoKey);
      return false;
    }
    dispatch(newBillDraftOpened({ ...draft, photoKey }));
    return true;
  };
}

/** Opens an empty draft, with the active scan's photo if there is one. Returns whether it opened. */
export function switchToManualDraft(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    const scan = selectActiveScan(getState());
    if (scan === null) {
      dispatch(startManualDraft());
      return true;
    }
    const draft = createEmptyDraft(
      toLocalDate(clock.now()),
      selectSelectedCurrency(getState()),
    );
    return dispatch(openDraftWithPhoto(scan.requestId, draft));
  };
}
