/** How well the size of an amount suits its role, given the rows above it. */
import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import { hasKind } from '../rows/receiptRow';
import { type Entry, type Ledger, matchesBalance } from './ledger';

const IMPOSSIBLE = -Infinity;
/** For a charge that equals its printed percentage of the bill. */
const RATE_MATCH_SCORE = 3.5;
/** `Total tax` below the individual taxes restates them. */
const RESTATED_TAX_PENALTY = 3;
/** Prefers an exact sum to one that is off by a rounded last digit. */
const INEXACT_SUM_PENALTY = 3;
const WRONG_SUBTOTAL_PENALTY = 1.5;
/** Outweighs the extra sum that a voucher would balance if it were a discount. */
const PART_PAYMENT_PENALTY = 6;
/** No sales tax is above this share of the bill. */
const MAX_TAX_SHARE = 0.35;
/** Without this bound a tax base would pass for a discount, leaving the tax as the total. */
const MAX_UNMARKED_DISCOUNT_SHARE = 0.6;
/** Cash rounding is below one major unit, or below this share where prices run to thousands. */
const MAX_ROUNDING_SHARE = 0.05;
/** An amount with an unread label is rounding below this share, and a charge above it. */
const MIN_CHARGE_SHARE = 0.01;

export function scoreAmount(
  entry: Entry,
  ledger: Ledger,
  format: AmountFormat,
): number {
  const size = Math.abs(entry.amount);
  const { balance } = ledger;
  const tolerance = getPrintedUnit(format);
  switch (entry.role) {
    case 'ignored':
      return 0;
    case 'item':
      // Items cannot follow a subtotal that the items above it contradict.
      return ledger.discrepancy === 0 ? 0 : IMPOSSIBLE;
    case 'subtotal':
      return scoreSum(entry, ledger, format);
    case 'total':
      return (
        scoreSum(entry, ledger, format) -
        PART_PAYMENT_PENALTY * Number(isPartPayment(entry, ledger))
      );
    case 'rounding': {
      const labelledLimit = hasKind(entry.row, 'rounding')
        ? Math.max(10 ** format.exponent, MAX_ROUNDING_SHARE * balance)
        : 0;
      return size < Math.max(labelledLimit, MIN_CHARGE_SHARE * balance) &&
        size < balance
        ? 0
        : IMPOSSIBLE;
    }
    case 'discount': {
      const isMarked = hasKind(entry.row, 'discount', 'negative');
      const isPlausible = isMarked
        ? size <= balance
        : size < MAX_UNMARKED_DISCOUNT_SHARE * balance;
      return isPlausible ? scoreRate(entry, ledger, tolerance) : IMPOSSIBLE;
    }
    case 'serviceCharge':
      return balance > 0 ? scoreRate(entry, ledger, tolerance) : IMPOSSIBLE;
    case 'tax':
    case 'unnamedCharge':
      if (size > MAX_TAX_SHARE * balance) {
        return IMPOSSIBLE;
      }
      return size === ledger.taxSum
        ? -RESTATED_TAX_PENALTY
        : scoreRate(entry, ledger, tolerance);
  }
}

/** True for cash that settles what a voucher left of a total printed above it. */
function isPartPayment(
  { row, amount }: Entry,
  { section, checkedBalance, entry }: Ledger,
): boolean {
  return (
    section === 'totalled' &&
    entry?.role !== 'rounding' &&
    hasKind(row, 'payment') &&
    !hasKind(row, 'total') &&
    amount < (checkedBalance ?? 0)
  );
}

function scoreSum(
  { row, role, amount }: Entry,
  ledger: Ledger,
  format: AmountFormat,
): number {
  if (
    hasKind(row, 'negative') &&
    !hasKind(row, 'subtotal', 'total', 'payment')
  ) {
    return IMPOSSIBLE;
  }
  if (
    amount === ledger.balance ||
    (role === 'subtotal' && amount === ledger.itemSum)
  ) {
    return 0;
  }
  if (matchesBalance(amount, ledger, format)) {
    return -INEXACT_SUM_PENALTY;
  }
  if (role === 'total') {
    return 0;
  }
  // Only the first labelled subtotal may contradict the items.
  const isLabelled = hasKind(row, 'subtotal', 'total');
  return isLabelled && ledger.checkedBalance === null
    ? -WRONG_SUBTOTAL_PENALTY
    : IMPOSSIBLE;
}

function scoreRate(
  { row, amount }: Entry,
  ledger: Ledger,
  tolerance: number,
): number {
  const { rate } = row;
  const matchesRate =
    rate !== null &&
    ledger.discrepancy === 0 &&
    [ledger.balance, ledger.itemSum].some(
      base => Math.abs(base * rate - Math.abs(amount)) <= tolerance,
    );
  return matchesRate ? RATE_MATCH_SCORE : 0;
}
