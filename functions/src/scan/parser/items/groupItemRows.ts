/** Attaches to each item's priced row the rows that hold its name, quantity or wrapped text. */
import type { Entry } from '../reading/ledger';

import type { AmountFormat } from '../rows/numerals';
import type { ReceiptRow } from '../rows/receiptRow';
import {
  getNameLength,
  isNameless,
  isNameRow,
  isWrappedName,
} from './itemName';
import { findProduct, findUnitPrice } from './quantity';

export interface ItemGroup {
  entry: Entry;
  /** In printed order, the priced row included. */
  rows: ReceiptRow[];
}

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
  const freeRows = new Map(rows.map(row => [row.index, row]));
  entries
    .filter(({ role }) => role !== 'ignored')
    .forEach(({ row }) => freeRows.delete(row.index));

  const getNeighbour = (
    group: ItemGroup,
    step: number,
  ): ReceiptRow | undefined =>
    freeRows.get(group.rows[step < 0 ? 0 : group.rows.length - 1].index + step);
  const attachNeighbour = (
    group: ItemGroup,
    step: number,
    accepts: (row: ReceiptRow) => boolean,
  ): boolean => {
    const row = getNeighbour(group, step);
    if (row === undefined || !accepts(row)) {
      return false;
    }
    group.rows = step < 0 ? [row, ...group.rows] : [...group.rows, row];
    return freeRows.delete(row.index);
  };

  // A receipt prints all of its names on the same side of their prices.
  const namelessGroups = groups.filter(({ entry }) => isNameless(entry.row));
  const countNames = (step: number): number =>
    namelessGroups
      .map(group => getNeighbour(group, step))
      .filter(row => row && isNameRow(row)).length;
  const nameStep =
    countNames(1) === namelessGroups.length &&
    countNames(-1) < namelessGroups.length
      ? 1
      : -1;
  for (const group of namelessGroups) {
    // A code, variant or quantity can have a row of its own between the name and the price.
    attachNeighbour(group, nameStep, isNameless);
    attachNeighbour(group, nameStep, isNameRow);
  }

  const wrapLength = Math.max(
    MIN_WRAP_LENGTH,
    ...groups.flatMap(group => group.rows.map(getNameLength)),
  );
  for (const group of groups) {
    const isFactorRow = (row: ReceiptRow): boolean =>
      isNameless(row) &&
      (findProduct(row.text, group.entry.amount, format) ??
        findUnitPrice(row.text, group.entry.amount, format)) !== null;
    attachNeighbour(
      group,
      1,
      row =>
        !row.text.includes('\t') &&
        isWrappedName(group.rows[group.rows.length - 1], row, wrapLength),
    );
    if (!attachNeighbour(group, -1, isFactorRow)) {
      attachNeighbour(group, 1, isFactorRow);
    }
  }
  return groups;
}
