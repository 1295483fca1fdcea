import { calculatePlanProgress, type PlanProgress } from '../../domain/plans/planProgress';
import { sortByStart } from '../../domain/recordOrder';
import type { Appointment } from '../../domain/schemas/appointment';
import type { CarePlan, PlanStatus } from '../../domain/schemas/plan';
import type { Records } from '../records/Records';

import { filterByTitleOrDeskFile } from './recordMatcher';

export const PLAN_STATUS_ORDER: readonly PlanStatus[] = [
  'Active',
  'Draft',
  'On Hold',
  'Completed',
  'Cancelled',
];

interface PlanCriteria {
  status?: PlanStatus;
  query?: string;
}

export function getPlanProgress(records: Records, plan: CarePlan): PlanProgress {
  const appointments = records.indexes.appointments.byPlan.get(plan.id);
  return calculatePlanProgress(plan.plannedVisits, appointments);
}

/** Returns the plan's appointments of every status, earliest first. */
export function listPlanAppointments(records: Records, planId: string): Appointment[] {
  return sortByStart(records.indexes.appointments.byPlan.get(planId));
}

function getPlansWithStatus({ indexes }: Records, status: PlanStatus): readonly CarePlan[] {
  return indexes.plans.latestByStatus.getPartition(status).getItems();
}

export function countActivePlans(records: Records): number {
  return getPlansWithStatus(records, 'Active').length;
}

/** Returns the matches in PLAN_STATUS_ORDER, and within a status the latest first. */
export function listPlans(records: Records, { status, query = '' }: PlanCriteria = {}): CarePlan[] {
  const statuses = status ? [status] : PLAN_STATUS_ORDER;
  const plans = statuses.flatMap((planStatus) => getPlansWithStatus(records, planStatus));
  return filterByTitleOrDeskFile(records, plans, query);
}
