import * as v from 'valibot';
import { pastAlertSchema } from '../../domain/budgets/budgetAlert';
import { idSchema } from '../../domain/records/fields';

export const notificationValuesSchema = v.object({
  /** True once the user has accepted or declined the offer to turn notifications on. */
  hasAnsweredNotificationOffer: v.boolean(),
  /** By budget id. */
  pastBudgetAlerts: v.record(idSchema, pastAlertSchema),
});

export const DEFAULT_NOTIFICATION_VALUES: v.InferOutput<
  typeof notificationValuesSchema
> = {
  hasAnsweredNotificationOffer: false,
  pastBudgetAlerts: {},
};
