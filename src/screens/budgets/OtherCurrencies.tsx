import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { selectMonthBudgets } from '../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';

interface OtherCurrenciesProps {
  month: string;
  currency: string;
  onSelect(currency: string): void;
}

/** Links to the month's budgets in other currencies, which also count toward the free plan's limit. */
export function OtherCurrencies({
  month,
  currency,
  onSelect,
}: OtherCurrenciesProps): ReactNode {
  const { t } = useTranslation('budgets');
  const budgets = useAppSelector(state => selectMonthBudgets(state, month));
  const codes = Array.from(new Set(budgets.map(budget => budget.currency)))
    .filter(code => code !== currency)
    .sort();
  return (
    codes.length > 0 && (
      <Row canWrap>
        <Text variant="note" color="onSurfaceVariant" style={styles.label}>
          {t('otherCurrencies')}
        </Text>
        {codes.map(code => (
          <Chip key={code} label={code} onPress={() => onSelect(code)} />
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, paddingLeft: SPACING.xs },
});
