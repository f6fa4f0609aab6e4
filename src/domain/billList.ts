import { getMonth } from './dates';
import type { Bill } from './records/bill';
import { normalizeSearchText } from './textSearch';

export interface BillFilter {
  query: string;
  /** Null for every currency. */
  currency: string | null;
}

/** A bill, or the `YYYY-MM` heading of the bills that follow it. */
export type BillListRow = Bill | string;

/** `7eleven` finds 7-Eleven, and a keyboard's curly apostrophe finds McDonald's. */
const IGNORED_CHARACTERS = /[ '’.-]/g;

/** Normalising costs far more than matching, and every keystroke searches the same merchants. */
const normalizedMerchantCache = new Map<string, string>();

/** Returns the bills in `currency` whose merchant contains every word of `query`. */
export function filterBills(
  bills: readonly Bill[],
  { query, currency }: BillFilter,
): readonly Bill[] {
  const words = normalizeSearchText(query)
    .split(' ')
    .map(word => word.replace(IGNORED_CHARACTERS, ''))
    .filter(Boolean);
  if (words.length === 0 && currency === null) {
    return bills;
  }
  return bills.filter(
    bill =>
      (currency === null || bill.currency === currency) &&
      words.every(word => normalizeMerchant(bill.merchant).includes(word)),
  );
}

/** Puts a heading before each month of `bills`, which must be sorted by date. */
export function insertMonthHeadings(bills: readonly Bill[]): BillListRow[] {
  const rows: BillListRow[] = [];
  let month: string | null = null;
  for (const bill of bills) {
    if (month === null || !bill.date.startsWith(month)) {
      month = getMonth(bill.date);
      rows.push(month);
    }
    rows.push(bill);
  }
  return rows;
}

function normalizeMerchant(merchant: string): string {
  let normalized = normalizedMerchantCache.get(merchant);
  if (normalized === undefined) {
    normalized = normalizeSearchText(merchant).replace(IGNORED_CHARACTERS, '');
    normalizedMerchantCache.set(merchant, normalized);
  }
  return normalized;
}
