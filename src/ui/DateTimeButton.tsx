import { useState, type ReactNode } from 'react';

import { useCurrentDate } from '../device/CurrentTimeProvider';
import type { DatePickerProps } from '../device/DatePicker';

import { DatePickerSheet } from './DatePickerSheet';
import { useFormatters } from './FormattersContext';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, RADII, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';
import { Touchable } from './Touchable';

interface DateTimeButtonProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
> {
  /** Titles the picker. The button's accessibility label is `<label>: <formatted value>`. */
  label: string;
  hasError?: boolean;
}

/** Shows a date or a time, and opens the platform's picker for it. */
export function DateTimeButton({
  label,
  hasError,
  ...pickerProps
}: DateTimeButtonProps): ReactNode {
  const styles = useStyles();
  const today = useCurrentDate();
  const { formatTime, formatWeekdayDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const { mode, value } = pickerProps;
  const text = mode === 'date' ? formatWeekdayDate(value, today) : formatTime(value);

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsPicking(true)}
        style={styles.target}
      >
        <Text weight="medium" isTabular style={[styles.value, hasError && styles.invalid]}>
          {text}
        </Text>
      </Touchable>
      {isPicking && (
        <DatePickerSheet title={label} {...pickerProps} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  value: {
    fontSize: 15,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.small,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  invalid: {
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: 5,
    borderWidth: 2,
    borderColor: colors.danger,
  },
}));
