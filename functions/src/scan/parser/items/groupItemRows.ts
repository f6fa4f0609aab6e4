/** Attaches to each item's priced row the rows that hold its name, quantity or wrapped text. */
import type { AmountFormat } from '../amounts/amountFormat';
import type { Entry } from '../reading/ledger';
import { isIndented } from '../rows/lines';
import { hasLeadingQuantity, type ReceiptRow } from '../rows/receiptRow';
import {
  getNameLength,
  isNameless,
  isNameRow,
  isWrappedName,
} from './itemName';
import { findProduct, findUnitPrice } from './factors';

export interface ItemGroup {
  entry: Entry;
  /** In printed order, the priced row included. */
  rows: ReceiptRow[];
}

/** Decides whether `row` belongs to the group whose nearest row is `edgeRow`. */
type RowTest = (row: ReceiptRow, edgeRow: ReceiptRow) => boolean;

const ABOVE = -1;
const BELOW = 1;
/** `Large   x2`, as shopping apps print under a name. */
const VARIANT_ROW = /\tx\d+$/;
/** No receipt wraps its names at fewer characters. */
const MIN_WRAP_LENGTH = 12;

export function groupItemRows(
  entries: Entry[],
  rows: ReceiptRow[],
  format: AmountFormat,
): ItemGroup[] {
  const groups: ItemGroup[] = entries
    .filter(entry => entry.role === 'item')
    .map(entry => ({ entry, rows: [entry.row] }));
  const usedIndexes = new Set(
    entries
      .filter(({ role }) => role !== 'ignored')
      .map(({ row }) => row.index),
  );
  const getFreeRow = (index: number): ReceiptRow | undefined =>
    usedIndexes.has(index) ? undefined : rows[index];
  const attachRow = (
    group: ItemGroup,
    side: number,
    test: RowTest,
  ): boolean => {
    const edgeRow = group.rows[side === ABOVE ? 0 : group.rows.length - 1];
    const row = getFreeRow(edgeRow.index + side);
    if (row === undefined || !test(row, edgeRow)) {
      return false;
    }
    group.rows = side === ABOVE ? [row, ...group.rows] : [...group.rows, row];
    usedIndexes.add(row.index);
    return true;
  };

  // A receipt prints all of its names on the same side of their prices, usually above.
  const namelessGroups = groups.filter(({ entry }) => isNameless(entry.row));
  const hasNamesAt = (side: number): boolean =>
    namelessGroups
      .map(({ entry }) => getFreeRow(entry.row.index + side))
      .every(row => row && isNameRow(row));
  const nameSide = hasNamesAt(BELOW) && !hasNamesAt(ABOVE) ? BELOW : ABOVE;
  for (const group of namelessGroups) {
    // A code, variant or quantity can have a row of its own between the name and the price.
    attachRow(
      group,
      nameSide,
      row => isNameless(row) || VARIANT_ROW.test(row.text),
    );
    attachRow(group, nameSide, isNameRow);
  }

  const wrapLength = Math.max(
    MIN_WRAP_LENGTH,
    ...groups.flatMap(group => group.rows.map(getNameLength)),
  );
  const continuesName: RowTest = (row, edgeRow) =>
    !row.text.includes('\t') && isWrappedName(edgeRow, row, wrapLength);

  for (const group of groups) {
    attachRow(group, ABOVE, startsName);
    if (attachRow(group, BELOW, continuesName)) {
      attachRow(group, BELOW, continuesName);
    }
    const holdsFactors: RowTest = row =>
      isFactorRow(row, group.entry.amount, format);
    if (!attachRow(group, ABOVE, holdsFactors)) {
      attachRow(group, BELOW, holdsFactors);
    }
  }
  return groups;
}

/** True when `row` has the quantity and the start of a name that ends beside the price in `pricedRow`. */
function startsName(row: ReceiptRow, pricedRow: ReceiptRow): boolean {
  return (
    isNameRow(row) &&
    !row.text.includes(':') &&
    hasLeadingQuantity(row) &&
    !hasLeadingQuantity(pricedRow) &&
    getNameLength(row) >= MIN_WRAP_LENGTH &&
    isIndented(pricedRow, row)
  );
}

/** True for a row such as `2 @ 3.50` that accounts for `lineTotal`. */
function isFactorRow(
  row: ReceiptRow,
  lineTotal: number,
  format: AmountFormat,
): boolean {
  return (
    isNameless(row) &&
    (findProduct(row.text, lineTotal, format) ??
      findUnitPrice(row.text, lineTotal, format)) !== null
  );
}
