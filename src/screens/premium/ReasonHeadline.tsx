import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../domain/dateFormat';
import { shiftMonth } from '../../domain/dates';
import { FREE_BUDGET_COUNT, FREE_SCAN_COUNT } from '../../domain/limits';
import { getQuotaMonth } from '../../domain/scanQuota';
import { FREE_MONTH_COUNT } from '../../domain/spending/spendingChart';
import { useLanguage } from '../../i18n/useLanguage';
import type { PremiumReason } from '../../navigation/routes';
import { selectNow } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { PremiumHeadline } from './PremiumHeadline';

interface ReasonHeadlineProps {
  reason?: PremiumReason | 'general';
}

/** Says why the offer opened. */
export function ReasonHeadline({
  reason = 'general',
}: ReasonHeadlineProps): ReactNode {
  const { t } = useTranslation('premium');
  const language = useLanguage();
  const quotaMonth = getQuotaMonth(useAppSelector(selectNow));
  const values = {
    scanLimit: FREE_SCAN_COUNT,
    budgetLimit: FREE_BUDGET_COUNT,
    monthLimit: FREE_MONTH_COUNT,
    renewalDate: formatDate(
      shiftMonth(quotaMonth, 1),
      language,
      'dayLongMonth',
    ),
  };
  return (
    <PremiumHeadline
      title={t(`reasons.${reason}.title`, values)}
      message={t(`reasons.${reason}.message`, values)}
    />
  );
}
