import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getCurrencyExponent } from '../currency';
import { parseLocalDate, shiftMonth } from '../dates';
import type { SpendingByMonth } from './monthSpending';

export const FREE_MONTH_COUNT = 6;
const PREMIUM_MONTH_COUNT = 12;
const MAGNITUDE_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** One currency's spending, and what decides how much of it is charted. */
export interface SpendingHistory {
  spendingByMonth: SpendingByMonth;
  currentMonth: string;
  isPremium: boolean;
}

export interface ChartBar {
  month: string;
  total: number;
}

/** The free plan limits only the chart: every month's expenses stay reachable. */
export function canChartMonth(
  { currentMonth, isPremium }: SpendingHistory,
  month: string,
): boolean {
  return isPremium || month > shiftMonth(currentMonth, -FREE_MONTH_COUNT);
}

/**
 * Returns the chart page that contains `month`, oldest first. Pages are aligned
 * to the current month, so selecting a bar never moves the bars. A month that
 * cannot be charted gives the current page.
 */
export function listChartBars(
  history: SpendingHistory,
  month: string,
): ChartBar[] {
  const { spendingByMonth, currentMonth, isPremium } = history;
  const barCount = isPremium ? PREMIUM_MONTH_COUNT : FREE_MONTH_COUNT;
  const monthOffset = differenceInCalendarMonths(
    parseLocalDate(canChartMonth(history, month) ? month : currentMonth),
    parseLocalDate(currentMonth),
  );
  const firstOffset = (Math.ceil(monthOffset / barCount) - 1) * barCount + 1;
  return Array.from({ length: barCount }, (_, index) => {
    const barMonth = shiftMonth(currentMonth, firstOffset + index);
    return {
      month: barMonth,
      total: spendingByMonth.get(barMonth)?.total ?? 0,
    };
  });
}

/**
 * Returns the nearest months before and after `month`. Outside the
 * current chart page, months without an expense are skipped, so that an expense
 * with a mistyped year is one step away.
 */
export function findAdjacentMonths(
  history: SpendingHistory,
  month: string,
): { previousMonth: string | null; nextMonth: string | null } {
  const months = [
    ...listChartBars(history, history.currentMonth).map(bar => bar.month),
    ...history.spendingByMonth.keys(),
  ].sort();
  return {
    previousMonth: months.filter(candidate => candidate < month).pop() ?? null,
    nextMonth: months.find(candidate => candidate > month) ?? null,
  };
}

/** `11.2k`: major units, with at most three significant digits and one decimal. */
export function formatCompactAmount(amount: number, currency: string): string {
  let value = amount / 10 ** getCurrencyExponent(currency);
  let magnitude = 0;
  while (
    Math.round(value) >= 1000 &&
    magnitude < MAGNITUDE_SUFFIXES.length - 1
  ) {
    value /= 1000;
    magnitude += 1;
  }
  return (
    Number(value.toFixed(value < 100 ? 1 : 0)) + MAGNITUDE_SUFFIXES[magnitude]
  );
}
