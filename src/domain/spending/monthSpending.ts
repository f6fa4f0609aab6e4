import type { Category } from '../categories';
import { getMonth } from '../dates';
import {
  type RecordChange,
  updateByKey,
  updateSortedList,
  updateSum,
} from '../recordChanges';
import type { Expense } from '../records/expense';

/** One month's expenses in one currency, newest first. */
export interface MonthSpending {
  total: number;
  expenses: Expense[];
}

/** Holds only the months that have an expense. */
export type SpendingByMonth = ReadonlyMap<string, MonthSpending>;

/** Holds only the currencies that have an expense. */
export type SpendingByCurrency = ReadonlyMap<string, SpendingByMonth>;

export interface CategoryTotal {
  category: Category;
  total: number;
}

export const NO_MONTHS: SpendingByMonth = new Map();
export const NO_SPENDING: MonthSpending = { total: 0, expenses: [] };

/** `changes` must be newest first. */
export function updateSpending(
  spendingByCurrency: SpendingByCurrency,
  changes: RecordChange<Expense>[],
): SpendingByCurrency {
  return updateByKey(
    spendingByCurrency,
    changes,
    expense => [expense.currency],
    updateCurrencySpending,
  );
}

function updateCurrencySpending(
  spendingByMonth: SpendingByMonth = NO_MONTHS,
  changes: RecordChange<Expense>[],
): SpendingByMonth | null {
  const nextSpending = updateByKey(
    spendingByMonth,
    changes,
    expense => [getMonth(expense.date)],
    updateMonthSpending,
  );
  return nextSpending.size > 0 ? nextSpending : null;
}

function updateMonthSpending(
  spending: MonthSpending = NO_SPENDING,
  changes: RecordChange<Expense>[],
): MonthSpending | null {
  const total = updateSum(spending.total, changes, expense => expense.amount);
  const expenses = updateSortedList(spending.expenses, changes);
  return expenses.length > 0 ? { total, expenses } : null;
}

/** Returns the categories that have an expense, the largest total first. */
export function computeCategoryTotals(
  expenses: readonly Expense[],
  resolveCategory: (categoryId: string) => Category,
): CategoryTotal[] {
  const totalByCategory = new Map<Category, number>();
  for (const { categoryId, amount } of expenses) {
    const category = resolveCategory(categoryId);
    totalByCategory.set(
      category,
      (totalByCategory.get(category) ?? 0) + amount,
    );
  }
  return Array.from(totalByCategory, ([category, total]) => ({
    category,
    total,
  })).sort(
    (first, second) =>
      second.total - first.total ||
      first.category.colorIndex - second.category.colorIndex,
  );
}
