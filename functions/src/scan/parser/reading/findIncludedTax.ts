import {
  getAmount,
  getPriceCertainty,
  hasAmount,
  hasKind,
  type ReceiptRow,
} from '../rows/receiptRow';
import type { Entry } from './ledger';

/** The bounds of included tax as a share of the total: rates of about 1% to 27%. */
const MIN_SHARE = 0.01;
const MAX_SHARE = 0.22;
/** In minor units. Tills round the tax of each line. */
const ROUNDING_ERROR = 2;

/** Finds the printed tax that `total` already contains, or 0. */
export function findIncludedTax(
  rows: ReceiptRow[],
  entries: Entry[],
  total: number,
): number {
  const lastItemIndex =
    entries.findLast(({ role }) => role === 'item')?.row.index ?? -1;
  const summaryRows = rows
    .slice(lastItemIndex + 1)
    .filter(row => !hasKind(row, 'serviceCharge', 'discount', 'payment'));
  const printedAmounts = summaryRows.flatMap(row => row.amounts);
  const taxRows = summaryRows.filter(row => hasKind(row, 'tax'));
  const isPlausible = (amount: number): boolean =>
    amount >= MIN_SHARE * total && amount <= MAX_SHARE * total;
  const isTaxAtRate = (amount: number, rate: number): boolean =>
    Math.abs((total - amount) * rate - amount) <= ROUNDING_ERROR;

  const atPrintedRate = summaryRows.flatMap(({ amounts, rate }) =>
    amounts.filter(amount => rate !== null && isTaxAtRate(amount, rate)),
  );
  // A table prints the tax beside its base, often without a label or a percent sign.
  const atWholeRate = printedAmounts.filter(
    amount =>
      printedAmounts.includes(total - amount) &&
      isTaxAtRate(amount, Math.round((100 * amount) / (total - amount)) / 100),
  );
  // With several rates, the largest labelled amount is their sum.
  const labelled = taxRows
    .filter(hasAmount)
    .filter(row => getPriceCertainty(row) === 1)
    .map(getAmount)
    .sort((first, second) => second - first);
  return [...atPrintedRate, ...atWholeRate, ...labelled].find(isPlausible) ?? 0;
}
