import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import type { ChartBar } from '../../../domain/spending/spendingChart';
import { useFontScale } from '../../../theme/fontScale';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { ChartColumnButton } from './ChartColumnButton';
import { MAX_LABEL_FONT_SCALE } from './ChartLabel';
import {
  CHART_PADDING,
  type ChartColumn,
  computeChartLayout,
  MAX_BAR_HEIGHT,
} from './chartLayout';

/** The space above the tallest bar, at a font scale of 1. */
const TOTAL_LABEL_HEIGHT = 22;

interface SpendingChartProps {
  bars: ChartBar[];
  currency: string;
  selectedMonth: string;
  onSelect(month: string): void;
}

/** Monthly totals as bars, across the whole card. Bars that do not fit scroll horizontally. */
export function SpendingChart({
  bars,
  currency,
  selectedMonth,
  onSelect,
}: SpendingChartProps): ReactNode {
  const { t } = useTranslation('spending');
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const viewportWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const plotHeight =
    MAX_BAR_HEIGHT + TOTAL_LABEL_HEIGHT * useFontScale(MAX_LABEL_FONT_SCALE);
  const { columns, scrollOffset } = computeChartLayout(
    bars,
    selectedMonth,
    viewportWidth,
  );

  // Months near an end share one `scrollOffset`, and the user may have scrolled away from it.
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: scrollOffset,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, scrollOffset, selectedMonth]);

  function selectColumn({ month, isSelected }: ChartColumn): void {
    if (!isSelected) {
      onSelect(month);
    }
  }

  return (
    <View role="group" aria-label={t('chart.label')}>
      {bars.every(bar => bar.total === 0) && (
        <View style={[styles.empty, { height: plotHeight }]}>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('chart.empty')}
          </Text>
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        // iOS ignores a tap on the status bar if two scroll views accept it.
        scrollsToTop={false}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })
        }
        style={styles.viewport}
        contentContainerStyle={styles.columns}
      >
        {columns.map(column => (
          <ChartColumnButton
            key={column.month}
            column={column}
            currency={currency}
            plotHeight={plotHeight}
            onPress={() => selectColumn(column)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
  },
  viewport: { marginHorizontal: -SPACING.lg },
  columns: { paddingHorizontal: CHART_PADDING },
});
