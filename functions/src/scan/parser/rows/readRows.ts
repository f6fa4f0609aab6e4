import { classifyLabel } from '../labels/classifyLabel';
import type { LabelKind } from '../labels/labelKind';
import { getHeight, type Line } from './lines';
import {
  type AmountFormat,
  findNumerals,
  parseNumeral,
  repairNumerals,
} from './numerals';
import { findPrice, type Price } from './price';
import {
  getAmount,
  getPriceBox,
  getPriceCertainty,
  hasAmount,
  hasKind,
  type PricedRow,
  type ReceiptRow,
} from './receiptRow';

const PERCENTAGE = /(\d{1,2}(?:[.,]\d{1,3})?) ?%/;
/** In text heights: how far a column's right edges vary, and how far left of it a price is outside. */
const COLUMN_TOLERANCE = 1;
const MIN_OUTSIDE_OFFSET = 2.5;
/** The number of prices on each side of a row that locate the column, which drifts on tilted paper. */
const COLUMN_NEIGHBOUR_COUNT = 4;
/** The longest run of prices that is tested as the parts of a group subtotal. */
const MAX_GROUP_SIZE = 30;

/** Classifies each line by its own words, then by the rows around it. */
export function readRows(lines: Line[], format: AmountFormat): ReceiptRow[] {
  const rows = lines.map((line, index) => readRow(line, index, format));
  const pricedRows = rows
    .filter(hasAmount)
    .filter(row => getPriceCertainty(row) > 0);
  const summaryIndex =
    pricedRows.find(
      row => hasKind(row, 'subtotal', 'total', 'tax') && !hasKind(row, 'name'),
    )?.index ?? 0;
  return rows.map(row => {
    if (!hasAmount(row)) {
      return row;
    }
    const kinds = [...row.kinds, ...listLayoutKinds(row, pricedRows)];
    const rowAbove: ReceiptRow | undefined = rows[row.index - 1];
    if (
      hasKind(row, 'blank') &&
      rowAbove &&
      !pricedRows.some(other => other === rowAbove)
    ) {
      kinds.push(...rowAbove.kinds);
    }
    // Above the summary, `Gift card` and `Chang` are for sale rather than payment and change.
    if (
      row.index < summaryIndex &&
      getPriceCertainty(row) === 1 &&
      hasKind(row, 'payment', 'change', 'taxBase', 'note')
    ) {
      kinds.push('name');
    }
    return { ...row, kinds };
  });
}

function readRow(line: Line, index: number, format: AmountFormat): ReceiptRow {
  const text = repairNumerals(line.text);
  const lastPrice = findPrice(text, format);
  const kinds = classifyLabel(lastPrice?.description ?? text);
  const price =
    lastPrice && kinds.includes('total') && !kinds.includes('tax')
      ? findLargestPrice(lastPrice, format)
      : lastPrice;
  const percentage = PERCENTAGE.exec(text)?.[1];
  return {
    ...line,
    index,
    description: price?.description ?? text,
    price,
    amounts: findNumerals(text)
      .filter(({ endIndex }) => text[endIndex] !== '%')
      .flatMap(
        numeral => parseNumeral(numeral.text, format.exponent)?.amount ?? [],
      ),
    rate: percentage ? Number(percentage.replace(',', '.')) / 100 : null,
    kinds,
  };
}

/** The total row of a tax table prints the gross, the net and the tax in any order. */
function findLargestPrice(price: Price, format: AmountFormat): Price {
  const previous = findPrice(price.description, format);
  if (previous === null || previous.isBare) {
    return price;
  }
  const largest = findLargestPrice(previous, format);
  return largest.candidates[0].amount > price.candidates[0].amount
    ? largest
    : price;
}

function listLayoutKinds(row: PricedRow, pricedRows: PricedRow[]): LabelKind[] {
  const rowsAbove = pricedRows
    .filter(({ index }) => index < row.index)
    .reverse();
  const rowsBelow = pricedRows.filter(({ index }) => index > row.index);
  const neighbours = [rowsAbove, rowsBelow].flatMap(side =>
    side.slice(0, COLUMN_NEIGHBOUR_COUNT),
  );
  if (isOutsideColumn(row, neighbours)) {
    return ['outsideColumn'];
  }
  if (row.price.isNegative) {
    return ['negative'];
  }
  return isSumOfRun(row, rowsAbove) || isSumOfRun(row, rowsBelow)
    ? ['groupSum']
    : [];
}

/** True when the first two or more of `neighbours` add up to the price of `row`. */
function isSumOfRun(row: PricedRow, neighbours: PricedRow[]): boolean {
  let sum = 0;
  return neighbours.slice(0, MAX_GROUP_SIZE).some((neighbour, index) => {
    sum += getAmount(neighbour);
    return index > 0 && sum === getAmount(row);
  });
}

/** True when more of `neighbours` line up to the right of the row's price than with it. */
function isOutsideColumn(row: PricedRow, neighbours: PricedRow[]): boolean {
  const box = getPriceBox(row);
  const offsets = neighbours.map(
    neighbour => (getPriceBox(neighbour).right - box.right) / getHeight(box),
  );
  const countAligned = (offset: number): number =>
    offsets.filter(other => Math.abs(other - offset) <= COLUMN_TOLERANCE)
      .length;
  return offsets.some(
    offset =>
      offset > MIN_OUTSIDE_OFFSET && countAligned(offset) > countAligned(0) + 1,
  );
}
