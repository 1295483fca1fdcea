import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import {
  getDatePart,
  getTimePart,
  joinDateTime,
  toLocalTimestamp,
  toNoonInstant,
} from '../../domain/localDate';
import type { DatePicker, DatePickerProps } from '../DatePicker';

// No time zone has a clock change on this date, so every time of day exists on it.
const TIME_PICKER_DATE = '2020-01-15';

function toNativeValues({ mode, value, minimumDate, maximumDate }: DatePickerProps): BaseProps {
  return {
    value: mode === 'date' ? toNoonInstant(value) : new Date(joinDateTime(TIME_PICKER_DATE, value)),
    minimumDate: minimumDate ? new Date(joinDateTime(minimumDate, '00:00')) : undefined,
    maximumDate: maximumDate ? new Date(joinDateTime(maximumDate, '23:59')) : undefined,
  };
}

function reportNativeValue({ mode, onChange }: DatePickerProps, instant: Date): void {
  const timestamp = toLocalTimestamp(instant);
  onChange(mode === 'date' ? getDatePart(timestamp) : getTimePart(timestamp));
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...toNativeValues(props)}
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={props.accentColor}
      onValueChange={(_event, instant) => reportNativeValue(props, instant)}
    />
  );
}

// The library's component is not used: each re-render of it resets the open dialog's selection.
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { mode, locale, onDismiss } = props;
  const reportValue = useEffectEvent((instant: Date) => reportNativeValue(props, instant));
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toNativeValues(props),
      mode,
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, instant) => reportValue(instant),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: IosDatePicker }
    : { presentation: 'dialog', Component: AndroidDatePicker };
