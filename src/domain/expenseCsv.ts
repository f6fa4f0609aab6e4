import { unparse } from 'papaparse';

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

/** A cell that a spreadsheet would evaluate gets a leading apostrophe, and stays text. */
export function formatExpenseCsv(header: CsvRow, rows: CsvRow[]): string {
  const table = [header, ...rows].map(row =>
    CSV_COLUMNS.map(column => row[column]),
  );
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
