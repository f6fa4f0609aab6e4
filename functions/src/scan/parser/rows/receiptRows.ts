import { classifyLabel } from '../labels/classifyLabel';
import type { LabelKind } from '../labels/labelKind';
import { countLetters } from '../text';
import { getHeight, getLastBox, type Line } from './lines';
import {
  type AmountFormat,
  findNumerals,
  parseNumeral,
  repairNumerals,
} from './numerals';
import { findPrice, type Price } from './price';

/** A line with its amounts tokenised and its label classified. */
export interface ReceiptRow extends Line {
  index: number;
  /** The text before the price, or all of it in a row without one. */
  description: string;
  price: Price | null;
  /** Every numeral in the row that is not a percentage, in minor units. */
  amounts: number[];
  /** The printed percentage as a fraction: 0.07 for `VAT 7%`. */
  rate: number | null;
  /** What the row may be. Arithmetic chooses among several. */
  kinds: LabelKind[];
}

export interface PricedRow extends ReceiptRow {
  price: Price;
}

/** A price that ends this many text heights before its neighbours' is outside the price column. */
const MAX_COLUMN_OFFSET = 3;
/** The longest run of prices that is tested as the parts of a group subtotal. */
const MAX_GROUP_SIZE = 30;

export function readRows(lines: Line[], format: AmountFormat): ReceiptRow[] {
  const rows = lines.map((line, index) => readRow(line, index, format));
  const pricedRows = rows.filter(hasAmount);
  pricedRows.forEach((row, index) => {
    const rowsAbove = pricedRows
      .slice(Math.max(index - MAX_GROUP_SIZE, 0), index)
      .reverse();
    const rowsBelow = pricedRows.slice(index + 1, index + 1 + MAX_GROUP_SIZE);
    const previousRow: ReceiptRow | undefined = rows[row.index - 1];
    if (row.kinds.includes('blank') && previousRow?.price === null) {
      row.kinds.push(...previousRow.kinds);
    }
    if (row.price.isNegative) {
      row.kinds.push('negative');
    }
    if (
      isSumOfRun(row, rowsAbove) ||
      isSumOfRun(row, rowsBelow) ||
      isOutsideColumn(row, [...rowsAbove.slice(0, 3), ...rowsBelow.slice(0, 3)])
    ) {
      row.kinds.push('breakdown');
    }
  });
  return rows;
}

/** True for a row with a price other than zero. */
export function hasAmount(row: ReceiptRow): row is PricedRow {
  return row.price !== null && row.price.candidates[0].amount > 0;
}

/** Returns the most literal reading of the row's price. */
export function getAmount(row: PricedRow): number {
  return row.price.candidates[0].amount;
}

export function hasKind(row: ReceiptRow, ...kinds: LabelKind[]): boolean {
  return kinds.some(kind => row.kinds.includes(kind));
}

function readRow(line: Line, index: number, format: AmountFormat): ReceiptRow {
  const text = repairNumerals(line.text);
  const price = findPrice(text, format);
  const description = price?.description ?? text;
  const percentage = /(\d{1,2}(?:[.,]\d{1,3})?) ?%/.exec(text)?.[1];
  return {
    ...line,
    index,
    description,
    price,
    amounts: findNumerals(text)
      .filter(({ endIndex }) => text[endIndex] !== '%')
      .flatMap(
        numeral => parseNumeral(numeral.text, format.exponent)?.amount ?? [],
      ),
    rate: percentage ? Number(percentage.replace(',', '.')) / 100 : null,
    kinds:
      countLetters(description) === 0 ? ['blank'] : classifyLabel(description),
  };
}

/** True when the first two or more of `neighbours` add up to the price of `row`. */
function isSumOfRun(row: PricedRow, neighbours: PricedRow[]): boolean {
  let sum = 0;
  return neighbours.some((neighbour, index) => {
    sum += getAmount(neighbour);
    return index > 0 && sum === getAmount(row);
  });
}

function isOutsideColumn(row: PricedRow, neighbours: PricedRow[]): boolean {
  const box = getLastBox(row);
  const limit = box.right + MAX_COLUMN_OFFSET * getHeight(box);
  return (
    neighbours.filter(neighbour => getLastBox(neighbour).right > limit)
      .length >= 2
  );
}
