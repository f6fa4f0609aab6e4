import { createSelector } from '@reduxjs/toolkit';
import type { ServiceErrorCode } from '../../services/ServiceError';
import { selectBills } from '../bills/billSelectors';
import { selectIsOnline } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import {
  selectIsSessionExpired,
  selectIsSignedIn,
  selectUser,
} from '../session/sessionSlice';
import { countPushGroups } from './pushQueue';

export type BackupState =
  | 'signedOut'
  | 'sessionExpired'
  | 'deletionPending'
  | 'offline'
  | 'restoring'
  | 'syncing'
  | 'error'
  | 'synced';

export interface BackupStatus {
  state: BackupState;
  /** Unsynced records, a bill and its expense counting as one, plus queued photos. */
  pendingCount: number;
  lastSyncedAt: number | null;
  errorCode: ServiceErrorCode | null;
}

export interface RestoreProgress {
  /** The number of bills on this phone so far. */
  billCount: number;
  /** From 0 to 1, or null until the total is known. */
  fraction: number | null;
}

export function selectCanSync(state: RootState): boolean {
  return (
    selectUser(state) !== null &&
    selectIsOnline(state) &&
    state.accountValues.pendingDeletion === null
  );
}

export function selectSyncErrorCode({
  sync: { tasks },
}: RootState): ServiceErrorCode | null {
  return (
    tasks.records.errorCode ??
    tasks.serverValues.errorCode ??
    tasks.photos.errorCode
  );
}

/** A bill whose push failed or was refused does not count. */
export function selectHasUnpushedBills({ pushQueue }: RootState): boolean {
  return pushQueue.bills.some(group =>
    group.some(
      ({ collection, record }) =>
        collection === 'bills' && record.syncState === 'local',
    ),
  );
}

export const selectBackupStatus = createSelector(
  selectBackupState,
  selectPendingCount,
  (state: RootState) => state.accountValues.lastSyncedAt,
  selectSyncErrorCode,
  (state, pendingCount, lastSyncedAt, errorCode): BackupStatus => ({
    state,
    pendingCount,
    lastSyncedAt,
    errorCode,
  }),
);

const selectRestoredFraction = createSelector(
  ({ records }: RootState) => records.bills.size + records.expenses.size,
  (state: RootState) => state.pushQueue,
  (state: RootState) => state.sync.restoreTotal,
  (storedCount, { bills, expenses }, restoreTotal): number | null => {
    if (restoreTotal === null) {
      return null;
    }
    const pendingEntries = [...bills.values(), ...expenses.values()].flat();
    const restoredCount = storedCount - pendingEntries.length;
    return restoredCount >= restoreTotal ? 1 : restoredCount / restoreTotal;
  },
);

/** Null unless the account's first pull on this phone is unfinished. */
export const selectRestoreProgress = createSelector(
  (state: RootState) =>
    selectIsRestoring(state) ? selectBills(state).length : null,
  (state: RootState) =>
    selectIsRestoring(state) ? selectRestoredFraction(state) : null,
  (billCount, fraction): RestoreProgress | null =>
    billCount === null ? null : { billCount, fraction },
);

function selectBackupState(state: RootState): BackupState {
  if (!selectIsSignedIn(state)) {
    return selectIsSessionExpired(state) ? 'sessionExpired' : 'signedOut';
  }
  if (state.accountValues.pendingDeletion !== null) {
    return 'deletionPending';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  const isRunning = Object.values(state.sync.tasks).some(
    task => task.isRunning,
  );
  if (!isRunning && selectSyncErrorCode(state) !== null) {
    return 'error';
  }
  if (selectIsRestoring(state)) {
    return 'restoring';
  }
  return isRunning || selectPendingCount(state) > 0 ? 'syncing' : 'synced';
}

function selectPendingCount({ accountValues, pushQueue }: RootState): number {
  return (
    countPushGroups(pushQueue) + Object.keys(accountValues.photoQueue).length
  );
}

function selectIsRestoring(state: RootState): boolean {
  return selectIsSignedIn(state) && !state.accountValues.hasRestored;
}
