import { hasKind, type PricedRow } from '../rows/receiptRow';
import { ADJUSTMENT_ROLES, type Entry } from './ledger';
import { listRoleScores, scoreRoles } from './roleScores';
import { scoreTotalEvidence } from './totalEvidence';

/** One role and amount that a row could have, scored without regard to the rows above it. */
export interface RowOption {
  entry: Entry;
  score: number;
}

/** Breaks the tie between a rounding amount's printed sign and the opposite one. */
const FLIPPED_SIGN_PENALTY = 0.25;
/** Where another reading of either the total or a charge would balance, the total stays as read. */
const TOTAL_REPAIR_WEIGHT = 0.2;
const FOOTNOTE_PENALTY = 2;

/** Lists every role of `row` with every reading of its price. */
export function listRowOptions(
  row: PricedRow,
  isBelowItems: boolean,
  rowsBelow: PricedRow[],
): RowOption[] {
  const { candidates } = row.price;
  return listRoleScores(scoreRoles(row, isBelowItems)).flatMap(
    ([role, roleScore]) => {
      if (role === 'ignored') {
        return {
          entry: { row, role, amount: 0, penalty: 0 },
          score: roleScore,
        };
      }
      return candidates.flatMap(({ amount, penalty }) => {
        const evidence =
          role === 'total'
            ? scoreTotalEvidence(row, amount, rowsBelow) -
              TOTAL_REPAIR_WEIGHT * penalty
            : 0;
        return applySign(
          { row, role, amount, penalty },
          roleScore + evidence - penalty,
        );
      });
    },
  );
}

/** Indexes, by signed amount, the charges that are printed below the total that contains them. */
export function indexFootnotes(rows: PricedRow[]): Map<number, RowOption> {
  const footnotes = rows.flatMap(row =>
    ADJUSTMENT_ROLES.filter(role => hasKind(row, role)).flatMap(role =>
      row.amounts.flatMap(amount =>
        applySign({ row, role, amount, penalty: 0 }, -FOOTNOTE_PENALTY),
      ),
    ),
  );
  return new Map(footnotes.map(footnote => [footnote.entry.amount, footnote]));
}

/** A discount always subtracts. Rounding is tried both ways, since OCR loses minus signs. */
function applySign(entry: Entry, score: number): RowOption[] {
  if (entry.amount === 0 && entry.role !== 'total') {
    return [];
  }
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
