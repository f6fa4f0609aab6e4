import { unparse } from 'papaparse';
import { compareByRecency } from './recency';
import type { Expense } from './records/expense';

const CSV_COLUMNS = [
  'date',
  'merchant',
  'category',
  'amount',
  'currency',
  'note',
] as const;

export type CsvRow = Record<(typeof CSV_COLUMNS)[number], string>;

/** Without it, Excel reads the file in a legacy encoding, which corrupts Thai. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that has a line break or leading whitespace. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;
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
  const dayBlocks = groupByDate(expenses).map(dayExpenses =>
    dayExpenses
      .sort(compareByRecency)
      .map(expense => formatLine(createRow(expense)))
      .join(LINE_BREAK),
  );
  return BYTE_ORDER_MARK + [formatLine(header), ...dayBlocks].join(LINE_BREAK);
}

/** A cell that a spreadsheet would evaluate gets a leading apostrophe, and stays text. */
function formatLine(row: CsvRow): string {
  return unparse([CSV_COLUMNS.map(column => row[column])], {
    escapeFormulae: FORMULA_PATTERN,
  });
}

/** Returns one group a date, newest first. */
function groupByDate(expenses: readonly Expense[]): Expense[][] {
  const expensesByDate = new Map<string, Expense[]>();
  for (const expense of expenses) {
    const group = expensesByDate.get(expense.date) ?? [];
    group.push(expense);
    expensesByDate.set(expense.date, group);
  }
  return Array.from(expensesByDate.values()).sort((first, second) =>
    compareByRecency(first[0], second[0]),
  );
}
