import * as v from 'valibot';
import { entitlementSchema } from '../../domain/entitlement';
import { currencySchema } from '../../domain/records/fields';
import { scanUsageSchema } from '../../domain/scanQuota';
import {
  DEFAULT_NOTIFICATION_VALUES,
  notificationValuesSchema,
} from '../notifications/notificationValues';
import {
  DEFAULT_SESSION_VALUES,
  sessionValuesSchema,
} from '../session/sessionValues';
import { DEFAULT_SYNC_VALUES, syncValuesSchema } from '../sync/syncValues';

/** Values that belong to one account on one phone. Each has its own storage key, and none syncs. */
export const accountValuesSchema = v.object({
  ...notificationValuesSchema.entries,
  ...sessionValuesSchema.entries,
  ...syncValuesSchema.entries,
  /** The last entitlement that the server reported. */
  entitlement: v.nullable(entitlementSchema),
  /** The last scan count that the server reported. */
  scanUsage: v.nullable(scanUsageSchema),
  /** The currency of Home, Spending and Budgets, or null for the default currency. */
  selectedCurrency: v.nullable(currencySchema),
});

export type AccountValues = v.InferOutput<typeof accountValuesSchema>;

export const DEFAULT_ACCOUNT_VALUES: AccountValues = {
  ...DEFAULT_NOTIFICATION_VALUES,
  ...DEFAULT_SESSION_VALUES,
  ...DEFAULT_SYNC_VALUES,
  entitlement: null,
  scanUsage: null,
  selectedCurrency: null,
};
