import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/dateFormat';
import { useLanguage } from '../../i18n/useLanguage';
import type { TabScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { BudgetSummary } from './BudgetSummary';

interface MonthCardProps {
  month: string;
  currency: string;
  spent: number;
  /** The total budget, or null if the month has none. */
  limit: number | null;
}

export function MonthCard({
  month,
  currency,
  spent,
  limit,
}: MonthCardProps): ReactNode {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  return (
    <SummaryCard>
      <Touchable
        onPress={() => navigation.navigate('Spending', { month, currency })}
      >
        <Text variant="captionStrong" color="onSummaryCardVariant">
          {t('spentInMonth', { month: formatDate(month, language, 'month') })}
        </Text>
        <Amount
          amount={spent}
          currency={currency}
          size="large"
          color="onSummaryCard"
        />
        {limit !== null && (
          <BudgetSummary spent={spent} limit={limit} currency={currency} />
        )}
      </Touchable>
      {limit === null && (
        <Button
          label={t('budget.invitation')}
          icon={Wallet}
          variant="accent"
          size="small"
          onPress={() => navigation.navigate('Budgets', { month })}
          style={styles.invitation}
        />
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  invitation: { alignSelf: 'flex-start', marginTop: SPACING.md },
});
