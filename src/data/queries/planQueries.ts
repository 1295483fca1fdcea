import { groupBy, reverse, sortBy } from 'remeda';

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

function listAllPlans({ indexes }: Records): CarePlan[] {
  const { byCreatedAt } = indexes.plans;
  const plans = reverse(byCreatedAt.getSortedKeys()).flatMap(byCreatedAt.get);
  const plansByStatus = groupBy(plans, ({ status }) => status);
  return PLAN_STATUS_ORDER.flatMap((status) => plansByStatus[status] ?? []);
}

/** Returns the matches in PLAN_STATUS_ORDER, and within a status the latest first. */
export function listPlans(records: Records, { status, query = '' }: PlanCriteria = {}): CarePlan[] {
  const plans = status
    ? sortBy(records.indexes.plans.byStatus.get(status), [({ createdAt }) => createdAt, 'desc'])
    : listAllPlans(records);
  return filterByTitleOrDeskFile(records, plans, query);
}
