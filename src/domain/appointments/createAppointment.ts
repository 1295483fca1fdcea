import type { LocalTimestamp } from '../localDate';
import type { Appointment, AppointmentStatus } from '../schemas/appointment';

type NewAppointmentFields = Pick<Appointment, 'title' | 'start' | 'end'> &
  Partial<
    Pick<
      Appointment,
      | 'deskFileId'
      | 'serviceId'
      | 'serviceLabel'
      | 'planId'
      | 'chairId'
      | 'status'
      | 'isWaitlisted'
      | 'notes'
    >
  >;

// The shortest sequence of moves to each status, so that a status entered by mistake can be undone.
const INITIAL_STATUS_HISTORIES: Record<AppointmentStatus, AppointmentStatus[]> = {
  Scheduled: [],
  Confirmed: ['Scheduled'],
  'Checked In': ['Scheduled'],
  Completed: ['Scheduled', 'Checked In'],
  Cancelled: ['Scheduled'],
  'No Show': ['Scheduled'],
};

export function createAppointment(
  id: string,
  { status = 'Scheduled', ...fields }: NewAppointmentFields,
  now: LocalTimestamp,
): Appointment {
  return {
    deskFileId: null,
    serviceId: null,
    serviceLabel: null,
    planId: null,
    chairId: null,
    isWaitlisted: false,
    notes: '',
    ...fields,
    id,
    status,
    statusHistory: INITIAL_STATUS_HISTORIES[status],
    lastContactAttemptAt: null,
    isSample: false,
    createdAt: now,
    updatedAt: now,
  };
}
