import type { ReactNode } from 'react';

import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getDurationMinutes, type TimeSlot } from '../../domain/availability/timeSlot';
import type { Appointment } from '../../domain/schemas/appointment';
import { FreeTimeSheet } from '../availability/FreeTimeSheet';

import { useAppointmentReschedule } from './useAppointmentReschedule';

interface RescheduleSheetProps {
  appointment: Appointment;
  onClose: () => void;
}

export function RescheduleSheet({ appointment, onClose }: RescheduleSheetProps): ReactNode {
  const today = useCurrentDate();
  const moveAppointment = useAppointmentReschedule();

  async function moveAndClose(slot: TimeSlot): Promise<void> {
    if (await moveAppointment(appointment, slot)) onClose();
  }

  return (
    <FreeTimeSheet
      title={`Move ${appointment.title}`}
      criteria={{
        durationMinutes: getDurationMinutes(appointment),
        deskFileId: appointment.deskFileId,
        preferredChairId: appointment.chairId,
        excludedAppointmentId: appointment.id,
      }}
      currentStart={appointment.start}
      initialDate={appointment.isWaitlisted ? today : undefined}
      onSelect={moveAndClose}
      onClose={onClose}
    />
  );
}
