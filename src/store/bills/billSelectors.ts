import { createSelector } from '@reduxjs/toolkit';
import { createCurrencyComparator } from '../../domain/currency';
import type { Bill } from '../../domain/records/bill';
import {
  SIGNED_OUT_OWNER_ID,
  type SyncState,
} from '../../domain/records/collections';
import { selectPreferences } from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';
import { createBillSorter } from './createBillSorter';

/** Newest first. */
export const selectBills = createSelector(
  (state: RootState) => state.records.bills,
  createBillSorter(),
);

/** The currencies that have a bill, the default one first. */
export const selectBillCurrencies = createSelector(
  selectBills,
  (state: RootState) => selectPreferences(state).defaultCurrency,
  (bills, defaultCurrency): string[] =>
    Array.from(new Set(bills.map(bill => bill.currency))).sort(
      createCurrencyComparator(defaultCurrency),
    ),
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
