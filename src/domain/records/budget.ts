import * as v from 'valibot';
import {
  currencySchema,
  idSchema,
  monthSchema,
  positiveAmountSchema,
  recordEntries,
} from './fields';

export const budgetSchema = v.object({
  ...recordEntries,
  /** Null for a budget that covers all spending. */
  categoryId: v.nullable(idSchema),
  currency: currencySchema,
  month: monthSchema,
  limit: positiveAmountSchema,
});

export type Budget = v.InferOutput<typeof budgetSchema>;
export type BudgetScope = Pick<Budget, 'month' | 'currency' | 'categoryId'>;

/** Deterministic, so that two phones cannot create two budgets for one scope. */
export function getBudgetId({
  month,
  currency,
  categoryId,
}: BudgetScope): string {
  return `${month}_${currency}_${categoryId ?? 'all'}`;
}
