import type { ReactNode } from 'react';

import { getDatePart, getTimePart, joinDateTime, type LocalDateTime } from '../domain/localDate';
import { DateTimeButton } from '../ui/DateTimeButton';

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
  const date = getDatePart(value);
  const time = getTimePart(value);
  return (
    <>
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
    </>
  );
}
