import * as v from 'valibot';

import {
  createIntegerSchema,
  feeSchema,
  idSchema,
  linkSchema,
  notesSchema,
  PLANNED_VISITS_RANGE,
  timestampSchema,
  titleSchema,
} from './fields';

export const PLAN_STATUSES = ['Draft', 'Active', 'On Hold', 'Completed', 'Cancelled'] as const;

export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const planSchema = v.object({
  id: idSchema,
  title: titleSchema,
  deskFileId: linkSchema,
  plannedVisits: createIntegerSchema(PLANNED_VISITS_RANGE),
  status: v.picklist(PLAN_STATUSES),
  estimatedFee: feeSchema,
  feeOverridden: v.boolean(),
  notes: notesSchema,
  isSample: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type CarePlan = Readonly<v.InferOutput<typeof planSchema>>;
