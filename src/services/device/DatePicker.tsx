import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { parseLocalDate, toLocalDate } from '../../domain/dates';
import type { Language } from '../../domain/language';
import type { DatePickerProps } from '../system';

/** Only iOS takes a locale. Android's calendar follows the system's language for this app. */
const IOS_LOCALES: Record<Language, string> = {
  th: 'th_TH@calendar=buddhist',
  en: 'en_GB@calendar=gregorian',
};

export function DatePicker({
  isVisible,
  date,
  language,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      date={parseLocalDate(date)}
      locale={IOS_LOCALES[language]}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={selection => onConfirm(toLocalDate(selection))}
      onCancel={() => onCancel()}
    />
  );
}
