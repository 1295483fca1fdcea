import Big from 'big.js';
import { uniqueBy } from 'remeda';
import * as v from 'valibot';

import { getDurationMinutes } from '../availability/timeSlot';
import { addDays, DAYS_PER_WEEK, getDatePart, type LocalDate } from '../localDate';
import { isGreaterAmount, toMoney, type Money } from '../money';
import type { Appointment } from '../schemas/appointment';
import type { CheckOutFormValues } from '../schemas/checkOutForm';
import type { DeskFile } from '../schemas/deskFile';
import { paymentAmountSchema } from '../schemas/fields';
import type { CarePlan } from '../schemas/plan';
import type { Service } from '../schemas/service';

import type { AppointmentPrefill } from './AppointmentPrefill';

/** An Accepted quote with a positive balance. */
export interface PayableQuote {
  id: string;
  title: string;
  balance: Money;
}

export interface PlanVisit {
  plan: CarePlan;
  /** 1 for the plan's first completed visit. */
  visitNumber: number;
  toBookCount: number;
  /** True if no other visit of the plan is booked or left to book. */
  isLastVisit: boolean;
}

/** The records that one check-out reads. */
export interface CheckOut {
  appointment: Appointment;
  deskFile: DeskFile | undefined;
  service: Service | undefined;
  /** Undefined without a plan, and if the plan is Completed or Cancelled. */
  planVisit: PlanVisit | undefined;
  /** Oldest first. */
  payableQuotes: PayableQuote[];
  /** The desk file's first open appointment after this one. */
  nextAppointment: Appointment | undefined;
}

interface SuggestedAmount {
  label: string;
  amount: Money;
}

/** The defaults record no payment, set no recall and leave the plan's status unchanged. */
export function getCheckOutDefaults({ planVisit, payableQuotes }: CheckOut): CheckOutFormValues {
  // A quote has no link to a plan, but one that was created from a plan has its title.
  const planQuote = payableQuotes.find(({ title }) => title === planVisit?.plan.title);
  return {
    amount: '',
    method: 'Cash',
    quoteId: (planQuote ?? payableQuotes[0])?.id ?? null,
    paymentDate: null,
    recallDate: null,
    isBookingNextVisit: planVisit?.plan.status === 'Active' && planVisit.toBookCount > 0,
    isCompletingPlan: false,
    isOpeningReceipt: false,
  };
}

function listServiceFees({ feeMin, feeMax }: Service): SuggestedAmount[] {
  if (feeMin === feeMax) return [{ label: 'Fee', amount: feeMin }];
  return [
    { label: 'Min fee', amount: feeMin },
    { label: 'Max fee', amount: feeMax },
  ];
}

function listQuoteAmounts(
  { balance }: PayableQuote,
  planVisit: PlanVisit | undefined,
): SuggestedAmount[] {
  const balanceAmount = { label: 'Balance', amount: balance };
  // Includes the visit that is being checked out.
  const remainingCount = planVisit ? planVisit.plan.plannedVisits - planVisit.visitNumber + 1 : 1;
  if (remainingCount <= 1) return [balanceAmount];
  return [
    balanceAmount,
    { label: 'Per visit', amount: toMoney(new Big(balance).div(remainingCount)) },
  ];
}

/** Returns distinct, valid payment amounts, none of which overpays `quote`. */
export function listSuggestedAmounts(
  { service, planVisit }: CheckOut,
  quote: PayableQuote | undefined,
): SuggestedAmount[] {
  const fees = service ? listServiceFees(service) : [];
  const candidates = quote
    ? [
        ...listQuoteAmounts(quote, planVisit),
        ...fees.filter(({ amount }) => !isGreaterAmount(amount, quote.balance)),
      ]
    : fees;
  return uniqueBy(candidates, ({ amount }) => amount).filter(({ amount }) =>
    v.is(paymentAmountSchema, amount),
  );
}

/** Continues a plan that has visits to book. Otherwise repeats the visit, from `recallDate` if set. */
export function buildNextVisitPrefill(
  { appointment, deskFile, service, planVisit }: CheckOut,
  recallDate: LocalDate | null,
  today: LocalDate,
): AppointmentPrefill & { date: LocalDate } {
  const sharedFields = {
    deskFileId: deskFile?.id,
    durationMinutes: getDurationMinutes(appointment),
  };
  const nextWeekDate = addDays(today, DAYS_PER_WEEK);
  if (planVisit && planVisit.toBookCount > 0) {
    const { id: planId, title } = planVisit.plan;
    return { ...sharedFields, planId, title, date: nextWeekDate };
  }
  return {
    ...sharedFields,
    serviceId: service?.active ? service.id : undefined,
    title: appointment.title,
    date: recallDate ?? nextWeekDate,
  };
}

/** Without a `newDate`, keeps `storedDate` only if it is after the day of `visit`. */
export function getRecallDateAfterVisit(
  visit: Appointment,
  storedDate: LocalDate | null,
  newDate: LocalDate | null,
): LocalDate | null {
  const isStillPending = storedDate !== null && storedDate > getDatePart(visit.start);
  return newDate ?? (isStillPending ? storedDate : null);
}
