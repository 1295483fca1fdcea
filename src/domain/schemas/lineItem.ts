import * as v from 'valibot';

import {
  createIntegerSchema,
  createLabelSchema,
  feeSchema,
  idSchema,
  linkSchema,
  QUANTITY_RANGE,
} from './fields';

/** The fields that plan lines, quote lines and estimator lines have in common. */
export const lineItemSchema = v.object({
  id: idSchema,
  serviceId: linkSchema,
  label: createLabelSchema('Enter a description'),
  qty: createIntegerSchema(QUANTITY_RANGE),
  unitFee: feeSchema,
});

export type LineItem = Readonly<v.InferOutput<typeof lineItemSchema>>;

const storedLineEntries = {
  ...lineItemSchema.entries,
  /** The index of the line within its plan or quote. */
  sortIndex: v.number(),
};

export const planLineSchema = v.object({ ...storedLineEntries, planId: idSchema });
export const quoteLineSchema = v.object({ ...storedLineEntries, quoteId: idSchema });

export type PlanLine = Readonly<v.InferOutput<typeof planLineSchema>>;
export type QuoteLine = Readonly<v.InferOutput<typeof quoteLineSchema>>;
