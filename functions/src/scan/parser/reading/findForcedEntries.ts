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

/** Finds the rows that only the arithmetic gave their role or their amount. */
export function findForcedEntries(entries: Entry[]): Entry[] {
  // The first sum is the one that confirms the items.
  const firstSums = entries.filter(isSum).slice(0, 1);
  return [
    ...findForcedItemRows(entries),
    ...firstSums.filter(isDamaged),
    ...entries.filter(contradictsLabel),
  ];
}

function isSum({ role }: Entry): boolean {
  return role === 'subtotal' || role === 'total';
}

/** A sum beside the label of a charge or a discount shows that the prices may be one row off. */
function contradictsLabel(entry: Entry): boolean {
  const { row, role } = entry;
  const hasAdjustmentLabel =
    hasKind(row, 'tax', 'serviceCharge', 'discount') &&
    !hasKind(row, 'subtotal', 'total', 'taxBase', 'payment');
  return (
    hasKind(row, 'groupSum') &&
    (role === 'discount' || (isSum(entry) && hasAdjustmentLabel))
  );
}

function findForcedItemRows(entries: Entry[]): Entry[] {
  const firstItemIndex = entries.findIndex(({ role }) => role === 'item');
  const lastItemIndex = entries.findLastIndex(({ role }) => role === 'item');
  const summaryIndex = entries.findIndex(
    ({ role }, index) =>
      index > lastItemIndex && role !== 'ignored' && role !== 'discount',
  );
  // The sum of a single item could also be a second item of the same price.
  const endIndex =
    summaryIndex +
    Number(
      firstItemIndex === lastItemIndex &&
        entries[summaryIndex]?.role === 'subtotal',
    );
  return entries
    .slice(0, summaryIndex < 0 ? undefined : endIndex)
    .filter((entry, index) => {
      if (entry.role === 'item') {
        return (
          isForcedItem(entry) ||
          (index === lastItemIndex && followsSum(entries, index))
        );
      }
      const isHeaderNumber =
        index < firstItemIndex &&
        entry.row.price.isBare &&
        !continuesColumn(entry, entries[firstItemIndex]);
      return !isHeaderNumber && isForcedNonItem(entry, index > lastItemIndex);
    });
}

/** True when two bare prices are on consecutive lines, each in a column of its own. */
function continuesColumn({ row }: Entry, { row: rowBelow }: Entry): boolean {
  return (
    rowBelow.index === row.index + 1 &&
    [row, rowBelow].every(({ text }) => /[^:]\t\d+$/.test(text))
  );
}

/** A single item below a subtotal may be a charge whose label is misread. */
function followsSum(entries: Entry[], index: number): boolean {
  const previous = entries
    .slice(0, index)
    .findLast(
      ({ role, row }) => role !== 'discount' && getPriceCertainty(row) > 0,
    );
  return (
    previous !== undefined &&
    previous.role !== 'item' &&
    hasKind(previous.row, 'subtotal', 'total')
  );
}

function isDamaged({ row, penalty }: Entry): boolean {
  return (
    penalty >= MIN_FORCED_PENALTY ||
    getPriceBox(row).confidence < MIN_PRICE_CONFIDENCE
  );
}

function isForcedItem(entry: Entry): boolean {
  const { row } = entry;
  const mayBeSum =
    hasKind(row, 'groupSum') && hasKind(row, 'subtotal', 'total', 'breakdown');
  const mayBeCount =
    row.price.isBare && hasKind(row, 'note', 'subtotal', 'total');
  const looksLikeItem =
    hasKind(row, 'name', 'blank') && !hasKind(row, 'outsideColumn');
  return isDamaged(entry) || mayBeSum || mayBeCount || !looksLikeItem;
}

/** True for a row that looks like an item but was given another role. */
function isForcedNonItem({ row, role }: Entry, isBelowItems: boolean): boolean {
  if (role === 'ignored') {
    const isExplained =
      hasKind(row, 'outsideColumn') ||
      (isBelowItems && hasKind(row, ...SUMMARY_KINDS));
    return getPriceCertainty(row) > 0 && hasKind(row, 'name') && !isExplained;
  }
  return role === 'discount'
    ? !hasKind(row, 'discount', 'negative')
    : hasKind(row, 'name') &&
        !hasKind(row, 'subtotal', 'total', 'serviceCharge');
}
