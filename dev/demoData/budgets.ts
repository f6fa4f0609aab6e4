import { getMonth, shiftMonth } from '../../src/domain/dates';
import { type Budget, getBudgetId } from '../../src/domain/records/budget';
import type { RecordContent } from '../../src/domain/records/fields';

const LIMITS = [
  { categoryId: null, limit: 1_500_000 },
  { categoryId: 'food', limit: 500_000 },
  { categoryId: 'transport', limit: 120_000 },
];

/** Returns the budgets of this month and the two before it. */
export function createBudgets(today: string): RecordContent<Budget>[] {
  return [0, -1, -2].flatMap(monthOffset =>
    LIMITS.map(({ categoryId, limit }) => {
      const scope = {
        categoryId,
        currency: 'THB',
        month: shiftMonth(getMonth(today), monthOffset),
      };
      return { ...scope, id: getBudgetId(scope), deleted: false, limit };
    }),
  );
}
