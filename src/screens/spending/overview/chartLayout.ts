import type { ChartBar } from '../../../domain/spending/spendingChart';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

export const MAX_BAR_HEIGHT = 82;
export const BAR_GAP = SPACING.sm;
/** Aligns the outer bars with the card's padding. */
export const CHART_PADDING = SPACING.lg - BAR_GAP / 2;

/** Keeps a small month visible beside a huge one, and distinct from an empty one. */
const MIN_BAR_HEIGHT = 8;
const EMPTY_BAR_HEIGHT = 3;

export interface ChartColumn extends ChartBar {
  width: number;
  barHeight: number;
  isSelected: boolean;
}

interface ChartLayout {
  columns: ChartColumn[];
  /** Centres the selected column, as far as the content can scroll. */
  scrollOffset: number;
}

export function computeChartLayout(
  bars: ChartBar[],
  selectedMonth: string,
  viewportWidth: number,
): ChartLayout {
  const width = computeColumnWidth(bars.length, viewportWidth);
  const maxTotal = Math.max(...bars.map(bar => bar.total));
  const selectedIndex = bars.findIndex(bar => bar.month === selectedMonth);
  const centeredOffset =
    CHART_PADDING + (selectedIndex + 0.5) * width - viewportWidth / 2;
  const maxOffset = 2 * CHART_PADDING + bars.length * width - viewportWidth;
  return {
    columns: bars.map((bar, index) => ({
      ...bar,
      width,
      barHeight: computeBarHeight(bar.total, maxTotal),
      isSelected: index === selectedIndex,
    })),
    scrollOffset: Math.max(0, Math.min(centeredOffset, maxOffset)),
  };
}

/**
 * Columns fill the viewport if each is then a full touch target. Otherwise the
 * viewport's edge bisects a column, which shows that the chart scrolls.
 */
function computeColumnWidth(barCount: number, viewportWidth: number): number {
  const fittedWidth = (viewportWidth - 2 * CHART_PADDING) / barCount;
  if (fittedWidth >= MIN_TOUCH_SIZE) {
    return fittedWidth;
  }
  const visibleWidth = viewportWidth - CHART_PADDING;
  const wholeColumnCount = Math.floor(visibleWidth / MIN_TOUCH_SIZE - 0.5);
  return visibleWidth / (wholeColumnCount + 0.5);
}

function computeBarHeight(total: number, maxTotal: number): number {
  return total === 0
    ? EMPTY_BAR_HEIGHT
    : Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * MAX_BAR_HEIGHT);
}
