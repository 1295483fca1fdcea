import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useDatabase } from '../../data/hooks';
import { listPayableQuotes } from '../../data/queries/checkOutQueries';
import { getQuoteBalance } from '../../data/queries/quoteQueries';
import { findRecord } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useRecordId } from '../../device/useRecordId';
import { isGreaterAmount, ZERO_MONEY } from '../../domain/money';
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
  /** Keeps a quote that has `deskFileId` or no desk file. Otherwise selects the default quote. */
  matchQuoteToDeskFile: (deskFileId: string | null) => void;
}

export type PaymentControl = PaymentForm['form']['control'];

/** `initialValues` is a stored payment, or the prefilled links of a new one. */
export function usePaymentForm(initialValues: Partial<Payment>): PaymentForm {
  const database = useDatabase();
  const today = useCurrentDate();
  const { locale, formatMoneyInput } = useFormatters();
  const paymentId = useRecordId(initialValues.id);
  const isNew = initialValues.id === undefined;

  function getQuoteDeskFileId(quoteId: string | null): string | null {
    return findRecord(database.getRecords(), 'quotes', quoteId)?.deskFileId ?? null;
  }

  /** As at check-out, a new payment goes toward the desk file's oldest payable quote. */
  function getDefaultQuoteId(deskFileId: string | null): string | null {
    if (!isNew || deskFileId === null) return null;
    return listPayableQuotes(database.getRecords(), deskFileId)[0]?.id ?? null;
  }

  /** Returns an empty string if there is nothing left to pay. */
  function getBalanceInput(quoteId: string | null): string {
    if (quoteId === null) return '';
    const { balance } = getQuoteBalance(database.getRecords(), quoteId, paymentId);
    return isGreaterAmount(balance, ZERO_MONEY) ? formatMoneyInput(balance) : '';
  }

  const { amount, quoteId: initialQuoteId = null } = initialValues;
  const initialDeskFileId = initialValues.deskFileId ?? null;
  const form = useAppForm(createPaymentFormSchema(locale.decimalSeparator, today), {
    amount: amount ? formatMoneyInput(amount) : getBalanceInput(initialQuoteId),
    method: initialValues.method ?? 'Cash',
    date: initialValues.date ?? today,
    deskFileId: initialDeskFileId,
    quoteId: initialQuoteId ?? getDefaultQuoteId(initialDeskFileId),
    note: initialValues.note ?? '',
  });
  const prefilledAmountRef = useRef(getBalanceInput(initialQuoteId));
  const setQuoteId = (quoteId: string | null): void =>
    form.setValue('quoteId', quoteId, { shouldDirty: true });

  /** Keeps a stored or a typed amount. */
  function replacePrefilledAmount(text: string): void {
    const amountText = form.getValues('amount');
    const isPrefilled = isNew && amountText === prefilledAmountRef.current;
    if (!isPrefilled && amountText !== '') return;

    prefilledAmountRef.current = text;
    form.setValue('amount', text, { shouldDirty: true });
    form.clearErrors('amount');
  }

  function selectQuote(quoteId: string): void {
    const deskFileId = getQuoteDeskFileId(quoteId) ?? form.getValues('deskFileId');
    form.setValue('deskFileId', deskFileId, { shouldDirty: true });
    setQuoteId(quoteId);
    replacePrefilledAmount(getBalanceInput(quoteId));
  }

  function matchQuoteToDeskFile(deskFileId: string | null): void {
    const quoteId = form.getValues('quoteId');
    if (quoteId !== null && [null, deskFileId].includes(getQuoteDeskFileId(quoteId))) return;

    setQuoteId(getDefaultQuoteId(deskFileId));
    replacePrefilledAmount('');
  }

  return { paymentId, form, selectQuote, matchQuoteToDeskFile };
}
