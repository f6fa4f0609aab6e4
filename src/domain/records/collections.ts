import type * as v from 'valibot';
import { type Bill, billSchema } from './bill';
import { type Budget, budgetSchema } from './budget';
import { type CustomCategory, customCategorySchema } from './category';
import { type Expense, expenseSchema } from './expense';
import { type Person, personSchema } from './person';
import { type Profile, profileSchema } from './profile';
import { type Repayment, repaymentSchema } from './repayment';

/** The `ownerId` of records that were created without an account. */
export const SIGNED_OUT_OWNER_ID = 'signed-out';

export interface RecordByCollection {
  profiles: Profile;
  people: Person;
  categories: CustomCategory;
  bills: Bill;
  expenses: Expense;
  budgets: Budget;
  repayments: Repayment;
}

export type Collection = keyof RecordByCollection;
export type SyncState = RecordByCollection[Collection]['syncState'];

/** A record together with the name of its collection. */
export type RecordEntry = {
  [C in Collection]: { collection: C; record: RecordByCollection[C] };
}[Collection];

export const RECORD_SCHEMAS: {
  [C in Collection]: v.GenericSchema<RecordByCollection[C]>;
} = {
  profiles: profileSchema,
  people: personSchema,
  categories: customCategorySchema,
  bills: billSchema,
  expenses: expenseSchema,
  budgets: budgetSchema,
  repayments: repaymentSchema,
};

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];
