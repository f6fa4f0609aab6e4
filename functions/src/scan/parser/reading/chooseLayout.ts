import type { Line } from '../rows/lines';
import { type AmountFormat, detectAmountFormat } from '../rows/numerals';
import { hasKind, type ReceiptRow } from '../rows/receiptRow';
import { readRows } from '../rows/readRows';
import { listShiftedLines } from '../rows/shiftPrices';
import { chooseReading, type Reading } from './chooseReading';

/** One way to divide a page into rows and amounts, with its best reading. */
export interface Layout {
  rows: ReceiptRow[];
  format: AmountFormat;
  reading: Reading;
}

/** The score by which another layout must beat the page as it was recognised. */
const MIN_ALTERNATIVE_GAIN = 4;
/** Each alternative repeats the search, so a very long page gets none. */
const MAX_ALTERNATIVE_LINE_COUNT = 150;

/**
 * Reads the page as recognised. Unless that balances with a labelled total, it
 * also tries whole-number prices and prices that are one line off.
 */
export function chooseLayout(lines: Line[], currency: string): Layout {
  const format = detectAmountFormat(lines, currency);
  const layout = readLayout(lines, format);
  const { entries, isBalanced, score } = layout.reading;
  const hasLabelledTotal = entries.some(
    ({ role, row }) => role === 'total' && hasKind(row, 'total'),
  );
  if (
    (isBalanced && hasLabelledTotal) ||
    lines.length > MAX_ALTERNATIVE_LINE_COUNT
  ) {
    return layout;
  }
  const alternatives = [
    readLayout(lines, { ...format, decimalCount: 0 }),
    ...listShiftedLines(lines).map(shiftedLines =>
      readLayout(shiftedLines, format),
    ),
  ]
    .filter(
      ({ reading }) =>
        reading.isBalanced && reading.score >= score + MIN_ALTERNATIVE_GAIN,
    )
    .sort((first, second) => second.reading.score - first.reading.score);
  return alternatives[0] ?? layout;
}

function readLayout(lines: Line[], format: AmountFormat): Layout {
  const rows = readRows(lines, format);
  return { rows, format, reading: chooseReading(rows, format) };
}
