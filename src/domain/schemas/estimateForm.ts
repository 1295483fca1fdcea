import * as v from 'valibot';

import type { EstimateInput, EstimateTerms } from '../billing/estimate';
import { ZERO_MONEY, type DecimalSeparator } from '../money';

import { dateSchema, DURATION_RANGE, PLANNED_VISITS_RANGE, type IntegerRange } from './fields';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  createOptionalInputSchema,
} from './inputs';
import {
  createLineListInputSchema,
  parsePricedLines,
  type LineItemFields,
  type LineListFormValues,
} from './lineItemForm';

export const VISIT_COUNT_RANGE: IntegerRange = { min: 0, max: PLANNED_VISITS_RANGE.max };
export const MINUTES_PER_VISIT_RANGE: IntegerRange = { min: 0, max: DURATION_RANGE.max };
export const INTERVAL_DAYS_RANGE: IntegerRange = { min: 0, max: 365 };

export const DEFAULT_LINE_LABEL = 'Service';
// Keeps the completion date within the four-digit years of a LocalDate.
const MAX_START_DATE = '2099-12-31';

type TermFormValues = Record<keyof EstimateTerms, string>;

export type EstimateFormValues = LineListFormValues & TermFormValues;
export type EstimateFields = { lines: LineItemFields[] } & EstimateTerms;

function createTermsSchema(
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<TermFormValues, EstimateTerms> {
  return v.object({
    deposit: v.pipe(
      createOptionalInputSchema(createAmountInputSchema(decimalSeparator)),
      v.transform((deposit) => deposit ?? ZERO_MONEY),
    ),
    visitCount: createIntegerInputSchema(VISIT_COUNT_RANGE),
    minutesPerVisit: createIntegerInputSchema(MINUTES_PER_VISIT_RANGE),
    startDate: v.pipe(dateSchema, v.maxValue(MAX_START_DATE, 'Choose a date before 2100')),
    intervalDays: createIntegerInputSchema(INTERVAL_DAYS_RANGE),
  });
}

export function createEstimateFormSchema(
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<EstimateFormValues, EstimateFields> {
  const linesSchema = v.pipe(
    createLineListInputSchema(decimalSeparator, DEFAULT_LINE_LABEL),
    v.nonEmpty('Add a service or enter a fee to save a quote'),
  );
  return v.intersect([v.object({ lines: linesSchema }), createTermsSchema(decimalSeparator)]);
}

/** Reads a form that is still being filled in. Returns null if a typed number is invalid. */
export function parseEstimateInput(
  values: EstimateFormValues,
  decimalSeparator: DecimalSeparator,
): EstimateInput | null {
  const lines = parsePricedLines(values.lines, decimalSeparator);
  const terms = v.safeParse(createTermsSchema(decimalSeparator), values);
  return lines && terms.success ? { ...terms.output, lines } : null;
}
