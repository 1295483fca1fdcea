import type { PlanStatus } from '../../domain/schemas/plan';
import { putRecord } from '../changes';
import { requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

export function changePlanStatus(
  database: Database,
  id: string,
  status: PlanStatus,
): Promise<void> {
  return database.commitChanges((records, { now }) => {
    const plan = requireRecord(records, 'plans', id);
    return plan.status === status ? [] : [putRecord('plans', { ...plan, status, updatedAt: now })];
  });
}
