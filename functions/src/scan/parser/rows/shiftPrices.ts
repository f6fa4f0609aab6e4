/** On curled paper, row grouping can pair a run of prices with the labels one line off. */
import { createLine, getLastBox, type Line, PRICE_BOX } from './lines';
import {
  getPriceBox,
  hasKind,
  type PricedRow,
  type ReceiptRow,
} from './receiptRow';

/** Each copy is searched afresh, so the number of lines in all copies is bounded. */
const MAX_COPIED_LINE_COUNT = 400;
/** Sums cannot confirm that a moved price is beside the right name, so it has no confidence. */
const MOVED_PRICE_CONFIDENCE = 0;

/**
 * Lists copies of the page with one run of prices moved down or up a line, the
 * shortest run first. Arithmetic can only judge a run that reaches the summary.
 */
export function listShiftedLines(rows: ReceiptRow[]): Line[][] {
  return rows
    .filter(row => countPrices(row) === 0 && (row.price?.isBare ?? true))
    .flatMap(vacantRow =>
      [1, -1].flatMap(step =>
        listRuns(rows, vacantRow, step).map(run => ({ run, step })),
      ),
    )
    .sort((first, second) => first.run.length - second.run.length)
    .slice(0, Math.floor(MAX_COPIED_LINE_COUNT / rows.length))
    .map(({ run, step }) => movePrices(rows, new Set(run), step));
}

export function hasMovedPrice(row: PricedRow): boolean {
  return getPriceBox(row).confidence === MOVED_PRICE_CONFIDENCE;
}

/** Lists the runs of priced rows that would fill `vacantRow` if they moved by `step`. */
function listRuns(
  rows: ReceiptRow[],
  vacantRow: ReceiptRow,
  step: number,
): ReceiptRow[][] {
  const run: ReceiptRow[] = [];
  for (
    let index = vacantRow.index - step;
    index in rows && countPrices(rows[index]) > 0;
    index -= step
  ) {
    run.push(rows[index]);
  }
  if (![vacantRow, ...run].some(isSummaryRow)) {
    return [];
  }
  // The offset can begin at a price without a label, at a row with two prices, or at the edge of a block.
  const lengths = new Set([
    run.findIndex(row => row.boxes.length === 1) + 1,
    run.findIndex(row => countPrices(row) > 1) + 1,
    run.findLastIndex(isSummaryRow) + 1,
    run.length,
  ]);
  return [...lengths]
    .filter(length => length > 1 && canLosePrice(run[length - 1]))
    .map(length => run.slice(0, length));
}

/** Moving the subtotal onto the total would balance any bill by dropping its charges. */
function canLosePrice(row: ReceiptRow): boolean {
  return countPrices(row) > 1 || !isSummaryRow(row);
}

function isSummaryRow(row: ReceiptRow): boolean {
  return hasKind(row, 'subtotal', 'total') && !hasKind(row, 'heading');
}

/** Counts the boxes at the end of the row that hold only a price. */
function countPrices({ boxes }: Line): number {
  return (
    boxes.length - 1 - boxes.findLastIndex(box => !PRICE_BOX.test(box.text))
  );
}

function movePrices(
  rows: ReceiptRow[],
  run: Set<ReceiptRow>,
  step: number,
): Line[] {
  return rows
    .map(row => {
      const source = rows[row.index - step];
      return [
        ...(run.has(row) ? row.boxes.slice(0, -1) : row.boxes),
        ...(run.has(source)
          ? [{ ...getLastBox(source), confidence: MOVED_PRICE_CONFIDENCE }]
          : []),
      ];
    })
    .filter(boxes => boxes.length > 0)
    .map(createLine);
}
