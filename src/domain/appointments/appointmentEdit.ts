import { createTimeRange, getDurationMinutes, type TimeRange } from '../availability/timeSlot';
import {
  addMinutes,
  getDatePart,
  getStartOfDay,
  MINUTES_PER_DAY,
  type LocalDateTime,
} from '../localDate';
import {
  APPOINTMENT_STATUSES,
  type Appointment,
  type AppointmentStatus,
} from '../schemas/appointment';
import type { AppointmentFormValues } from '../schemas/appointmentForm';
import type { CarePlan } from '../schemas/plan';

import { applyStatusMove, getStatusMoves } from './appointmentStatus';
import { applyTimeSlot } from './rescheduling';

/** The duration of a new appointment that has no service. */
export const DEFAULT_DURATION_MINUTES = 30;

/** Returns the default duration for a range whose end is not later than its start. */
export function getValidDurationMinutes(range: TimeRange): number {
  return range.end > range.start ? getDurationMinutes(range) : DEFAULT_DURATION_MINUTES;
}

/** Keeps the duration. An invalid range keeps its end instead, if `start` makes it valid. */
export function changeStart(range: TimeRange, start: LocalDateTime): TimeRange {
  if (range.end <= range.start && start < range.end) return { start, end: range.end };
  return createTimeRange(start, getValidDurationMinutes(range));
}

/** Reads 00:00 on the start's date as the midnight that ends that day. */
export function changeEnd({ start }: TimeRange, end: LocalDateTime): TimeRange {
  const isMidnight = end === getStartOfDay(getDatePart(start));
  return { start, end: isMidnight ? addMinutes(end, MINUTES_PER_DAY) : end };
}

/** A new appointment may take any status. A stored one keeps its own or makes an allowed move. */
export function listStatusOptions(
  appointment: Appointment | undefined,
): readonly AppointmentStatus[] {
  if (!appointment) return APPOINTMENT_STATUSES;
  return [appointment.status, ...getStatusMoves(appointment.status)];
}

/** A plan that has a desk file takes the visits of that file only. */
export function canLinkPlan(plan: CarePlan, deskFileId: string | null): boolean {
  return plan.deskFileId === null || plan.deskFileId === deskFileId;
}

/** Applies the rules of a move first, so that a status or a waitlist choice overrides them. */
export function applyAppointmentEdit(
  appointment: Appointment,
  { status, isWaitlisted, ...fields }: AppointmentFormValues,
): Appointment {
  const movedAppointment = applyTimeSlot(appointment, fields);
  const editedAppointment = {
    ...movedAppointment,
    ...fields,
    isWaitlisted: isWaitlisted ?? movedAppointment.isWaitlisted,
    isSample: false,
  };
  const hasStatusMove = status !== null && status !== editedAppointment.status;
  return hasStatusMove ? applyStatusMove(editedAppointment, status) : editedAppointment;
}
