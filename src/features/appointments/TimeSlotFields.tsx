import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { AppointmentControl } from './appointmentForm';
import type { TimeSelection } from './useTimeSelection';
import { BookingWarning } from '../../components/BookingWarning';
import { ChairChoiceRow } from '../../components/ChairChoiceRow';
import { DateAndTimeButtons } from '../../components/DateAndTimeButtons';
import { useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { changeEnd, changeStart } from '../../domain/appointmentEdit';
import { isMissedStatus } from '../../domain/appointmentStatus';
import type { Appointment } from '../../domain/schemas/appointment';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { RowGroup } from '../../ui/RowGroup';
import { ValueRow } from '../../ui/ValueRow';

interface TimeSlotFieldsProps {
  control: AppointmentControl;
  appointment: Appointment | undefined;
  timeSelection: TimeSelection;
}

/** The start, the end and the chair, with the warning about them. */
export function TimeSlotFields({
  control,
  appointment,
  timeSelection,
}: TimeSlotFieldsProps): ReactNode {
  const chairs = listChairs(useRecords());
  const { selectTime, selectChair } = timeSelection;
  const [start, chairId, deskFileId, chosenStatus] = useWatch({
    control,
    name: ['start', 'chairId', 'deskFileId', 'status'],
  });
  const {
    field: { ref: fieldRef, value: end },
    fieldState,
  } = useController({ control, name: 'end' });

  const booking = { start, end, chairId, deskFileId, excludedAppointmentId: appointment?.id };
  const status = chosenStatus ?? appointment?.status ?? 'Scheduled';

  return (
    <>
      <RowGroup>
        <ValueRow label="Starts">
          <DateAndTimeButtons
            labelPrefix="Start"
            value={start}
            onChange={(newStart) => selectTime(changeStart(booking, newStart))}
          />
        </ValueRow>
        <FieldFrame
          layout="row"
          label="Ends"
          errorMessage={fieldState.error?.message}
          fieldRef={fieldRef}
        >
          <DateAndTimeButtons
            labelPrefix="End"
            value={end}
            hasError={fieldState.invalid}
            onChange={(newEnd) => selectTime(changeEnd(booking, newEnd))}
          />
        </FieldFrame>
        {chairs.length > 1 && (
          <ChairChoiceRow chairs={chairs} chairId={chairId} onChange={selectChair} />
        )}
      </RowGroup>
      {end > start && !isMissedStatus(status) && <BookingWarning booking={booking} />}
    </>
  );
}
