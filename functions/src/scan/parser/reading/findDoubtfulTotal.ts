/** A subtotal balances just as a total does, so a balanced reading may still lack the real total. */
import {
  getAmount,
  hasAmount,
  hasKind,
  type PricedRow,
  type ReceiptRow,
} from '../rows/receiptRow';
import { ADJUSTMENT_ROLES, type Entry } from './ledger';
import { listPaidAmounts } from './totalEvidence';

/** Returns the total's entry if the rows around it suggest another total, and no payment confirms it. */
export function findDoubtfulTotal(
  entries: Entry[],
  rows: ReceiptRow[],
): Entry | null {
  const total = entries.find(({ role }) => role === 'total');
  if (!total) {
    return null;
  }
  const rowsBelow = rows.slice(total.row.index + 1).filter(hasAmount);
  const paidAmounts = listPaidAmounts(rowsBelow);
  if (paidAmounts.includes(total.amount)) {
    return null;
  }
  const nextRow = rowsBelow.find(row => row.index === total.row.index + 1);
  const isDoubtful =
    (paidAmounts.length > 0 && hasKind(total.row, 'subtotal')) ||
    (nextRow !== undefined &&
      isOmittedAdjustment(nextRow, entries) &&
      mayAdjustTotal(nextRow, total, paidAmounts)) ||
    entries.some(entry => mayBeSwapped(entry, total));
  return isDoubtful ? total : null;
}

/** True when `row` is labelled as a kind of adjustment that none of `entries` has. */
function isOmittedAdjustment(row: PricedRow, entries: Entry[]): boolean {
  return ADJUSTMENT_ROLES.some(
    role => hasKind(row, role) && !entries.some(entry => entry.role === role),
  );
}

/** Below a real total, a tax is included in it and a voucher pays a part of it. */
function mayAdjustTotal(
  row: PricedRow,
  total: Entry,
  paidAmounts: number[],
): boolean {
  if (hasKind(row, 'tax')) {
    return (
      !hasKind(total.row, 'total') ||
      paidAmounts.includes(total.amount + getAmount(row))
    );
  }
  return !hasKind(row, 'discount') || hasKind(total.row, 'subtotal');
}

/** With the prices one row high, the total passes for the discount above it, and the bill can still balance. */
function mayBeSwapped({ role, row, amount }: Entry, total: Entry): boolean {
  return (
    role === 'discount' &&
    !row.price.isNegative &&
    total.amount > 0 &&
    Math.abs(amount) > total.amount
  );
}
