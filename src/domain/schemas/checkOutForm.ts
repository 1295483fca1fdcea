import * as v from 'valibot';

import type { LocalDate } from '../localDate';
import type { DecimalSeparator, Money } from '../money';

import { dateSchema, linkSchema, paymentAmountSchema } from './fields';
import { createAmountInputSchema, createOptionalInputSchema } from './inputs';
import { PAYMENT_METHODS, type PaymentMethod } from './payment';

export interface CheckOutFields {
  /** Null records no payment. */
  amount: Money | null;
  method: PaymentMethod;
  quoteId: string | null;
  /** Null dates the payment on the day of the commit. */
  paymentDate: LocalDate | null;
  /** Null sets no new recall date. */
  recallDate: LocalDate | null;
  isBookingNextVisit: boolean;
  isCompletingPlan: boolean;
  /** Ignored if `amount` is null. */
  isOpeningReceipt: boolean;
}

export type CheckOutFormValues = Omit<CheckOutFields, 'amount'> & { amount: string };

export function createCheckOutFormSchema(
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<CheckOutFormValues, CheckOutFields> {
  return v.object({
    amount: createOptionalInputSchema(
      createAmountInputSchema(decimalSeparator, paymentAmountSchema),
    ),
    method: v.picklist(PAYMENT_METHODS),
    quoteId: linkSchema,
    paymentDate: v.nullable(dateSchema),
    recallDate: v.nullable(dateSchema),
    isBookingNextVisit: v.boolean(),
    isCompletingPlan: v.boolean(),
    isOpeningReceipt: v.boolean(),
  });
}
