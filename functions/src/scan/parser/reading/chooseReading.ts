/**
 * A beam search that gives each priced row a role. Labels suggest roles; the
 * sums that the receipt prints decide among them. Every amount in the result
 * is a candidate reading of printed characters, never a computed difference.
 */
import { type AmountFormat, getPrintedUnit } from '../rows/numerals';
import {
  hasAmount,
  hasKind,
  type PricedRow,
  type ReceiptRow,
} from '../rows/receiptRow';
import {
  appendEntry,
  EMPTY_LEDGER,
  type Entry,
  type Ledger,
  listEntries,
} from './ledger';
import { listRoleScores, scoreRoles } from './roleScores';
import { scoreAmount } from './scoreAmount';
import { scoreTotalEvidence } from './totalEvidence';

export interface Reading {
  entries: Entry[];
  /** True when the entries add up to a printed total. */
  isBalanced: boolean;
  score: number;
}

interface ScoredEntry {
  entry: Entry;
  score: number;
}

const BEAM_WIDTH = 100;
/** No later checks can make up for more than this. */
const MAX_RANK_DEFICIT = 18;
/** For each printed sum that a reading reproduces, and once more if its total balances. */
const CHECK_SCORE = 6;
/** Breaks the tie between a rounding amount's printed sign and the opposite one. */
const FLIPPED_SIGN_PENALTY = 0.25;
const FOOTNOTE_PENALTY = 2;
const FOOTNOTE_ROLES = [
  'tax',
  'serviceCharge',
  'discount',
  'rounding',
] as const;

export function chooseReading(
  rows: ReceiptRow[],
  format: AmountFormat,
): Reading {
  const tolerance = getPrintedUnit(format);
  const pricedRows = rows.filter(hasAmount);
  const extendLedger = (
    ledger: Ledger,
    { entry, score }: ScoredEntry,
  ): Ledger =>
    appendEntry(
      ledger,
      entry,
      score + scoreAmount(entry, ledger, format),
      tolerance,
    );
  let beam = [EMPTY_LEDGER];
  let closedLedgers: Ledger[] = [];

  pricedRows.forEach((row, index) => {
    const rowsBelow = pricedRows.slice(index + 1);
    const footnotes = listFootnotes([row, ...rowsBelow]);
    const options = {
      items: listOptions(row, 'items', rowsBelow),
      summary: listOptions(row, 'summary', rowsBelow),
      totalled: listOptions(row, 'totalled', rowsBelow),
    };
    const openLedgers: Ledger[] = [];
    for (const ledger of beam) {
      for (const option of options[ledger.section]) {
        if (option.entry.role === 'total') {
          const footnote = footnotes.get(option.entry.amount - ledger.balance);
          closedLedgers.push(extendLedger(ledger, option));
          if (footnote) {
            closedLedgers.push(
              extendLedger(extendLedger(ledger, footnote), option),
            );
          }
        } else {
          openLedgers.push(extendLedger(ledger, option));
        }
      }
    }
    beam = selectBest(openLedgers, BEAM_WIDTH);
    closedLedgers = selectBest(closedLedgers, 1);
  });

  const [best] = selectBest([...closedLedgers, ...beam], 1);
  return {
    entries: listEntries(best),
    isBalanced: isBalanced(best),
    score: rankLedger(best),
  };
}

/** Lists every role of `row` with every reading of its price. */
function listOptions(
  row: PricedRow,
  section: Ledger['section'],
  rowsBelow: PricedRow[],
): ScoredEntry[] {
  const { candidates } = row.price;
  return listRoleScores(scoreRoles(row, section)).flatMap(
    ([role, roleScore]) => {
      if (role === 'ignored') {
        return { entry: { ...candidates[0], row, role }, score: roleScore };
      }
      return candidates.flatMap(candidate => {
        const evidence =
          role === 'total'
            ? scoreTotalEvidence(row, candidate.amount, rowsBelow)
            : 0;
        return applySign(
          { ...candidate, row, role },
          roleScore + evidence - candidate.penalty,
        );
      });
    },
  );
}

/** Indexes, by signed amount, the charges that are printed below the total that contains them. */
function listFootnotes(rows: PricedRow[]): Map<number, ScoredEntry> {
  const footnotes = rows.flatMap(row =>
    FOOTNOTE_ROLES.filter(role => hasKind(row, role)).flatMap(role =>
      row.amounts
        .filter(amount => amount > 0)
        .flatMap(amount =>
          applySign({ row, role, amount, penalty: 0 }, -FOOTNOTE_PENALTY),
        ),
    ),
  );
  return new Map(footnotes.map(footnote => [footnote.entry.amount, footnote]));
}

/** A discount always subtracts. Rounding is tried both ways, since OCR loses minus signs. */
function applySign(entry: Entry, score: number): ScoredEntry[] {
  const negated = { ...entry, amount: -entry.amount };
  if (entry.role === 'rounding') {
    const [printed, flipped] = entry.row.price.isNegative
      ? [negated, entry]
      : [entry, negated];
    return [
      { entry: printed, score },
      { entry: flipped, score: score - FLIPPED_SIGN_PENALTY },
    ];
  }
  return [{ entry: entry.role === 'discount' ? negated : entry, score }];
}

/** Keeps the `count` best ledgers, and only the best of those that later rows cannot tell apart. */
function selectBest(ledgers: Ledger[], count: number): Ledger[] {
  const bestByState = new Map<string, Ledger>();
  const minimumRank = Math.max(...ledgers.map(rankLedger)) - MAX_RANK_DEFICIT;
  const ranked = ledgers
    .filter(ledger => rankLedger(ledger) > minimumRank)
    .sort((first, second) => rankLedger(second) - rankLedger(first));
  for (const ledger of ranked) {
    const { section, itemSum, balance, checkedBalance, discrepancy } = ledger;
    const state = [
      section,
      itemSum,
      balance,
      checkedBalance,
      discrepancy,
    ].join();
    if (
      !bestByState.has(state) &&
      bestByState.set(state, ledger).size === count
    ) {
      break;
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
