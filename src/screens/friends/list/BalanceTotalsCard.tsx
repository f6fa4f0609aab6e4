import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Row } from '../../../components/layout/Row';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { createCurrencyComparator } from '../../../domain/currency';
import { useAppSelector } from '../../../store/hooks';
import { selectBalanceTotals } from '../../../store/people/balanceSelectors';
import { selectPreferences } from '../../../store/preferences/preferenceSelectors';
import { SPACING } from '../../../theme/metrics';

/** What all friends owe and are owed, one line a currency. */
export function BalanceTotalsCard(): ReactNode {
  const { t } = useTranslation('friends');
  const compareCurrencies = createCurrencyComparator(
    useAppSelector(selectPreferences).defaultCurrency,
  );
  const totals = [...useAppSelector(selectBalanceTotals)].sort(
    (first, second) => compareCurrencies(first.currency, second.currency),
  );

  function renderColumn(direction: 'owedToMe' | 'owedByMe'): ReactNode {
    const openTotals = totals.filter(total => total[direction] > 0);
    return (
      <View accessible style={styles.column}>
        <Text
          variant="captionStrong"
          color="onSummaryCardVariant"
          style={styles.label}
        >
          {t(`totals.${direction}`)}
        </Text>
        {openTotals.map(total => (
          <Amount
            key={total.currency}
            amount={total[direction]}
            currency={total.currency}
            size="medium"
            color="onSummaryCard"
          />
        ))}
        {openTotals.length === 0 && (
          <Text variant="heading" color="onSummaryCardVariant">
            {t('totals.nothing')}
          </Text>
        )}
      </View>
    );
  }

  return totals.length === 0 ? (
    <SummaryCard accessible>
      <Text variant="title" color="onSummaryCard">
        {t('totals.settledTitle')}
      </Text>
      <Text variant="note" color="onSummaryCardVariant">
        {t('totals.settledMessage')}
      </Text>
    </SummaryCard>
  ) : (
    <SummaryCard>
      <Row gap="md" align="flex-start">
        {renderColumn('owedToMe')}
        {renderColumn('owedByMe')}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  label: { marginBottom: SPACING.xs },
});
