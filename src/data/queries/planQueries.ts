import { sortBy } from 'remeda';

import { filterByTitleOrDeskFile } from './filterByTitleOrDeskFile';
import { calculatePlanProgress, type PlanProgress } from '../../domain/planProgress';
import type { Appointment } from '../../domain/schemas/appointment';
import type { CarePlan, PlanStatus } from '../../domain/schemas/plan';
import type { Records } from '../records/Records';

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
  return sortBy(records.indexes.appointments.byPlan.get(planId), ({ start }) => start);
}

/** Returns the matches in PLAN_STATUS_ORDER, and within a status the latest first. */
export function listPlans(records: Records, { status, query = '' }: PlanCriteria = {}): CarePlan[] {
  const { byStatus } = records.indexes.plans;
  const plans = (status ? [status] : PLAN_STATUS_ORDER).flatMap((listedStatus) =>
    sortBy(byStatus.get(listedStatus), [({ createdAt }) => createdAt, 'desc']),
  );
  return filterByTitleOrDeskFile(records, plans, query);
}
