import { sumAmounts } from '../money';
import type { Budget } from '../records/budget';

/** Green below 80% of the limit, amber from 80% to 100% inclusive, red above. */
export type BudgetStatus = 'onTrack' | 'nearLimit' | 'overLimit';

export const WARNING_PERCENT = 80;

/** Compares integers, because `spent / limit` can fall just short of an exact percentage. */
export function hasReachedPercent(
  spent: number,
  limit: number,
  percent: number,
): boolean {
  return spent * 100 >= limit * percent;
}

export function getBudgetStatus(spent: number, limit: number): BudgetStatus {
  if (spent > limit) {
    return 'overLimit';
  }
  return hasReachedPercent(spent, limit, WARNING_PERCENT)
    ? 'nearLimit'
    : 'onTrack';
}

/**
 * Takes one month's budgets in one currency. Returns the limit for all spending
 * if there is one, else the sum of the category limits, else null.
 */
export function getTotalBudgetLimit(budgets: readonly Budget[]): number | null {
  if (budgets.length === 0) {
    return null;
  }
  return (
    budgets.find(budget => budget.categoryId === null)?.limit ??
    sumAmounts(budgets.map(budget => budget.limit))
  );
}
