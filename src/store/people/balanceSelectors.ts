import { createSelector } from '@reduxjs/toolkit';
import { computeBalances, computeBalanceTotals } from '../../domain/balances';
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
