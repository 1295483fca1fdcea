import type { LocalDate } from '../../domain/localDate';
import { sumMoney, type Money } from '../../domain/money';
import { sortPaymentsLatestFirst } from '../../domain/recordOrder';
import type { Payment } from '../../domain/schemas/payment';
import { createGroupIndex, type GroupIndex } from '../records/groupIndex';
import { findRecord, type Records } from '../records/Records';

import { createRecordMatcher } from './recordMatcher';
import { createTermMatcher } from './searchTextCache';

/** Both dates are inclusive. An omitted property sets no limit. */
export interface PaymentScope {
  startDate?: LocalDate;
  endDate?: LocalDate;
  deskFileId?: string;
}

interface PaymentCriteria extends PaymentScope {
  /** Matches the amount, the method, the note, the quote's title and the desk file. */
  query?: string;
  /** The list ends with the day on which it reaches this many payments. */
  minPaymentCount: number;
}

export interface PaymentDay {
  date: LocalDate;
  payments: Payment[];
}

function createPaymentMatcher(records: Records, query: string): (payment: Payment) => boolean {
  const hasTerm = createTermMatcher(records);
  return createRecordMatcher(
    records,
    query,
    ({ amount, method, note, quoteId }, term) =>
      amount.includes(term) ||
      hasTerm(method, term) ||
      hasTerm(note, term) ||
      hasTerm(findRecord(records, 'quotes', quoteId)?.title, term),
  );
}

function getDateIndex({ indexes }: Records, { deskFileId }: PaymentScope): GroupIndex<Payment> {
  const { byDate, byDeskFile } = indexes.payments;
  return deskFileId ? createGroupIndex(({ date }) => date, byDeskFile.get(deskFileId)) : byDate;
}

export function isLimitedScope({ startDate, endDate, deskFileId }: PaymentScope): boolean {
  return Boolean(startDate ?? endDate ?? deskFileId);
}

/** Returns the payments by ascending date, unordered within a day. */
export function listPayments(records: Records, scope: PaymentScope): Payment[] {
  return getDateIndex(records, scope).listItems(scope.startDate, scope.endDate);
}

/** `startDate` and `endDate` are inclusive. */
export function calculateCollectedTotal(
  records: Records,
  startDate: LocalDate,
  endDate: LocalDate,
): Money {
  const { byDate, dailyTotals } = records.indexes.payments;
  return sumMoney(byDate.listKeys(startDate, endDate).map(dailyTotals.getTotal));
}

/** Returns the latest whole days that have a matching payment, latest first. */
export function listPaymentDays(
  records: Records,
  { query = '', minPaymentCount, ...scope }: PaymentCriteria,
): { days: PaymentDay[]; hasEarlierDays: boolean } {
  const isMatch = createPaymentMatcher(records, query);
  const byDate = getDateIndex(records, scope);
  const days: PaymentDay[] = [];
  let paymentCount = 0;
  for (const date of byDate.listKeys(scope.startDate, scope.endDate).reverse()) {
    if (paymentCount >= minPaymentCount) return { days, hasEarlierDays: true };
    const payments = byDate.get(date).filter(isMatch);
    if (payments.length > 0) days.push({ date, payments: sortPaymentsLatestFirst(payments) });
    paymentCount += payments.length;
  }
  return { days, hasEarlierDays: false };
}

/** Returns the quote's payments, latest first. */
export function listQuotePayments({ indexes }: Records, quoteId: string): Payment[] {
  return sortPaymentsLatestFirst(indexes.payments.byQuote.get(quoteId));
}
