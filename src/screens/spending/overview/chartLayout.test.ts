import { computeChartLayout } from './chartLayout';

/** The card's width on a 320-point screen. */
const NARROW_VIEWPORT_WIDTH = 288;
const SIX_TOTALS = Array(6).fill(5);
const TWELVE_TOTALS = Array(12).fill(5);

function computeLayout(
  totals,
  { selectedIndex = 0, viewportWidth = NARROW_VIEWPORT_WIDTH } = {},
) {
  const bars = totals.map((total, index) => ({ month: String(index), total }));
  return computeChartLayout(bars, String(selectedIndex), viewportWidth);
}

test('without data every bar is a stub', () => {
  expect(computeLayout(Array(6).fill(0)).columns).toMatchObject(
    Array(6).fill({ barHeight: 3 }),
  );
});

test('beside a huge month, a small one stays taller than an empty one', () => {
  const [empty, small] = computeLayout([0, 1, 0, 0, 0, 1e12]).columns;
  expect(small.barHeight).toBeGreaterThan(empty.barHeight);
});

test('six 44-point columns fit a 320-point screen without scrolling', () => {
  expect(computeLayout(SIX_TOTALS, { selectedIndex: 5 })).toMatchObject({
    columns: Array(6).fill({ width: 44 }),
    scrollOffset: 0,
  });
});

test.each([288, 328, 358, 398, 736])(
  'twelve columns are each at least 44 points wide in a viewport of %d',
  viewportWidth => {
    const [column] = computeLayout(TWELVE_TOTALS, { viewportWidth }).columns;
    expect(column.width).toBeGreaterThanOrEqual(44);
  },
);

// This viewport holds 7.5 columns of 44 points, and the content is 552 points wide.
test.each([
  ['the start', 0, 0],
  ['its centre', 6, 127],
  ['the end', 11, 210],
])('the chart scrolls to %s for column %d', (_, selectedIndex, expected) => {
  expect(
    computeLayout(TWELVE_TOTALS, { selectedIndex, viewportWidth: 342 })
      .scrollOffset,
  ).toBe(expected);
});
