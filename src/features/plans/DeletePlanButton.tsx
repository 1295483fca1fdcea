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
  return (
    <DeleteButton
      recordKind="plan"
      recordName={`“${plan.title}”`}
      message={
        appointmentCount > 0
          ? `Its lines and notes are deleted. Its ${formatCount(appointmentCount, 'visit')} will stay in the schedule, unlinked.`
          : 'Its lines and notes are deleted. No visits are linked to it.'
      }
      onDelete={() => deletePlan(database, plan.id)}
    />
  );
}
