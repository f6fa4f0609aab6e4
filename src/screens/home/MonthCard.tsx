import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { Icon } from '../../components/Icon';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/dateFormat';
import { useLanguage } from '../../i18n/useLanguage';
import type { TabScreenProps } from '../../navigation/routes';
import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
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
  const styles = useStyles();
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
        <Touchable
          onPress={() => navigation.navigate('Budgets', { month })}
          style={styles.invitation}
        >
          <Icon icon={Wallet} size={18} color="accent" />
          <Text variant="label" color="onSummaryCard" style={styles.label}>
            {t('budget.invitation')}
          </Text>
          <Icon icon={ChevronRight} size={18} color="onSummaryCardVariant" />
        </Touchable>
      )}
    </SummaryCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  invitation: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.summaryCardTrack,
  },
  label: { flex: 1 },
}));
