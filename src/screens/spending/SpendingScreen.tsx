import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useSheet } from '../../components/sheets/useSheet';
import type { Expense } from '../../domain/records/expense';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMonthTotal } from '../../store/spending/spendingSelectors';
import { SPACING } from '../../theme/metrics';
import { NotificationOffer } from '../shared/NotificationOffer';
import { RestoreProgressCard } from '../shared/RestoreProgressCard';
import { SelectedCurrencyChip } from '../shared/SelectedCurrencyChip';
import { ExpenseSheet } from './expense/ExpenseSheet';
import { ExpenseList } from './list/ExpenseList';
import { ExpenseListHeading } from './list/ExpenseListHeading';
import { NoExpenses } from './list/NoExpenses';
import { BudgetSection } from './overview/BudgetSection';
import { CategoryBreakdown } from './overview/CategoryBreakdown';
import { MonthCard } from './overview/MonthCard';
import { useSpendingView } from './useSpendingView';

export function SpendingScreen(
  screenProps: TabScreenProps<'Spending'>,
): ReactNode {
  const { t } = useTranslation('spending');
  const { month, currency, filterCategory, ...view } =
    useSpendingView(screenProps);
  const hasExpenses = useAppSelector(
    state => selectMonthTotal(state, month, currency) > 0,
  );
  const expenseSheet = useSheet<Expense | null>();
  const categoryId = filterCategory?.id ?? null;

  function addExpense(): void {
    expenseSheet.open(null);
  }

  const overview = (
    <View style={styles.overview}>
      <RestoreProgressCard />
      <MonthCard
        month={month}
        currency={currency}
        onChangeMonth={view.changeMonth}
      />
      <CategoryBreakdown
        month={month}
        currency={currency}
        selectedCategoryId={categoryId}
        onSelect={view.changeFilter}
      />
      <BudgetSection month={month} currency={currency} />
      {hasExpenses && <NotificationOffer />}
      <ExpenseListHeading
        filterCategory={filterCategory}
        onClearFilter={() => view.changeFilter(null)}
      />
    </View>
  );
  return (
    <Screen>
      <TabHeader
        title={t('title')}
        trailing={
          <Row>
            <SelectedCurrencyChip />
            <IconButton
              icon={Plus}
              label={t('expense.add')}
              variant="tonal"
              onPress={addExpense}
            />
          </Row>
        }
      />
      <ExpenseList
        // A linked month starts at the top.
        key={view.linkCount}
        month={month}
        currency={currency}
        categoryId={categoryId}
        highlightedExpenseId={view.highlightedExpenseId}
        header={overview}
        emptyState={
          <NoExpenses month={month} currency={currency} onAdd={addExpense} />
        }
        onEdit={expenseSheet.open}
      />
      <ExpenseSheet
        key={expenseSheet.key}
        {...expenseSheet.props}
        expense={expenseSheet.data ?? null}
        onSaved={view.revealExpense}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.md } });
