import * as v from 'valibot';

import type { DecimalSeparator, Money } from '../money';

import { PLANNED_VISITS_RANGE } from './fields';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  createOptionalInputSchema,
  notesInputSchema,
  titleInputSchema,
} from './inputs';
import {
  createLineListInputSchema,
  type LineItemFields,
  type LineListFormValues,
} from './lineItemForm';
import { planSchema, type CarePlan } from './plan';

type PlanDetails = Pick<CarePlan, 'title' | 'deskFileId' | 'status' | 'notes'>;

export interface PlanFormValues extends PlanDetails, LineListFormValues {
  plannedVisits: string;
  /** The typed fee. While it is null or blank, the fee is the sum of the lines. */
  feeOverride: string | null;
}

export interface PlanFields extends PlanDetails {
  plannedVisits: number;
  lines: LineItemFields[];
  feeOverride: Money | null;
}

export function createPlanFormSchema(
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<PlanFormValues, PlanFields> {
  return v.object({
    title: titleInputSchema,
    deskFileId: planSchema.entries.deskFileId,
    lines: createLineListInputSchema(decimalSeparator),
    feeOverride: v.nullable(createOptionalInputSchema(createAmountInputSchema(decimalSeparator))),
    plannedVisits: createIntegerInputSchema(PLANNED_VISITS_RANGE),
    status: planSchema.entries.status,
    notes: notesInputSchema,
  });
}
