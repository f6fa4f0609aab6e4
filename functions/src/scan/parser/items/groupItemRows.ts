/** Attaches to each item's priced row the rows that hold its name, quantity or wrapped text. */
import type { Entry } from '../reading/ledger';
import { getHeight, getMainBox } from '../rows/lines';
import type { AmountFormat } from '../rows/numerals';
import { hasKind, type ReceiptRow } from '../rows/receiptRows';
import { countLetters } from '../text';
import { findProduct, findUnitPrice } from './quantity';

export interface ItemGroup {
  entry: Entry;
  /** In printed order, the priced row included. */
  rows: ReceiptRow[];
}

/** Modifiers start with a bullet, a count or an instruction; wrapped names do not. */
const MODIFIER_START =
  /^(?:[-*+>:#•.]|\d+\s?\p{L}|(?:no|add|with|extra|less)\b|ไม่|เพิ่ม|หวาน)/iu;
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
  const nameStep = countNames(1) > countNames(-1) ? 1 : -1;
  namelessGroups.forEach(group => attachNeighbour(group, nameStep, isNameRow));

  const wrapLength = Math.max(
    MIN_WRAP_LENGTH,
    ...groups.flatMap(group => group.rows.map(row => getNameText(row).length)),
  );
  for (const group of groups) {
    const isFactorRow = (row: ReceiptRow): boolean =>
      isNameless(row) &&
      (findProduct(row.text, group.entry.amount, format) ??
        findUnitPrice(row.text, group.entry.amount, format)) !== null;
    attachNeighbour(group, 1, row =>
      isWrappedName(row, group.rows[group.rows.length - 1], wrapLength),
    );
    if (!attachNeighbour(group, -1, isFactorRow)) {
      attachNeighbour(group, 1, isFactorRow);
    }
  }
  return groups;
}

/** True for a row of numbers, units and product codes. */
function isNameless(row: ReceiptRow): boolean {
  return (
    hasKind(row, 'blank') ||
    countLetters(
      row.description.replace(
        /\b[A-Z]{0,4}\d\w*|\b(?:x|each|qty?)\b/g,
        match => (countLetters(match) > 4 ? match : ''),
      ),
    ) < 2
  );
}

function isNameRow(row: ReceiptRow): boolean {
  return hasKind(row, 'name', 'breakdown') && !isNameless(row);
}

function getNameText(row: ReceiptRow): string {
  return row.description
    .split('\t')
    .reduce((longest, cell) =>
      countLetters(cell) > countLetters(longest) ? cell : longest,
    )
    .replace(/\p{M}/gu, '');
}

/** True when `row` is aligned under the name in `rowAbove`, where its first word did not fit. */
function isWrappedName(
  row: ReceiptRow,
  rowAbove: ReceiptRow,
  wrapLength: number,
): boolean {
  if (
    !isNameRow(row) ||
    isNameless(rowAbove) ||
    row.text.includes('\t') ||
    MODIFIER_START.test(row.text)
  ) {
    return false;
  }
  const nameAbove = getNameText(rowAbove);
  const boxAbove =
    rowAbove.boxes.find(box => countLetters(box.text) > 1) ??
    getMainBox(rowAbove);
  const indent = row.boxes[0].left - boxAbove.left;
  const hasLowerCase = (text: string): boolean => /[a-z]{2}/.test(text);
  return (
    indent < 0.4 * getHeight(boxAbove) &&
    hasLowerCase(row.text) === hasLowerCase(nameAbove) &&
    nameAbove.length + 1 + row.text.split(' ')[0].length > wrapLength
  );
}
