import { buildExpense } from '../../../tests/support/recordFactories';
import { compareByRecency } from '../recency';
import { createAdditions } from '../recordChanges';
import { updateSpending } from './monthSpending';
import { summarizeMonth } from './monthSummary';

function summarizeAmounts(month, amountByDate) {
  const expenses = Object.entries(amountByDate).map(([date, amount]) =>
    buildExpense({ date, amount }),
  );
  const changes = createAdditions(expenses.sort(compareByRecency));
  return summarizeMonth(updateSpending(new Map(), changes).get('THB'), {
    month,
    currency: 'THB',
    today: '2027-01-08',
  });
}

test('the current month averages the days up to today', () => {
  const amounts = { '2027-01-02': 1000, '2027-01-20': 50000 };
  expect(summarizeAmounts('2027-01', amounts).dailyAverage).toBe(125);
});

test('a past month averages all its days', () => {
  expect(summarizeAmounts('2024-02', { '2024-02-29': 2900 }).dailyAverage).toBe(
    100,
  );
});

test('a large average is rounded to major units', () => {
  expect(
    summarizeAmounts('2027-01', { '2027-01-08': 842000 }).dailyAverage,
  ).toBe(105300);
});

test('the current month is compared with the same days of the previous one', () => {
  const amounts = { '2026-12-08': 300, '2026-12-09': 9000, '2027-01-03': 500 };
  expect(summarizeAmounts('2027-01', amounts).change).toBe(200);
});

test('a past month is compared with the whole of a longer previous one', () => {
  const amounts = { '2026-10-31': 900, '2026-11-30': 500 };
  expect(summarizeAmounts('2026-11', amounts).change).toBe(-400);
});

test('the first month with expenses has no change', () => {
  expect(summarizeAmounts('2027-01', { '2027-01-03': 500 }).change).toBeNull();
});

test('a future month has neither figure', () => {
  const amounts = { '2027-01-03': 500, '2027-02-03': 500 };
  expect(summarizeAmounts('2027-02', amounts)).toEqual({
    dailyAverage: null,
    change: null,
  });
});
