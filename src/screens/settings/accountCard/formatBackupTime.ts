import type { TFunction } from 'i18next';
import { formatDate } from '../../../domain/dateFormat';
import { toLocalDate } from '../../../domain/dates';
import type { Language } from '../../../domain/language';

interface FormatOptions {
  now: number;
  language: Language;
  t: TFunction<'settings'>;
}

/** Returns "Backed up just now", "… 5 min ago", "… 2 hr ago" or, after a day, the date. */
export function formatBackupTime(
  lastSyncedAt: number,
  { now, language, t }: FormatOptions,
): string {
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
