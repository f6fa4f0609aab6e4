import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layout/Row';
import { StatCard } from '../../components/StatCard';
import { useAppSelector } from '../../store/hooks';
import { selectBalanceTotals } from '../../store/people/balanceSelectors';

interface BalanceCardsProps {
  currency: string;
  onPress(): void;
}

export function BalanceCards({
  currency,
  onPress,
}: BalanceCardsProps): ReactNode {
  const { t } = useTranslation('home');
  const { owedToMe = 0, owedByMe = 0 } =
    useAppSelector(selectBalanceTotals).find(
      total => total.currency === currency,
    ) ?? {};
  return (
    <Row>
      <StatCard
        label={t('owedToMe')}
        amount={owedToMe}
        currency={currency}
        color={owedToMe > 0 ? 'positive' : 'onSurfaceVariant'}
        onPress={onPress}
      />
      <StatCard
        label={t('owedByMe')}
        amount={owedByMe}
        currency={currency}
        color={owedByMe > 0 ? 'negative' : 'onSurfaceVariant'}
        onPress={onPress}
      />
    </Row>
  );
}
