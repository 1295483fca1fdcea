import * as v from 'valibot';

import type { LocalDate } from '../localDate';
import type { DecimalSeparator } from '../money';

import { createAmountInputSchema, notesInputSchema } from './inputs';
import { paymentSchema, type Payment } from './payment';

export type PaymentFields = Omit<Payment, 'id' | 'createdAt'>;
export type PaymentFormValues = Omit<PaymentFields, 'amount'> & { amount: string };

export function createPaymentFormSchema(
  decimalSeparator: DecimalSeparator,
  today: LocalDate,
): v.GenericSchema<PaymentFormValues, PaymentFields> {
  const { amount, method, date, deskFileId, quoteId } = paymentSchema.entries;
  return v.object({
    amount: createAmountInputSchema(decimalSeparator, amount),
    method,
    date: v.pipe(date, v.maxValue(today, 'Choose today or an earlier date')),
    deskFileId,
    quoteId,
    note: notesInputSchema,
  });
}
