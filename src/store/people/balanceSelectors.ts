import { createSelector } from '@reduxjs/toolkit';
import {
  type BalancesByPerson,
  computeBalanceTotals,
} from '../../domain/balances';
import type { Repayment } from '../../domain/records/repayment';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';

export const selectRepayments = createSelector(
  (state: RootState) => state.records.repayments,
  (repayments): Repayment[] => listActiveRecords(repayments),
);

/** A friend who is settled in every currency has no entry. */
export function selectBalances(state: RootState): BalancesByPerson {
  return state.indexes.balancesByFriend;
}

export const selectBalanceTotals = createSelector(
  selectBalances,
  computeBalanceTotals,
);
