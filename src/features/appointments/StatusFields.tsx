import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { listStatusOptions } from '../../domain/appointments/appointmentEdit';
import { applyTimeSlot, RESCHEDULABLE_STATUSES } from '../../domain/appointments/rescheduling';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import { Banner } from '../../ui/Banner';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';

import type { AppointmentControl } from './appointmentForm';

interface StatusFieldsProps {
  control: AppointmentControl;
  appointment: Appointment | undefined;
}

/** Shows the status and the waitlist switch as Save will store them. */
export function StatusFields({ control, appointment }: StatusFieldsProps): ReactNode {
  const [start, end, chairId] = useWatch({ control, name: ['start', 'end', 'chairId'] });
  const { value: chosenStatus, onChange: setChosenStatus } = useController({
    control,
    name: 'status',
  }).field;
  const { value: isWaitlisted, onChange: setIsWaitlisted } = useController({
    control,
    name: 'isWaitlisted',
  }).field;

  const movedAppointment = appointment && applyTimeSlot(appointment, { start, end, chairId });
  const status = chosenStatus ?? movedAppointment?.status ?? 'Scheduled';

  function selectStatus(option: AppointmentStatus): void {
    // No move leads to Scheduled, so choosing it only withdraws an earlier choice.
    setChosenStatus(option === 'Scheduled' ? null : option);
  }

  return (
    <>
      <FieldFrame label="Status">
        <ChoiceChips
          options={listStatusOptions(movedAppointment)}
          value={status}
          onChange={selectStatus}
        />
      </FieldFrame>
      {appointment?.status === 'Confirmed' && status === 'Scheduled' && (
        <Banner
          kind="info"
          message="The new day needs confirming. If the patient has agreed to it, choose Confirmed."
        />
      )}
      {RESCHEDULABLE_STATUSES.includes(status) && (
        <RowGroup>
          <SwitchRow
            label="Wants an earlier time"
            description="Suggested when a cancellation frees one"
            value={isWaitlisted ?? movedAppointment?.isWaitlisted ?? false}
            onChange={setIsWaitlisted}
          />
        </RowGroup>
      )}
    </>
  );
}
