import type { LabelKind } from '../labels/labelKind';
import { getPriceBox, getPriceCertainty, hasKind } from '../rows/receiptRow';
import type { Entry } from './ledger';

/** A price whose reading presumes this much damage could balance the bill by coincidence. */
const MIN_FORCED_PENALTY = 2;
const MIN_PRICE_CONFIDENCE = 0.5;

const SUMMARY_KINDS: LabelKind[] = [
  'subtotal',
  'total',
  'tax',
  'taxBase',
  'payment',
  'percentage',
  'groupSum',
];

/** Finds the rows above the summary that only the arithmetic gave their role or their amount. */
export function findForcedEntries(entries: Entry[]): Entry[] {
  const firstItemIndex = entries.findIndex(({ role }) => role === 'item');
  const lastItemIndex = entries.findLastIndex(({ role }) => role === 'item');
  const summaryIndex = entries.findIndex(
    ({ role }, index) =>
      index > lastItemIndex && role !== 'ignored' && role !== 'discount',
  );
  return entries
    .slice(0, summaryIndex < 0 ? undefined : summaryIndex)
    .filter(({ row }, index) => index >= firstItemIndex || !row.price.isBare)
    .filter(entry => isForced(entry, entries.indexOf(entry) > lastItemIndex));
}

function isForced(
  { row, role, penalty }: Entry,
  isBelowItems: boolean,
): boolean {
  switch (role) {
    case 'item':
      return (
        penalty >= MIN_FORCED_PENALTY ||
        getPriceBox(row).confidence < MIN_PRICE_CONFIDENCE ||
        hasKind(row, 'outsideColumn') ||
        (hasKind(row, 'groupSum') &&
          hasKind(row, 'subtotal', 'total', 'breakdown')) ||
        (row.price.isBare && hasKind(row, 'note', 'subtotal', 'total')) ||
        !hasKind(row, 'name', 'blank')
      );
    case 'ignored':
      return (
        getPriceCertainty(row) > 0 &&
        hasKind(row, 'name') &&
        !hasKind(row, 'outsideColumn') &&
        !(isBelowItems && hasKind(row, ...SUMMARY_KINDS))
      );
    case 'discount':
      return !hasKind(row, 'discount', 'negative');
    default:
      return !hasKind(row, 'subtotal', 'total', 'serviceCharge');
  }
}
