import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.useFakeTimers();

test('confirms a Gregorian local date in Thai', () => {
  const onConfirm = jest.fn();
  render(
    <DatePicker
      isVisible
      date="2026-01-01"
      language="th"
      confirmLabel="ตกลง"
      cancelLabel="ยกเลิก"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByText('ตกลง'));

  expect(onConfirm).toHaveBeenCalledWith('2026-01-01');
});
