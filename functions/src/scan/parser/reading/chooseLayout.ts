import { type AmountFormat, detectAmountFormat } from '../amounts/amountFormat';
import type { Line } from '../rows/lines';
import { readRows } from '../rows/readRows';
import { hasKind, type ReceiptRow } from '../rows/receiptRow';
import { hasMovedPrice, listShiftedLines } from '../rows/shiftPrices';
import { chooseReading, type Reading } from './chooseReading';
import { findForcedEntries } from './findForcedEntries';

/** One way to divide a page into rows and amounts, with its best reading. */
export interface Layout {
  rows: ReceiptRow[];
  format: AmountFormat;
  reading: Reading;
}

/** Enough for a receipt whose labels mean what they say. */
const NARROW_BEAM_WIDTH = 24;
/** The wide search keeps this many ledgers over all rows, so that its time is bounded. */
const WIDE_SEARCH_BUDGET = 20_000;
/** The score by which another layout must beat the page as it was recognised. */
const MIN_ALTERNATIVE_GAIN = 3;

/**
 * Reads the page as recognised. Unless the result is beyond doubt, it searches
 * more widely, and also tries whole-number prices and other orders of the rows.
 */
export function chooseLayout(lines: Line[], currency: string): Layout {
  const format = detectAmountFormat(
    lines.map(line => line.text),
    currency,
  );
  const layout = readLayout(lines, format);
  if (isBeyondDoubt(layout.reading)) {
    return layout;
  }
  const { rows } = layout;
  const reading = chooseReading(
    rows,
    format,
    Math.ceil(WIDE_SEARCH_BUDGET / rows.length),
  );
  // A move below the chosen total explains nothing: it only hides the rows that contradict that total.
  const shiftedLayouts = listShiftedLines(rows)
    .map(otherLines => readLayout(otherLines, format))
    .filter(other =>
      other.reading.entries.some(({ row }) => hasMovedPrice(row)),
    );
  const alternatives = [
    readLayout(lines, { ...format, decimalCount: 0 }),
    ...shiftedLayouts,
    ...moveLeadingTotal(rows, reading).map(otherLines =>
      readLayout(otherLines, format),
    ),
  ]
    .filter(
      other =>
        other.reading.areItemsConfirmed &&
        (other.reading.isBalanced || !reading.areItemsConfirmed) &&
        hasLabelledTotal(other.reading) &&
        other.reading.score >= reading.score + MIN_ALTERNATIVE_GAIN,
    )
    .sort((first, second) => second.reading.score - first.reading.score);
  return alternatives[0] ?? { rows, format, reading };
}

function readLayout(lines: Line[], format: AmountFormat): Layout {
  const rows = readRows(lines, format);
  return {
    rows,
    format,
    reading: chooseReading(rows, format, NARROW_BEAM_WIDTH),
  };
}

/** E-receipts can print the total first. Lists the page with that total last, if no item precedes it. */
function moveLeadingTotal(rows: ReceiptRow[], { entries }: Reading): Line[][] {
  const first = entries.find(
    ({ role, row }) => role === 'item' || hasKind(row, 'total'),
  );
  return first && first.role !== 'item'
    ? [[...rows.filter(row => row !== first.row), first.row]]
    : [];
}

function isBeyondDoubt(reading: Reading): boolean {
  return (
    reading.isBalanced &&
    hasLabelledTotal(reading) &&
    reading.entries.every(({ role }) => role !== 'unnamedCharge') &&
    findForcedEntries(reading.entries).length === 0
  );
}

function hasLabelledTotal({ entries }: Reading): boolean {
  return entries.some(
    ({ role, row }) => role === 'total' && hasKind(row, 'total'),
  );
}
