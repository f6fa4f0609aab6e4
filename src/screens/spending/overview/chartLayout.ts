import type { ChartBar } from '../../../domain/spending/spendingChart';

export const MAX_LABEL_FONT_SCALE = 1.3;

const MAX_BAR_HEIGHT = 82;
/** Keeps a small month visible beside a huge one, and distinct from an empty one. */
const MIN_BAR_HEIGHT = 8;
const EMPTY_BAR_HEIGHT = 3;
const MAX_BAR_RADIUS = 10;
/** The gap between two bars, as a fraction of a bar's width. */
const GAP_RATIO = 0.22;
/** The space that a label needs at a font scale of 1. */
const LABEL_WIDTH = 33;
const LABEL_HEIGHT = 22;

export interface ChartColumn extends ChartBar {
  x: number;
  height: number;
  radius: number;
  isSelected: boolean;
  hasMonthLabel: boolean;
  hasTotalLabel: boolean;
}

interface ChartLayout {
  columns: ChartColumn[];
  barWidth: number;
  gap: number;
  /** The tallest bar and the label above it. */
  plotHeight: number;
}

interface ChartOptions {
  selectedMonth: string;
  width: number;
  fontScale: number;
}

/**
 * Where labels are wider than columns, only the tallest bar states its total,
 * and months are labelled at intervals from the selected one.
 */
export function computeChartLayout(
  bars: ChartBar[],
  { selectedMonth, width, fontScale }: ChartOptions,
): ChartLayout {
  const labelScale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const barWidth = width / (bars.length + (bars.length - 1) * GAP_RATIO);
  const gap = barWidth * GAP_RATIO;
  const labelInterval = Math.ceil(
    (LABEL_WIDTH * labelScale) / (barWidth + gap),
  );
  const maxTotal = Math.max(...bars.map(bar => bar.total));
  const tallestIndex = bars.findIndex(bar => bar.total === maxTotal);
  const selectedIndex = bars.findIndex(bar => bar.month === selectedMonth);

  const columns = bars.map((bar, index): ChartColumn => {
    const height =
      bar.total === 0
        ? EMPTY_BAR_HEIGHT
        : Math.max(MIN_BAR_HEIGHT, (bar.total / maxTotal) * MAX_BAR_HEIGHT);
    return {
      ...bar,
      x: index * (barWidth + gap),
      height,
      radius: Math.min(MAX_BAR_RADIUS, barWidth / 4, height / 2),
      isSelected: index === selectedIndex,
      hasMonthLabel: (index - selectedIndex) % labelInterval === 0,
      hasTotalLabel:
        bar.total > 0 && (labelInterval === 1 || index === tallestIndex),
    };
  });
  return {
    columns,
    barWidth,
    gap,
    plotHeight: MAX_BAR_HEIGHT + LABEL_HEIGHT * labelScale,
  };
}

/** Returns the column at `x` or, outside the chart, the nearest one. */
export function findColumnAt(
  { columns, barWidth, gap }: ChartLayout,
  x: number,
): ChartColumn {
  return (
    columns.find(column => x < column.x + barWidth + gap / 2) ??
    columns[columns.length - 1]
  );
}
