import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { BookingWarning } from '../../components/availability/BookingWarning';
import { isMissedStatus } from '../../domain/appointments/appointmentStatus';
import type { Appointment } from '../../domain/schemas/appointment';

import type { AppointmentControl } from './appointmentForm';

interface EditorBookingWarningProps {
  control: AppointmentControl;
  appointment: Appointment | undefined;
}

export function EditorBookingWarning({
  control,
  appointment,
}: EditorBookingWarningProps): ReactNode {
  const [start, end, chairId, deskFileId, chosenStatus] = useWatch({
    control,
    name: ['start', 'end', 'chairId', 'deskFileId', 'status'],
  });
  if (end <= start || isMissedStatus(chosenStatus ?? appointment?.status ?? 'Scheduled'))
    return null;
  return (
    <BookingWarning
      booking={{ start, end, chairId, deskFileId, excludedAppointmentId: appointment?.id }}
    />
  );
}
