import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getCurrencyExponent } from '../currency';
import { getMonth, parseLocalDate, shiftMonth } from '../dates';
import { sumAmounts } from '../money';
import type { SpendingByMonth } from './monthSpending';

/** From this many major units, an average drops its fraction. */
const MIN_ROUNDED_AVERAGE = 100;

/** In the current month, both figures count only the days up to today. */
export interface MonthSummary {
  /** Null for a future month. */
  dailyAverage: number | null;
  /** The increase over the same days of the previous month. Null for a future month, or if the previous one has no expense. */
  change: number | null;
}

export function summarizeMonth(
  spendingByMonth: SpendingByMonth,
  {
    month,
    currency,
    today,
  }: { month: string; currency: string; today: string },
): MonthSummary {
  if (month > getMonth(today)) {
    return { dailyAverage: null, change: null };
  }
  const lastDay = month === getMonth(today) ? today.slice(-2) : '31';
  const dayCount = Math.min(
    Number(lastDay),
    getDaysInMonth(parseLocalDate(month)),
  );
  const previousMonth = shiftMonth(month, -1);
  const total = sumThroughDay(spendingByMonth, month, lastDay);
  return {
    dailyAverage: roundAverage(total / dayCount, currency),
    change: spendingByMonth.has(previousMonth)
      ? total - sumThroughDay(spendingByMonth, previousMonth, lastDay)
      : null,
  };
}

function sumThroughDay(
  spendingByMonth: SpendingByMonth,
  month: string,
  lastDay: string,
): number {
  const lastDate = `${month}-${lastDay}`;
  const expenses = spendingByMonth.get(month)?.expenses ?? [];
  return sumAmounts(
    expenses.filter(({ date }) => date <= lastDate).map(({ amount }) => amount),
  );
}

function roundAverage(average: number, currency: string): number {
  const majorUnit = 10 ** getCurrencyExponent(currency);
  const step = average >= MIN_ROUNDED_AVERAGE * majorUnit ? majorUnit : 1;
  return Math.round(average / step) * step;
}
