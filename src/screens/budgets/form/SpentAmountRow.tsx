import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dateFormat';
import type { BudgetScope } from '../../../domain/records/budget';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectSpentAmount } from '../../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../../store/hooks';

/** Actual spending in a budget's scope, as a guide to its limit. */
export function SpentAmountRow({ scope }: { scope: BudgetScope }): ReactNode {
  const { t } = useTranslation('budgets');
  const month = formatDate(scope.month, useLanguage(), 'month');
  const spent = useAppSelector(state => selectSpentAmount(state, scope));
  return (
    <Row accessible justify="space-between" canWrap>
      <Text variant="note" color="onSurfaceVariant">
        {t('form.spent', { month })}
      </Text>
      <Amount amount={spent} currency={scope.currency} />
    </Row>
  );
}
