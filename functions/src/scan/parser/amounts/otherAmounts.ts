import { type AmountFormat, getPrintedUnit } from './amountFormat';
import { parseNumeral, parseQuantityNumeral, QUANTITY_UNIT } from './numerals';

const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
/** `2 x 3.50` and `0.5 kg @ $4.00`. */
const MARKED_FACTORS = new RegExp(
  String.raw`(?<![\d.,])(${NUMBER})\s*(?:${QUANTITY_UNIT})?\s*[x×*@]\s*@?\D{0,3}?(${NUMBER})`,
  'i',
);
/** An amount in the column before the price, with any count on either side of it. */
const PREVIOUS_COLUMN =
  /(?:(?<![\d.,])(\d{1,2})\s)?[^\d\s]{0,2}(?<![\d.,])(\d+(?:[.,]\d{2,3})+|(?<=[\p{Sc}B])\d+)(?:\s(\d{1,2}))?\s\D{0,3}$/u;

/**
 * Lists what else a row prints that could be its line total: quantity × unit
 * price, and the previous column. `before` is the text before its last `numeral`.
 */
export function listOtherAmounts(
  numeral: string,
  before: string,
  format: AmountFormat,
): number[] {
  const [, countBefore, column = '', countAfter] =
    PREVIOUS_COLUMN.exec(before) ?? [];
  const [, markedQuantity, markedPrice] =
    MARKED_FACTORS.exec(before + numeral) ?? [];
  const quantity =
    markedQuantity ??
    countAfter ??
    countBefore ??
    /^\d{1,2}(?=\s)/.exec(before)?.[0] ??
    '1';
  const unitPrice =
    markedPrice ?? (/@\D{0,2}$/.test(before) ? numeral : column);
  const [unitAmount, columnAmount] = [unitPrice, column].map(
    text => parseNumeral(text, format.exponent)?.amount ?? 0,
  );
  const unit = getPrintedUnit(format);
  const product =
    Math.round((parseQuantityNumeral(quantity) * unitAmount) / unit) * unit;
  return [product, columnAmount].filter(amount => amount > 0);
}
