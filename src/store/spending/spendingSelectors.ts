import { createSelector } from '@reduxjs/toolkit';
import { getMonth } from '../../domain/dates';
import {
  computeCategoryTotals,
  indexSpending,
  type MonthSpending,
  type SpendingByMonth,
} from '../../domain/spending/monthSpending';
import { selectCategoryResolver } from '../categories/categorySelectors';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';

const NO_MONTHS: SpendingByMonth = new Map();
const NO_SPENDING: MonthSpending = { total: 0, expenses: [] };

export const selectSpendingIndex = createSelector(
  (state: RootState) => state.records.expenses,
  expenses => indexSpending(expenses.values()),
);

export function selectCurrentMonth(state: RootState): string {
  return getMonth(selectToday(state));
}

export function selectSpendingByMonth(
  state: RootState,
  currency: string,
): SpendingByMonth {
  return selectSpendingIndex(state).get(currency) ?? NO_MONTHS;
}

export function selectMonthSpending(
  state: RootState,
  month: string,
  currency: string,
): MonthSpending {
  return selectSpendingByMonth(state, currency).get(month) ?? NO_SPENDING;
}

export function selectMonthTotal(
  state: RootState,
  month: string,
  currency: string,
): number {
  return selectMonthSpending(state, month, currency).total;
}

/** Takes `(state, month, currency)`. */
export const selectCategoryTotals = createSelector(
  selectMonthSpending,
  (state: RootState) => selectCategoryResolver(state),
  ({ expenses }, resolveCategory) =>
    computeCategoryTotals(expenses, resolveCategory),
);
