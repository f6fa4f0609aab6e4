import {
  BUDDHIST_ERA_OFFSET,
  isValidDate,
  shiftDate,
} from '../../../../../src/domain/dates';
import type { Line } from '../rows/lines';
import { parseMonthName } from './monthNames';

interface DateParts {
  year: string;
  month: string;
  day: string;
}

const EARLIEST_DATE = '2000-01-01';
const MONTH_FIRST_CURRENCIES = new Set(['USD', 'CAD', 'PHP']);
const YEAR_FIRST_CURRENCIES = new Set(['JPY', 'CNY', 'KRW', 'TWD']);

/** OCR often joins the time to the date, so a date ends before a non-digit or a time. */
const DATE_END = String.raw`(?=$|[^\d:'’]|\d{1,3}:\d\d)`;
const YEAR = String.raw`(?<year>2[05]\d\d|\d\d)${DATE_END}`;
/** OCR can read the apostrophe of `10 Dec'16` as a digit. */
const MISREAD_APOSTROPHE = String.raw`(?:[17](?=\d\d(?![\d:])))?`;
const MONTH_NAME = String.raw`(?<month>0ct|Ju1|[\p{L}][\p{L}\p{M}.]{1,10}?|[ก-๎]{1,2}\. [ก-๎]\.)`;
const NUMERIC_DATE = new RegExp(
  String.raw`(\d{1,2}) ?([-/.]) ?(\d{1,2}) ?\2 ?${YEAR}(?![-/.]\d+[-/.])`,
  'g',
);
/** Formats whose order of year, month and day is certain. */
const UNAMBIGUOUS_DATES = [
  String.raw`(?<year>2[05]\d\d) ?[-/.] ?(?<month>\d{1,2}) ?[-/.] ?(?<day>\d{1,2})`,
  String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?[-/.\s]*${MONTH_NAME}[-/.,'’"*\s]*(?:[พค]\.?ศ\.? ?)?${MISREAD_APOSTROPHE}${YEAR}`,
  String.raw`(?<!\p{L})${MONTH_NAME}[-/.\s]*(?<day>\d{1,2})(?:st|nd|rd|th)?[-/.,'’"*\s]+${YEAR}`,
  // `2026年4月2日`, whose ideographs are unread or misread.
  String.raw`^(?<year>20\d\d)[^\d\t]{1,2}(?<month>\d{1,2})[^\d\t:]{1,2}(?<day>\d{1,2})(?![\d/.:-]).*\d:\d\d`,
  // `Jul10'18` without its apostrophe.
  String.raw`(?<![\p{L}\d])${MONTH_NAME}(?!20\d\d)(?<day>\d\d)${MISREAD_APOSTROPHE}${YEAR}`,
].map(source => new RegExp(source, 'giu'));

/** The leading zero of a day or a month, as in `SepO5`. */
const MISREAD_ZERO = /(?<![A-Z])[OQ](?=\d)/g;
const DATE_LABEL = /date|datum|tanggal|tarikh|fecha|วันที่/i;
const TIME = /\d:\d\d/;
/** Marks the date of an offer, a permit or a deadline. */
const OTHER_DATE_LABEL =
  /\bexp(?!ress)|valid|until|\bdue\b|promo|\b(?:from|by|before|since|thru|ends?)\s+\d|หมดอายุ|ตั้งแต่|ภายใน|ถึง|ก[ำา]หนด|โปรโมช/i;
/** The period of an offer: `01/05/26 - 24/06/26`, `1 May - 24 Jun 26`. */
const DATE_RANGE =
  /(?:\d[/.]\d+|\d ?[\p{L}\p{M}.]{3,}(?: ?\d{2,4})?) ?(?:-|to) ?\d{1,2}(?:\/\d|\.\d+\.20| ?[\p{L}\p{M}.]{3,} ?\d\d)/u;

/** Finds the date of purchase: never after `localDate`, give or take a time zone. */
export function findDate(
  lines: Line[],
  currency: string,
  localDate: string,
): string | null {
  const latestDate = shiftDate(localDate, 1);
  const candidates = lines.flatMap(({ text }) => {
    const date = listDateParts(text.replace(MISREAD_ZERO, '0'), currency)
      .flatMap(parts => listCalendarDates(parts, currency))
      .find(
        candidate =>
          candidate >= EARLIEST_DATE &&
          candidate <= latestDate &&
          isValidDate(candidate),
      );
    const score = Number(DATE_LABEL.test(text)) + Number(TIME.test(text));
    const isOtherDate = OTHER_DATE_LABEL.test(text) || DATE_RANGE.test(text);
    return date === undefined || isOtherDate ? [] : { date, score };
  });
  return (
    candidates.sort((first, second) => second.score - first.score)[0]?.date ??
    null
  );
}

/** Lists the ways to read a date in `text`, the most likely first. */
function listDateParts(text: string, currency: string): DateParts[] {
  const unambiguousParts = UNAMBIGUOUS_DATES.flatMap(pattern =>
    [...text.matchAll(pattern)].map(({ groups = {} }) => ({
      year: groups.year,
      month: String(parseMonthName(groups.month) ?? groups.month),
      day: groups.day,
    })),
  );
  const numericParts = [...text.matchAll(NUMERIC_DATE)].flatMap(
    ([, first, , second, third]) => {
      const dayFirst = { day: first, month: second, year: third };
      const monthFirst = { month: first, day: second, year: third };
      const yearFirst = { year: first, month: second, day: third };
      if (YEAR_FIRST_CURRENCIES.has(currency)) {
        return [yearFirst, dayFirst, monthFirst];
      }
      return MONTH_FIRST_CURRENCIES.has(currency)
        ? [monthFirst, dayFirst, yearFirst]
        : [dayFirst, monthFirst, yearFirst];
    },
  );
  return [...unambiguousParts, ...numericParts];
}

/** Reads the year as Gregorian, then as Buddhist: `69` is 2069 or 2569 BE, which is 2026. */
function listCalendarDates(
  { year, month, day }: DateParts,
  currency: string,
): string[] {
  const isShort = year.length <= 2;
  const years = [Number(year) + (isShort ? 2000 : 0)];
  if (!isShort || currency === 'THB') {
    years.push(Number(year) + (isShort ? 2500 : 0) - BUDDHIST_ERA_OFFSET);
  }
  return years.map(
    fullYear => `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}
