import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { addClosedDates } from '../../data/commands/openingHoursCommands';
import { useDatabase, useRecordsSelector } from '../../data/hooks';
import { countOpenAppointmentsInRange } from '../../data/queries/openAppointmentCounts';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { DateRange } from '../../domain/availability/dateRanges';
import type { LocalDate } from '../../domain/localDate';
import { closedDatesFormSchema } from '../../domain/schemas/settingsForms';
import { Banner } from '../../ui/Banner';
import { DateTimeButton } from '../../ui/DateTimeButton';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { FormSheet } from '../../ui/form/FormSheet';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { useShowToast } from '../../ui/toast/ToastProvider';

export function ClosedDatesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const database = useDatabase();
  const showToast = useShowToast();
  const today = useCurrentDate();
  const { formatCount } = useFormatters();
  const form = useAppForm(closedDatesFormSchema, { startDate: today, endDate: today });
  const { field: startField } = useController({ control: form.control, name: 'startDate' });
  const { field: endField, fieldState } = useController({ control: form.control, name: 'endDate' });
  const range = { startDate: startField.value, endDate: endField.value };
  const bookedCount = useRecordsSelector((records) => countOpenAppointmentsInRange(records, range));

  function changeStartDate(startDate: LocalDate): void {
    const isSingleDay = range.startDate === range.endDate || range.endDate < startDate;
    startField.onChange(startDate);
    endField.onChange(isSingleDay ? startDate : range.endDate);
  }

  async function saveRange(savedRange: DateRange): Promise<void> {
    await addClosedDates(database, savedRange);
    showToast({ message: 'Closed dates saved' });
  }

  return (
    <FormSheet
      form={form}
      title="Close the practice"
      subtitle="No free times are offered on these days."
      onSave={saveRange}
      onClose={onClose}
    >
      <RowGroup>
        <FieldFrame layout="row" label="First day">
          <DateTimeButton
            label="First day"
            mode="date"
            value={range.startDate}
            minimumDate={today}
            onChange={changeStartDate}
          />
        </FieldFrame>
        <FieldFrame layout="row" label="Last day" errorMessage={fieldState.error?.message}>
          <DateTimeButton
            label="Last day"
            mode="date"
            value={range.endDate}
            minimumDate={range.startDate}
            hasError={fieldState.invalid}
            onChange={endField.onChange}
          />
        </FieldFrame>
      </RowGroup>
      {bookedCount > 0 && (
        <Banner
          kind="warning"
          message={`${formatCount(bookedCount, 'visit')} will stay booked until you reschedule or cancel.`}
        />
      )}
    </FormSheet>
  );
}
