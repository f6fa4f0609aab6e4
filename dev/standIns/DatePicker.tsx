import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { formatDate } from '../../src/domain/dateFormat';
import {
  getMonth,
  parseLocalDate,
  shiftDate,
  shiftMonth,
} from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/services/system';

const CELL_SIZE = 40;
const TINT_COLOR = '#0A66D6';

interface CalendarButtonProps {
  title: string;
  label?: string;
  onPress(): void;
}

function CalendarButton({
  title,
  label = title,
  onPress,
}: CalendarButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.button}
      onPress={onPress}
    >
      <Text style={styles.buttonTitle}>{title}</Text>
    </Pressable>
  );
}

function Calendar({
  date,
  language,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(date);
  const [month, setMonth] = useState(getMonth(date));
  const monthStart = parseLocalDate(month);
  const days = Array.from({ length: getDaysInMonth(monthStart) }, (_, index) =>
    shiftDate(month, index),
  );

  return (
    <View testID="date-picker" style={styles.dialog}>
      <View style={styles.row}>
        <CalendarButton
          title="‹"
          label="Previous month"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text style={styles.month}>
          {formatDate(month, language, 'monthYear')}
        </Text>
        <CalendarButton
          title="›"
          label="Next month"
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        <View style={{ width: monthStart.getDay() * CELL_SIZE }} />
        {days.map((day, index) => (
          <Pressable
            key={day}
            role="button"
            aria-label={day}
            style={[styles.cell, day === selectedDate && styles.selectedCell]}
            onPress={() => setSelectedDate(day)}
          >
            <Text
              style={[styles.day, day === selectedDate && styles.selectedDay]}
            >
              {index + 1}
            </Text>
          </Pressable>
        ))}
      </View>
      <View style={styles.row}>
        <CalendarButton title={cancelLabel} onPress={onCancel} />
        <CalendarButton
          title={confirmLabel}
          onPress={() => onConfirm(selectedDate)}
        />
      </View>
    </View>
  );
}

/** Stands in for the system's date dialog. Each day is a button labelled `YYYY-MM-DD`. */
export function DatePicker(props: DatePickerProps): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <Calendar {...props} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  dialog: { padding: 12, borderRadius: 20, backgroundColor: '#FFFFFF' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  month: { color: '#111111', fontSize: 17, fontWeight: '600' },
  button: { paddingHorizontal: 14, paddingVertical: 12 },
  buttonTitle: { color: TINT_COLOR, fontSize: 17, fontWeight: '600' },
  grid: {
    width: 7 * CELL_SIZE,
    height: 6 * CELL_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_SIZE / 2,
  },
  selectedCell: { backgroundColor: TINT_COLOR },
  day: { color: '#111111', fontSize: 16 },
  selectedDay: { color: '#FFFFFF', fontWeight: '600' },
});
