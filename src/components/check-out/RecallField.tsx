import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { addCalendarMonths, addDays, type LocalDate } from '../../domain/localDate';
import { DateChips } from '../../ui/DateChips';
import { useFormatters } from '../../ui/FormattersContext';

import type { CheckOutFieldProps } from './CheckOutFieldProps';
import { NextStepRow } from './NextStepRow';

const DEFAULT_RECALL_MONTH_COUNT = 6;

function listRecallPresets(today: LocalDate): { label: string; date: LocalDate }[] {
  return [
    { label: '3 months', date: addCalendarMonths(today, 3) },
    { label: '6 months', date: addCalendarMonths(today, 6) },
    { label: '1 year', date: addCalendarMonths(today, 12) },
  ];
}

export function RecallField({ form: { control }, checkOut }: CheckOutFieldProps): ReactNode {
  const today = useCurrentDate();
  const { formatShortDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'recallDate' }).field;

  const recallDate = value ?? addCalendarMonths(today, DEFAULT_RECALL_MONTH_COUNT);
  const preset = listRecallPresets(today).find(({ date }) => date === recallDate);
  const storedDate = checkOut.deskFile?.nextFollowUp;
  const dateText = formatShortDate(recallDate, today);

  return (
    <NextStepRow
      icon={Bell}
      title={preset ? `Recall in ${preset.label}` : 'Recall'}
      subtitle={
        storedDate && storedDate > today && storedDate !== recallDate
          ? `${dateText}, instead of ${formatShortDate(storedDate, today)}`
          : `Next follow-up on ${dateText}`
      }
      isChecked={value !== null}
      onChange={(isChecked) => onChange(isChecked ? recallDate : null)}
    />
  );
}

/** Renders nothing unless RecallField is checked. */
export function RecallDateChips({ form }: CheckOutFieldProps): ReactNode {
  const today = useCurrentDate();
  const recallDate = useWatch({ control: form.control, name: 'recallDate' });
  if (recallDate === null) return null;

  return (
    <DateChips
      label="Recall date"
      presets={listRecallPresets(today)}
      value={recallDate}
      minimumDate={addDays(today, 1)}
      onChange={(date) => form.setValue('recallDate', date)}
    />
  );
}
