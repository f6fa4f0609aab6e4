import {
  type AmountFormat,
  findNumerals,
  type Numeral,
  parseNumeral,
  TRAILING_SYMBOL,
} from './numerals';

/** One way to read the characters of a price. */
export interface AmountCandidate {
  /** In minor units, without a sign. */
  amount: number;
  /** 0 for a numeral in the receipt's format; higher the more OCR damage it presumes. */
  penalty: number;
}

/** The amount at the end of a line. */
export interface Price {
  /** In order of rising penalty; never empty. */
  candidates: AmountCandidate[];
  isNegative: boolean;
  /** True for digits without a separator or symbol, which may equally be an id or a count. */
  isBare: boolean;
  /** The text before the price, without its sign and currency symbol. */
  description: string;
}

const PENALTIES = {
  /** `63.000` for `63.00V`. */
  suffixAsDigit: 1,
  /** `5142`, `51 42` or `51:42` for `51.42`. */
  lostSeparator: 1.5,
  /** `1 234.50` for `1234.50`. */
  splitNumeral: 1.5,
  /** `120` on a receipt that prints `120.00`. */
  otherFormat: 2,
  /** `8790.00` for `฿790.00`. */
  symbolAsDigit: 2,
};
/** Longer integers are barcodes, ids and phone numbers. */
const MAX_INTEGER_DIGITS = 9;
const CURRENCY_WORD =
  /บาท|บ\.|baht|euro?|THB|USD|IDR|VND|CHF|kr|zł|Kč|[円元원đ]/giu;
/** What may follow a price: a tax code such as `V`, `SR` or `T1`, and punctuation. */
const TAX_CODE_SUFFIX = /^[^\p{L}\d%/]*(?:\p{L}{1,3}\d?|\d)?[^\p{L}\d%/]*$/u;
const BARE_PRICE_SUFFIX = /^[^\p{L}\d%/]*(?:[BNTV※軽内外]|\s[A-Z]{1,3})?$/u;
const UNIT_SUFFIX = /^\s*(?:[ap]\.?m|[km]?g|[mc]l|oz|lbs?|ea|pcs?)\b/i;
/** A digit and then one of these precedes the last part of a date, phone number or id. */
const ID_PREFIX = /(?:\d[-/]|#\s?|\b[xX])$/;
/** A symbol or code, or up to two letters in the price's own column that OCR read for one. */
const CURRENCY_PREFIX = String.raw`\p{Sc}|\b(?:Rp\.?|RM|THB|EUR|USD|HK\$)|(?:\b[BSfF]|(?<=\t-?)\p{L}{1,2}\.?)(?!\s)`;
/** A sign and a currency mark, in either order, directly before the digits. */
const PRICE_PREFIX = new RegExp(
  String.raw`(?:(?<![\p{L}\d-])- ?|\()?(?:(?:${CURRENCY_PREFIX})\s?)?(?:(?<!-)-)?$`,
  'u',
);

/** Finds the price that ends `text`, whose numerals must already be repaired. */
export function findPrice(text: string, format: AmountFormat): Price | null {
  // The last numeral can be a one-digit tax code, so the one before it comes first.
  for (const numeral of findNumerals(text).slice(-2)) {
    const price = readPrice(text, numeral, format);
    if (price) {
      return price;
    }
  }
  return null;
}

function readPrice(
  text: string,
  numeral: Numeral,
  format: AmountFormat,
): Price | null {
  const before = text.slice(0, numeral.startIndex);
  const after = text.slice(numeral.endIndex).replace(CURRENCY_WORD, '');
  const isBare = !/[.,]/.test(numeral.text) && !TRAILING_SYMBOL.test(before);
  const endsLine = isBare
    ? BARE_PRICE_SUFFIX.test(after) && !ID_PREFIX.test(before)
    : TAX_CODE_SUFFIX.test(after) && !UNIT_SUFFIX.test(after);
  const candidates = endsLine
    ? listCandidates(numeral.text, before, format)
    : [];
  if (candidates.length === 0) {
    return null;
  }
  const prefix = PRICE_PREFIX.exec(before)?.[0] ?? '';
  return {
    candidates,
    isNegative:
      prefix.includes('-') ||
      /^ ?-(?!-)/.test(after) ||
      (prefix.startsWith('(') && after.includes(')')),
    isBare,
    description: before.slice(0, before.length - prefix.length).trim(),
  };
}

function listCandidates(
  text: string,
  before: string,
  format: AmountFormat,
): AmountCandidate[] {
  const { exponent, decimalCount } = format;
  const candidates: AmountCandidate[] = [];
  const addCandidate = (
    spelling: string,
    penalty: number,
    isAnyFormat = false,
  ): void => {
    const parsed = /^0\d/.test(spelling)
      ? null
      : parseNumeral(spelling, exponent);
    if (
      parsed &&
      (isAnyFormat || parsed.decimalCount === decimalCount) &&
      parsed.amount < 10 ** (MAX_INTEGER_DIGITS + Math.min(exponent, 3)) &&
      candidates.every(({ amount }) => amount !== parsed.amount)
    ) {
      candidates.push({ amount: parsed.amount, penalty });
    }
  };

  // Receipts with whole prices still print two decimals for tax and totals.
  addCandidate(text, 0, exponent > 0 && /[.,]\d\d$/.test(text));
  const leadingPart = /(?<![\d.,])\d[\d.,]*(?= $)/.exec(before)?.[0] ?? '';
  if (candidates.length === 0) {
    if (/[.,]/.test(text)) {
      addCandidate(text.slice(0, -1), PENALTIES.suffixAsDigit);
    }
    const digits = text.length === decimalCount ? leadingPart + text : text;
    addCandidate(
      restoreSeparator(digits, decimalCount),
      PENALTIES.lostSeparator,
    );
    addCandidate(text, PENALTIES.otherFormat, true);
  }
  addCandidate(leadingPart + text, PENALTIES.splitNumeral);
  if (format.hasSymbols && !TRAILING_SYMBOL.test(before)) {
    const penalty = PENALTIES.symbolAsDigit + (candidates[0]?.penalty ?? 0);
    addCandidate(
      restoreSeparator(text.replace(/^\d(?=\d)/, ''), decimalCount),
      penalty,
    );
  }
  return candidates.sort((first, second) => first.penalty - second.penalty);
}

/** Puts the decimal point before the last `decimalCount` digits of `text`. */
function restoreSeparator(text: string, decimalCount: number): string {
  return decimalCount === 0
    ? text.replace(/:(?=\d{3})/g, ',')
    : text.replace(new RegExp(`(?<=\\d):?(\\d{${decimalCount}})$`), '.$1');
}
