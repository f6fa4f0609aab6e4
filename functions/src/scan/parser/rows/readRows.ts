import type { AmountFormat } from '../amounts/amountFormat';
import type { LabelKind } from '../labels/labelKind';
import { listLayoutKinds } from './layoutKinds';
import type { Line } from './lines';
import { readRow } from './readRow';
import {
  getPriceCertainty,
  hasAmount,
  hasKind,
  type PricedRow,
  type ReceiptRow,
} from './receiptRow';

const MIN_TIP_RATE = 0.1;

/** Classifies each line by its own words, then by the rows around it. */
export function readRows(lines: Line[], format: AmountFormat): ReceiptRow[] {
  const rows = removeTipGuide(
    lines.map((line, index) => readRow(line, index, format)),
  );
  const pricedRows = rows
    .filter(hasAmount)
    .filter(row => getPriceCertainty(row) > 0);
  const pricedIndexes = new Set(pricedRows.map(row => row.index));
  const taxRows = pricedRows.filter(row => hasKind(row, 'tax'));
  const subtotalRows = pricedRows.filter(row => hasKind(row, 'subtotal'));
  const itemBlock = findItemBlock(pricedRows);
  return rows.map(row => {
    if (!hasAmount(row)) {
      return row;
    }
    const kinds = [...row.kinds, ...listLayoutKinds(row, pricedRows, format)];
    if (hasKind(row, 'blank')) {
      kinds.push(...findDetachedLabel(row, rows, pricedIndexes));
    }
    // Among other items, `Gift card` is for sale rather than a payment.
    const mayBeName =
      hasKind(row, 'payment', 'change') ||
      (hasKind(row, 'note', 'heading') && !row.price.isBare);
    if (itemBlock.has(row) && mayBeName) {
      kinds.push('name');
    }
    if (isBetweenSeats(row, taxRows, subtotalRows)) {
      kinds.push('seatItem');
    }
    return { ...row, kinds };
  });
}

/** A price without a label takes that of the unpriced line above, or else of an unpriced total below. */
function findDetachedLabel(
  { index }: ReceiptRow,
  rows: ReceiptRow[],
  pricedIndexes: Set<number>,
): LabelKind[] {
  const [rowAbove, rowBelow] = [index - 1, index + 1].map(neighbourIndex =>
    pricedIndexes.has(neighbourIndex) ? undefined : rows[neighbourIndex],
  );
  // A total above another lone price labels that price instead.
  const isTotalBelow =
    rowBelow?.price === null &&
    rowBelow.kinds.every(kind => kind === 'total' || kind === 'subtotal') &&
    !rows.at(index + 2)?.kinds.includes('blank');
  return rowAbove?.kinds ?? (isTotalBelow ? rowBelow.kinds : []);
}

/** A bill that is taxed seat by seat has items between one seat's tax and the next seat's summary. */
function isBetweenSeats(
  row: ReceiptRow,
  taxRows: ReceiptRow[],
  subtotalRows: ReceiptRow[],
): boolean {
  const subtotalIndex =
    subtotalRows.find(({ index }) => index > row.index)?.index ?? Infinity;
  return (
    taxRows.some(({ index }) => index < row.index) &&
    taxRows.some(({ index }) => index > subtotalIndex)
  );
}

/** Suggested tips add up like a real gratuity, so the rows end where they start. */
function removeTipGuide(rows: ReceiptRow[]): ReceiptRow[] {
  const totalIndex =
    rows.find(row => hasAmount(row) && hasKind(row, 'total'))?.index ??
    Infinity;
  const guide = rows.find(
    row =>
      row.index > totalIndex &&
      (hasKind(row, 'tipGuide') || startsTipRates(row, rows.at(row.index + 1))),
  );
  return rows.slice(0, guide?.index);
}

/** True for `15% tip` above a higher rate. */
function startsTipRates(row: ReceiptRow, rowBelow?: ReceiptRow): boolean {
  const rate = row.rate ?? 0;
  return (
    hasKind(row, 'serviceCharge') &&
    rate >= MIN_TIP_RATE &&
    (rowBelow?.rate ?? 0) > rate &&
    !rowBelow?.kinds.includes('tax')
  );
}

/** Returns the rows above the first subtotal, total or tax, if any of them has a name. */
function findItemBlock(pricedRows: PricedRow[]): Set<PricedRow> {
  const summaryIndex = pricedRows.findIndex(
    row => hasKind(row, 'subtotal', 'total', 'tax') && !hasKind(row, 'name'),
  );
  const block = pricedRows.slice(0, Math.max(summaryIndex, 0));
  return new Set(block.some(row => hasKind(row, 'name')) ? block : []);
}
