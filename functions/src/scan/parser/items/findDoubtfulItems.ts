import type { Reading } from '../reading/chooseReading';
import type { Entry } from '../reading/ledger';
import { scoreRoles } from '../reading/roleScores';
import { getPriceBox, hasKind } from '../rows/receiptRow';

/** A price whose reading presumes this much damage is reviewed even when the sums agree. */
const MIN_DOUBTFUL_PENALTY = 2;
/** A role that scores this low contradicts its row's label. */
const MAX_DOUBTFUL_ROLE_SCORE = -2;
const MIN_PRICE_CONFIDENCE = 0.9;

/**
 * Returns the items that the user should compare with the photo.
 * `multipliedItems` are those whose printed quantity × unit price confirms them.
 */
export function findDoubtfulItems(
  { entries, isBalanced }: Reading,
  multipliedItems: Set<Entry>,
): Set<Entry> {
  const items = entries.filter(({ role }) => role === 'item');
  const forcedItems = findForcedItems(entries, items);
  const hasTotal = entries.some(({ role }) => role === 'total');
  if (isBalanced || (hasTotal && matchesSubtotal(entries))) {
    return new Set(forcedItems);
  }
  const unconfirmedItems = items.filter(item => !multipliedItems.has(item));
  const damagedItems = unconfirmedItems.filter(
    ({ row, penalty }) =>
      penalty > 0 || getPriceBox(row).confidence < MIN_PRICE_CONFIDENCE,
  );
  if (!hasTotal) {
    return new Set(items);
  }
  return new Set(
    damagedItems.length > 0
      ? [...damagedItems, ...forcedItems]
      : unconfirmedItems,
  );
}

/** Finds the items at or just above a row that only the arithmetic forced into its role. */
function findForcedItems(entries: Entry[], items: Entry[]): Entry[] {
  const summaryIndex = entries.findIndex(
    ({ role, row }) =>
      role !== 'ignored' &&
      role !== 'discount' &&
      row.index > (items.at(-1)?.row.index ?? 0),
  );
  return entries
    .slice(0, summaryIndex < 0 ? undefined : summaryIndex)
    .filter(
      ({ row, role, penalty }) =>
        (role === 'item' && penalty >= MIN_DOUBTFUL_PENALTY) ||
        (!hasKind(row, 'subtotal', 'total') &&
          (scoreRoles(row, 'items')[role] ?? -Infinity) <=
            MAX_DOUBTFUL_ROLE_SCORE),
    )
    .flatMap(
      ({ row }) =>
        items.findLast(item => item.row.index <= row.index) ??
        items.slice(0, 1),
    );
}

/** True when a subtotal below the last item equals the items, with or without the rows between. */
function matchesSubtotal(entries: Entry[]): boolean {
  let itemSum = 0;
  let balance = 0;
  let isMatched = false;
  for (const { role, amount } of entries) {
    if (role === 'subtotal') {
      isMatched ||= amount === itemSum || amount === balance;
    } else if (role !== 'ignored') {
      balance += amount;
    }
    if (role === 'item') {
      itemSum += amount;
      isMatched = false;
    }
  }
  return isMatched;
}
