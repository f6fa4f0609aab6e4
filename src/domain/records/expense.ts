import * as v from 'valibot';
import { MAX_NOTE_LENGTH } from '../limits';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  recordEntries,
  timestampSchema,
} from './fields';

export const expenseSchema = v.object({
  ...recordEntries,
  createdAt: timestampSchema,
  /** The bill of which this is the user's share, or null for a manual expense. */
  billId: v.nullable(idSchema),
  amount: amountSchema,
  currency: currencySchema,
  categoryId: idSchema,
  date: dateSchema,
  note: createTextSchema(0, MAX_NOTE_LENGTH),
});

export type Expense = v.InferOutput<typeof expenseSchema>;

/** Deterministic, so that every phone writes the same expense for one bill. */
export function getBillExpenseId(billId: string): string {
  return `bill_${billId}`;
}
