/** Without a subtotal, a charge adds up to the total just as another item would. */
import { sumAmounts } from '../../../../../src/domain/money';
import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import { isCustomaryTax } from '../amounts/taxRates';
import type { Entry } from '../reading/ledger';
import { hasKind, hasLeadingQuantity } from '../rows/receiptRow';

const CUSTOMARY_SERVICE_PERCENTAGE = 10;
const MAX_SERVICE_PERCENTAGE = 20;

/** Returns the last item if no subtotal includes it, and it has the words or the size of a charge. */
export function findPossibleCharge(
  entries: Entry[],
  format: AmountFormat,
): Entry | null {
  const otherItems = entries.filter(({ role }) => role === 'item');
  const lastItem = otherItems.pop();
  if (!lastItem || otherItems.length === 0) {
    return null;
  }
  const { row, amount } = lastItem;
  const isInSubtotal = entries.some(
    other =>
      other.row.index > row.index &&
      other.role === 'subtotal' &&
      !hasKind(other.row, 'total'),
  );
  if (isInSubtotal || hasLeadingQuantity(row)) {
    return null;
  }
  const prices = otherItems.map(item => item.amount);
  const roles = new Set(entries.map(({ role }) => role));
  const mayBeTax =
    !roles.has('tax') &&
    !roles.has('unnamedCharge') &&
    isCustomaryTax(amount, sumAmounts(prices), format);
  const mayBeService =
    !roles.has('serviceCharge') && isServiceSized(amount, prices, format);
  return mayBeTax || mayBeService || hasKind(row, 'tax', 'serviceCharge')
    ? lastItem
    : null;
}

/**
 * Round prices are often whole percentages of each other, so a percentage other
 * than the customary one counts only if `amount` is less round than all `prices`.
 */
function isServiceSized(
  amount: number,
  prices: number[],
  format: AmountFormat,
): boolean {
  const onePercent = sumAmounts(prices) / 100;
  const percentage = Math.round(amount / onePercent);
  const isWholePercentage =
    Math.abs(percentage * onePercent - amount) <= getPrintedUnit(format) / 2;
  const isLessRound = prices.every(
    price => countTrailingZeros(price) > countTrailingZeros(amount),
  );
  return (
    isWholePercentage &&
    (percentage === CUSTOMARY_SERVICE_PERCENTAGE ||
      (isLessRound && percentage <= MAX_SERVICE_PERCENTAGE))
  );
}

function countTrailingZeros(amount: number): number {
  return /0+$/.exec(String(amount))?.[0].length ?? 0;
}
