/**
 * How well a role suits a row, before any sum is checked. Scores are relative:
 * an ordinary item earns 1, and a printed sum that a reading reproduces earns 6.
 */
import type { LabelKind } from '../labels/labelKind';
import { getPriceCertainty, hasKind, type PricedRow } from '../rows/receiptRow';
import type { Role } from './ledger';

/** A role that is absent is impossible. */
type RoleScores = Partial<Record<Role, number>>;

const SCORES_BY_KIND: Record<LabelKind, RoleScores> = {
  name: { item: 1, ignored: -6, subtotal: -3, total: -3, discount: -8 },
  blank: { item: -0.5, ignored: -1, subtotal: -1, total: -2 },
  negative: { discount: 1 },
  percentage: { ignored: -2, unnamedCharge: -2.25, discount: -3 },
  groupSum: { subtotal: 0, ignored: -0.5 },
  modifier: { ignored: 0 },
  seatItem: {},
  unreadTax: { unnamedCharge: 1.5 },
  outsideColumn: { ignored: 0 },
  breakdown: { item: 0, ignored: 0.25, subtotal: -1, total: -2 },
  subtotal: { subtotal: 0, total: 0, ignored: -2 },
  total: { total: 4, subtotal: 0, ignored: -3 },
  taxBase: { ignored: 0, subtotal: 0, total: -3 },
  tax: { tax: 1.5, ignored: 0, item: -4 },
  serviceCharge: { serviceCharge: 1.5, ignored: -1, item: -2 },
  discount: { discount: 1.5, ignored: -0.5, item: -2 },
  rounding: { rounding: 1.5, ignored: 0, total: 0, subtotal: -1, item: -4 },
  payment: { ignored: 0, total: -2 },
  change: { ignored: 0 },
  note: { ignored: 0, item: -2, discount: -2, subtotal: -2, total: -3 },
  tipGuide: { ignored: 0 },
  heading: { ignored: 0, item: -1, subtotal: -1, total: -3 },
};

/** Below the items, unexplained text is more often a misread label than another item. */
const UNREAD_LABEL_SCORES: RoleScores = {
  ignored: -1,
  subtotal: -1,
  rounding: -1.25,
  unnamedCharge: -1.5,
  discount: -2,
  total: -2,
  item: -3,
};

/** The terms of these kinds also occur in names, as `tips` does in `Beef Tips`. */
const AMBIGUOUS_KINDS = new Set<LabelKind>([
  'subtotal',
  'total',
  'serviceCharge',
  'discount',
  'rounding',
  'taxBase',
  'payment',
  'change',
  'breakdown',
  'note',
  'heading',
]);
const AMBIGUOUS_TERM_PENALTIES = { ignored: 1.75, other: 1 };
/** ยอดรวม and `jumlah` label both subtotals and totals. */
const AMBIGUOUS_TOTAL_PENALTY = 1.5;
/** The first term leads: `Service charge incl. GST` is not tax. */
const LATER_TERM_PENALTY = 0.05;
/** These kinds count against an item without ruling it out: a minus sign can be a pen mark. */
const UNLIKELY_ITEM_KINDS: LabelKind[] = ['negative', 'outsideColumn'];
const UNLIKELY_ITEM_PENALTY = 1.5;

export function scoreRoles(row: PricedRow, isBelowItems: boolean): RoleScores {
  const scores: RoleScores = {};
  for (const [index, kind] of row.kinds.entries()) {
    const isUnexplained = kind === 'name' || kind === 'blank';
    const kindScores =
      isUnexplained && isBelowItems && !hasKind(row, 'seatItem')
        ? UNREAD_LABEL_SCORES
        : SCORES_BY_KIND[kind];
    const isAmbiguous = AMBIGUOUS_KINDS.has(kind) && hasKind(row, 'name');
    for (const [role, score] of listRoleScores(kindScores)) {
      const ambiguityPenalty = isAmbiguous
        ? AMBIGUOUS_TERM_PENALTIES[role === 'ignored' ? role : 'other']
        : 0;
      const penalty = ambiguityPenalty + LATER_TERM_PENALTY * index;
      scores[role] = Math.max(scores[role] ?? -Infinity, score - penalty);
    }
  }
  if (scores.item !== undefined && hasKind(row, ...UNLIKELY_ITEM_KINDS)) {
    scores.item -= UNLIKELY_ITEM_PENALTY;
  }

  if (
    scores.total !== undefined &&
    hasKind(row, 'subtotal') &&
    hasKind(row, 'total')
  ) {
    scores.total -= AMBIGUOUS_TOTAL_PENALTY;
  }
  scores.ignored = (scores.ignored ?? 0) * getPriceCertainty(row);
  return scores;
}

export function listRoleScores(scores: RoleScores): [Role, number][] {
  return Object.entries(scores) as [Role, number][];
}
