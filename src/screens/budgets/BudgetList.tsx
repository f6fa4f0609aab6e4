import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/lists/ListCard';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { formatDate } from '../../domain/dateFormat';
import type { Budget } from '../../domain/records/budget';
import { useLanguage } from '../../i18n/useLanguage';
import { selectBudgets } from '../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../store/hooks';
import { BudgetRow } from '../shared/BudgetRow';
import { NotificationOffer } from '../shared/NotificationOffer';

interface BudgetListProps {
  month: string;
  currency: string;
  onEdit(budget: Budget): void;
}

export function BudgetList({
  month,
  currency,
  onEdit,
}: BudgetListProps): ReactNode {
  const { t } = useTranslation('budgets');
  const language = useLanguage();
  const budgets = useAppSelector(state =>
    selectBudgets(state, month, currency),
  );
  if (budgets.length === 0) {
    return (
      <StatusMessage
        icon={Wallet}
        title={t('empty.title', {
          month: formatDate(month, language, 'month'),
        })}
        message={t('empty.message', { currency })}
        style={styles.empty}
      />
    );
  }

  const overallBudget = budgets.find(budget => budget.categoryId === null);
  const categoryBudgets = budgets.filter(budget => budget !== overallBudget);
  return (
    <>
      {overallBudget && (
        <ListCard>
          <BudgetRow budget={overallBudget} onPress={onEdit} />
        </ListCard>
      )}
      {categoryBudgets.length > 0 && (
        <>
          <SectionHeader title={t('byCategory')} />
          <ListCard>
            {categoryBudgets.map(budget => (
              <BudgetRow key={budget.id} budget={budget} onPress={onEdit} />
            ))}
          </ListCard>
        </>
      )}
      <NotificationOffer />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
});
