import { reverse, sortBy, sortedIndex, sortedLastIndex } from 'remeda';

import { createSearchTextGetter, getDeskFileIdentityText } from './searchTextCache';
import type { LocalDate } from '../../domain/localDate';
import type { Money } from '../../domain/money';
import type { Payment } from '../../domain/schemas/payment';
import type { Quote } from '../../domain/schemas/quote';
import { matchesSearchTerms, parseSearchTerms } from '../../domain/search';
import { sumPayments } from '../../domain/takings';
import { createGroupIndex, type GroupIndex } from '../records/groupIndex';
import { findRecord, type Records } from '../records/Records';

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

const getQuoteTitleText = createSearchTextGetter<Quote>(({ title }) => [title]);
const getPaymentSearchText = createSearchTextGetter<Payment>(({ amount, method, note }) => [
  amount,
  method,
  note,
]);

function matchesTerms(records: Records, payment: Payment, terms: readonly string[]): boolean {
  if (terms.length === 0) return true;
  const deskFileText = getDeskFileIdentityText(
    findRecord(records, 'deskFiles', payment.deskFileId),
  );
  const quoteText = getQuoteTitleText(findRecord(records, 'quotes', payment.quoteId));
  return matchesSearchTerms(
    `${getPaymentSearchText(payment)}\n${deskFileText}\n${quoteText}`,
    terms,
  );
}

function sortLatestFirst(payments: readonly Payment[]): Payment[] {
  return sortBy(payments, [({ date }) => date, 'desc'], [({ createdAt }) => createdAt, 'desc']);
}

function getDateIndex({ indexes }: Records, { deskFileId }: PaymentScope): GroupIndex<Payment> {
  if (!deskFileId) return indexes.payments.byDate;
  const byDate = createGroupIndex<Payment>(({ date }) => date);
  byDate.applyChanges([], indexes.payments.byDeskFile.get(deskFileId));
  return byDate;
}

function listDates(byDate: GroupIndex<Payment>, { startDate, endDate }: PaymentScope): LocalDate[] {
  const dates = byDate.getSortedKeys();
  return dates.slice(
    startDate ? sortedIndex(dates, startDate) : 0,
    endDate ? sortedLastIndex(dates, endDate) : dates.length,
  );
}

export function isLimitedScope({ startDate, endDate, deskFileId }: PaymentScope): boolean {
  return Boolean(startDate ?? endDate ?? deskFileId);
}

/** Returns the payments by ascending date, unordered within a day. */
export function listPayments(records: Records, scope: PaymentScope): Payment[] {
  const byDate = getDateIndex(records, scope);
  return listDates(byDate, scope).flatMap(byDate.get);
}

/** `startDate` and `endDate` are inclusive. */
export function calculateCollectedTotal(
  records: Records,
  startDate: LocalDate,
  endDate: LocalDate,
): Money {
  return sumPayments(listPayments(records, { startDate, endDate }));
}

/** Returns the latest whole days that have a matching payment, latest first. */
export function listPaymentDays(
  records: Records,
  { query = '', minPaymentCount, ...scope }: PaymentCriteria,
): { days: PaymentDay[]; hasEarlierDays: boolean } {
  const terms = parseSearchTerms(query);
  const byDate = getDateIndex(records, scope);
  const days: PaymentDay[] = [];
  let paymentCount = 0;
  for (const date of reverse(listDates(byDate, scope))) {
    if (paymentCount >= minPaymentCount) return { days, hasEarlierDays: true };
    const payments = byDate.get(date).filter((payment) => matchesTerms(records, payment, terms));
    if (payments.length > 0) days.push({ date, payments: sortLatestFirst(payments) });
    paymentCount += payments.length;
  }
  return { days, hasEarlierDays: false };
}

/** Returns the quote's payments, latest first. */
export function listQuotePayments({ indexes }: Records, quoteId: string): Payment[] {
  return sortLatestFirst(indexes.payments.byQuote.get(quoteId));
}
