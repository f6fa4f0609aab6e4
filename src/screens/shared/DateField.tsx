import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from '../../components/fields/Field';
import { useFieldBoxStyles } from '../../components/fields/useFieldBoxStyles';
import { Icon } from '../../components/Icon';
import { useSheet } from '../../components/sheets/useSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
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
  const boxStyles = useFieldBoxStyles();
  const label = t('fields.date');
  const value = useDateLabel(date);
  const dialog = useSheet();
  return (
    <Field label={label} style={style}>
      <Touchable
        aria-label={t('labelWithValue', { label, value })}
        onPress={dialog.open}
        style={boxStyles.box}
      >
        <Icon icon={Calendar} size={18} />
        <Text style={styles.value}>{value}</Text>
      </Touchable>
      <DateDialog {...dialog.props} date={date} onChange={onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
