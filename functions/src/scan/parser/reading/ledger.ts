import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import type { AmountCandidate } from '../amounts/candidates';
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

/** The roles that lead from the sum of the items to the total. Each is also a kind of label. */
export const ADJUSTMENT_ROLES = [
  'tax',
  'serviceCharge',
  'discount',
  'rounding',
] as const;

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
  /** True when a printed sum below the last item agrees with the items. */
  areItemsConfirmed: boolean;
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
  areItemsConfirmed: false,
  discrepancy: 0,
  score: 0,
};

/** Returns the state after `entry`, which adds `score`. */
export function appendEntry(
  ledger: Ledger,
  entry: Entry,
  score: number,
  format: AmountFormat,
): Ledger {
  const { role, amount } = entry;
  const isItem = role === 'item';
  const next: Ledger = {
    previous: ledger,
    entry,
    section: getNextSection(ledger, entry),
    itemSum: ledger.itemSum + (isItem ? amount : 0),
    taxSum: ledger.taxSum + (role === 'tax' ? amount : 0),
    balance: ledger.balance + amount,
    checkedBalance: isItem ? null : ledger.checkedBalance,
    checkCount: isItem ? 0 : ledger.checkCount,
    areItemsConfirmed: !isItem && ledger.areItemsConfirmed,
    discrepancy: ledger.discrepancy,
    score: ledger.score + score,
  };
  return role === 'subtotal' || role === 'total'
    ? Object.assign(next, checkSum(ledger, entry, format))
    : next;
}

/** True when `amount` is the balance. Items add up exactly, but a percentage rounds the last digit. */
export function matchesBalance(
  amount: number,
  { balance, itemSum, entry }: Ledger,
  format: AmountFormat,
): boolean {
  const unit = getPrintedUnit(format);
  const roundingError = amount % unit === 0 ? unit : 1;
  const isExact = balance === itemSum || entry?.role === 'rounding';
  return Math.abs(amount - balance) <= (isExact ? 0 : roundingError);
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
  { role, amount }: Entry,
  format: AmountFormat,
): Partial<Ledger> {
  const { balance, checkedBalance, discrepancy } = ledger;
  const isBalance = matchesBalance(amount, ledger, format);
  // A subtotal may leave out the discounts and charges that are printed above it.
  if (isBalance || (role === 'subtotal' && amount === ledger.itemSum)) {
    const isNewCheck = isBalance
      ? checkedBalance !== balance
      : checkedBalance === null;
    return {
      balance,
      checkedBalance: isBalance ? balance : amount,
      checkCount: ledger.checkCount + Number(isNewCheck),
      areItemsConfirmed: discrepancy === 0,
    };
  }
  return {
    balance: amount,
    checkedBalance: amount,
    discrepancy: discrepancy || amount - balance,
  };
}

function getNextSection(
  { section }: Ledger,
  { row, role }: Entry,
): Ledger['section'] {
  if (role === 'item') {
    return 'items';
  }
  if (role === 'subtotal') {
    return hasKind(row, 'total') ? 'totalled' : 'summary';
  }
  return section === 'items' && role !== 'discount' && role !== 'ignored'
    ? 'summary'
    : section;
}
