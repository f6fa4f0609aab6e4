import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { formatDate } from '../../../domain/dateFormat';
import { getMonth } from '../../../domain/dates';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentMonth } from '../../../store/spending/spendingSelectors';

/** Without this, an old or misread `date` would silently leave this month's spending unchanged. */
export function OtherMonthNote({ date }: { date: string }): ReactNode {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const month = formatDate(date, language, 'monthYear');
  return (
    getMonth(date) !== currentMonth && (
      <Banner message={t('otherMonth', { month })} />
    )
  );
}
