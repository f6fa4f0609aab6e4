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

/** Deterministic, so that two phones cannot create two budgets for one scope. */
export function getBudgetId({
  month,
  currency,
  categoryId,
}: Pick<Budget, 'month' | 'currency' | 'categoryId'>): string {
  return `${month}_${currency}_${categoryId ?? 'all'}`;
}
