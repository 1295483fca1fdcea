import type { ReactNode } from 'react';

import { usePlanStatusChange } from './usePlanStatusChange';
import { PLAN_STATUSES, type CarePlan, type PlanStatus } from '../../domain/schemas/plan';
import { OptionRow } from '../../ui/OptionRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/sheet/Sheet';

export function PlanStatusSheet({
  plan,
  onClose,
}: {
  plan: CarePlan;
  onClose: () => void;
}): ReactNode {
  const changeStatus = usePlanStatusChange(plan);

  async function selectStatus(status: PlanStatus): Promise<void> {
    onClose();
    if (status !== plan.status) await changeStatus(status);
  }

  return (
    <Sheet
      title="Plan status"
      subtitle="Active plans appear on Today. Booked visits stay in the schedule whatever the status."
      onClose={onClose}
    >
      <RowGroup>
        {PLAN_STATUSES.map((status) => (
          <OptionRow
            key={status}
            title={status}
            isSelected={status === plan.status}
            onPress={() => selectStatus(status)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
