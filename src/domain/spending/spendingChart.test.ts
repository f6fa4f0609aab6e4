import {
  findAdjacentMonths,
  formatCompactAmount,
  listChartBars,
} from './spendingChart';

function buildHistory(isPremium, months = []) {
  const spendingByMonth = new Map(
    months.map(month => [month, { total: 100, expenses: [] }]),
  );
  return { spendingByMonth, currentMonth: '2027-01', isPremium };
}

test.each([
  [false, '2027-01', '2026-08', '2027-01'],
  [false, '2026-08', '2026-08', '2027-01'],
  [false, '2026-07', '2026-08', '2027-01'],
  [false, '2027-02', '2027-02', '2027-07'],
  [true, '2026-02', '2026-02', '2027-01'],
  [true, '2026-01', '2025-02', '2026-01'],
])(
  'with isPremium %s, the chart for %s runs from %s to %s',
  (isPremium, month, firstMonth, lastMonth) => {
    const bars = listChartBars(buildHistory(isPremium), month);
    expect([bars[0].month, bars.at(-1).month]).toEqual([firstMonth, lastMonth]);
  },
);

test.each([false, true])(
  'with isPremium %s, an expense from years ago is one step before the chart',
  isPremium => {
    const history = buildHistory(isPremium, ['2019-03']);
    const [firstBar] = listChartBars(history, '2027-01');
    expect(findAdjacentMonths(history, firstBar.month).previousMonth).toBe(
      '2019-03',
    );
  },
);

test('without older expenses the chart’s first month is the earliest', () => {
  expect(
    findAdjacentMonths(buildHistory(false), '2026-08').previousMonth,
  ).toBeNull();
});

test('an expense in a distant future month is one step away', () => {
  const history = buildHistory(false, ['2570-01']);
  expect(findAdjacentMonths(history, '2027-01').nextMonth).toBe('2570-01');
});

test('without future expenses the current month is the last', () => {
  expect(
    findAdjacentMonths(buildHistory(true), '2027-01').nextMonth,
  ).toBeNull();
});

test.each([
  [850, 'USD', '8.5'],
  [85000, 'THB', '850'],
  [1_124_000, 'THB', '11.2k'],
  [163_400, 'JPY', '163k'],
  [999_999_999, 'VND', '1B'],
])('%d %s is labelled %s', (amount, currency, expected) => {
  expect(formatCompactAmount(amount, currency)).toBe(expected);
});
