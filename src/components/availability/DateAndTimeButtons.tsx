import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDatePart, getTimePart, joinDateTime, type LocalDateTime } from '../../domain/localDate';
import { DateTimeButton } from '../../ui/DateTimeButton';
import { SPACING } from '../../ui/theme/metrics';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

interface DateAndTimeButtonsProps {
  /** The buttons are labelled `<labelPrefix> date` and `<labelPrefix> time`. */
  labelPrefix: string;
  value: LocalDateTime;
  hasError?: boolean;
  onChange: (value: LocalDateTime) => void;
}

export function DateAndTimeButtons({
  labelPrefix,
  value,
  hasError,
  onChange,
}: DateAndTimeButtonsProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <View style={[styles.buttons, isNarrow && styles.stacked]}>
      <DateTimeButton
        label={`${labelPrefix} date`}
        mode="date"
        value={date}
        hasError={hasError}
        onChange={(newDate) => onChange(joinDateTime(newDate, time))}
      />
      <DateTimeButton
        label={`${labelPrefix} time`}
        mode="time"
        value={time}
        hasError={hasError}
        onChange={(newTime) => onChange(joinDateTime(date, newTime))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Too wide to share a line with a label, so that the rows of one card wrap alike.
  stacked: { minWidth: 250 },
});
