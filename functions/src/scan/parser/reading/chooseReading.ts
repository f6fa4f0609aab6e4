/**
 * A beam search that gives each priced row a role. Labels suggest roles; the
 * sums that the receipt prints decide among them. Every amount in the result
 * is a reading of its own row's characters, never a difference between sums.
 */
import type { AmountFormat } from '../amounts/amountFormat';
import {
  getAmount,
  hasAmount,
  hasKind,
  type ReceiptRow,
} from '../rows/receiptRow';
import {
  appendEntry,
  EMPTY_LEDGER,
  type Entry,
  type Ledger,
  listEntries,
} from './ledger';
import { indexFootnotes, listRowOptions, type RowOption } from './rowOptions';
import { scoreAmount } from './scoreAmount';

export interface Reading {
  /** From the top of the receipt down to its total. */
  entries: Entry[];
  /** True when the entries add up to a printed total. */
  isBalanced: boolean;
  /** True when a printed subtotal or total agrees with the items. */
  areItemsConfirmed: boolean;
  /** Printed minus computed, at the first sum that disagrees; otherwise 0. */
  discrepancy: number;
  score: number;
}

/** For each printed sum that a reading reproduces, and once more if its total balances. */
const CHECK_SCORE = 6;
/** No later checks can make up for more than this. */
const MAX_RANK_DEFICIT = 18;
/** Payments and footnotes are within this many priced rows of the total. */
const LOOKAHEAD_ROW_COUNT = 15;

export function chooseReading(
  rows: ReceiptRow[],
  format: AmountFormat,
  beamWidth: number,
): Reading {
  const pricedRows = rows.filter(hasAmount);
  let beam = [EMPTY_LEDGER];
  let closedLedgers: Ledger[] = [];

  pricedRows.forEach((row, index) => {
    const rowsBelow = pricedRows.slice(
      index + 1,
      index + 1 + LOOKAHEAD_ROW_COUNT,
    );
    const footnotes = indexFootnotes([row, ...rowsBelow]);
    const itemOptions = listRowOptions(row, false, rowsBelow);
    const summaryOptions = listRowOptions(row, true, rowsBelow);

    const openLedgers: (Ledger | null)[] = [];
    const newlyClosed: (Ledger | null)[] = [];
    for (const ledger of beam) {
      for (const option of ledger.section === 'items'
        ? itemOptions
        : summaryOptions) {
        const { role, amount } = option.entry;
        if (role === 'total') {
          const footnote = footnotes.get(amount - ledger.balance);
          const charged = footnote && extendLedger(ledger, footnote, format);
          newlyClosed.push(extendLedger(charged ?? ledger, option, format));
        } else {
          openLedgers.push(extendLedger(ledger, option, format));
        }
      }
    }
    // A ledger that a later total will confirm must survive the rows until then.
    const laterTotals = new Set(
      rowsBelow.filter(rowBelow => hasKind(rowBelow, 'total')).map(getAmount),
    );
    beam = selectBest(
      openLedgers,
      beamWidth,
      ledger =>
        rankLedger(ledger) +
        CHECK_SCORE * Number(laterTotals.has(ledger.balance)),
    );
    closedLedgers = selectBest([...closedLedgers, ...newlyClosed], 1);
  });

  const [best] = selectBest([...closedLedgers, ...beam], 1);
  return {
    entries: listEntries(best),
    isBalanced: isBalanced(best),
    areItemsConfirmed: best.areItemsConfirmed,
    discrepancy: best.discrepancy,
    score: rankLedger(best),
  };
}

/** Returns null when the amount is impossible in its role. */
function extendLedger(
  ledger: Ledger,
  { entry, score }: RowOption,
  format: AmountFormat,
): Ledger | null {
  const amountScore = scoreAmount(entry, ledger, format);
  return amountScore === -Infinity
    ? null
    : appendEntry(ledger, entry, score + amountScore, format);
}

/** Keeps the `count` best ledgers, and only the best of those that later rows cannot tell apart. */
function selectBest(
  ledgers: (Ledger | null)[],
  count: number,
  getRank: (ledger: Ledger) => number = rankLedger,
): Ledger[] {
  const ranked = ledgers
    .filter(ledger => ledger !== null)
    .map(ledger => ({ ledger, rank: getRank(ledger) }))
    .sort((first, second) => second.rank - first.rank);
  const bestByState = new Map<string, Ledger>();
  for (const { ledger, rank } of ranked) {
    if (
      bestByState.size === count ||
      rank < ranked[0].rank - MAX_RANK_DEFICIT
    ) {
      break;
    }
    const { section, itemSum, balance, checkedBalance, discrepancy } = ledger;
    const state = `${section} ${itemSum} ${balance} ${checkedBalance} ${discrepancy}`;
    if (!bestByState.has(state)) {
      bestByState.set(state, ledger);
    }
  }
  return [...bestByState.values()];
}

function isBalanced(ledger: Ledger): boolean {
  return ledger.entry?.role === 'total' && ledger.discrepancy === 0;
}

function rankLedger(ledger: Ledger): number {
  return (
    ledger.score +
    CHECK_SCORE * (ledger.checkCount + Number(isBalanced(ledger)))
  );
}
