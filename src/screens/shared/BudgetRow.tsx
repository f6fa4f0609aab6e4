import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Row } from '../../components/layout/Row';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getBudgetStatus } from '../../domain/budgets/budgetProgress';
import { formatShortMoney } from '../../domain/money';
import type { Budget } from '../../domain/records/budget';
import { selectSpentAmount } from '../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { BudgetIcon } from './BudgetIcon';
import { useBudgetName } from './useBudgetName';

const STATUS_TONES = {
  onTrack: 'positive',
  nearLimit: 'warning',
  overLimit: 'negative',
} as const;

interface BudgetRowProps {
  budget: Budget;
  onPress(budget: Budget): void;
}

export function BudgetRow({ budget, onPress }: BudgetRowProps): ReactNode {
  const { t } = useTranslation('budgets');
  const { categoryId, currency, limit } = budget;
  const name = useBudgetName(categoryId);
  const spent = useAppSelector(state => selectSpentAmount(state, budget));
  const status = getBudgetStatus(spent, limit);
  const tone = STATUS_TONES[status];
  return (
    <Touchable onPress={() => onPress(budget)} style={styles.row}>
      <BudgetIcon categoryId={categoryId} />
      <View style={styles.details}>
        <Row justify="space-between" canWrap>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <Amount amount={spent} currency={currency} />
        </Row>
        <ProgressBar
          progress={spent / limit}
          label={t(`status.${status}`)}
          color={`${tone}Fill`}
        />
        <Row justify="space-between" canWrap>
          <Text variant="captionStrong" color={tone}>
            {t(status === 'overLimit' ? 'over' : 'remaining', {
              amount: formatShortMoney(Math.abs(limit - spent), currency),
            })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('ofLimit', { amount: formatShortMoney(limit, currency) })}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1, gap: SPACING.xs },
  name: { flexShrink: 1 },
});
