import type { Expense } from '../../domain/records/expense';
import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';

export type ExpenseFields = Pick<
  Expense,
  'id' | 'amount' | 'currency' | 'categoryId' | 'date' | 'note'
>;

/** Creates the manual expense with `fields.id`, or replaces it. */
export function saveExpense(fields: ExpenseFields): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) => {
    const createdAt =
      getState().records.expenses.get(fields.id)?.createdAt ?? clock.now();
    const content = { ...fields, createdAt, billId: null, deleted: false };
    return dispatch(saveRecords([{ collection: 'expenses', content }]));
  };
}

/** Leaves a tombstone without the note. */
export function deleteExpense(expense: Expense): AppThunk<Promise<void>> {
  const content = { ...expense, deleted: true, note: '' };
  return saveRecords([{ collection: 'expenses', content }]);
}
