import * as v from 'valibot';
import type { Budget } from '../records/budget';
import { positiveAmountSchema } from '../records/fields';
import { hasReachedPercent, WARNING_PERCENT } from './budgetProgress';

/** Highest first. */
const THRESHOLD_PERCENTS = [100, WARNING_PERCENT] as const;

/** The highest threshold that a budget has alerted, and its limit at that time. */
export const pastAlertSchema = v.object({
  limit: positiveAmountSchema,
  thresholdPercent: v.picklist(THRESHOLD_PERCENTS),
});

type PastAlert = v.InferOutput<typeof pastAlertSchema>;

export interface BudgetAlert {
  budget: Budget;
  spent: number;
  thresholdPercent: PastAlert['thresholdPercent'];
}

/**
 * Returns the alert for the highest threshold between `previousSpent` and
 * `spent`, unless `pastAlert` covers it. A changed limit has new thresholds.
 */
export function findBudgetAlert(
  budget: Budget,
  { previousSpent, spent }: { previousSpent: number; spent: number },
  pastAlert?: PastAlert,
): BudgetAlert | null {
  const { limit } = budget;
  const alertedPercent =
    pastAlert?.limit === limit ? pastAlert.thresholdPercent : 0;
  const thresholdPercent = THRESHOLD_PERCENTS.find(
    percent =>
      percent > alertedPercent &&
      hasReachedPercent(spent, limit, percent) &&
      !hasReachedPercent(previousSpent, limit, percent),
  );
  return thresholdPercent === undefined
    ? null
    : { budget, spent, thresholdPercent };
}
