/** What the position of a price among the other prices says about its row. */
import { sumAmounts } from '../../../../../src/domain/money';
import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import { hasNationalTaxRates, isCustomaryTax } from '../amounts/taxRates';
import type { LabelKind } from '../labels/labelKind';
import { countLetters } from '../text';
import { getHeight, isIndented } from './lines';
import {
  getAmount,
  getPriceBox,
  hasKind,
  hasLeadingQuantity,
  type PricedRow,
} from './receiptRow';

/** In text heights: how far a column's right edges vary, and how far left of it a price is outside. */
const COLUMN_TOLERANCE = 1;
const MIN_OUTSIDE_OFFSET = 2.5;

/** The number of prices on each side of a row that locate the column, which drifts on tilted paper. */
const NEIGHBOUR_COUNT = 4;
/** The longest run of prices that is tested as the parts of a group subtotal. */
const MAX_GROUP_SIZE = 30;

/** In `Extra cheese ($0.75)` the parentheses enclose a remark, not a negative amount. */
const PRICE_REMARK = /(?:^| )\([^()]*[.,]\d+\)$/;
const MAX_TAX_LABEL_LENGTH = 4;
/** In units of the last printed digit. */
const ROUND_PRICE_STEP = 10;

export function listLayoutKinds(
  row: PricedRow,
  pricedRows: PricedRow[],
  format: AmountFormat,
): LabelKind[] {
  const rowsAbove = pricedRows
    .filter(({ index }) => index < row.index)
    .reverse();
  const rowsBelow = pricedRows.filter(({ index }) => index > row.index);
  if (PRICE_REMARK.test(row.text) && !hasKind(row, 'discount', 'rounding')) {
    return ['outsideColumn'];
  }
  const nearRowsAbove = rowsAbove.slice(0, NEIGHBOUR_COUNT);
  if (
    isOutsideColumn(row, [
      ...nearRowsAbove,
      ...rowsBelow.slice(0, NEIGHBOUR_COUNT),
    ])
  ) {
    return row.price.isNegative
      ? ['outsideColumn', 'negative']
      : ['outsideColumn'];
  }
  if (row.price.isNegative) {
    return ['negative'];
  }
  // With a quantity, the sum of the rows below is a set menu rather than a category.
  if (
    isSumOfRun(row, rowsAbove) ||
    (isSumOfRun(row, rowsBelow) && !hasLeadingQuantity(row))
  ) {
    return ['groupSum'];
  }
  if (isUnreadTax(row, rowsAbove, rowsBelow, format)) {
    return ['unreadTax'];
  }
  return hasKind(row, 'name') &&
    nearRowsAbove.some(parent => isSubordinate(row, parent))
    ? ['modifier']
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

/** True when `row` is indented from `parent`, has a bullet, or lacks the quantity that `parent` has. */
function isSubordinate(row: PricedRow, parent: PricedRow): boolean {
  return (
    isIndented(row, parent) ||
    /^[-+*>:•]/.test(row.text) ||
    (hasLeadingQuantity(parent) && !hasLeadingQuantity(row))
  );
}

/** True for a short label just above the total, on a receipt that may add tax and names none. */
function isUnreadTax(
  row: PricedRow,
  rowsAbove: PricedRow[],
  rowsBelow: PricedRow[],
  format: AmountFormat,
): boolean {
  const itemSum = sumAmounts(rowsAbove.map(getAmount));
  // A cheap item can cost exactly a national rate of the others, as 3,000 does of 30,000.
  const mayBePrice =
    hasNationalTaxRates(format.currency) &&
    getAmount(row) % (ROUND_PRICE_STEP * getPrintedUnit(format)) === 0;
  return (
    !mayBePrice &&
    isCustomaryTax(getAmount(row), itemSum, format) &&
    countLetters(row.description) <= MAX_TAX_LABEL_LENGTH &&
    !hasLeadingQuantity(row) &&
    rowsBelow
      .slice(0, 1)
      .some(total => getAmount(total) === itemSum + getAmount(row)) &&
    !rowsBelow.some(other => hasKind(other, 'tax', 'subtotal'))
  );
}
