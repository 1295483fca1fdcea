import { partition, sort } from 'remeda';

import { isOpenStatus } from '../../domain/appointments/appointmentStatus';
import {
  compareByDueDate,
  compareByLatestCompletion,
  compareByLatestCreation,
  sortByStart,
  sortPaymentsLatestFirst,
} from '../../domain/recordOrder';
import type { Appointment } from '../../domain/schemas/appointment';
import type { FollowUp } from '../../domain/schemas/followUp';
import type { Payment } from '../../domain/schemas/payment';
import type { CarePlan } from '../../domain/schemas/plan';
import type { Quote } from '../../domain/schemas/quote';
import type { Records } from '../records/Records';

export interface DeskFileLinks {
  /** The open ones, earliest first, then the others, latest first. */
  appointments: Appointment[];
  plans: CarePlan[];
  quotes: Quote[];
  payments: Payment[];
  /** The open ones, earliest first, then the done ones, latest first. */
  followUps: FollowUp[];
}

/** Returns the records that refer to a desk file, latest first unless noted. */
export function getDeskFileLinks({ indexes }: Records, deskFileId: string): DeskFileLinks {
  const [openAppointments, closedAppointments] = partition(
    indexes.appointments.byDeskFile.get(deskFileId),
    ({ status }) => isOpenStatus(status),
  );
  const [doneFollowUps, openFollowUps] = partition(
    indexes.followUps.byDeskFile.get(deskFileId),
    ({ done }) => done,
  );

  return {
    appointments: [...sortByStart(openAppointments), ...sortByStart(closedAppointments).reverse()],
    plans: sort(indexes.plans.byDeskFile.get(deskFileId), compareByLatestCreation),
    quotes: sort(indexes.quotes.byDeskFile.get(deskFileId), compareByLatestCreation),
    payments: sortPaymentsLatestFirst(indexes.payments.byDeskFile.get(deskFileId)),
    followUps: [
      ...sort(openFollowUps, compareByDueDate),
      ...sort(doneFollowUps, compareByLatestCompletion),
    ],
  };
}
