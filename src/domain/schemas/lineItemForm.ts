import * as v from 'valibot';

import type { Formatters } from '../format/formatters';
import { calculateTotal, type DecimalSeparator, type Money, type PricedLine } from '../money';
import { cleanText } from '../text';

import { feeSchema, QUANTITY_RANGE } from './fields';
import { createAmountInputSchema, createIntegerInputSchema } from './inputs';
import { lineItemSchema, type LineItem } from './lineItem';

/** A line without its id, which the commit assigns. */
export type LineItemFields = Omit<LineItem, 'id'>;

export interface LineItemFormValues {
  serviceId: string | null;
  label: string;
  qty: string;
  unitFee: string;
}

/** The part of a form's values that LineItemEditor edits. */
export interface LineListFormValues {
  lines: LineItemFormValues[];
}

export const TOTAL_TOO_LARGE_MESSAGE =
  'Lower a fee or a quantity: the total must be below 1,000,000,000';

const quantityInputSchema = createIntegerInputSchema(QUANTITY_RANGE);

export function isStorableTotal(total: Money): boolean {
  return v.is(feeSchema, total);
}

export function isBlankLine({ label, unitFee }: LineItemFormValues): boolean {
  return cleanText(label + unitFee) === '';
}

/**
 * The schema of a form's `lines`. It omits blank lines. In any other line, a blank label becomes
 * `defaultLabel`, or is an error.
 */
export function createLineListInputSchema(
  decimalSeparator: DecimalSeparator,
  defaultLabel = '',
): v.GenericSchema<LineItemFormValues[], LineItemFields[]> {
  const lineSchema = v.object({
    serviceId: lineItemSchema.entries.serviceId,
    label: v.pipe(
      v.string(),
      v.transform((text) => cleanText(text) || defaultLabel),
      lineItemSchema.entries.label,
    ),
    qty: quantityInputSchema,
    unitFee: createAmountInputSchema(decimalSeparator),
  });

  return v.pipe(
    v.custom<LineItemFormValues[]>(Array.isArray),
    // A blank line stays as null during validation, so that each error has its line's index.
    v.transform((lines) => lines.map((line) => (isBlankLine(line) ? null : line))),
    v.array(v.nullable(lineSchema)),
    v.transform((lines) => lines.filter((line) => line !== null)),
    v.check((lines) => isStorableTotal(calculateTotal(lines)), TOTAL_TOO_LARGE_MESSAGE),
  );
}

export function toLineItemFormValues(
  { serviceId, label, qty, unitFee }: LineItemFields,
  { formatMoneyInput }: Formatters,
): LineItemFormValues {
  return { serviceId, label, qty: String(qty), unitFee: formatMoneyInput(unitFee) };
}

/** Skips the lines that have no fee yet. Returns null if another line has an invalid number. */
export function parsePricedLines(
  lines: readonly LineItemFormValues[],
  decimalSeparator: DecimalSeparator,
): PricedLine[] | null {
  const result = v.safeParse(
    v.array(
      v.object({ qty: quantityInputSchema, unitFee: createAmountInputSchema(decimalSeparator) }),
    ),
    lines.filter(({ unitFee }) => cleanText(unitFee) !== ''),
  );
  return result.success ? result.output : null;
}
