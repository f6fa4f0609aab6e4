import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { formatCompactAmount } from '../../../domain/spending/spendingChart';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { ChartLabel } from './ChartLabel';
import { BAR_GAP, type ChartColumn } from './chartLayout';

const MAX_BAR_RADIUS = 10;

interface ChartColumnButtonProps {
  column: ChartColumn;
  currency: string;
  plotHeight: number;
  onPress(): void;
}

/** One bar with its total and month. It takes touches at the chart's full height. */
export function ChartColumnButton({
  column: { month, total, width, barHeight, isSelected },
  currency,
  plotHeight,
  onPress,
}: ChartColumnButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  // `Svg` truncates its size to whole points, which would clip a larger `Rect`.
  const barSize = {
    width: Math.round(width - BAR_GAP),
    height: Math.round(barHeight),
  };
  return (
    <Touchable
      aria-label={t('labelWithValue', {
        label: formatDate(month, language, 'monthYear'),
        value: formatMoney(total, currency),
      })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.column, { width }]}
    >
      <View style={[styles.plot, { height: plotHeight }]}>
        {total > 0 && (
          <ChartLabel
            text={formatCompactAmount(total, currency)}
            isSelected={isSelected}
          />
        )}
        <Svg {...barSize}>
          <Rect
            {...barSize}
            rx={Math.min(MAX_BAR_RADIUS, barHeight / 2)}
            fill={isSelected ? colors.primary : colors.chartBar}
          />
        </Svg>
      </View>
      <ChartLabel
        text={formatDate(month, language, 'shortMonth')}
        isSelected={isSelected}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 6 },
  plot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
});
