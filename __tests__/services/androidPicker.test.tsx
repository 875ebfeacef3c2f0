import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { TimePicker } from '../../src/components/timePicker/TimePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

test('Android asks for a date, then a time, and backing out picks nothing', () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  render(<TimePicker value={Date.now()} onPick={onPick} onClose={onClose} />);
  expect(dialog().mode).toBe('date');
  dialog().onValueChange({}, new Date(2027, 1, 3, 14));
  expect(dialog()).toMatchObject({ mode: 'time', is24Hour: true });

  dialog().onDismiss();
  expect([onPick.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
  dialog().onValueChange({}, new Date(2027, 0, 6, 8, 30, 12));
  expect(onPick).toHaveBeenCalledWith(new Date(2027, 1, 3, 8, 30).getTime());
});
