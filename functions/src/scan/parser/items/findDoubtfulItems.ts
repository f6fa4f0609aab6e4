import { distance } from 'fastest-levenshtein';
import type { Layout } from '../reading/chooseLayout';
import { findDoubtfulTotal } from '../reading/findDoubtfulTotal';
import { findForcedEntries } from '../reading/findForcedEntries';
import type { Entry } from '../reading/ledger';
import { getPriceBox } from '../rows/receiptRow';
import { findPossibleCharge } from './findPossibleCharge';

const MIN_PRICE_CONFIDENCE = 0.9;

/**
 * Returns the items that the user should compare with the photo.
 * `multipliedItems` are those whose printed quantity × unit price confirms them.
 */
export function findDoubtfulItems(
  { reading, rows, format }: Layout,
  multipliedItems: Set<Entry>,
): Set<Entry> {
  const { entries, areItemsConfirmed, discrepancy } = reading;
  const items = entries.filter(({ role }) => role === 'item');
  if (!entries.some(({ role }) => role === 'total')) {
    return new Set(items);
  }
  // Only items have a flag, so the item above any other doubtful row takes it.
  const forcedItems = [
    ...findForcedEntries(entries),
    findPossibleCharge(entries, format),
    findDoubtfulTotal(entries, rows),
  ]
    .filter(entry => entry !== null)
    .flatMap(
      ({ row }) =>
        items.findLast(item => item.row.index <= row.index) ??
        items.slice(0, 1),
    );
  if (areItemsConfirmed) {
    return new Set(forcedItems);
  }
  const unconfirmedItems = items.filter(item => !multipliedItems.has(item));
  const suspectItems = unconfirmedItems.filter(item =>
    isSuspect(item, discrepancy),
  );
  return new Set([
    ...forcedItems,
    ...(suspectItems.length > 0 ? suspectItems : unconfirmedItems),
  ]);
}

/** True when the price is damaged, or one misread digit in it would explain `discrepancy`. */
function isSuspect(
  { row, amount, penalty }: Entry,
  discrepancy: number,
): boolean {
  return (
    penalty > 0 ||
    getPriceBox(row).confidence < MIN_PRICE_CONFIDENCE ||
    distance(String(amount), String(amount + discrepancy)) === 1
  );
}
