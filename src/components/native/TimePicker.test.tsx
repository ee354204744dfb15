import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2020, 0, 1, 8, 15);
const PICK_EVENT = {
  nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 },
};

const renderPicker = (platform: 'android' | 'ios') => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <TimePicker
      value={{ hour: 19, minute: 30 }}
      label="7:30 PM"
      accessibilityLabel="Reminder time"
      onChange={onChange}
    />,
  );
  return onChange;
};

test('shows the current value in the iOS picker', () => {
  renderPicker('ios');

  expect(screen.root.props.value.toTimeString()).toMatch(/^19:30/);
});

test('reports the time picked on iOS', () => {
  const onChange = renderPicker('ios');

  fireEvent(screen.root, 'valueChange', PICK_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith({ hour: 8, minute: 15 });
});

test('reports the time picked in the Android dialog', () => {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) =>
      onValueChange?.(PICK_EVENT, PICKED_DATE),
    );
  const onChange = renderPicker('android');

  fireEvent.press(
    screen.getByRole('button', { name: 'Reminder time, 7:30 PM' }),
  );

  expect(onChange).toHaveBeenCalledWith({ hour: 8, minute: 15 });
});
