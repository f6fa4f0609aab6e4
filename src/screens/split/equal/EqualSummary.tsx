import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../domain/money';
import type { Share } from '../../../domain/records/bill';

interface EqualSummaryProps {
  shares: readonly Share[];
  currency: string;
}

/** The amount that each person pays, and how many pay one minor unit more. */
export function EqualSummary({
  shares,
  currency,
}: EqualSummaryProps): ReactNode {
  const { t } = useTranslation('split');
  const personCount = shares.length;
  const baseAmount = Math.min(...shares.map(share => share.amount));
  const remainderCount = shares.filter(
    share => share.amount > baseAmount,
  ).length;
  return (
    <SummaryCard accessible>
      <Text variant="captionStrong" color="onSummaryCardVariant">
        {personCount === 1
          ? t('equal.onlyMe')
          : t(remainderCount === 0 ? 'equal.exact' : 'equal.approximate', {
              personCount,
            })}
      </Text>
      <Amount
        amount={baseAmount}
        currency={currency}
        size="large"
        color="onSummaryCard"
      />
      {remainderCount > 0 && (
        <Text variant="caption" color="onSummaryCardVariant">
          {t('equal.remainder', {
            count: remainderCount,
            amount: formatMoney(1, currency),
          })}
        </Text>
      )}
    </SummaryCard>
  );
}
