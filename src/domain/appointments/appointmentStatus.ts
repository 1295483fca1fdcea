import type { Appointment, AppointmentStatus } from '../schemas/appointment';

const STATUS_MOVES: Record<AppointmentStatus, readonly AppointmentStatus[]> = {
  Scheduled: ['Confirmed', 'Checked In', 'Cancelled', 'No Show'],
  Confirmed: ['Checked In', 'Cancelled', 'No Show'],
  'Checked In': ['Completed'],
  Completed: [],
  Cancelled: [],
  'No Show': [],
};

/** The statuses that the desk has yet to resolve. */
export const OPEN_STATUSES: readonly AppointmentStatus[] = ['Scheduled', 'Confirmed', 'Checked In'];

export function isOpenStatus(status: AppointmentStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

/** A missed appointment occupies no chair time. */
export function isMissedStatus(status: AppointmentStatus): boolean {
  return status === 'Cancelled' || status === 'No Show';
}

export function getStatusMoves(status: AppointmentStatus): readonly AppointmentStatus[] {
  return STATUS_MOVES[status];
}

export function canMoveStatus(from: AppointmentStatus, to: AppointmentStatus): boolean {
  return getStatusMoves(from).includes(to);
}

export function applyStatusMove(appointment: Appointment, status: AppointmentStatus): Appointment {
  if (!canMoveStatus(appointment.status, status)) {
    throw new Error(`Status move from "${appointment.status}" to "${status}" is not allowed`);
  }
  const statusHistory = [...appointment.statusHistory, appointment.status];
  return { ...appointment, status, statusHistory };
}

/** Returns `appointment` unchanged if its statusHistory is empty. */
export function revertStatusMove(appointment: Appointment): Appointment {
  const status = appointment.statusHistory.at(-1);
  if (status === undefined) return appointment;
  return { ...appointment, status, statusHistory: appointment.statusHistory.slice(0, -1) };
}
