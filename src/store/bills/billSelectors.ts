import { createSelector } from '@reduxjs/toolkit';
import type { BillMonth } from '../../domain/billList';
import { createCurrencyComparator } from '../../domain/currency';
import type { RecordCounts } from '../../domain/recordChanges';
import type { Bill } from '../../domain/records/bill';
import {
  SIGNED_OUT_OWNER_ID,
  type SyncState,
} from '../../domain/records/collections';
import { selectPreferences } from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';

/** The months that have a bill, newest first. */
export const selectBillMonths = createSelector(
  (state: RootState) => state.indexes.billsByMonth,
  (billsByMonth): BillMonth[] =>
    Array.from(billsByMonth, ([month, bills]) => ({ month, bills })).sort(
      (first, second) => (first.month < second.month ? 1 : -1),
    ),
);

/** Newest first. */
export const selectBills = createSelector(selectBillMonths, (months): Bill[] =>
  // `concat` copies whole lists, over ten times as fast as `flat`.
  ([] as Bill[]).concat(...months.map(({ bills }) => bills)),
);

/** The number of bills that each friend is in, by person id. */
export const selectBillCountsByPerson = createSelector(
  (state: RootState) => state.indexes.billsByFriend,
  (billsByFriend): RecordCounts =>
    new Map(Array.from(billsByFriend, ([id, bills]) => [id, bills.length])),
);

/** The currencies that have a bill, the default one first. */
export const selectBillCurrencies = createSelector(
  (state: RootState) => state.indexes.billCountsByCurrency,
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
