import { calculateTotal } from '../../domain/money';
import type { PlanStatus } from '../../domain/schemas/plan';
import type { PlanFields } from '../../domain/schemas/planForm';
import { putRecord, removeRecord } from '../changes';
import { requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

import { replacePlanLines } from './lineItemChanges';

/** Creates or updates a plan and its lines. Its visits that have no desk file take the plan's. */
export function savePlan(
  database: Database,
  id: string,
  { lines, feeOverride, ...fields }: PlanFields,
): Promise<void> {
  return database.commitChanges((records, { now, createId }) => [
    putRecord('plans', {
      ...fields,
      id,
      estimatedFee: feeOverride ?? calculateTotal(lines),
      feeOverridden: feeOverride !== null,
      isSample: false,
      createdAt: records.plans.get(id)?.createdAt ?? now,
      updatedAt: now,
    }),
    ...replacePlanLines(records, id, lines, createId),
    ...records.indexes.appointments.byPlan
      .get(id)
      .filter((visit) => visit.deskFileId === null && fields.deskFileId !== null)
      .map((visit) =>
        putRecord('appointments', { ...visit, deskFileId: fields.deskFileId, updatedAt: now }),
      ),
  ]);
}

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

/** Also removes the plan's lines and unlinks its appointments. */
export function deletePlan(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('plans', id)]);
}
