import { createAction } from '@reduxjs/toolkit';
import type { StoredAccount } from '../persistence/readAccount';

/** Replaces the active account. Every slice with account data must reset on it. */
export const accountLoaded = createAction<StoredAccount>(
  'session/accountLoaded',
);
