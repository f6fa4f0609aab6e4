import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useSheet } from '../../components/sheets/useSheet';
import { DateDialog, type DateInputProps } from './DateDialog';
import { useDateLabel } from './useDateLabel';

/** A date on a card. */
export function DateChip({ date, onChange }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const label = useDateLabel(date);
  const dialog = useSheet();
  return (
    <>
      <Chip
        label={label}
        fieldLabel={t('fields.date')}
        variant="inset"
        icon={Calendar}
        onPress={dialog.open}
      />
      <DateDialog {...dialog.props} date={date} onChange={onChange} />
    </>
  );
}
