import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/ServicesContext';

export interface DateInputProps {
  /** `YYYY-MM-DD` */
  date: string;
  onChange(date: string): void;
}

interface DateDialogProps extends DateInputProps {
  isVisible: boolean;
  onClose(): void;
}

/** The system's date picker in the interface language. */
export function DateDialog({
  date,
  isVisible,
  onChange,
  onClose,
}: DateDialogProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const language = useLanguage();
  return (
    <DatePicker
      isVisible={isVisible}
      date={date}
      language={language}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      onConfirm={pickedDate => {
        onClose();
        onChange(pickedDate);
      }}
      onCancel={onClose}
    />
  );
}
