import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Row';
import { MonthPicker } from '../../../components/MonthPicker';
import { Text } from '../../../components/Text';
import { formatShortMoney } from '../../../domain/money';
import {
  findAdjacentMonths,
  listChartBars,
} from '../../../domain/spending/spendingChart';
import type { StackNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import {
  selectMonthSpending,
  selectMonthSummary,
  selectSpendingHistory,
} from '../../../store/spending/spendingSelectors';
import { SPACING } from '../../../theme/metrics';
import { MonthChange } from './MonthChange';
import { SpendingChart } from './SpendingChart';

interface MonthCardProps {
  month: string;
  currency: string;
  onChangeMonth(month: string): void;
}

/** The month picker, the month's figures and the chart. */
export function MonthCard({
  month,
  currency,
  onChangeMonth,
}: MonthCardProps): ReactNode {
  const { t } = useTranslation('spending');
  const { haptics } = useServices();
  const navigation = useNavigation<StackNavigation>();
  const history = useAppSelector(state =>
    selectSpendingHistory(state, currency),
  );
  const { total, expenses } = useAppSelector(state =>
    selectMonthSpending(state, month, currency),
  );
  const { dailyAverage, change } = useAppSelector(state =>
    selectMonthSummary(state, month, currency),
  );
  const { previousMonth, nextMonth } = findAdjacentMonths(history, month);

  function selectMonth(selectedMonth: string): void {
    haptics.trigger('selection');
    onChangeMonth(selectedMonth);
  }

  function stepTowardMonth(targetMonth: string): void {
    const adjacentMonth = targetMonth < month ? previousMonth : nextMonth;
    if (adjacentMonth === null) {
      navigation.navigate('Premium', { reason: 'history' });
    } else {
      selectMonth(adjacentMonth);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.picker}>
        <MonthPicker
          month={month}
          // Without Premium the arrow stays enabled, and leads to the upgrade screen.
          minMonth={history.isPremium ? (previousMonth ?? month) : undefined}
          maxMonth={nextMonth ?? month}
          onChange={stepTowardMonth}
        />
      </View>
      <Row justify="space-between" gap="md" style={styles.figures}>
        <Amount amount={total} currency={currency} size="large" />
        {expenses.length > 0 && (
          <View style={styles.details}>
            <Text variant="caption" color="onSurfaceVariant" align="right">
              {t('expenseCount', { count: expenses.length })}
            </Text>
            {dailyAverage !== null && (
              <Text variant="caption" color="onSurfaceVariant" align="right">
                {t('dailyAverage', {
                  amount: formatShortMoney(dailyAverage, currency),
                })}
              </Text>
            )}
          </View>
        )}
      </Row>
      <SpendingChart
        bars={listChartBars(history, month)}
        currency={currency}
        selectedMonth={month}
        onSelect={selectMonth}
      />
      {change !== null && (
        <MonthChange change={change} month={month} currency={currency} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: 14 },
  picker: { marginHorizontal: -SPACING.lg },
  figures: { marginBottom: SPACING.sm },
  details: { maxWidth: '45%' },
});
