import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BillDraft } from '../../domain/draft/billDraft';
import { accountLoaded } from '../session/accountLoaded';

interface EditorState {
  /** The one unfinished bill. It is stored as the user types. */
  newBillDraft: BillDraft | null;
  /** A saved bill that is being edited. It is in memory only, and takes precedence. */
  savedBillDraft: BillDraft | null;
  /** True while the last write of `newBillDraft` has failed. */
  hasWriteFailed: boolean;
}

const initialState: EditorState = {
  newBillDraft: null,
  savedBillDraft: null,
  hasWriteFailed: false,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    newBillDraftOpened(state, action: PayloadAction<BillDraft>): void {
      state.newBillDraft = action.payload;
      state.savedBillDraft = null;
    },
    savedBillDraftOpened(state, action: PayloadAction<BillDraft>): void {
      state.savedBillDraft = action.payload;
    },
    draftChanged(state, { payload: draft }: PayloadAction<BillDraft>): void {
      replaceDraft(state, draft.id, draft);
    },
    draftClosed(state, { payload: draftId }: PayloadAction<string>): void {
      replaceDraft(state, draftId, null);
    },
    draftWriteSettled(
      state,
      action: PayloadAction<{ hasFailed: boolean }>,
    ): void {
      state.hasWriteFailed = action.payload.hasFailed;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, (_, { payload: { draft, records } }) => {
      // The app can be killed after a bill is stored and before its draft is cleared.
      const isSaved = draft !== null && records.bills.has(draft.id);
      return { ...initialState, newBillDraft: isSaved ? null : draft };
    }),
});

function replaceDraft(
  state: EditorState,
  draftId: string,
  replacement: BillDraft | null,
): void {
  if (state.savedBillDraft?.id === draftId) {
    state.savedBillDraft = replacement;
  } else if (state.newBillDraft?.id === draftId) {
    state.newBillDraft = replacement;
  }
}

export const {
  draftChanged,
  draftClosed,
  draftWriteSettled,
  newBillDraftOpened,
  savedBillDraftOpened,
} = editorSlice.actions;
