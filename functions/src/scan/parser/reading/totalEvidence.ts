/** What the rows below a candidate total say about it, whatever the items add up to. */
import { distance } from 'fastest-levenshtein';
import {
  getAmount,
  getPriceCertainty,
  hasKind,
  type PricedRow,
} from '../rows/receiptRow';

const PAID_AMOUNT_SCORE = 3;
const REPEATED_AMOUNT_SCORE = 1;
/** Outweighs a balanced reading, so that a misread charge cannot turn the subtotal into the total. */
const SUPERSEDED_PENALTY = 9;

export function scoreTotalEvidence(
  row: PricedRow,
  amount: number,
  rowsBelow: PricedRow[],
): number {
  const paymentIndex = rowsBelow.findIndex(isSettlement);
  const billRows =
    paymentIndex < 0 ? rowsBelow : rowsBelow.slice(0, paymentIndex);
  if (listPaidAmounts(rowsBelow).includes(amount)) {
    return PAID_AMOUNT_SCORE;
  }
  const isSuperseded = billRows.some(
    laterRow =>
      supersedesTotal(laterRow, row, amount) &&
      !isTaxBase(laterRow, amount, billRows),
  );
  if (isSuperseded) {
    return -SUPERSEDED_PENALTY;
  }
  return rowsBelow.some(({ amounts }) => amounts.includes(amount))
    ? REPEATED_AMOUNT_SCORE
    : 0;
}

function isSettlement(row: PricedRow): boolean {
  return (
    hasKind(row, 'payment', 'change') &&
    !hasKind(row, 'total', 'discount', 'serviceCharge')
  );
}

/** Returns the tendered amounts less the change. Both can share a row: `Cash/Change 40.00 8.00`. */
export function listPaidAmounts(rows: PricedRow[]): number[] {
  const settlementRows = rows.filter(isSettlement);
  const changeRow = settlementRows.find(row => hasKind(row, 'change'));
  const change = changeRow ? getAmount(changeRow) : 0;
  return settlementRows
    .filter(row => hasKind(row, 'payment'))
    .flatMap(row => row.amounts.map(tendered => tendered - change));
}

/** `Net` labels a total, unless it is `total` less a tax that one of `rows` prints. */
function isTaxBase(row: PricedRow, total: number, rows: PricedRow[]): boolean {
  // A tax is labelled, or shares its row with the total that contains it.
  return rows.some(
    other =>
      (hasKind(other, 'tax') || other.amounts.includes(total)) &&
      other.amounts.includes(total - getAmount(row)),
  );
}

/** True when `laterRow` shows that the bill goes on below `row`, whose price is `amount`. */
function supersedesTotal(
  laterRow: PricedRow,
  row: PricedRow,
  amount: number,
): boolean {
  const laterAmount = getAmount(laterRow);
  // A damaged numeral counts only if it reads as an amount of about the same size.
  const isAmount =
    getPriceCertainty(laterRow) > 0 ||
    Math.abs(laterAmount - amount) < amount / 3;
  if (!isAmount || hasKind(laterRow, 'taxBase', 'note')) {
    return false;
  }
  if (hasKind(laterRow, 'total')) {
    // Tax tables and tip suggestions have totals of their own: small, or beside a percentage.
    const isOtherTotal =
      laterAmount < amount / 3 ||
      (laterRow.rate !== null && !hasKind(laterRow, 'tax'));
    return !isOtherTotal && !repeatsTotal(laterRow, row, amount);
  }
  // Included tax is a smaller share of the total than its rate; added tax is exactly that share.
  const isAddedTax =
    hasKind(laterRow, 'tax') &&
    Math.abs(amount * (laterRow.rate ?? 0) - laterAmount) < 0.01 * laterAmount;
  return (
    isAddedTax ||
    (!hasKind(row, 'total') &&
      hasKind(laterRow, 'tax', 'serviceCharge', 'discount'))
  );
}

/** True for the same amount, or for one digit misread in a second total on the very next line. */
function repeatsTotal(
  laterRow: PricedRow,
  row: PricedRow,
  amount: number,
): boolean {
  const isAdjacentTotal =
    hasKind(row, 'total') && laterRow.index === row.index + 1;
  return (
    laterRow.amounts.includes(amount) ||
    laterRow.price.candidates.some(candidate => candidate.amount === amount) ||
    (isAdjacentTotal &&
      distance(String(amount), String(getAmount(laterRow))) === 1)
  );
}
