import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { th } from 'date-fns/locale/th';
import { BUDDHIST_ERA_OFFSET, parseLocalDate } from './dates';
import type { Language } from './language';

const LOCALES = { en: enUS, th };

const PATTERNS = {
  /** 8 Jan 2027 */
  date: 'd MMM yyyy',
  /** 8 Jan */
  dayMonth: 'd MMM',
  /** 8 January */
  dayLongMonth: 'd MMMM',
  /** Fri 8 Jan */
  weekdayDayMonth: 'EEE d MMM',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
  /** January */
  month: 'MMMM',
  /** Jan */
  shortMonth: 'MMM',
};

export type DateStyle = keyof typeof PATTERNS;

/** Formats a date or a month for display. Thai displays the Buddhist year. */
export function formatDate(
  dateOrMonth: string,
  language: Language,
  style: DateStyle = 'date',
): string {
  const date = parseLocalDate(dateOrMonth);
  const year =
    date.getFullYear() + (language === 'th' ? BUDDHIST_ERA_OFFSET : 0);
  const pattern = PATTERNS[style].replace('yyyy', String(year));
  return format(date, pattern, { locale: LOCALES[language] });
}
