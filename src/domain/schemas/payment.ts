import * as v from 'valibot';

import {
  dateSchema,
  idSchema,
  linkSchema,
  notesSchema,
  paymentAmountSchema,
  timestampSchema,
} from './fields';

export const PAYMENT_METHODS = ['Cash', 'Card terminal', 'Transfer', 'Other'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentSchema = v.object({
  id: idSchema,
  amount: paymentAmountSchema,
  date: dateSchema,
  method: v.picklist(PAYMENT_METHODS),
  deskFileId: linkSchema,
  quoteId: linkSchema,
  note: notesSchema,
  createdAt: timestampSchema,
});

export type Payment = Readonly<v.InferOutput<typeof paymentSchema>>;
