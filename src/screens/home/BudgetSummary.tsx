import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { getBudgetStatus } from '../../domain/budgets/budgetProgress';
import { formatShortMoney } from '../../domain/money';
import { SPACING } from '../../theme/metrics';

const COLOR_BY_STATUS = {
  onTrack: 'summaryCardFill',
  nearLimit: 'accent',
  overLimit: 'summaryCardNegativeFill',
} as const;

interface BudgetSummaryProps {
  spent: number;
  limit: number;
  currency: string;
}

export function BudgetSummary({
  spent,
  limit,
  currency,
}: BudgetSummaryProps): ReactNode {
  const { t } = useTranslation('home');
  const status = getBudgetStatus(spent, limit);
  const progress = spent / limit;
  return (
    <View style={styles.summary}>
      <ProgressBar
        progress={progress}
        // Inside a button, VoiceOver reads the bar's label without its value.
        label={t('budget.label', { percent: Math.round(100 * progress) })}
        height={8}
        color={COLOR_BY_STATUS[status]}
        trackColor="summaryCardTrack"
      />
      <Row justify="space-between" canWrap>
        <Text variant="captionStrong" color="onSummaryCard">
          {t(status === 'overLimit' ? 'budget.over' : 'budget.remaining', {
            amount: formatShortMoney(Math.abs(limit - spent), currency),
          })}
        </Text>
        <Text variant="caption" color="onSummaryCardVariant">
          {t('budget.limit', { amount: formatShortMoney(limit, currency) })}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, marginTop: SPACING.lg },
});
