import { shiftMonth } from '../../domain/dates';
import {
  type Budget,
  type BudgetScope,
  getBudgetId,
} from '../../domain/records/budget';
import { type RecordEdit, saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';
import {
  selectBudgetCapacity,
  selectBudgets,
  selectHasBudget,
} from './budgetSelectors';

export interface BudgetCopyResult {
  copiedCount: number;
  /** Skipped, because the next month already has a budget for that category. */
  existingCount: number;
  /** Skipped, because the free plan has no room for them. */
  blockedCount: number;
}

/**
 * Creates the budget for `scope`, or changes its limit. Resolves to false, and
 * stores nothing, if a new budget would exceed the free plan.
 */
export function saveBudget(
  scope: BudgetScope,
  limit: number,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (
      !selectHasBudget(state, scope) &&
      selectBudgetCapacity(state, scope.month) === 0
    ) {
      return false;
    }
    await dispatch(saveRecords([createBudgetEdit(scope, limit)]));
    return true;
  };
}

export function deleteBudget(budget: Budget): AppThunk<Promise<void>> {
  return saveRecords([
    { collection: 'budgets', content: { ...budget, deleted: true } },
  ]);
}

export function copyBudgetsToNextMonth(
  sourceMonth: string,
  currency: string,
): AppThunk<Promise<BudgetCopyResult>> {
  return async (dispatch, getState) => {
    const state = getState();
    const month = shiftMonth(sourceMonth, 1);
    const candidates = selectBudgets(state, sourceMonth, currency).map(
      budget => ({ ...budget, month }),
    );
    const missing = candidates.filter(
      budget => !selectHasBudget(state, budget),
    );
    const copies = missing.slice(0, selectBudgetCapacity(state, month));
    if (copies.length > 0) {
      await dispatch(
        saveRecords(copies.map(copy => createBudgetEdit(copy, copy.limit))),
      );
    }
    return {
      copiedCount: copies.length,
      existingCount: candidates.length - missing.length,
      blockedCount: missing.length - copies.length,
    };
  };
}

function createBudgetEdit(scope: BudgetScope, limit: number): RecordEdit {
  const { month, currency, categoryId } = scope;
  const id = getBudgetId(scope);
  return {
    collection: 'budgets',
    content: { id, deleted: false, month, currency, categoryId, limit },
  };
}
