import * as v from 'valibot';

import { dateTimeSchema, DURATION_RANGE, idSchema, linkSchema, type IntegerRange } from './fields';
import { createIntegerInputSchema, titleInputSchema } from './inputs';

export const BOOKING_INTERVAL_RANGE: IntegerRange = { min: 1, max: 365 };

const visitDraftSchema = v.object({
  /** The id of the appointment that the draft becomes. */
  id: idSchema,
  title: v.string(),
  serviceId: linkSchema,
  durationMinutes: v.number(),
  isIncluded: v.boolean(),
  /** The time that the user chose instead of the proposed one. */
  chosenSlot: v.nullable(
    v.object({ start: dateTimeSchema, end: dateTimeSchema, chairId: linkSchema }),
  ),
});

export type VisitDraft = v.InferOutput<typeof visitDraftSchema>;

export const planBookingFormSchema = v.object({
  intervalDays: createIntegerInputSchema(BOOKING_INTERVAL_RANGE),
  drafts: v.array(visitDraftSchema),
});

export type PlanBookingFormValues = v.InferInput<typeof planBookingFormSchema>;
export type PlanBookingFields = v.InferOutput<typeof planBookingFormSchema>;

export const visitDetailsFormSchema = v.object({
  title: titleInputSchema,
  serviceId: linkSchema,
  durationMinutes: createIntegerInputSchema(DURATION_RANGE),
});

export type VisitDetails = v.InferOutput<typeof visitDetailsFormSchema>;
