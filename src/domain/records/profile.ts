import * as v from 'valibot';
import { LANGUAGES } from '../language';
import { MAX_NAME_LENGTH } from '../limits';
import {
  createTextSchema,
  currencySchema,
  recordEntries,
  timestampSchema,
} from './fields';

/** An account has one profile record. Its cloud document is `users/{ownerId}`. */
export const PROFILE_ID = 'profile';

export const preferencesSchema = v.object({
  displayName: createTextSchema(0, MAX_NAME_LENGTH),
  defaultCurrency: currencySchema,
  language: v.picklist(LANGUAGES),
  budgetAlerts: v.boolean(),
  monthlySummary: v.boolean(),
});

export const profileSchema = v.object({
  ...recordEntries,
  createdAt: timestampSchema,
  ...preferencesSchema.entries,
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type Profile = v.InferOutput<typeof profileSchema>;
