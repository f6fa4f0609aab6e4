import type { Bill } from './records/bill';
import { type Expense, getBillExpenseId } from './records/expense';
import type { RecordContent } from './records/fields';
import { ME_PERSON_ID } from './records/person';
import { getShareAmount } from './split';

/**
 * Returns the expense for the user's own share of `bill`. Without such a share
 * it is a tombstone, which replaces the expense of any earlier version.
 */
export function createBillExpense(
  bill: RecordContent<Bill>,
): RecordContent<Expense> {
  const amount = getShareAmount(bill.shares, ME_PERSON_ID);
  return {
    id: getBillExpenseId(bill.id),
    deleted: bill.deleted || amount === 0,
    createdAt: bill.createdAt,
    billId: bill.id,
    amount,
    currency: bill.currency,
    categoryId: bill.categoryId,
    date: bill.date,
    note: '',
  };
}
