import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { formatCompactAmount } from '../../../domain/spending/spendingChart';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../theme/metrics';
import { ChartLabel } from './ChartLabel';
import type { ChartColumn } from './chartLayout';

interface ChartColumnButtonProps {
  column: ChartColumn;
  currency: string;
  plotHeight: number;
  onPress(): void;
}

/** Covers one bar at the chart's full height, and holds its labels. */
export function ChartColumnButton({
  column: { month, total, height, isSelected, hasMonthLabel, hasTotalLabel },
  currency,
  plotHeight,
  onPress,
}: ChartColumnButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Touchable
      aria-label={t('labelWithValue', {
        label: formatDate(month, language, 'monthYear'),
        value: formatMoney(total, currency),
      })}
      aria-selected={isSelected}
      onPress={onPress}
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
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 6 },
  bar: { justifyContent: 'flex-end', pointerEvents: 'none' },
});
