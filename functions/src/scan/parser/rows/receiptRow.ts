import type { TextBox } from '../../ocrPage';
import type { LabelKind } from '../labels/labelKind';
import { LEADING_QUANTITY } from '../text';
import { getLastBox, type Line } from './lines';
import type { Price } from '../amounts/price';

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

/** Bare digits may equally be an id or a count. */
const BARE_PRICE_CERTAINTY = 0.4;

/** True for a row with a price other than zero. Only a total can be zero, after a full discount. */
export function hasAmount(row: ReceiptRow): row is PricedRow {
  return (
    row.price !== null &&
    (hasKind(row, 'total') ||
      row.price.candidates.some(({ amount }) => amount > 0))
  );
}

/** Returns the most literal reading of the row's price. */
export function getAmount(row: PricedRow): number {
  return row.price.candidates[0].amount;
}

/** Returns how surely the row's last numeral is an amount: 0 outside the receipt's format, up to 1. */
export function getPriceCertainty({ price }: PricedRow): number {
  const [{ amount, penalty }] = price.candidates;
  if (amount === 0 || penalty > 0) {
    return 0;
  }
  return price.isBare ? BARE_PRICE_CERTAINTY : 1;
}

export function getPriceBox(row: PricedRow): TextBox {
  return row.boxes.findLast(box => /\d\d/.test(box.text)) ?? getLastBox(row);
}

export function hasKind(row: ReceiptRow, ...kinds: LabelKind[]): boolean {
  return kinds.some(kind => row.kinds.includes(kind));
}

export function hasLeadingQuantity(row: ReceiptRow): boolean {
  return LEADING_QUANTITY.test(row.description);
}
