import { createBillExpense } from '../../domain/billExpense';
import type { Bill } from '../../domain/records/bill';
import type { RecordContent } from '../../domain/records/fields';
import { type RecordEdit, saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';

/** A bill is always written with its expense, so that both resolve a sync conflict alike. */
export function createBillEdits(bill: RecordContent<Bill>): RecordEdit[] {
  return [
    { collection: 'bills', content: bill },
    { collection: 'expenses', content: createBillExpense(bill) },
  ];
}

export function saveBill(bill: RecordContent<Bill>): AppThunk<Promise<void>> {
  return saveRecords(createBillEdits(bill));
}

/** Leaves a tombstone without the bill's merchant, items, shares and photo. */
export function deleteBill(bill: Bill): AppThunk<Promise<void>> {
  return saveBill({
    ...bill,
    deleted: true,
    merchant: '',
    items: [],
    shares: [],
    photoKey: null,
  });
}
