import * as v from 'valibot';

import {
  dateTimeSchema,
  idSchema,
  linkSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
  titleSchema,
} from './fields';

export const APPOINTMENT_STATUSES = [
  'Scheduled',
  'Confirmed',
  'Checked In',
  'Completed',
  'Cancelled',
  'No Show',
] as const;

export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

const statusSchema = v.picklist(APPOINTMENT_STATUSES);

export const appointmentSchema = v.pipe(
  v.object({
    id: idSchema,
    title: titleSchema,
    deskFileId: linkSchema,
    serviceId: linkSchema,
    /** The service's name when it was linked. It remains after the service is deleted. */
    serviceLabel: v.nullable(nameSchema),
    planId: linkSchema,
    /** Null counts as the first chair. */
    chairId: linkSchema,
    start: dateTimeSchema,
    end: dateTimeSchema,
    status: statusSchema,
    /** The earlier statuses, oldest first. */
    statusHistory: v.array(statusSchema),
    isWaitlisted: v.boolean(),
    /** The last unanswered call about this appointment. */
    lastContactAttemptAt: v.nullable(timestampSchema),
    notes: notesSchema,
    isSample: v.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check(({ start, end }) => end > start, 'end must be later than start'),
);

export type Appointment = Readonly<v.InferOutput<typeof appointmentSchema>>;
