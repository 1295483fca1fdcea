import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { useAppointmentReschedule } from '../../components/appointments/useAppointmentReschedule';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { createTimeRange, getDurationMinutes } from '../../domain/availability/timeSlot';
import { getDatePart } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Renders nothing unless `appointment` is Checked In and starts on a later day. */
export function EarlyCheckInNotice({ appointment }: { appointment: Appointment }): ReactNode {
  const { status, start, chairId } = appointment;
  const now = useCurrentTime();
  const moveAppointment = useAppointmentReschedule();
  if (status !== 'Checked In' || getDatePart(start) <= getDatePart(now)) return null;

  const slot = { ...createTimeRange(now, getDurationMinutes(appointment)), chairId };
  return (
    <>
      <Banner
        kind="warning"
        message="This visit is booked for a later day. If the patient is here today, move it to now."
      />
      <Button
        label="Move to now"
        icon={CalendarClock}
        variant="soft"
        onPress={() => moveAppointment(appointment, slot)}
      />
    </>
  );
}
