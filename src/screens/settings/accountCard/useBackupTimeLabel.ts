import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../domain/dateFormat';
import { toLocalDate } from '../../../domain/dates';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectNow } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';

/** Returns "Backed up just now", "… 5 min ago", "… 2 hr ago" or, after a day, the date. */
export function useBackupTimeLabel(lastSyncedAt: number | null): string {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  if (lastSyncedAt === null) {
    return t('backup.syncing');
  }
  const minuteCount = Math.floor((now - lastSyncedAt) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return t('backup.justNow');
  }
  if (hourCount < 1) {
    return t('backup.minutesAgo', { minuteCount });
  }
  return hourCount < 24
    ? t('backup.hoursAgo', { hourCount })
    : t('backup.onDate', {
        date: formatDate(toLocalDate(lastSyncedAt), language),
      });
}
