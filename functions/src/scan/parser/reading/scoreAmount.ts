/** How well the size of an amount suits its role, given the rows above it. */
import { type AmountFormat, getPrintedUnit } from '../rows/numerals';
import { hasKind } from '../rows/receiptRow';
import type { Entry, Ledger } from './ledger';

const IMPOSSIBLE = -Infinity;
/** For a charge that equals its printed percentage of the bill. */
const RATE_MATCH_SCORE = 3.5;
/** `Total tax` below the individual taxes restates them. */
const RESTATED_TAX_PENALTY = 3;
/** Prefers an exact sum to one that is off by a rounded last digit. */
const INEXACT_SUM_PENALTY = 3;
const WRONG_SUBTOTAL_PENALTY = 1.5;
/** No sales tax is above this share of the bill. */
const MAX_TAX_SHARE = 0.35;
/** Without this bound a tax base would pass for a discount, leaving the tax as the total. */
const MAX_UNMARKED_DISCOUNT_SHARE = 0.6;
/** Cash rounding is below one major unit, or below this share where prices run to thousands. */
const MAX_ROUNDING_SHARE = 0.02;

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
      return ledger.discrepancy === 0 && size > 0 ? 0 : IMPOSSIBLE;
    case 'subtotal':
    case 'total':
      return scoreSum(entry, ledger, tolerance);
    case 'rounding':
      return size <
        Math.max(10 ** format.exponent, MAX_ROUNDING_SHARE * balance) &&
        size < balance
        ? 0
        : IMPOSSIBLE;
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

function scoreSum(
  { row, role, amount }: Entry,
  ledger: Ledger,
  tolerance: number,
): number {
  const difference = Math.abs(amount - ledger.balance);
  if (difference === 0 || (role === 'subtotal' && amount === ledger.itemSum)) {
    return 0;
  }
  if (difference <= tolerance) {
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
