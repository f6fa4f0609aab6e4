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

export const profileSchema = v.object({
  ...recordEntries,
  createdAt: timestampSchema,
  displayName: createTextSchema(0, MAX_NAME_LENGTH),
  defaultCurrency: currencySchema,
  language: v.picklist(LANGUAGES),
  budgetAlerts: v.boolean(),
  monthlySummary: v.boolean(),
});

export type Profile = v.InferOutput<typeof profileSchema>;

export type Preferences = Pick<
  Profile,
  | 'displayName'
  | 'defaultCurrency'
  | 'language'
  | 'budgetAlerts'
  | 'monthlySummary'
>;
