/** The sizes that an amount can have in each role, given the rows above it. */
import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import { getAmount, hasKind } from '../rows/receiptRow';
import type { Entry, Ledger } from './ledger';

/** No sales tax is above this share of the bill. */
const MAX_TAX_SHARE = 0.35;
/** Without this bound a tax base would pass for a discount, leaving the tax as the total. */
const MAX_UNMARKED_DISCOUNT_SHARE = 0.6;
/** Cash rounding is below one major unit, or below this share where prices run to thousands. */
const MAX_ROUNDING_SHARE = 0.05;
/** An amount with an unread label is rounding below this share, and a charge above it. */
const MIN_CHARGE_SHARE = 0.01;
/** The last digit of a rounded total is a multiple of this. */
const ROUNDING_STEP = 5;
/** `2 x 65.00` restates the item above it, and so confirms nothing. */
const QUANTITY_ONLY = /^[\d.]+\s?[x×@]$/i;

export function isPossible(
  entry: Entry,
  ledger: Ledger,
  format: AmountFormat,
): boolean {
  const { row, role } = entry;
  const { balance } = ledger;
  const size = Math.abs(entry.amount);
  switch (role) {
    case 'ignored':
      return true;
    case 'item':
      // Items cannot follow a subtotal that the items above it contradict.
      return ledger.discrepancy === 0;
    case 'subtotal':
    case 'total':
      if (size === 0) {
        // `Balance due 0` below a total means that the bill is paid, not that it is free.
        return (
          balance === 0 && ledger.itemSum > 0 && ledger.section !== 'totalled'
        );
      }
      return (
        hasKind(row, 'subtotal', 'total', 'payment') ||
        (!hasKind(row, 'negative') && !QUANTITY_ONLY.test(row.description))
      );
    case 'rounding':
      return hasKind(row, 'rounding')
        ? size <
            Math.min(
              balance,
              Math.max(10 ** format.exponent, MAX_ROUNDING_SHARE * balance),
            )
        : isUnreadRounding(entry, ledger, format);
    case 'discount':
      return hasKind(row, 'discount', 'negative')
        ? size <= balance
        : mayBeUnmarkedDiscount(entry, ledger);
    case 'serviceCharge':
      return (
        balance > 0 && !(hasKind(row, 'discount') && hasKind(row, 'negative'))
      );
    case 'tax':
      return size <= MAX_TAX_SHARE * balance;
    case 'unnamedCharge':
      return size <= MAX_TAX_SHARE * balance && !hasKind(row, 'discount');
  }
}

export function isUnreadRounding(
  { amount }: Entry,
  { section, balance }: Ledger,
  format: AmountFormat,
): boolean {
  const limit = format.decimalCount > 0 ? 10 ** format.exponent : Infinity;
  return (
    section !== 'items' &&
    (balance + amount) % (ROUNDING_STEP * getPrintedUnit(format)) === 0 &&
    Math.abs(amount) < Math.min(limit, MIN_CHARGE_SHARE * balance)
  );
}

/** Subtracting a tax also gives a printed number, the tax base, so a tax must not pass for a discount. */
function mayBeUnmarkedDiscount(
  { row, amount }: Entry,
  { balance, taxSum }: Ledger,
): boolean {
  const size = Math.abs(amount);
  const isIncludedTax =
    Math.abs((balance - size) * (row.rate ?? 0) - size) <= 1;
  return (
    size <= MAX_UNMARKED_DISCOUNT_SHARE * balance &&
    size !== taxSum &&
    getAmount(row) !== balance &&
    !isIncludedTax
  );
}
