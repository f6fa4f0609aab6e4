import { createSelector } from '@reduxjs/toolkit';
import { compareByRecency } from '../../domain/recency';
import type { Bill } from '../../domain/records/bill';
import {
  SIGNED_OUT_OWNER_ID,
  type SyncState,
} from '../../domain/records/collections';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';

/** Newest first. */
export const selectBills = createSelector(
  (state: RootState) => state.records.bills,
  (bills): Bill[] => listActiveRecords(bills).sort(compareByRecency),
);

export function selectBill(state: RootState, billId: string): Bill | null {
  const bill = state.records.bills.get(billId);
  return bill === undefined || bill.deleted ? null : bill;
}

export type BillBackupState = SyncState | 'deviceOnly';

/** A bill counts as synced only once its photo is uploaded too. */
export function selectBillBackupState(
  state: RootState,
  { ownerId, photoKey, syncState }: Bill,
): BillBackupState {
  if (ownerId === SIGNED_OUT_OWNER_ID) {
    return 'deviceOnly';
  }
  const isPhotoQueued =
    photoKey !== null && photoKey in state.accountValues.photoQueue;
  return syncState === 'synced' && isPhotoQueued ? 'local' : syncState;
}
