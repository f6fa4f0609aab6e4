import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import {
  type ChartBar,
  formatCompactAmount,
} from '../../../domain/spending/spendingChart';
import { useLanguage } from '../../../i18n/useLanguage';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { ChartLabel } from './ChartLabel';
import { computeChartLayout } from './chartLayout';

/** The screen's margins and the card's padding. */
const HORIZONTAL_INSET = 2 * (SCREEN_MARGIN + SPACING.lg);

interface SpendingChartProps {
  bars: ChartBar[];
  currency: string;
  selectedMonth: string;
  onSelect(month: string): void;
}

/** Monthly totals as bars. A full-height button over each bar holds its labels. */
export function SpendingChart({
  bars,
  currency,
  selectedMonth,
  onSelect,
}: SpendingChartProps): ReactNode {
  const { t } = useTranslation(['spending', 'common']);
  const language = useLanguage();
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - HORIZONTAL_INSET;
  const { columns, barWidth, gap, plotHeight } = computeChartLayout(bars, {
    selectedMonth,
    width,
    fontScale,
  });
  return (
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
        {columns.map(
          ({
            month,
            total,
            height,
            isSelected,
            hasMonthLabel,
            hasTotalLabel,
          }) => (
            <Touchable
              key={month}
              aria-label={t('common:labelWithValue', {
                label: formatDate(month, language, 'monthYear'),
                value: formatMoney(total, currency),
              })}
              aria-selected={isSelected}
              onPress={() => onSelect(month)}
              style={styles.column}
            >
              <View
                style={[
                  styles.bar,
                  { height: plotHeight, paddingBottom: height + SPACING.xs },
                ]}
              >
                {hasTotalLabel && (
                  <ChartLabel
                    text={formatCompactAmount(total, currency)}
                    isSelected={isSelected}
                  />
                )}
              </View>
              {hasMonthLabel && (
                <ChartLabel
                  text={formatDate(month, language, 'shortMonth')}
                  isSelected={isSelected}
                />
              )}
            </Touchable>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: 0, right: 0 },
  empty: { justifyContent: 'center' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  bar: { justifyContent: 'flex-end', pointerEvents: 'none' },
});
