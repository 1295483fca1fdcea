import { applyStatusMove, revertStatusMove } from '../../domain/appointments/appointmentStatus';
import { getRecallDateAfterVisit, type CheckOut } from '../../domain/appointments/checkOut';
import { getDatePart, type LocalDate, type LocalTimestamp } from '../../domain/localDate';
import type { CheckOutFields } from '../../domain/schemas/checkOutForm';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { putRecord, removeRecord, type Change } from '../changes';
import { findRecord, requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

export interface CheckOutRequest {
  /** The records as they were before the check-out. */
  checkOut: Pick<CheckOut, 'appointment' | 'deskFile' | 'planVisit'>;
  /** The same for every retry, so that at most one payment is stored. */
  paymentId: string;
  fields: CheckOutFields;
}

// A request refers only to records that have loaded, so its commit need not wait for the others.
const COMMIT_OPTIONS = { requiredStage: 'schedule' } as const;

function buildRecallChanges(
  deskFile: DeskFile,
  nextFollowUp: LocalDate | null,
  now: LocalTimestamp,
): Change[] {
  if (nextFollowUp === deskFile.nextFollowUp) return [];
  return [putRecord('deskFiles', { ...deskFile, nextFollowUp, updatedAt: now })];
}

/** Completes a Checked In visit, with its payment, recall date and plan status, in one commit. */
export function checkOutAppointment(
  database: Database,
  { checkOut, paymentId, fields }: CheckOutRequest,
): Promise<void> {
  const { amount, method, quoteId, paymentDate, recallDate, isCompletingPlan } = fields;

  return database.commitChanges((records, { now }) => {
    const appointment = requireRecord(records, 'appointments', checkOut.appointment.id);
    const deskFile = findRecord(records, 'deskFiles', appointment.deskFileId);
    const plan = findRecord(records, 'plans', checkOut.planVisit?.plan.id);
    const changes: Change[] = [];

    if (appointment.status !== 'Completed') {
      const completedAppointment = applyStatusMove(appointment, 'Completed');
      changes.push(putRecord('appointments', { ...completedAppointment, updatedAt: now }));
    }
    if (amount !== null) {
      const { deskFileId } = appointment;
      const date = paymentDate ?? getDatePart(now);
      const payment = { id: paymentId, amount, date, method, quoteId, deskFileId, note: '' };
      changes.push(putRecord('payments', { ...payment, createdAt: now }));
    }
    if (deskFile) {
      const date = getRecallDateAfterVisit(appointment, deskFile.nextFollowUp, recallDate);
      changes.push(...buildRecallChanges(deskFile, date, now));
    }
    if (plan && isCompletingPlan) {
      changes.push(putRecord('plans', { ...plan, status: 'Completed', updatedAt: now }));
    }
    return changes;
  }, COMMIT_OPTIONS);
}

/** Reverts `checkOutAppointment` with the same request, in one commit. */
export function undoCheckOut(
  database: Database,
  { checkOut, paymentId, fields }: CheckOutRequest,
): Promise<void> {
  const { deskFile: previousDeskFile, planVisit } = checkOut;

  return database.commitChanges((records, { now }) => {
    const appointment = requireRecord(records, 'appointments', checkOut.appointment.id);
    const changes: Change[] = [];

    if (appointment.status === 'Completed') {
      changes.push(putRecord('appointments', { ...revertStatusMove(appointment), updatedAt: now }));
    }
    if (fields.amount !== null) changes.push(removeRecord('payments', paymentId));
    if (previousDeskFile) {
      const deskFile = requireRecord(records, 'deskFiles', previousDeskFile.id);
      changes.push(...buildRecallChanges(deskFile, previousDeskFile.nextFollowUp, now));
    }
    if (planVisit && fields.isCompletingPlan) {
      const { id, status } = planVisit.plan;
      const plan = requireRecord(records, 'plans', id);
      changes.push(putRecord('plans', { ...plan, status, updatedAt: now }));
    }
    return changes;
  }, COMMIT_OPTIONS);
}
