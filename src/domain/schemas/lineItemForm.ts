import * as v from 'valibot';

import {
  calculateTotal,
  formatAmountInput,
  parseAmount,
  type DecimalSeparator,
  type Money,
  type PricedLine,
} from '../money';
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

/** The schema of a form's `lines`. A blank label becomes `defaultLabel`, or is an error. */
export function createLineListInputSchema(
  decimalSeparator: DecimalSeparator,
  defaultLabel = '',
): v.GenericSchema<LineItemFormValues[], LineItemFields[]> {
  return v.pipe(
    v.array(
      v.object({
        serviceId: lineItemSchema.entries.serviceId,
        label: v.pipe(
          v.string(),
          v.transform((text) => cleanText(text) || defaultLabel),
          lineItemSchema.entries.label,
        ),
        qty: quantityInputSchema,
        unitFee: createAmountInputSchema(decimalSeparator),
      }),
    ),
    v.check((lines) => isStorableTotal(calculateTotal(lines)), TOTAL_TOO_LARGE_MESSAGE),
  );
}

export function toLineItemFormValues(
  { serviceId, label, qty, unitFee }: LineItemFields,
  decimalSeparator: DecimalSeparator,
): LineItemFormValues {
  return {
    serviceId,
    label,
    qty: String(qty),
    unitFee: formatAmountInput(unitFee, decimalSeparator),
  };
}

/** Skips the lines that have no fee yet. Returns null if another line has an invalid number. */
export function parsePricedLines(
  lines: readonly LineItemFormValues[],
  decimalSeparator: DecimalSeparator,
): PricedLine[] | null {
  const pricedLines: PricedLine[] = [];
  for (const line of lines) {
    if (cleanText(line.unitFee) === '') continue;
    const quantity = v.safeParse(quantityInputSchema, line.qty);
    const unitFee = parseAmount(line.unitFee, decimalSeparator);
    if (!quantity.success || unitFee === null) return null;
    pricedLines.push({ qty: quantity.output, unitFee });
  }
  return pricedLines;
}
