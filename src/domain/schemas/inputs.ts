import * as v from 'valibot';

import { parseAmount, type DecimalSeparator, type Money } from '../money';
import { cleanPhone, cleanText, normalizeDigits } from '../text';

import {
  createIntegerSchema,
  feeSchema,
  notesSchema,
  phoneSchema,
  titleSchema,
  type IntegerRange,
} from './fields';

// An input schema converts typed text to a stored value, then applies that value's field schema.

export function createTextInputSchema(schema: v.GenericSchema<string>): v.GenericSchema<string> {
  return v.pipe(v.string(), v.transform(cleanText), schema);
}

/** Blank text becomes null. */
export function createOptionalInputSchema<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string, Output | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => cleanText(text) || null),
    v.nullable(schema),
  );
}

export function createIntegerInputSchema(range: IntegerRange): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.transform(parseInteger), createIntegerSchema(range));
}

/** Returns NaN unless `text` is a sequence of digits. */
export function parseInteger(text: string): number {
  const digits = normalizeDigits(cleanText(text));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function createAmountInputSchema(
  decimalSeparator: DecimalSeparator,
  schema: v.GenericSchema<Money> = feeSchema,
): v.GenericSchema<string, Money> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const amount = parseAmount(dataset.value, decimalSeparator);
      if (amount !== null) return amount;
      addIssue({ message: `Enter an amount like 120${decimalSeparator}50, with up to 2 decimals` });
      return NEVER;
    }),
    schema,
  );
}

export const titleInputSchema = createTextInputSchema(titleSchema);
export const notesInputSchema = createTextInputSchema(notesSchema);
export const phoneInputSchema = createOptionalInputSchema(
  v.pipe(v.string(), v.transform(cleanPhone), phoneSchema),
);
