import { setHours } from 'date-fns/setHours';
import { getMonth, parseLocalDate, shiftMonth, toLocalDate } from '../dates';

const DELIVERY_HOUR = 9;

/** Returns the first delivery after `now`, at 09:00 local time on a 1st, and the month that it summarises. */
export function getNextSummary(now: number): {
  month: string;
  timestamp: number;
} {
  const currentMonth = getMonth(toLocalDate(now));
  const previousMonth = shiftMonth(currentMonth, -1);
  const month =
    now < getDeliveryTime(previousMonth) ? previousMonth : currentMonth;
  return { month, timestamp: getDeliveryTime(month) };
}

function getDeliveryTime(month: string): number {
  return setHours(
    parseLocalDate(shiftMonth(month, 1)),
    DELIVERY_HOUR,
  ).getTime();
}
