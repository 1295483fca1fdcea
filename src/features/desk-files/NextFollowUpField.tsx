import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { addCalendarMonths, addDays, DAYS_PER_WEEK } from '../../domain/localDate';
import type { DeskFileFields, DeskFileFormValues } from '../../domain/schemas/deskFile';
import { DateChips } from '../../ui/DateChips';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { useFormatters } from '../../ui/FormattersContext';

const LABEL = 'Next follow-up';

interface NextFollowUpFieldProps {
  control: Control<DeskFileFormValues, unknown, DeskFileFields>;
}

export function NextFollowUpField({ control }: NextFollowUpFieldProps): ReactNode {
  const today = useCurrentDate();
  const { formatDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'nextFollowUp' }).field;

  const presets = [
    { label: 'None', date: null },
    { label: '1 week', date: addDays(today, DAYS_PER_WEEK) },
    { label: '6 months', date: addCalendarMonths(today, 6) },
  ];

  return (
    <FieldFrame label={value ? `${LABEL}: ${formatDate(value, 'weekdayMonthDayYear')}` : LABEL}>
      <DateChips label={LABEL} presets={presets} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
