import { computeChartLayout, findColumnAt } from './chartLayout';

/** Lays out `totals` on a 320-point screen, with the last bar selected. */
function computeLayout(totals) {
  const bars = totals.map((total, index) => ({ month: String(index), total }));
  const selectedMonth = bars.at(-1).month;
  return computeChartLayout(bars, { selectedMonth, width: 256, fontScale: 1 });
}

function listColumns(totals) {
  return computeLayout(totals).columns;
}

test('without data every bar is an unlabelled stub', () => {
  expect(listColumns(Array(6).fill(0))).toMatchObject(
    Array(6).fill({ height: 3, hasTotalLabel: false }),
  );
});

test('beside a huge month, a small one stays taller than an empty one', () => {
  const [empty, small] = listColumns([0, 1, 0, 0, 0, 1e12]);
  expect(small.height).toBeGreaterThan(empty.height);
});

test('six bars each have both labels', () => {
  expect(listColumns(Array(6).fill(5))).toMatchObject(
    Array(6).fill({ hasMonthLabel: true, hasTotalLabel: true }),
  );
});

test('twelve bars label every second month, the selected one included', () => {
  const labelled = listColumns(Array(12).fill(5)).filter(
    column => column.hasMonthLabel,
  );
  expect(labelled.map(column => column.month)).toEqual([
    '1',
    '3',
    '5',
    '7',
    '9',
    '11',
  ]);
});

test.each([
  [-40, '0'],
  [30, '1'],
  [130, '6'],
  [400, '11'],
])('a drag to x = %d over twelve bars is on bar %s', (x, expected) => {
  expect(findColumnAt(computeLayout(Array(12).fill(5)), x).month).toBe(
    expected,
  );
});
