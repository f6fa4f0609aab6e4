/**
 * How well a role suits a row, before any sum is checked. Scores are relative:
 * an ordinary item earns 1, and a printed sum that a reading reproduces earns 6.
 */
import type { LabelKind } from '../labels/labelKind';
import { hasKind, type PricedRow } from '../rows/receiptRows';
import type { Ledger, Role } from './ledger';

/** A role that is absent is impossible. */
export type RoleScores = Partial<Record<Role, number>>;

const SCORES_BY_KIND: Record<LabelKind, RoleScores> = {
  name: { item: 1, ignored: -6, subtotal: -3, total: -3, discount: -8 },
  blank: { item: -0.5, ignored: -1, subtotal: -1, total: -2 },
  negative: { discount: 3 },
  breakdown: { item: 0.5, ignored: 0, subtotal: -1, total: -2 },
  subtotal: { subtotal: 0, total: 0, ignored: -2, item: -6 },
  total: { total: 4, subtotal: 0, ignored: -3, item: -6 },
  taxBase: { ignored: 0, subtotal: 0, total: -3, item: -0.5 },
  tax: { tax: 2.25, ignored: 0, item: -4 },
  serviceCharge: { serviceCharge: 1.5, ignored: -1, item: -2 },
  discount: { discount: 1.5, ignored: -0.5, item: -2 },
  rounding: { rounding: 1.5, ignored: 0, total: 0, subtotal: -1, item: -4 },
  payment: { ignored: 0, total: -2, item: -2 },
  change: { ignored: 0, item: -2 },
  note: { ignored: 0, item: -2, discount: -2, subtotal: -2, total: -3 },
  heading: { ignored: 0, item: -1, subtotal: -1, total: -3 },
};

/** Below the items, unexplained text is more often a misread label than another item. */
const UNREAD_LABEL_SCORES: RoleScores = {
  ignored: -1,
  subtotal: -1,
  rounding: -1.5,
  unnamedCharge: -2,
  discount: -2,
  total: -2,
  item: -3,
};

/** Applies to a term inside longer text, as `tips` is in `Beef Tips`. */
const PARTIAL_LABEL_PENALTY = 1;
/** A dash beside an item's price is sometimes a stain or a pen mark. */
const NEGATIVE_ITEM_PENALTY = 3;
/** A voucher below the total is a means of payment. */
const LATE_DISCOUNT_PENALTY = 4;
/** Scales the cost of ignoring bare digits, which may not be an amount at all. */
const BARE_PRICE_WEIGHT = 0.4;

export function scoreRoles(
  row: PricedRow,
  section: Ledger['section'],
): RoleScores {
  const scores: RoleScores = {};
  for (const kind of row.kinds) {
    const isUnexplained = kind === 'name' || kind === 'blank';
    const kindScores =
      isUnexplained && section !== 'items'
        ? UNREAD_LABEL_SCORES
        : SCORES_BY_KIND[kind];
    const penalty =
      !isUnexplained && hasKind(row, 'name') ? PARTIAL_LABEL_PENALTY : 0;
    for (const [role, score] of listRoleScores(kindScores)) {
      scores[role] = Math.max(scores[role] ?? -Infinity, score - penalty);
    }
  }
  if (scores.item !== undefined && row.price.isNegative) {
    scores.item -= NEGATIVE_ITEM_PENALTY;
  }
  if (scores.discount !== undefined && section === 'totalled') {
    scores.discount -= LATE_DISCOUNT_PENALTY;
  }
  scores.ignored = (scores.ignored ?? 0) * getPriceWeight(row);
  return scores;
}

export function listRoleScores(scores: RoleScores): [Role, number][] {
  return Object.entries(scores) as [Role, number][];
}

/** Returns how surely the row's last numeral is an amount, from 0 to 1. */
export function getPriceWeight({ price }: PricedRow): number {
  if (price.candidates[0].penalty > 0) {
    return 0;
  }
  return price.isBare ? BARE_PRICE_WEIGHT : 1;
}
