import type { Category } from '../categories';
import { getMonth } from '../dates';
import type { Expense } from '../records/expense';

/** One month's expenses in one currency, in no particular order. */
export interface MonthSpending {
  total: number;
  expenses: Expense[];
}

/** Holds only the months that have an expense. */
export type SpendingByMonth = ReadonlyMap<string, MonthSpending>;

export interface CategoryTotal {
  category: Category;
  total: number;
}

/** Groups the active expenses by currency and then by month, in one pass. */
export function indexSpending(
  expenses: Iterable<Expense>,
): ReadonlyMap<string, SpendingByMonth> {
  const index = new Map<string, Map<string, MonthSpending>>();
  for (const expense of expenses) {
    if (expense.deleted) {
      continue;
    }
    let spendingByMonth = index.get(expense.currency);
    if (spendingByMonth === undefined) {
      spendingByMonth = new Map();
      index.set(expense.currency, spendingByMonth);
    }
    const month = getMonth(expense.date);
    const spending = spendingByMonth.get(month);
    if (spending === undefined) {
      spendingByMonth.set(month, {
        total: expense.amount,
        expenses: [expense],
      });
    } else {
      spending.total += expense.amount;
      spending.expenses.push(expense);
    }
  }
  return index;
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
