import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError } from '../../components/fields/FieldError';
import { TextField } from '../../components/fields/TextField';
import { Row } from '../../components/layout/Row';
import { DateField } from './DateField';

interface DateAndNoteFieldsProps {
  date: string;
  note: string;
  noteError: string | null;
  onChange(change: { date: string } | { note: string }): void;
}

/** The last row of an expense's or a repayment's form. */
export function DateAndNoteFields({
  date,
  note,
  noteError,
  onChange,
}: DateAndNoteFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row align="flex-start">
        <DateField
          date={date}
          onChange={value => onChange({ date: value })}
          style={styles.half}
        />
        <TextField
          label={t('fields.note')}
          placeholder={t('optional')}
          value={note}
          isInvalid={noteError !== null}
          returnKeyType="done"
          onChangeText={text => onChange({ note: text })}
          style={styles.half}
        />
      </Row>
      <FieldError message={noteError} />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
