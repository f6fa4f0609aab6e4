import type { AmountCandidate } from '../rows/price';
import { hasKind, type PricedRow } from '../rows/receiptRow';

/** What a priced row contributes to the bill. */
export type Role =
  | 'item'
  | 'discount'
  | 'serviceCharge'
  | 'tax'
  /** Tax or a service charge whose label is unread. */
  | 'unnamedCharge'
  | 'rounding'
  | 'subtotal'
  | 'total'
  | 'ignored';

/** One row's role. `amount` is negative for a discount and for rounding down. */
export interface Entry extends AmountCandidate {
  row: PricedRow;
  role: Role;
}

/** The running state of one reading, after the rows from the top down to `entry`. */
export interface Ledger {
  previous: Ledger | null;
  entry: Entry | null;
  /** `summary` starts at the first subtotal or charge, `totalled` at a row labelled as a total. */
  section: 'items' | 'summary' | 'totalled';
  itemSum: number;
  taxSum: number;
  /** The amount due so far. */
  balance: number;
  /** The balance at the last printed subtotal, or null if an item followed it. */
  checkedBalance: number | null;
  /** The number of independent printed sums that this reading reproduces. */
  checkCount: number;
  /** Printed minus computed, at the first sum that disagreed; otherwise 0. */
  discrepancy: number;
  /** The sum of the entries' scores. */
  score: number;
}

export const EMPTY_LEDGER: Ledger = {
  previous: null,
  entry: null,
  section: 'items',
  itemSum: 0,
  taxSum: 0,
  balance: 0,
  checkedBalance: null,
  checkCount: 0,
  discrepancy: 0,
  score: 0,
};

/** Returns `ledger` after `entry`. Sums agree when they differ by at most `tolerance`. */
export function appendEntry(
  ledger: Ledger,
  entry: Entry,
  score: number,
  tolerance: number,
): Ledger {
  const next = {
    ...ledger,
    previous: ledger,
    entry,
    score: ledger.score + score,
  };
  const { role, amount } = entry;
  if (role === 'subtotal' || role === 'total') {
    return Object.assign(next, checkSum(ledger, entry, tolerance));
  }
  if (role === 'ignored') {
    return next;
  }
  next.balance += amount;
  if (role === 'item') {
    next.section = 'items';
    next.itemSum += amount;
    next.checkedBalance = null;
    next.checkCount = 0;
  } else if (role !== 'discount' && ledger.section === 'items') {
    next.section = 'summary';
  }
  if (role === 'tax') {
    next.taxSum += amount;
  }
  return next;
}

/** Returns the entries from the top of the receipt down. */
export function listEntries(ledger: Ledger): Entry[] {
  const entries: Entry[] = [];
  for (
    let state: Ledger | null = ledger;
    state?.entry;
    state = state.previous
  ) {
    entries.push(state.entry);
  }
  return entries.reverse();
}

/**
 * Compares a printed sum with the ledger. After a disagreement the balance
 * restarts from the printed sum, so that the rows below can still be checked.
 */
function checkSum(
  ledger: Ledger,
  { row, role, amount }: Entry,
  tolerance: number,
): Partial<Ledger> {
  const section = hasKind(row, 'total') ? 'totalled' : 'summary';
  const isBalance = Math.abs(amount - ledger.balance) <= tolerance;
  // A subtotal may leave out the discounts and charges that are printed above it.
  const isItemSum = role === 'subtotal' && amount === ledger.itemSum;
  if (isBalance || isItemSum) {
    const isNewCheck = isBalance
      ? ledger.checkedBalance !== ledger.balance
      : ledger.checkedBalance === null;
    return {
      section,
      checkedBalance: isBalance ? ledger.balance : amount,
      checkCount: ledger.checkCount + Number(isNewCheck),
    };
  }
  return {
    section,
    balance: amount,
    checkedBalance: amount,
    discrepancy: ledger.discrepancy || amount - ledger.balance,
  };
}
