import { useTranslation } from 'react-i18next';
import { formatDate } from '../../domain/dateFormat';
import { shiftDate } from '../../domain/dates';
import { useLanguage } from '../../i18n/useLanguage';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns "Today", "Yesterday" or "5 Jan", with the year when it is not this year, unless `isYearHidden`. */
export function useDateLabel(
  date: string,
  { isYearHidden = false } = {},
): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  if (date === today) {
    return t('dates.today');
  }
  if (date === shiftDate(today, -1)) {
    return t('dates.yesterday');
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(
    date,
    language,
    isThisYear || isYearHidden ? 'dayMonth' : 'date',
  );
}
