import * as v from 'valibot';

import { APPOINTMENT_STATUSES } from './appointment';
import { dateTimeSchema, linkSchema, nameSchema } from './fields';
import { notesInputSchema, titleInputSchema } from './inputs';

export const appointmentFormSchema = v.pipe(
  v.object({
    deskFileId: linkSchema,
    serviceId: linkSchema,
    serviceLabel: v.nullable(nameSchema),
    title: titleInputSchema,
    start: dateTimeSchema,
    end: dateTimeSchema,
    chairId: linkSchema,
    // These two are null until the user sets them, because a change of time can also change them.
    status: v.nullable(v.picklist(APPOINTMENT_STATUSES)),
    isWaitlisted: v.nullable(v.boolean()),
    planId: linkSchema,
    notes: notesInputSchema,
  }),
  v.forward(
    v.check(({ start, end }) => end > start, 'Choose an end that is later than the start'),
    ['end'],
  ),
);

export type AppointmentFormValues = v.InferOutput<typeof appointmentFormSchema>;
