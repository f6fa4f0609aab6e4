import * as v from 'valibot';
import { MAX_NOTE_LENGTH } from '../limits';
import {
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  positiveAmountSchema,
  recordEntries,
  timestampSchema,
} from './fields';

export const repaymentSchema = v.object({
  ...recordEntries,
  createdAt: timestampSchema,
  personId: idSchema,
  currency: currencySchema,
  amount: positiveAmountSchema,
  direction: v.picklist(['toMe', 'fromMe']),
  date: dateSchema,
  note: createTextSchema(0, MAX_NOTE_LENGTH),
});

export type Repayment = v.InferOutput<typeof repaymentSchema>;
