import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { addDays, DAYS_PER_WEEK } from '../../domain/localDate';
import type { FollowUpFields } from '../../domain/schemas/followUpForm';
import { DateChips } from '../../ui/DateChips';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { useFormatters } from '../../ui/FormattersContext';

const LABEL = 'Due date';

export function DueDateField({ control }: { control: Control<FollowUpFields> }): ReactNode {
  const today = useCurrentDate();
  const { formatDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'dueDate' }).field;
  const presets = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: '1 week', date: addDays(today, DAYS_PER_WEEK) },
  ];

  return (
    <FieldFrame label={`${LABEL}: ${formatDate(value, 'weekdayMonthDayYear')}`}>
      <DateChips label={LABEL} presets={presets} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
