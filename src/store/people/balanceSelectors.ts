import { createSelector } from '@reduxjs/toolkit';
import {
  computeBalances,
  computeBalanceTotals,
  getBalanceAmount,
} from '../../domain/balances';
import type { Repayment } from '../../domain/records/repayment';
import { selectBills } from '../bills/billSelectors';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';

export const selectRepayments = createSelector(
  (state: RootState) => state.records.repayments,
  (repayments): Repayment[] => listActiveRecords(repayments),
);

export const selectBalances = createSelector(
  selectBills,
  selectRepayments,
  computeBalances,
);

export const selectBalanceTotals = createSelector(
  selectBalances,
  computeBalanceTotals,
);

export function selectBalanceAmount(
  state: RootState,
  personId: string,
  currency: string,
): number {
  return getBalanceAmount(selectBalances(state).get(personId) ?? [], currency);
}
