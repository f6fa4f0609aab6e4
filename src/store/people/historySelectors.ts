import { createSelector } from '@reduxjs/toolkit';
import {
  getHistoryAmount,
  type HistoryRecord,
} from '../../domain/friendHistory';
import { compareByRecency, mergeByRecency } from '../../domain/recency';
import type { Bill } from '../../domain/records/bill';
import { updateSortedBills } from '../bills/billChanges';
import { selectBills } from '../bills/billSelectors';
import { createIncrementalSelector } from '../records/createIncrementalSelector';
import type { RootState } from '../rootReducer';
import { selectRepayments } from './balanceSelectors';

/** Creates a selector of the records that make up one friend's balances, newest first. */
export function createFriendHistorySelector(
  personId: string,
): (state: RootState) => HistoryRecord[] {
  function changesBalance(record: HistoryRecord): boolean {
    return getHistoryAmount(record, personId) !== 0;
  }
  const selectFriendBills = createIncrementalSelector(
    selectBills,
    [],
    (bills: Bill[], changes) =>
      updateSortedBills(bills, changes, changesBalance),
  );
  return createSelector(
    selectFriendBills,
    selectRepayments,
    (bills, repayments) =>
      mergeByRecency(
        bills,
        repayments.filter(changesBalance).sort(compareByRecency),
      ),
  );
}
