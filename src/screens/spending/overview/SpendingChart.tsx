import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import type { ChartBar } from '../../../domain/spending/spendingChart';
import { useFontScale } from '../../../theme/fontScale';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { ChartColumnButton } from './ChartColumnButton';
import {
  type ChartColumn,
  computeChartLayout,
  findColumnAt,
} from './chartLayout';

/** The screen's margins and the card's padding. */
const HORIZONTAL_INSET = 2 * (SCREEN_MARGIN + SPACING.lg);
const DRAG_THRESHOLD = 10;

interface SpendingChartProps {
  bars: ChartBar[];
  currency: string;
  selectedMonth: string;
  onSelect(month: string): void;
}

/**
 * Monthly totals as bars. Twelve columns are each narrower than a touch target,
 * so a drag anywhere on the chart also selects the month under the finger.
 */
export function SpendingChart({
  bars,
  currency,
  selectedMonth,
  onSelect,
}: SpendingChartProps): ReactNode {
  const { t } = useTranslation('spending');
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const layout = computeChartLayout(bars, { selectedMonth, width, fontScale });
  const { columns, barWidth, gap, plotHeight } = layout;

  function selectColumn({ month, isSelected }: ChartColumn): void {
    if (!isSelected) {
      onSelect(month);
    }
  }

  const dragGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    runOnJS: true,
    onUpdate: ({ x }) => selectColumn(findColumnAt(layout, x)),
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <View role="group" aria-label={t('chart.label')}>
        <View aria-hidden style={styles.plot}>
          <Svg width={width} height={plotHeight}>
            {columns.map(({ month, x, height, radius, isSelected }) => (
              <Rect
                key={month}
                x={x}
                y={plotHeight - height}
                width={barWidth}
                height={height}
                rx={radius}
                fill={isSelected ? colors.primary : colors.chartBar}
              />
            ))}
          </Svg>
        </View>
        {bars.every(bar => bar.total === 0) && (
          <View style={[styles.plot, styles.empty, { height: plotHeight }]}>
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {t('chart.empty')}
            </Text>
          </View>
        )}
        <View style={[styles.columns, { marginHorizontal: -gap / 2 }]}>
          {columns.map(column => (
            <ChartColumnButton
              key={column.month}
              column={column}
              currency={currency}
              plotHeight={plotHeight}
              onPress={() => selectColumn(column)}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: 0, right: 0 },
  empty: { justifyContent: 'center' },
  columns: { flexDirection: 'row' },
});
