import type { UseFormReturn } from 'react-hook-form';

import { useDatabase } from '../../data/hooks';
import { getQuoteBalance } from '../../data/queries/quoteQueries';
import { findRecord } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useRecordId } from '../../device/useRecordId';
import { formatAmountInput, isGreaterAmount, ZERO_MONEY } from '../../domain/money';
import type { Payment } from '../../domain/schemas/payment';
import {
  createPaymentFormSchema,
  type PaymentFields,
  type PaymentFormValues,
} from '../../domain/schemas/paymentForm';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormatters } from '../../ui/FormattersContext';

interface PaymentForm {
  paymentId: string;
  form: UseFormReturn<PaymentFormValues, unknown, PaymentFields>;
  /** Also sets the quote's desk file and, unless the user entered an amount, its balance. */
  selectQuote: (quoteId: string) => void;
  /** Clears a quote that belongs to a desk file other than `deskFileId`. */
  clearMismatchedQuote: (deskFileId: string | null) => void;
}

export type PaymentControl = PaymentForm['form']['control'];

/** `initialValues` is a stored payment, or the prefilled links of a new one. */
export function usePaymentForm(initialValues: Partial<Payment>): PaymentForm {
  const database = useDatabase();
  const today = useCurrentDate();
  const { decimalSeparator } = useFormatters().locale;
  const paymentId = useRecordId(initialValues.id);
  const isNew = initialValues.id === undefined;

  function getQuoteDeskFileId(quoteId: string | null): string | null {
    return findRecord(database.getRecords(), 'quotes', quoteId)?.deskFileId ?? null;
  }

  /** Returns an empty string if there is nothing left to pay. */
  function getBalanceInput(quoteId: string | null): string {
    if (quoteId === null) return '';
    const { balance } = getQuoteBalance(database.getRecords(), quoteId, paymentId);
    return isGreaterAmount(balance, ZERO_MONEY) ? formatAmountInput(balance, decimalSeparator) : '';
  }

  const { amount, quoteId: initialQuoteId = null } = initialValues;
  const form = useAppForm(createPaymentFormSchema(decimalSeparator, today), {
    amount: amount ? formatAmountInput(amount, decimalSeparator) : getBalanceInput(initialQuoteId),
    method: initialValues.method ?? 'Cash',
    date: initialValues.date ?? today,
    deskFileId: initialValues.deskFileId ?? null,
    quoteId: initialQuoteId,
    note: initialValues.note ?? '',
  });

  function selectQuote(quoteId: string): void {
    const values = form.getValues();
    const isAmountPrefilled = isNew && values.amount === getBalanceInput(values.quoteId);
    if (isAmountPrefilled || values.amount === '') {
      form.setValue('amount', getBalanceInput(quoteId), { shouldDirty: true });
      form.clearErrors('amount');
    }
    form.setValue('quoteId', quoteId, { shouldDirty: true });
    form.setValue('deskFileId', getQuoteDeskFileId(quoteId) ?? values.deskFileId, {
      shouldDirty: true,
    });
  }

  function clearMismatchedQuote(deskFileId: string | null): void {
    const quoteDeskFileId = getQuoteDeskFileId(form.getValues('quoteId'));
    if (quoteDeskFileId !== null && quoteDeskFileId !== deskFileId) {
      form.setValue('quoteId', null, { shouldDirty: true });
    }
  }

  return { paymentId, form, selectQuote, clearMismatchedQuote };
}
