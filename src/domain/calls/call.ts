import { getDatePart, type LocalDate, type LocalTimestamp } from '../localDate';
import type { Appointment } from '../schemas/appointment';
import type { DeskFile } from '../schemas/deskFile';

export const CALL_REASONS = ['Confirm', 'Recall', 'Rebook', 'Wants earlier'] as const;

export type CallReason = (typeof CALL_REASONS)[number];

/** A call about an upcoming visit. Its contact attempts are stored on the appointment. */
export interface AppointmentCall {
  reason: 'Confirm' | 'Wants earlier';
  appointment: Appointment;
  deskFile: DeskFile | undefined;
}

/** A call to book a visit. Its contact attempts are stored on the desk file. */
type DeskFileCall = { deskFile: DeskFile } & (
  { reason: 'Recall'; recallDate: LocalDate } | { reason: 'Rebook'; appointment: Appointment }
);

/** One row of the call list. It is derived from the records, and never stored. */
export type Call = AppointmentCall | DeskFileCall;

export function isAppointmentCall(call: Call): call is AppointmentCall {
  return call.reason === 'Confirm' || call.reason === 'Wants earlier';
}

export function isConfirmedCall(call: Call): boolean {
  return call.reason === 'Confirm' && call.appointment.status === 'Confirmed';
}

/** Returns the record that stores the contact attempts of `call`. */
export function getContactRecord(call: Call): Appointment | DeskFile {
  return isAppointmentCall(call) ? call.appointment : call.deskFile;
}

function getFirstListedDate(call: DeskFileCall): LocalDate {
  if (call.reason === 'Recall') return call.recallDate;
  // A visit that is cancelled in advance is listed from its cancellation.
  const { start, updatedAt } = call.appointment;
  return getDatePart(updatedAt < start ? updatedAt : start);
}

/** Ignores a desk file's attempt that is older than the reason for `call`. */
export function getLastContactAttempt(call: Call): LocalTimestamp | null {
  const attemptAt = getContactRecord(call).lastContactAttemptAt;
  if (attemptAt === null || isAppointmentCall(call)) return attemptAt;
  return attemptAt >= getFirstListedDate(call) ? attemptAt : null;
}
