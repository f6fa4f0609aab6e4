import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { MonthPicker } from '../../../components/MonthPicker';
import {
  canChartMonth,
  findAdjacentMonths,
  listChartBars,
} from '../../../domain/spending/spendingChart';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import {
  selectMonthSpending,
  selectMonthSummary,
  selectSpendingHistory,
} from '../../../store/spending/spendingSelectors';
import { SPACING } from '../../../theme/metrics';
import { ChartLimitBanner } from './ChartLimitBanner';
import { MonthChange } from './MonthChange';
import { MonthFigures } from './MonthFigures';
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
  const { haptics } = useServices();
  const history = useAppSelector(state =>
    selectSpendingHistory(state, currency),
  );
  const spending = useAppSelector(state =>
    selectMonthSpending(state, month, currency),
  );
  const { dailyAverage, change } = useAppSelector(state =>
    selectMonthSummary(state, month, currency),
  );
  const { previousMonth, nextMonth } = findAdjacentMonths(history, month);
  const minMonth = previousMonth ?? month;
  const maxMonth = nextMonth ?? month;

  function selectMonth(selectedMonth: string): void {
    haptics.trigger('selection');
    onChangeMonth(selectedMonth);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.picker}>
        <MonthPicker
          month={month}
          minMonth={minMonth}
          maxMonth={maxMonth}
          onChange={target => selectMonth(target < month ? minMonth : maxMonth)}
        />
      </View>
      <MonthFigures
        {...spending}
        currency={currency}
        dailyAverage={dailyAverage}
      />
      <SpendingChart
        bars={listChartBars(history, month)}
        currency={currency}
        selectedMonth={month}
        onSelect={selectMonth}
      />
      {!canChartMonth(history, month) && <ChartLimitBanner />}
      {change !== null && (
        <MonthChange change={change} month={month} currency={currency} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: 14 },
  picker: { marginHorizontal: -SPACING.lg },
});
