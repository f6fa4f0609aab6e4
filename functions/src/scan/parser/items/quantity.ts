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

/** A larger count without a unit price or marker is more likely part of the name or a code. */
const MAX_UNMARKED_QUANTITY = 50;

/** Every pair of an item's last numerals is tried as quantity and unit price. */
const MAX_FACTOR_COUNT = 8;
/** The multiplication sign or currency mark before a factor, and the unit after it. */
const FACTOR_PREFIX =
  /(?:[(@×*à]|\b(?:x|a|qty:?)|x(?=$))?\s*(?:\p{Sc}|\b(?:Rp\.?|RM|[BSf](?=$)))?\s*$/iu;
const FACTOR_SUFFIX = new RegExp(
  String.raw`^\s*[€฿]?(?:/?\s*(?:${QUANTITY_UNIT}|[glx]\b))?\s*[×*=)]?`,
  'iu',
);
/** Numerals that belong to the name: `1/4` and `180 ml`. */
const SIZE = /\b\d\/\d\b|\d+ ?(?:ml|oz|มล)/gi;
/** `2 x Tea`, `Tea x2`, `Qty: 2` and `2 ชิ้น`. */
const MARKED_QUANTITIES = [
  /^(\d{1,3}) ?(?:[x×*]|X(?![A-Za-z]))/,
  /(?<![\d.] ?)[xX×] ?(\d{1,3})(?=$|[\t\n])/,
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
  const product = findProduct(text, lineTotal, format);
  if (product) {
    return product;
  }
  const fromUnitPrice = findUnitPrice(text, lineTotal, format);
  const remainder = fromUnitPrice?.remainder ?? text;
  for (const pattern of [...MARKED_QUANTITIES, ...UNMARKED_QUANTITIES]) {
    const quantity = Number(pattern.exec(remainder)?.[1] ?? 0);
    const isPlausible = fromUnitPrice
      ? quantity === fromUnitPrice.quantity
      : MARKED_QUANTITIES.includes(pattern) ||
        (quantity <= MAX_UNMARKED_QUANTITY && lineTotal % quantity === 0);
    if (quantity > 0 && isPlausible) {
      return {
        quantity,
        unitPrice: fromUnitPrice?.unitPrice ?? null,
        remainder: remainder.replace(pattern, ''),
      };
    }
  }
  return fromUnitPrice ?? { quantity: 1, unitPrice: null, remainder };
}

/** Finds a quantity and a unit price, in either order, that multiply to `lineTotal`. */
export function findProduct(
  text: string,
  lineTotal: number,
  format: AmountFormat,
): QuantityMatch | null {
  const numerals = findFactors(text);
  const matches = numerals.flatMap(quantityNumeral =>
    numerals.flatMap(priceNumeral => {
      const quantity = parseQuantityNumeral(quantityNumeral.text);
      const price = parseNumeral(priceNumeral.text, format.exponent);
      const tolerance = Number.isInteger(quantity) ? 0 : getPrintedUnit(format);
      const isProduct =
        price !== null &&
        priceNumeral !== quantityNumeral &&
        quantity > 0 &&
        quantity <= MAX_QUANTITY &&
        Math.abs(quantity * price.amount - lineTotal) <= tolerance;
      if (!isProduct) {
        return [];
      }
      // Either factor could be the quantity: a price is in the receipt's format, and comes second.
      const rank =
        2 * Number(price.decimalCount === format.decimalCount) +
        2 * Number(quantity <= MAX_UNMARKED_QUANTITY) +
        Number(quantityNumeral.startIndex < priceNumeral.startIndex);
      return {
        quantity,
        unitPrice: price.amount,
        factors: [quantityNumeral, priceNumeral],
        rank,
      };
    }),
  );
  const [best] = matches
    .reverse()
    .sort((first, second) => second.rank - first.rank);
  return best
    ? {
        quantity: best.quantity,
        unitPrice: best.unitPrice,
        remainder: removeFactors(text, best.factors),
      }
    : null;
}

/** Derives the quantity from a unit price that ends a line, for when OCR dropped the count. */
export function findUnitPrice(
  text: string,
  lineTotal: number,
  format: AmountFormat,
): QuantityMatch | null {
  for (const numeral of findFactors(text).reverse()) {
    const price = parseNumeral(numeral.text, format.exponent);
    const isPrice =
      /^\s*(?:$|\n)/.test(
        text
          .slice(numeral.endIndex)
          .replace(FACTOR_SUFFIX, match => match.replace(/[^\n]/g, '')),
      ) &&
      (/[.,]\d\d/.test(numeral.text) ||
        /@ ?$/.test(text.slice(0, numeral.startIndex)) ||
        (price?.amount === lineTotal &&
          /\s/.test(text.charAt(numeral.startIndex - 1))));
    const quantity = price ? lineTotal / price.amount : 0;
    if (
      price &&
      isPrice &&
      Number.isInteger(quantity) &&
      quantity <= MAX_UNMARKED_QUANTITY
    ) {
      return {
        quantity,
        unitPrice: price.amount,
        remainder: removeFactors(text, [numeral]),
      };
    }
  }
  return null;
}

function findFactors(text: string): Numeral[] {
  return findNumerals(
    text.replace(SIZE, size => ' '.repeat(size.length)),
  ).slice(-MAX_FACTOR_COUNT);
}

function removeFactors(text: string, factors: Numeral[]): string {
  const pieces: string[] = [];
  let endIndex = 0;
  for (const factor of factors.sort(
    (first, second) => first.startIndex - second.startIndex,
  )) {
    pieces.push(
      text.slice(endIndex, factor.startIndex).replace(FACTOR_PREFIX, ''),
    );
    endIndex = factor.endIndex;
  }
  pieces.push(text.slice(endIndex));
  return pieces
    .map((piece, index) =>
      index === 0 ? piece : piece.replace(FACTOR_SUFFIX, ''),
    )
    .join('\t');
}
