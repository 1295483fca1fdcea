import { firstBy } from 'remeda';

import { isOpenStatus } from '../../domain/appointments/appointmentStatus';
import type { CheckOut, PayableQuote, PlanVisit } from '../../domain/appointments/checkOut';
import { isGreaterAmount, ZERO_MONEY } from '../../domain/money';
import { isOpenPlan } from '../../domain/plans/isOpenPlan';
import type { Appointment } from '../../domain/schemas/appointment';
import { findRecord, hasLoaded, type Records } from '../records/Records';

import { getPlanProgress } from './planQueries';
import { getQuoteBalance, listQuotes } from './quoteQueries';

function findPlanVisit(records: Records, appointment: Appointment): PlanVisit | undefined {
  const plan = findRecord(records, 'plans', appointment.planId);
  if (!plan || !isOpenPlan(plan)) return undefined;

  const { doneCount, bookedCount, toBookCount } = getPlanProgress(records, plan);
  const ownBookedCount = isOpenStatus(appointment.status) ? 1 : 0;
  return {
    plan,
    visitNumber: doneCount + ownBookedCount,
    toBookCount,
    isLastVisit: toBookCount === 0 && bookedCount === ownBookedCount,
  };
}

export function listPayableQuotes(records: Records, deskFileId: string): PayableQuote[] {
  return listQuotes(records, { filter: 'Accepted', deskFileId })
    .map(({ id, title }) => ({ id, title, balance: getQuoteBalance(records, id).balance }))
    .filter(({ balance }) => isGreaterAmount(balance, ZERO_MONEY))
    .reverse();
}

function findNextAppointment(records: Records, appointment: Appointment): Appointment | undefined {
  if (appointment.deskFileId === null) return undefined;
  const laterAppointments = records.indexes.appointments.openByDeskFile
    .get(appointment.deskFileId)
    .filter(({ start }) => start > appointment.start);
  return firstBy(laterAppointments, ({ start }) => start);
}

/** Has no plan and no quotes before the `history` stage, when their rows may be incomplete. */
export function getCheckOut(records: Records, appointment: Appointment): CheckOut {
  const hasLoadedHistory = hasLoaded(records, 'history');
  const deskFile = findRecord(records, 'deskFiles', appointment.deskFileId);
  return {
    appointment,
    deskFile,
    service: findRecord(records, 'services', appointment.serviceId),
    planVisit: hasLoadedHistory ? findPlanVisit(records, appointment) : undefined,
    payableQuotes: hasLoadedHistory && deskFile ? listPayableQuotes(records, deskFile.id) : [],
    nextAppointment: findNextAppointment(records, appointment),
  };
}
