import { distance } from 'fastest-levenshtein';
import { sumAmounts } from '../../../../../src/domain/money';
import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import { isCustomaryTax } from '../amounts/taxRates';
import type { Reading } from '../reading/chooseReading';
import { findForcedEntries } from '../reading/findForcedEntries';
import type { Entry } from '../reading/ledger';
import { getPriceBox, hasKind, hasLeadingQuantity } from '../rows/receiptRow';

const MIN_PRICE_CONFIDENCE = 0.9;
const CUSTOMARY_SERVICE_RATE = 0.1;

/**
 * Returns the items that the user should compare with the photo.
 * `multipliedItems` are those whose printed quantity × unit price confirms them.
 */
export function findDoubtfulItems(
  reading: Reading,
  multipliedItems: Set<Entry>,
  format: AmountFormat,
): Set<Entry> {
  const { entries, areItemsConfirmed, discrepancy } = reading;
  const items = entries.filter(({ role }) => role === 'item');
  if (!entries.some(({ role }) => role === 'total')) {
    return new Set(items);
  }
  // A row that was left out or made a discount has no flag of its own, so the item above takes it.
  const forcedItems = [
    ...findForcedEntries(entries),
    ...findPossibleCharges(entries, format),
  ].flatMap(
    ({ row }) =>
      items.findLast(item => item.row.index <= row.index) ?? items.slice(0, 1),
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

/** Lists the last item if it has the size of a charge that the bill lacks, and no subtotal includes it. */
function findPossibleCharges(entries: Entry[], format: AmountFormat): Entry[] {
  const items = entries.filter(({ role }) => role === 'item');
  const base = sumAmounts(items.slice(0, -1).map(({ amount }) => amount));
  const roles = new Set(entries.map(({ role }) => role));
  return items.slice(-1).filter(({ row, amount }) => {
    const isInSubtotal = entries.some(
      other =>
        other.row.index > row.index &&
        other.role === 'subtotal' &&
        !hasKind(other.row, 'total'),
    );
    const mayBeTax =
      !roles.has('tax') &&
      !roles.has('unnamedCharge') &&
      isCustomaryTax(amount, base, format);
    const mayBeService =
      !roles.has('serviceCharge') &&
      Math.abs(base * CUSTOMARY_SERVICE_RATE - amount) <=
        getPrintedUnit(format) / 2;
    return (
      !isInSubtotal && !hasLeadingQuantity(row) && (mayBeTax || mayBeService)
    );
  });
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
