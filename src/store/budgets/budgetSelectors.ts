import { createSelector } from '@reduxjs/toolkit';
import { getTotalBudgetLimit } from '../../domain/budgets/budgetProgress';
import { FREE_BUDGET_COUNT } from '../../domain/limits';
import type { Budget, BudgetScope } from '../../domain/records/budget';
import { selectCategories } from '../categories/categorySelectors';
import { selectSelectedCurrency } from '../preferences/preferenceSelectors';
import { selectIsPremium } from '../premium/premiumSelectors';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';
import {
  selectCategoryTotals,
  selectMonthTotal,
} from '../spending/spendingSelectors';

/**
 * A month's budgets in every currency: all spending first, then in category
 * order. A budget whose category another phone deleted is left out.
 */
export const selectMonthBudgets = createSelector(
  (state: RootState) => state.records.budgets,
  (state: RootState) => selectCategories(state),
  (_: RootState, month: string) => month,
  (table, categories, month): Budget[] => {
    const budgets = listActiveRecords(table).filter(
      budget => budget.month === month,
    );
    return [null, ...categories.map(({ id }) => id)].flatMap(categoryId =>
      budgets.filter(budget => budget.categoryId === categoryId),
    );
  },
);

export const selectBudgets = createSelector(
  (state: RootState, month: string) => selectMonthBudgets(state, month),
  (_: RootState, _month: string, currency: string) => currency,
  (budgets, currency) => budgets.filter(budget => budget.currency === currency),
);

export function selectHasBudget(
  state: RootState,
  { month, currency, categoryId }: BudgetScope,
): boolean {
  return selectBudgets(state, month, currency).some(
    budget => budget.categoryId === categoryId,
  );
}

/** Suggests all spending or, if that has a budget, the first category without one. */
export function selectNewBudgetScope(
  state: RootState,
  month: string,
): BudgetScope {
  const currency = selectSelectedCurrency(state);
  const scopes = [null, ...selectCategories(state).map(({ id }) => id)].map(
    categoryId => ({ month, currency, categoryId }),
  );
  return scopes.find(scope => !selectHasBudget(state, scope)) ?? scopes[0];
}

/** Null when the month has no budget in `currency`. */
export function selectTotalBudgetLimit(
  state: RootState,
  month: string,
  currency: string,
): number | null {
  return getTotalBudgetLimit(selectBudgets(state, month, currency));
}

/** The amount that counts against a budget with this scope. */
export function selectSpentAmount(
  state: RootState,
  { month, currency, categoryId }: BudgetScope,
): number {
  return categoryId === null
    ? selectMonthTotal(state, month, currency)
    : (selectCategoryTotals(state, month, currency).find(
        ({ category }) => category.id === categoryId,
      )?.total ?? 0);
}

/** How many more budgets `month` can have, across currencies. Infinity with Premium. */
export function selectBudgetCapacity(state: RootState, month: string): number {
  return selectIsPremium(state)
    ? Infinity
    : Math.max(0, FREE_BUDGET_COUNT - selectMonthBudgets(state, month).length);
}
