import { createSelector } from '@reduxjs/toolkit';
import { compareByRecency } from '../../domain/recency';
import type { Bill } from '../../domain/records/bill';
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
