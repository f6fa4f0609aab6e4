import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import type { AuthUser } from '../../services/auth';
import { accountLoaded } from './accountLoaded';

interface SessionState {
  /** The state of reading local storage at start-up. */
  status: 'loading' | 'ready' | 'failed';
  /** The account whose records are displayed. */
  ownerId: string;
  /** Null when signed out, and until Auth has read its persisted session. */
  user: AuthUser | null;
}

const initialState: SessionState = {
  status: 'loading',
  ownerId: SIGNED_OUT_OWNER_ID,
  user: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountLoadFailed(state): void {
      state.status = 'failed';
    },
    userChanged(state, action: PayloadAction<AuthUser | null>): void {
      state.user = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, (state, action) => {
      state.status = 'ready';
      state.ownerId = action.payload.ownerId;
    }),
  selectors: {
    selectIsSignedIn: (state): boolean => state.ownerId !== SIGNED_OUT_OWNER_ID,
  },
});

export const { accountLoadFailed, userChanged } = sessionSlice.actions;
export const { selectIsSignedIn } = sessionSlice.selectors;
