import { createSelector } from '@reduxjs/toolkit';
import { createCurrencyComparator } from '../../domain/currency';
import type { Bill } from '../../domain/records/bill';
import {
  SIGNED_OUT_OWNER_ID,
  type SyncState,
} from '../../domain/records/collections';
import { selectPreferences } from '../preferences/preferenceSelectors';
import { createIncrementalSelector } from '../records/createIncrementalSelector';
import type { RootState } from '../rootReducer';
import { updateBillCounts, updateSortedBills } from './billChanges';

const selectStoredBills = createSelector(
  (state: RootState) => state.records.bills,
  (table): Bill[] => Array.from(table.values()),
);

/** Newest first. */
export const selectBills = createIncrementalSelector(
  selectStoredBills,
  [],
  (bills: Bill[], changes): Bill[] =>
    updateSortedBills(bills, changes, bill => !bill.deleted),
);

/** The number of bills that each person is in, by person id. */
export const selectBillCountsByPerson = createIncrementalSelector(
  selectBills,
  new Map<string, number>(),
  (counts, changes) =>
    updateBillCounts(counts, changes, bill => bill.personIds),
);

const selectBillCountsByCurrency = createIncrementalSelector(
  selectBills,
  new Map<string, number>(),
  (counts, changes) =>
    updateBillCounts(counts, changes, bill => [bill.currency]),
);

/** The currencies that have a bill, the default one first. */
export const selectBillCurrencies = createSelector(
  selectBillCountsByCurrency,
  (state: RootState) => selectPreferences(state).defaultCurrency,
  (counts, defaultCurrency): string[] =>
    Array.from(counts.keys()).sort(createCurrencyComparator(defaultCurrency)),
);

export function selectBill(state: RootState, billId: string): Bill | null {
  const bill = state.records.bills.get(billId);
  return bill === undefined || bill.deleted ? null : bill;
}

type BillBackupState = SyncState | 'deviceOnly';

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
