import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import type { StackNavigation } from '../../../navigation/routes';
import { selectBudgets } from '../../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../../store/hooks';
import { BudgetIcon } from '../../shared/BudgetIcon';
import { BudgetRow } from '../../shared/BudgetRow';

interface BudgetSectionProps {
  month: string;
  currency: string;
}

export function BudgetSection({
  month,
  currency,
}: BudgetSectionProps): ReactNode {
  const { t } = useTranslation(['spending', 'budgets']);
  const navigation = useNavigation<StackNavigation>();
  const budgets = useAppSelector(state =>
    selectBudgets(state, month, currency),
  );

  function openBudgets(): void {
    navigation.navigate('Budgets', { month });
  }

  return (
    <>
      <SectionHeader
        title={t('budgets:title')}
        action={{ label: t('budgets.manage'), onPress: openBudgets }}
      />
      <ListCard>
        {budgets.map(budget => (
          <BudgetRow key={budget.id} budget={budget} onPress={openBudgets} />
        ))}
        {budgets.length === 0 && (
          <ListRow
            leading={<BudgetIcon categoryId={null} />}
            title={t('budgets.invitation')}
            subtitle={t('budgets.invitationDetail')}
            hasChevron
            onPress={openBudgets}
          />
        )}
      </ListCard>
    </>
  );
}
