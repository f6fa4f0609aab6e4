import { type AmountFormat, TRAILING_SYMBOL } from './amountFormat';
import { parseNumeral } from './numerals';
import { listOtherAmounts } from './otherAmounts';

/** One way to read the characters of a price. */
export interface AmountCandidate {
  /** In minor units, without a sign. */
  amount: number;
  /** 0 for a numeral in the receipt's format; higher the more OCR damage it presumes. */
  penalty: number;
}

const PENALTIES = {
  /** `8790.00` for `฿790.00` or `52.50` for `$2.50`, where most prices have a symbol. */
  likelySymbolAsDigit: 0.5,
  /** `63.000` for `63.00V`. */
  suffixAsDigit: 1,
  /** `5142`, `51 42` or `51:42` for `51.42`. */
  lostSeparator: 1.5,
  /** `1 234.50` for `1234.50`. */
  splitNumeral: 1.5,
  /** `120` on a receipt that prints `120.00`. */
  otherFormat: 2,
  /** Any other first digit for a symbol. */
  symbolAsDigit: 2,
  /** Another column, or quantity × unit price, for a line total that is misread or absent. */
  otherColumn: 2.5,
  /** The same where the last column is zero, as a discount column often is. */
  besideZero: 1.5,
};
/** In major units. Larger numbers are barcodes, ids and phone numbers. */
const MAX_PRICE = 100_000_000;

/** Lists the readings of the price `numeral`, which follows `before`, in order of rising penalty. */
export function listCandidates(
  numeral: string,
  before: string,
  format: AmountFormat,
): AmountCandidate[] {
  const literal = parseSpelling(numeral, format);
  // Receipts with whole prices still print two decimals for tax and totals.
  const isInFormat = [format.decimalCount, format.exponent].includes(
    literal?.decimalCount ?? -1,
  );
  const spellings = [
    ...(isInFormat ? [] : listRepairedSpellings(numeral, format)),
    ...listResegmentedSpellings(numeral, before, format),
  ];
  const otherPenalty =
    literal?.amount === 0 ? PENALTIES.besideZero : PENALTIES.otherColumn;
  const candidates = [
    ...(literal
      ? [
          {
            amount: literal.amount,
            penalty: isInFormat ? 0 : PENALTIES.otherFormat,
          },
        ]
      : []),
    ...spellings.flatMap(([spelling, penalty]) => {
      const parsed = parseSpelling(spelling, format);
      return parsed?.decimalCount === format.decimalCount
        ? { amount: parsed.amount, penalty }
        : [];
    }),
    ...listOtherAmounts(numeral, before, format).map(amount => ({
      amount,
      penalty: otherPenalty,
    })),
  ];
  return rankCandidates(
    candidates.filter(
      ({ amount }) => amount < MAX_PRICE * 10 ** format.exponent,
    ),
  );
}

/** Sorts by rising penalty, and keeps the best candidate of each amount. */
export function rankCandidates(
  candidates: AmountCandidate[],
): AmountCandidate[] {
  return [...candidates]
    .sort((first, second) => first.penalty - second.penalty)
    .filter(
      ({ amount }, index, all) =>
        all.findIndex(other => other.amount === amount) === index,
    );
}

/** A numeral with a leading zero is an id, or the last group of a split price. */
function parseSpelling(
  spelling: string,
  format: AmountFormat,
): ReturnType<typeof parseNumeral> {
  return /^0\d/.test(spelling) ? null : parseNumeral(spelling, format.exponent);
}

/** Spellings that would bring `numeral` into the receipt's format. */
function listRepairedSpellings(
  numeral: string,
  { decimalCount }: AmountFormat,
): [string, number][] {
  const lastGroup = `[.,]\\d{${decimalCount || 3}}`;
  return [
    [
      numeral.replace(new RegExp(`(?<=${lastGroup})\\d{1,2}$`), ''),
      PENALTIES.suffixAsDigit,
    ],
    [restoreSeparator(numeral, decimalCount), PENALTIES.lostSeparator],
  ];
}

/** Spellings in which the price starts before or after the start of `numeral`. */
function listResegmentedSpellings(
  numeral: string,
  before: string,
  format: AmountFormat,
): [string, number][] {
  const spellings: [string, number][] = [];
  const leadingPart = /(?<![\d.,])\d[\d.,]*(?= $)/.exec(before)?.[0];
  if (leadingPart !== undefined) {
    spellings.push([
      restoreSeparator(leadingPart + numeral, format.decimalCount),
      PENALTIES.splitNumeral,
    ]);
  }
  // Some Thai tills print ฿, which OCR can read as 8, on the total alone.
  const mayHaveSymbol =
    format.symbolUse !== 'none' ||
    (format.currency === 'THB' && numeral.startsWith('8'));
  if (mayHaveSymbol && /^\d\d/.test(numeral) && !TRAILING_SYMBOL.test(before)) {
    const isLikely = format.symbolUse !== 'some' && /^[58]/.test(numeral);
    const spelling = restoreSeparator(numeral.slice(1), format.decimalCount);
    const repairPenalty = numeral.endsWith(spelling)
      ? 0
      : PENALTIES.lostSeparator;
    spellings.push([
      spelling,
      repairPenalty +
        (isLikely ? PENALTIES.likelySymbolAsDigit : PENALTIES.symbolAsDigit),
    ]);
  }
  return spellings;
}

/** Puts the decimal point before the last `decimalCount` digits of `text`. */
function restoreSeparator(text: string, decimalCount: number): string {
  return decimalCount === 0
    ? text.replace(/:(?=\d{3})/g, ',')
    : text.replace(new RegExp(`(?<=\\d):?(\\d{${decimalCount}})$`), '.$1');
}
