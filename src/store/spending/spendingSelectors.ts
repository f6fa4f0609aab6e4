import { createSelector } from '@reduxjs/toolkit';
import { getMonth } from '../../domain/dates';
import { listExpensesByDay } from '../../domain/spending/expenseList';
import {
  computeCategoryTotals,
  type MonthSpending,
  NO_MONTHS,
  NO_SPENDING,
  type SpendingByMonth,
} from '../../domain/spending/monthSpending';
import { summarizeMonth } from '../../domain/spending/monthSummary';
import type { SpendingHistory } from '../../domain/spending/spendingChart';
import { selectCategoryResolver } from '../categories/categorySelectors';
import { selectToday } from '../device/deviceSlice';
import { selectIsPremium } from '../premium/premiumSelectors';
import type { RootState } from '../rootReducer';

export function selectCurrentMonth(state: RootState): string {
  return getMonth(selectToday(state));
}

function selectSpendingByMonth(
  state: RootState,
  currency: string,
): SpendingByMonth {
  return state.indexes.spendingByCurrency.get(currency) ?? NO_MONTHS;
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

/** Takes `(state, currency)`. */
export const selectSpendingHistory = createSelector(
  selectSpendingByMonth,
  selectCurrentMonth,
  selectIsPremium,
  (spendingByMonth, currentMonth, isPremium): SpendingHistory => ({
    spendingByMonth,
    currentMonth,
    isPremium,
  }),
);

export const selectMonthSummary = createSelector(
  (state: RootState, _month: string, currency: string) =>
    selectSpendingByMonth(state, currency),
  (_: RootState, month: string) => month,
  (_: RootState, _month: string, currency: string) => currency,
  (state: RootState) => selectToday(state),
  (spendingByMonth, month, currency, today) =>
    summarizeMonth(spendingByMonth, { month, currency, today }),
);

/** A null `categoryId` lists every category. */
export const selectExpenseRows = createSelector(
  selectMonthSpending,
  (state: RootState) => selectCategoryResolver(state),
  (
    _: RootState,
    _month: string,
    _currency: string,
    categoryId: string | null,
  ) => categoryId,
  ({ expenses }, resolveCategory, categoryId) =>
    listExpensesByDay(
      categoryId === null
        ? expenses
        : expenses.filter(
            expense => resolveCategory(expense.categoryId).id === categoryId,
          ),
    ),
);
