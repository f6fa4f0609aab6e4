import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../components/fields/Field';
import { PickerField } from '../../components/fields/PickerField';
import { Icon } from '../../components/Icon';
import { useSheet } from '../../components/sheets/useSheet';
import { DateDialog, type DateInputProps } from './DateDialog';
import { useDateLabel } from './useDateLabel';

type DateFieldProps = DateInputProps & Pick<FieldProps, 'style'>;

/** A date in a form. */
export function DateField({
  date,
  style,
  onChange,
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const value = useDateLabel(date);
  const dialog = useSheet();
  return (
    <PickerField
      label={t('fields.date')}
      value={value}
      leading={<Icon icon={Calendar} size={18} />}
      onPress={dialog.open}
      style={style}
    >
      <DateDialog {...dialog.props} date={date} onChange={onChange} />
    </PickerField>
  );
}
