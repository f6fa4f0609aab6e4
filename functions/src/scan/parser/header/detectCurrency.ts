import type { Line } from '../rows/lines';

interface CurrencyClues {
  /** A symbol, code or word that names the currency itself. */
  mark?: RegExp;
  /** Script, places, tax names and address formats of its country. */
  locale?: RegExp;
}

const US_STATES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

const NORTH_AMERICAN_PHONE = String.raw`(?:\([2-9]\d\d\) ?|\b[2-9]\d\d[-. ])\d{3}[-. ]+\d{4}\b`;

const CLUES_BY_CURRENCY: Record<string, CurrencyClues> = {
  THB: {
    mark: /฿|บาท|\bbaht\b/i,
    locale:
      /[ก-๎]{6}|thailand|bangkok|phuket|chiang ?mai|pattaya|samui|sukhumvit|\(ABB|prompt ?pay|\+66/i,
  },
  USD: {
    mark: /US\$/,
    // A state with a ZIP code, or a ten-digit phone number.
    locale: new RegExp(
      String.raw`(?:\b|[a-z])(?:${US_STATES})[ .,]*\d{5}\b|${NORTH_AMERICAN_PHONE}`,
    ),
  },
  EUR: {
    mark: /€|euros?\b/i,
    locale:
      /mwst|\bbtw|\btva|\biva\b|gmbh|rechnung|steuer|totaal|\bttc\b|\bsiret\b|\bmerci\b|grazie|ireland|dublin/i,
  },
  GBP: {
    mark: /£|\bf\d+\.\d\d\b/,
    locale:
      /\.co\.uk|\bGB ?\d{3}|\b[A-Z]{1,2}\d\d?[A-Z]? \d[ABD-HJLNP-UW-Z]{2}$|London|Edinburgh|Glasgow|Manchester|\bVAT (?:No|Num|Reg)|\+44/,
  },
  MYR: {
    mark: /\bRM(?![A-Za-z])/,
    locale:
      /sdn\.? ?bhd|malaysia|kuala ?lumpur|selangor|jalan|johor|penang|\.com\.my|gst ?(?:id|summary)/i,
  },
  IDR: {
    mark: /\bRp(?![a-z])/i,
    locale:
      /indonesia|jalan|jakarta|\bbali\b|npwp|\bppn\b|\bpb-?1|pajak|kembali/i,
  },
  CAD: {
    mark: /\bCA?\$/,
    locale: new RegExp(
      String.raw`[A-Z]\d[A-Z] ?\d[A-Z]\d\b|\b(?:HST|PST|TPS|TVQ)\b|RT ?[O0]{3}\d|Canada|Toronto|Vancouver|Montr[eé]al|Calgary|Edmonton|Ottawa|${NORTH_AMERICAN_PHONE}`,
    ),
  },
  HKD: { mark: /HK\$/, locale: /hong ?kong|kowloon|\.hk\b|\+852/i },
  SGD: { mark: /\bSG?\$/, locale: /singapore ?\(?\d{6}|pte\.? ?ltd|\.sg\b/i },
  AUD: {
    mark: /\bAU?\$/,
    locale: /\bABN\b|pty\.? ?ltd|\.com\.au|\b(?:NSW|VIC|QLD) ?\d{4}\b/i,
  },
  NZD: { mark: /NZ\$/, locale: /auckland|\.co\.nz/i },
  JPY: { mark: /¥/, locale: /\.jp\b|\+81/ },
  CNY: { mark: /¥|\bRMB\b/, locale: /\.cn\b|\+86/ },
  TWD: { mark: /NT\$/, locale: /taipei|\.tw\b/i },
  KRW: { locale: /\.kr\b|\+82/ },
  VND: { locale: /ha ?noi|ho chi minh|tong cong|\.vn\b/i },
  LAK: { locale: /vientiane|luang prabang/i },
  PHP: { locale: /philippines|manila|makati|vat reg\.? tin/i },
  INR: { mark: /\bRs\.? ?\d/, locale: /GSTIN|\b[CS]GST\b/ },
  CHF: { mark: /CHF/, locale: /\bCHE-?\d{3}|z[uü]rich|gen[eè]ve|\.ch\b/i },
  PLN: { locale: /paragon fiskalny|\bPTU\b/i },
  CZK: { mark: /\d ?Kc\b/, locale: /celkem|\bDPH\b|praha/i },
  SEK: { locale: /stockholm|att betala/i },
  DKK: {},
  NOK: {},
  HUF: { locale: /budapest/i },
  AED: { locale: /abu dhabi|\bU\.?A\.?E\b/i },
};

const DOLLAR_CURRENCIES = [
  'USD',
  'CAD',
  'HKD',
  'SGD',
  'AUD',
  'NZD',
  'TWD',
  'MXN',
];
const DOLLAR_AMOUNT = /\$ ?\d*[.,]?\d/;
/** Countries with VAT or GST use the word only in `Tax invoice` and `Tax ID`. */
const SALES_TAX_ROW = /\b(?:tax|tx|txtl)\b(?! ?(?:in[vu]|id|no|#))/i;
/** In these currencies hardly any price is below 30 and has a fraction. */
const LOW_VALUE_CURRENCIES = new Set([
  'THB',
  'JPY',
  'IDR',
  'KRW',
  'VND',
  'LAK',
]);
const SMALL_FRACTIONAL_AMOUNT = /(?<![\d,])[12]?\d?\.(?!00)\d\d$/;
const SCORES = { mark: 3, locale: 2, dollars: 1.5, defaultCurrency: 1 };
/** A clue counts on at most this many lines, so that one repeated misreading cannot decide. */
const MAX_CLUE_COUNT = 2;

/** Returns the currency with the most evidence in the text, or `defaultCurrency` without any. */
export function detectCurrency(lines: Line[], defaultCurrency: string): string {
  const countLines = (pattern: RegExp | undefined): number =>
    Math.min(
      lines.filter(line => pattern?.test(line.text)).length,
      MAX_CLUE_COUNT,
    );
  const isInDollars =
    countLines(DOLLAR_AMOUNT) > 0 ||
    (countLines(SALES_TAX_ROW) > 0 &&
      LOW_VALUE_CURRENCIES.has(defaultCurrency) &&
      hasSmallAmounts(lines));
  const scoreCurrency = (currency: string): number => {
    const { mark, locale } = CLUES_BY_CURRENCY[currency] ?? {};
    const code = new RegExp(`(?<![A-Za-z])${currency}(?![A-Za-z])`);
    return (
      SCORES.mark * countLines(mark) +
      SCORES.locale * (countLines(locale) + countLines(code)) +
      SCORES.dollars *
        Number(isInDollars && DOLLAR_CURRENCIES.includes(currency)) +
      SCORES.defaultCurrency * Number(currency === defaultCurrency)
    );
  };
  return [defaultCurrency, ...Object.keys(CLUES_BY_CURRENCY)]
    .map(currency => ({ currency, score: scoreCurrency(currency) }))
    .reduce((best, candidate) =>
      candidate.score > best.score ? candidate : best,
    ).currency;
}

/** True when at least a third of the amounts are small and have a fraction. */
function hasSmallAmounts(lines: Line[]): boolean {
  const pricedLines = lines.filter(({ text }) => /\.\d\d$/.test(text));
  const smallLines = pricedLines.filter(({ text }) =>
    SMALL_FRACTIONAL_AMOUNT.test(text),
  );
  return smallLines.length > 1 && smallLines.length >= pricedLines.length / 3;
}
