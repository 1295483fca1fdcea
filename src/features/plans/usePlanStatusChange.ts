import { changePlanStatus } from '../../data/commands/planCommands';
import { useDatabase } from '../../data/hooks';
import type { CarePlan, PlanStatus } from '../../domain/schemas/plan';
import { useRunCommand } from '../../ui/useRunCommand';

/** Returns a function that changes the plan's status and offers Undo. */
export function usePlanStatusChange(plan: CarePlan): (status: PlanStatus) => Promise<boolean> {
  const database = useDatabase();
  const runCommand = useRunCommand();
  return (status) =>
    runCommand(() => changePlanStatus(database, plan.id, status), {
      message: `Plan marked ${status}`,
      undoCommand: () => changePlanStatus(database, plan.id, plan.status),
    });
}
