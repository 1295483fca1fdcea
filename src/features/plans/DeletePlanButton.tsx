import type { ReactNode } from 'react';

import { deletePlan } from '../../data/commands/planCommands';
import { useDatabase } from '../../data/hooks';
import type { CarePlan } from '../../domain/schemas/plan';
import { DeleteButton } from '../../ui/DeleteButton';
import { useFormatters } from '../../ui/FormattersContext';

interface DeletePlanButtonProps {
  plan: CarePlan;
  appointmentCount: number;
}

export function DeletePlanButton({ plan, appointmentCount }: DeletePlanButtonProps): ReactNode {
  const database = useDatabase();
  const { formatCount } = useFormatters();
  const visitConsequence =
    appointmentCount > 0
      ? `${formatCount(appointmentCount, 'visit')} will stay in the schedule, unlinked.`
      : 'No visits are linked to it.';
  return (
    <DeleteButton
      recordKind="plan"
      recordName={`“${plan.title}”`}
      message={`Its lines will be deleted too. ${visitConsequence}`}
      onDelete={() => deletePlan(database, plan.id)}
    />
  );
}
