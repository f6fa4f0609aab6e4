import type { AmountFormat } from '../amounts/amountFormat';
import { findProduct, findUnitPrice, type QuantityMatch } from './factors';

/** A larger count without a unit price or marker is more likely part of the name or a code. */
const MAX_UNMARKED_QUANTITY = 30;
/** `2 x Tea`, `Tea x2` and `Qty: 2`. */
const MARKED_QUANTITIES = [
  /^(\d{1,3})\s?(?:[x×*]|X(?![A-Za-z]))/,
  /(?<![\d.] ?|[aeiou])[xX×] ?(\d{1,3})(?=$|[\t\n])/,
  /(?:qty|จำนวน):?\s*(\d{1,3})\b/i,
];
/** A count in a column of its own, or before the name. */
const UNMARKED_QUANTITIES = [
  /\t(\d{1,2})(?:[.,]0+)?(?=$|[\t\n])/,
  /^(\d{1,2})(?:[.,]0+)?(?:\s|\.?(?=[\p{L}#+*(]))/u,
];

/** Finds the quantity in the text of an item, whose lines are separated by line feeds. */
export function findQuantity(
  text: string,
  lineTotal: number,
  format: AmountFormat,
): QuantityMatch {
  return (
    findProduct(text, lineTotal, format) ??
    findUnitPrice(text, lineTotal, format) ??
    findCount(text, lineTotal)
  );
}

function findCount(text: string, lineTotal: number): QuantityMatch {
  for (const pattern of [...MARKED_QUANTITIES, ...UNMARKED_QUANTITIES]) {
    const quantity = Number(pattern.exec(text)?.[1] ?? 0);
    const isPlausible =
      MARKED_QUANTITIES.includes(pattern) ||
      (quantity <= MAX_UNMARKED_QUANTITY && lineTotal % quantity === 0);
    if (quantity > 0 && isPlausible) {
      return {
        quantity,
        unitPrice: null,
        remainder: text.replace(pattern, ''),
      };
    }
  }
  return { quantity: 1, unitPrice: null, remainder: text };
}
