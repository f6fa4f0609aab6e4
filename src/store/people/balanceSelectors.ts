import { createSelector } from '@reduxjs/toolkit';
import {
  type BalancesByPerson,
  computeBalances,
  computeBalanceTotals,
  negateBalances,
  sumBalances,
} from '../../domain/balances';
import type { Repayment } from '../../domain/records/repayment';
import { selectBills } from '../bills/billSelectors';
import { createIncrementalSelector } from '../records/createIncrementalSelector';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';

export const selectRepayments = createSelector(
  (state: RootState) => state.records.repayments,
  (repayments): Repayment[] => listActiveRecords(repayments),
);

const selectBillBalances = createIncrementalSelector(
  selectBills,
  computeBalances([], []),
  (balances, { added, removed }): BalancesByPerson =>
    sumBalances([
      balances,
      computeBalances(added, []),
      negateBalances(computeBalances(removed, [])),
    ]),
);

/** A friend who is settled in every currency has no entry. */
export const selectBalances = createSelector(
  selectBillBalances,
  selectRepayments,
  (billBalances, repayments): BalancesByPerson =>
    sumBalances([billBalances, computeBalances([], repayments)]),
);

export const selectBalanceTotals = createSelector(
  selectBalances,
  computeBalanceTotals,
);
