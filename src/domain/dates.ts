/**
 * A date is a Gregorian `YYYY-MM-DD` string and a month is `YYYY-MM`. Both name
 * the phone's local calendar and never pass through UTC.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const BUDDHIST_ERA_OFFSET = 543;

/** Every month has days 1 to 28, so start-up validates most dates without creating a `Date`. */
const ALWAYS_VALID_DATE_PATTERN =
  /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;

/** Returns the local calendar day that contains `time`. */
export function toLocalDate(time: Date | number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the local start of a date, or of a month's first day. */
export function parseLocalDate(dateOrMonth: string): Date {
  return parseISO(dateOrMonth);
}

export function isValidDate(text: string): boolean {
  if (ALWAYS_VALID_DATE_PATTERN.test(text)) {
    return true;
  }
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return (
    match !== null &&
    isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]))
  );
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toLocalDate(addMonths(parseLocalDate(month), monthCount)));
}
