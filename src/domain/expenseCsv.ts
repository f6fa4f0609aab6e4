import { unparse } from 'papaparse';
import { groupByDate } from './recency';
import type { Expense } from './records/expense';

export type CsvRow = Record<
  'date' | 'merchant' | 'category' | 'amount' | 'currency' | 'note',
  string
>;

/** Without it, Excel reads the file in a legacy encoding, which corrupts Thai. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** A spreadsheet turns the merchant `7-11` into a date, and drops a phone number's leading zero. */
const NUMERIC_PATTERN = /^\s*\d[\d\s.,:/%-]*$/;
const LINE_BREAK = '\r\n';

/**
 * Returns the file's text, newest expense first. It sorts and joins one day at a
 * time, so that Papa Parse's intermediate strings are collected early.
 */
export function formatExpenseCsv(
  header: CsvRow,
  expenses: readonly Expense[],
  createRow: (expense: Expense) => CsvRow,
): string {
  const dayBlocks = groupByDate(expenses, expense => expense).map(dayExpenses =>
    dayExpenses.map(expense => formatLine(createRow(expense))).join(LINE_BREAK),
  );
  return BYTE_ORDER_MARK + [formatLine(header), ...dayBlocks].join(LINE_BREAK);
}

function formatLine(row: CsvRow): string {
  return unparse([
    [
      row.date,
      escapeText(row.merchant),
      escapeText(row.category),
      row.amount,
      row.currency,
      escapeText(row.note),
    ],
  ]);
}

/** A leading apostrophe stops a spreadsheet from evaluating or converting `text`. */
function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text)
    ? `'${text}`
    : text;
}
