import type { Bill } from './records/bill';
import { normalizeSearchText } from './textSearch';

export interface BillFilter {
  query: string;
  /** Null for every currency. */
  currency: string | null;
}

/** One month's bills, newest first. */
export interface BillMonth {
  month: string;
  bills: readonly Bill[];
}

/** A bill, or the `YYYY-MM` heading of the bills that follow it. */
export type BillListRow = Bill | string;

/** `7eleven` finds 7-Eleven, and a keyboard's curly apostrophe finds McDonald's. */
const IGNORED_CHARACTERS = /[ '’.-]/g;

/** Normalising costs far more than matching, and every keystroke searches the same merchants. */
const normalizedMerchantCache = new Map<string, string>();
/** The distinct merchants of each month's bills. */
const merchantListCache = new WeakMap<readonly Bill[], string[]>();

/**
 * Lists the bills in `currency` whose merchant contains every word of `query`,
 * under month headings. It stops after the month that reaches `minRowCount` rows.
 */
export function listBillRows(
  months: readonly BillMonth[],
  { query, currency }: BillFilter,
  minRowCount: number,
): BillListRow[] {
  const words = normalizeSearchText(query)
    .split(' ')
    .map(word => word.replace(IGNORED_CHARACTERS, ''))
    .filter(Boolean);
  let rows: BillListRow[] = [];
  for (const { month, bills } of months) {
    const matches = searchMerchants(bills, words).filter(
      bill => currency === null || bill.currency === currency,
    );
    if (matches.length > 0) {
      rows = rows.concat(month, matches);
    }
    if (rows.length >= minRowCount) {
      break;
    }
  }
  return rows;
}

function searchMerchants(
  bills: readonly Bill[],
  words: string[],
): readonly Bill[] {
  if (words.length === 0) {
    return bills;
  }
  const merchants =
    merchantListCache.get(bills) ??
    Array.from(new Set(bills.map(bill => bill.merchant)));
  merchantListCache.set(bills, merchants);
  const matches = new Set(
    merchants.filter(merchant =>
      words.every(word => normalizeMerchant(merchant).includes(word)),
    ),
  );
  return matches.size === 0
    ? []
    : bills.filter(bill => matches.has(bill.merchant));
}

function normalizeMerchant(merchant: string): string {
  let normalized = normalizedMerchantCache.get(merchant);
  if (normalized === undefined) {
    normalized = normalizeSearchText(merchant).replace(IGNORED_CHARACTERS, '');
    normalizedMerchantCache.set(merchant, normalized);
  }
  return normalized;
}
