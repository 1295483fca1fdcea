import { createAppointment } from '../../domain/appointments/createAppointment';
import type { VisitProposal } from '../../domain/plans/proposeVisitTimes';
import type { CarePlan } from '../../domain/schemas/plan';
import { putRecord, removeRecord } from '../changes';
import { findRecord, requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

/**
 * Stores the proposals that have a time, and activates a Draft plan, in one commit. An appointment
 * takes its proposal's id, so a retry adds no duplicate.
 */
export function bookPlanVisits(
  database: Database,
  planId: string,
  proposals: readonly VisitProposal[],
): Promise<void> {
  return database.commitChanges((records, { now }) => {
    const plan = requireRecord(records, 'plans', planId);
    const { deskFileId } = plan;
    const changes = proposals.flatMap(({ id, title, serviceId, slot }) => {
      if (!slot) return [];
      const serviceLabel = findRecord(records, 'services', serviceId)?.name ?? null;
      const fields = { ...slot, title, serviceId, serviceLabel, planId, deskFileId };
      return putRecord('appointments', createAppointment(id, fields, now));
    });
    if (plan.status !== 'Draft') return changes;
    return [...changes, putRecord('plans', { ...plan, status: 'Active', updatedAt: now })];
  });
}

/** `previousPlan` is the plan as it was before `bookPlanVisits`. */
export function undoPlanBooking(
  database: Database,
  previousPlan: CarePlan,
  proposals: readonly VisitProposal[],
): Promise<void> {
  return database.commitChanges((records, { now }) => {
    const changes = proposals.map(({ id }) => removeRecord('appointments', id));
    const plan = records.plans.get(previousPlan.id);
    if (previousPlan.status !== 'Draft' || plan?.status !== 'Active') return changes;
    return [...changes, putRecord('plans', { ...plan, status: 'Draft', updatedAt: now })];
  });
}
