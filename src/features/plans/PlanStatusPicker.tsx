import type { ReactNode } from 'react';

import { StatusPicker } from '../../components/StatusPicker';
import { PLAN_STATUSES, type CarePlan } from '../../domain/schemas/plan';

import { usePlanStatusChange } from './usePlanStatusChange';

export function PlanStatusPicker({ plan }: { plan: CarePlan }): ReactNode {
  return (
    <StatusPicker
      options={PLAN_STATUSES}
      value={plan.status}
      description="Active plans appear on Today. Booked visits stay in the schedule whatever the status."
      onChange={usePlanStatusChange(plan)}
    />
  );
}
