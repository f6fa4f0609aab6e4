/** Finds the quantity and unit price that account for an item's line total. */
import { MAX_QUANTITY } from '../../../../../src/domain/limits';
import { type AmountFormat, getPrintedUnit } from '../amounts/amountFormat';
import {
  findNumerals,
  type Numeral,
  parseNumeral,
  parseQuantityNumeral,
  QUANTITY_UNIT,
} from '../amounts/numerals';

export interface QuantityMatch {
  quantity: number;
  /** The printed unit price, when it and `quantity` multiply to the line total. */
  unitPrice: number | null;
  /** The text without the quantity, the unit price and their markers. */
  remainder: string;
}

/** A numeral, read both as a quantity and as a price in minor units. */
interface Factor extends Numeral {
  quantity: number;
  amount: number;
  decimalCount: number;
}

const MAX_LIKELY_QUANTITY = 50;
/** Every pair of an item's last numerals is tried as quantity and unit price. */
const MAX_FACTOR_COUNT = 8;
/** Numerals that belong to the name: `1/4`, `180 ml` and `DEPT02`. */
const NAME_NUMERAL =
  /\b\d\/\d\b|\d+ ?(?:ml|ML|oz|OZ|มล)|(?<=[A-Z]{3})\d+\b(?![.,]\d)/g;
/** The multiplication sign and currency mark before a factor. */
const FACTOR_PREFIX =
  /(?:[(@×*à]|\b(?:[xXa]|[qQ]ty:?)|x$)?\s*(?:\p{Sc}|\b(?:Rp\.?|RM|[BSf]$))?\s*$/u;
/** The unit and multiplication sign after a factor. */
const FACTOR_SUFFIX = new RegExp(
  String.raw`^ ?[€฿]?(?:/? ?(?:${QUANTITY_UNIT}|l(?= ?[x@])|x\b))? ?[×*=)]?`,
  'iu',
);
/** What sets a unit price apart from a number in the name, such as `Wine 0.75`. */
const UNIT_PRICE_PREFIX = /(?:^|[\t\n(@])\D{0,3}$|\p{Sc}$/u;

/** Finds a quantity and a unit price, in either order, that multiply to `lineTotal`. */
export function findProduct(
  text: string,
  lineTotal: number,
  format: AmountFormat,
): QuantityMatch | null {
  const factors = listFactors(text, format);
  const pairs = factors
    .flatMap(count => factors.map(price => ({ count, price })))
    .filter(({ count, price }) => {
      const { quantity } = count;
      const tolerance = Number.isInteger(quantity) ? 0 : getPrintedUnit(format);
      return (
        count !== price &&
        quantity > 0 &&
        quantity <= MAX_QUANTITY &&
        Math.abs(quantity * price.amount - lineTotal) <= tolerance
      );
    });
  // Either factor could be the quantity, which is usually small, first and not formatted as a price.
  const rankPair = ({
    count,
    price,
  }: {
    count: Factor;
    price: Factor;
  }): number =>
    2 * Number(price.decimalCount === format.decimalCount) +
    2 * Number(count.quantity <= MAX_LIKELY_QUANTITY) +
    Number(count.startIndex < price.startIndex);
  const best = pairs
    .sort((first, second) => rankPair(first) - rankPair(second))
    .at(-1);
  if (best === undefined) {
    return null;
  }
  const { count, price } = best;
  return {
    quantity: count.quantity,
    unitPrice: price.amount,
    remainder: removeFactors(text, [count, price]),
  };
}

/** Derives the quantity from a unit price that ends a line, for when OCR dropped the count. */
export function findUnitPrice(
  text: string,
  lineTotal: number,
  format: AmountFormat,
): QuantityMatch | null {
  const price = listFactors(text, format).findLast(factor => {
    const before = text.slice(0, factor.startIndex);
    const after = text.slice(factor.endIndex).replace(FACTOR_SUFFIX, '');
    const quantity = lineTotal / factor.amount;
    const isFormatted = /[.,]\d\d/.test(factor.text) || /@ ?$/.test(before);
    const isPrice =
      quantity === 1
        ? !/\p{L}$/u.test(before)
        : isFormatted && UNIT_PRICE_PREFIX.test(before);
    return (
      isPrice &&
      /^(?:$|\n)/.test(after) &&
      Number.isInteger(quantity) &&
      quantity <= MAX_LIKELY_QUANTITY
    );
  });
  return price
    ? {
        quantity: lineTotal / price.amount,
        unitPrice: price.amount,
        remainder: removeFactors(text, [price]),
      }
    : null;
}

function listFactors(text: string, format: AmountFormat): Factor[] {
  return findNumerals(
    text.replace(NAME_NUMERAL, match => ' '.repeat(match.length)),
  )
    .slice(-MAX_FACTOR_COUNT)
    .flatMap(numeral => {
      const price = parseNumeral(numeral.text, format.exponent);
      return price
        ? { ...numeral, ...price, quantity: parseQuantityNumeral(numeral.text) }
        : [];
    });
}

/** Replaces each factor and its markers with a column break. */
function removeFactors(text: string, factors: Factor[]): string {
  const sorted = factors.sort(
    (first, second) => first.startIndex - second.startIndex,
  );
  const pieceStarts = [0, ...sorted.map(factor => factor.endIndex)];
  return pieceStarts
    .map((startIndex, index) => {
      const piece = text.slice(startIndex, sorted.at(index)?.startIndex);
      const rest = index === 0 ? piece : piece.replace(FACTOR_SUFFIX, '');
      return index < sorted.length ? rest.replace(FACTOR_PREFIX, '') : rest;
    })
    .join('\t');
}
