import { getCategoryName } from '../../domain/categories';
import { type CsvRow, formatExpenseCsv } from '../../domain/expenseCsv';
import { formatPlainAmount } from '../../domain/money';
import type { Expense } from '../../domain/records/expense';
import { selectBills } from '../bills/billSelectors';
import { selectCategoryResolver } from '../categories/categorySelectors';
import { selectToday } from '../device/deviceSlice';
import { selectLanguage } from '../preferences/preferenceSelectors';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';

/** Offers every expense as a CSV file in the share sheet. Resolves to false if there is none. */
export function exportExpenses(header: CsvRow): AppThunk<Promise<boolean>> {
  return async (_, getState, { sharing }) => {
    const state = getState();
    const expenses = listActiveRecords(state.records.expenses);
    if (expenses.length === 0) {
      return false;
    }
    await sharing.shareFile({
      name: `salueng-expenses-${selectToday(state)}.csv`,
      mimeType: 'text/csv',
      content: formatExpenseCsv(header, expenses, createRowFormatter(state)),
    });
    return true;
  };
}

function createRowFormatter(state: RootState): (expense: Expense) => CsvRow {
  const language = selectLanguage(state);
  const resolveCategory = selectCategoryResolver(state);
  const merchantByBillId = new Map(
    selectBills(state).map(bill => [bill.id, bill.merchant]),
  );
  return ({ date, billId, categoryId, amount, currency, note }) => ({
    date,
    merchant: billId === null ? '' : (merchantByBillId.get(billId) ?? ''),
    category: getCategoryName(resolveCategory(categoryId), language),
    amount: formatPlainAmount(amount, currency),
    currency,
    note,
  });
}
