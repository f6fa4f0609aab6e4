/** How well the size of an amount suits its role, given the rows above it. */
import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import { hasKind } from '../rows/receiptRow';
import { isPossible, isUnreadRounding } from './amountLimits';
import { type Entry, type Ledger, matchesBalance } from './ledger';

const IMPOSSIBLE = -Infinity;
/** For a charge that equals its printed percentage of the bill. */
const RATE_MATCH_SCORE = 3.5;
/** `Total tax` below the individual taxes restates them. */
const RESTATED_TAX_PENALTY = 3;
/** Prefers an exact sum to one that is off by a rounded last digit. */
const INEXACT_SUM_PENALTY = 3;
const WRONG_SUBTOTAL_PENALTY = 1.5;
/** A tiny negative amount below the items is more often rounding. */
const TINY_DISCOUNT_PENALTY = 3;
/** Outweighs the extra sum that a voucher would balance if it were a discount. */
const PART_PAYMENT_PENALTY = 6;

export function scoreAmount(
  entry: Entry,
  ledger: Ledger,
  format: AmountFormat,
): number {
  if (!isPossible(entry, ledger, format)) {
    return IMPOSSIBLE;
  }
  switch (entry.role) {
    case 'subtotal':
      return scoreSum(entry, ledger, format);
    case 'total':
      return (
        scoreSum(entry, ledger, format) -
        PART_PAYMENT_PENALTY * Number(isPartPayment(entry, ledger))
      );
    case 'discount':
      return isUnreadRounding(entry, ledger, format)
        ? -TINY_DISCOUNT_PENALTY
        : scoreRate(entry, ledger, format);
    case 'tax':
    case 'unnamedCharge':
      return entry.amount === ledger.taxSum
        ? -RESTATED_TAX_PENALTY
        : scoreRate(entry, ledger, format);
    case 'serviceCharge':
      return scoreRate(entry, ledger, format);
    default:
      return 0;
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
  format: AmountFormat,
): number {
  const { rate } = row;
  const matchesRate =
    rate !== null &&
    ledger.discrepancy === 0 &&
    [ledger.balance, ledger.itemSum].some(
      base =>
        Math.abs(base * rate - Math.abs(amount)) <= getPrintedUnit(format),
    );
  return matchesRate ? RATE_MATCH_SCORE : 0;
}
