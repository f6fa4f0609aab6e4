import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatDate } from '../../domain/dateFormat';
import { useLanguage } from '../../i18n/useLanguage';
import type { BudgetCopyResult } from '../../store/budgets/budgetThunks';

interface CopyResultBannerProps {
  result: BudgetCopyResult;
  sourceMonth: string;
  onUpgrade(): void;
}

export function CopyResultBanner({
  result: { copiedCount, existingCount, blockedCount },
  sourceMonth,
  onUpgrade,
}: CopyResultBannerProps): ReactNode {
  const { t } = useTranslation('budgets');
  const month = formatDate(sourceMonth, useLanguage(), 'month');
  const message = [
    copiedCount > 0
      ? t('copy.copied', { count: copiedCount, month })
      : t('copy.nothingCopied'),
    existingCount > 0 && t('copy.existing', { count: existingCount }),
    blockedCount > 0 && t('copy.blocked', { count: blockedCount }),
  ]
    .filter(Boolean)
    .join('\n');
  useAnnouncement(message);
  return blockedCount > 0 ? (
    <Banner tone="warning" message={message} onPress={onUpgrade} />
  ) : (
    <Banner tone={copiedCount > 0 ? 'positive' : 'primary'} message={message} />
  );
}
