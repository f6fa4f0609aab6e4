import type { AmountFormat } from '../amounts/amountFormat';
import {
  findNumerals,
  parseNumeral,
  repairNumerals,
} from '../amounts/numerals';
import { addAlternatives, findPrice, type Price } from '../amounts/price';
import { classifyLabel } from '../labels/classifyLabel';
import { type Line, listAlternativeTexts } from './lines';
import type { ReceiptRow } from './receiptRow';

/** A rate below 100%. In `Juice 100%` the percentage is part of the name. */
const PERCENTAGE = /(?!00 ?%)(?<!\d0|\d[.,])(\d{1,2}(?:[.,]\d{1,3})?) ?%/;

/** Online orders end a row with its quantity: `฿129.00  Qty: 2`. */
const TRAILING_QUANTITY = /^(\D{0,3}\d[\d.,]*)\s(?:qty|จำนวน):? ?(\d+)$/i;
/** Where all amounts have a symbol, a leading 8 is that symbol even if the bill also balances with it. */
const SYMBOL_AS_DIGIT = /(?<=^|[\s@-])8(?=\d[\d,]*\.\d\d)/g;

/** Tokenises one line and classifies it by its own words. */
export function readRow(
  line: Line,
  index: number,
  format: AmountFormat,
): ReceiptRow {
  const text = repairText(line.text, format);
  let price = findPrice(text, format);
  const kinds = classifyLabel(price?.description ?? text);
  if (price) {
    price = addAlternatives(
      price,
      listAlternativeTexts(line).map(alternative =>
        repairText(alternative, format),
      ),
      format,
    );
    if (kinds.includes('total') && !kinds.includes('tax')) {
      price = findLargestPrice(price, format);
    }
  }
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
    kinds: percentage ? [...kinds, 'percentage'] : kinds,
  };
}

function repairText(text: string, format: AmountFormat): string {
  const repaired = repairNumerals(text).replace(TRAILING_QUANTITY, '$2 x $1');
  return format.symbolUse === 'all'
    ? repaired.replace(SYMBOL_AS_DIGIT, '฿')
    : repaired;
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
