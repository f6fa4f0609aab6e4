import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { StatCard } from '../../../components/StatCard';
import type { Balance } from '../../../domain/balances';
import { SPACING } from '../../../theme/metrics';

interface BalanceGridProps {
  balances: Balance[];
  onPress(currency: string): void;
}

/** One card a currency, two to a row. */
export function BalanceGrid({
  balances,
  onPress,
}: BalanceGridProps): ReactNode {
  const { t } = useTranslation('friends');
  return (
    <Row align="stretch" canWrap style={styles.grid}>
      {balances.map(({ currency, amount }) => (
        <View key={currency} style={styles.cell}>
          <StatCard
            label={t(amount > 0 ? 'detail.owedToMe' : 'detail.owedByMe', {
              currency,
            })}
            amount={Math.abs(amount)}
            currency={currency}
            color={amount > 0 ? 'positive' : 'negative'}
            onPress={() => onPress(currency)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row' },
});
