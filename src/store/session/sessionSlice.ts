import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import type { AuthUser } from '../../services/auth';
import { accountLoaded } from './accountLoaded';

interface SessionState {
  /** The state of reading local storage at start-up. */
  status: 'loading' | 'ready' | 'failed';
  /** The account whose records are displayed. */
  ownerId: string;
  /** Auth's user, who can differ from `ownerId`. Screens use `selectUser`. */
  user: AuthUser | null;
  /** False until Auth has read its persisted session. */
  hasAuthReported: boolean;
  wasAccountDeletedElsewhere: boolean;
}

const initialState: SessionState = {
  status: 'loading',
  ownerId: SIGNED_OUT_OWNER_ID,
  user: null,
  hasAuthReported: false,
  wasAccountDeletedElsewhere: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountDeletedElsewhere(state): void {
      state.wasAccountDeletedElsewhere = true;
    },
    accountLoadFailed(state): void {
      state.status = 'failed';
    },
    deletionNoticeDismissed(state): void {
      state.wasAccountDeletedElsewhere = false;
    },
    userChanged(state, action: PayloadAction<AuthUser | null>): void {
      state.user = action.payload;
      state.hasAuthReported = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, (state, action) => {
      state.status = 'ready';
      state.ownerId = action.payload.ownerId;
      state.wasAccountDeletedElsewhere = false;
    }),
  selectors: {
    selectIsSessionExpired: isSessionExpired,
    /** At start-up this follows the stored account until Auth reports. */
    selectIsSignedIn: (state): boolean =>
      state.ownerId !== SIGNED_OUT_OWNER_ID && !isSessionExpired(state),
    selectUser: getAccountUser,
    selectWasAccountDeletedElsewhere: (state): boolean =>
      state.wasAccountDeletedElsewhere,
  },
});

/** Returns Auth's user if that user owns the displayed account. */
function getAccountUser({ ownerId, user }: SessionState): AuthUser | null {
  return user?.uid === ownerId ? user : null;
}

/** The account's records stay displayed and editable, and sync waits for a sign-in. */
function isSessionExpired(state: SessionState): boolean {
  return (
    state.ownerId !== SIGNED_OUT_OWNER_ID &&
    state.hasAuthReported &&
    getAccountUser(state) === null
  );
}

export const {
  accountDeletedElsewhere,
  accountLoadFailed,
  deletionNoticeDismissed,
  userChanged,
} = sessionSlice.actions;
export const {
  selectIsSessionExpired,
  selectIsSignedIn,
  selectUser,
  selectWasAccountDeletedElsewhere,
} = sessionSlice.selectors;
