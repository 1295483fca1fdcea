import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEFAULT_LOCALE } from '../../domain/format/locale';
import type { DatePickerProps } from '../DatePicker';

import { nativeDatePicker } from './nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function createPicker(props: Partial<DatePickerProps> = {}) {
  return (
    <nativeDatePicker.Component
      mode="date"
      value="2027-01-12"
      locale={DEFAULT_LOCALE}
      accentColor="teal"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getNativeProps(): BaseProps {
  const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return (nativePicker as jest.Mock).mock.lastCall[0];
}

test.each([
  ['date', '2027-01-12', '2027-03-14'],
  ['time', '09:00', '23:30'],
] as const)('reports the local %s of the picked instant', (mode, value, expected) => {
  const onChange = jest.fn();
  render(createPicker({ mode, value, onChange }));

  getNativeProps().onValueChange!(
    { nativeEvent: { timestamp: 0, utcOffset: 0 } },
    new Date(2027, 2, 14, 23, 30),
  );

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('opens on the local date of its value', () => {
  render(createPicker({ value: '2027-01-12' }));

  expect(getNativeProps().value.toDateString()).toBe('Tue Jan 12 2027');
});

test('includes the whole day of maximumDate', () => {
  render(createPicker({ maximumDate: '2027-01-12' }));

  expect(getNativeProps().maximumDate).toEqual(new Date(2027, 0, 12, 23, 59));
});

test('opens no further dialog on a re-render', () => {
  const { rerender } = render(createPicker());
  jest.mocked(DateTimePickerAndroid.open).mockClear();

  rerender(createPicker());

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
