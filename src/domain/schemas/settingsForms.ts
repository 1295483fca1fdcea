import * as v from 'valibot';

import { countRangeDays } from '../availability/dateRanges';

import { dateSchema, nameSchema } from './fields';
import {
  createOptionalInputSchema,
  createTextInputSchema,
  notesInputSchema,
  phoneInputSchema,
} from './inputs';
import { dayHoursSchema } from './settings';

const MAX_CLOSED_DAY_COUNT = 366;

export const practiceFormSchema = v.object({
  practiceName: createOptionalInputSchema(nameSchema),
  practicePhone: phoneInputSchema,
});

export const addressFormSchema = v.object({ practiceAddress: notesInputSchema });

export const chairFormSchema = v.object({ name: createTextInputSchema(nameSchema) });

export const dayHoursFormSchema = v.object({
  hours: dayHoursSchema,
  isAppliedToOpenDays: v.boolean(),
});

export type DayHoursFormValues = v.InferOutput<typeof dayHoursFormSchema>;

export const closedDatesFormSchema = v.pipe(
  v.object({ startDate: dateSchema, endDate: dateSchema }),
  v.forward(
    v.check(
      (range) => range.startDate <= range.endDate && countRangeDays(range) <= MAX_CLOSED_DAY_COUNT,
      'Choose a last day within one year from the first day',
    ),
    ['endDate'],
  ),
);
