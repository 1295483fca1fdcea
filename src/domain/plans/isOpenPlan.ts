import type { CarePlan } from '../schemas/plan';

/** An open plan can take another visit. */
export function isOpenPlan({ status }: CarePlan): boolean {
  return status !== 'Completed' && status !== 'Cancelled';
}
