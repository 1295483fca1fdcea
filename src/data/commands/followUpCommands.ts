import type { LocalTimestamp } from '../../domain/localDate';
import type { FollowUpFields } from '../../domain/schemas/followUpForm';
import { putRecord, removeRecord } from '../changes';
import { requireRecord } from '../records/Records';
import type { Database } from '../storage/database';

/** Creates or updates a follow-up. One that stays done keeps its `doneAt`. */
export function saveFollowUp(
  database: Database,
  id: string,
  fields: FollowUpFields,
): Promise<void> {
  return database.commitChanges((records, { now }) => {
    const doneAt = fields.done ? (records.followUps.get(id)?.doneAt ?? now) : null;
    return [putRecord('followUps', { ...fields, id, doneAt, isSample: false })];
  });
}

/** Does nothing if the follow-up is already done. The default `doneAt` is the commit's time. */
export function completeFollowUp(
  database: Database,
  id: string,
  doneAt?: LocalTimestamp | null,
): Promise<void> {
  return database.commitChanges((records, { now }) => {
    const followUp = requireRecord(records, 'followUps', id);
    if (followUp.done) return [];
    return [putRecord('followUps', { ...followUp, done: true, doneAt: doneAt ?? now })];
  });
}

export function reopenFollowUp(database: Database, id: string): Promise<void> {
  return database.commitChanges((records) => {
    const followUp = requireRecord(records, 'followUps', id);
    return [putRecord('followUps', { ...followUp, done: false, doneAt: null })];
  });
}

export function deleteFollowUp(database: Database, id: string): Promise<void> {
  return database.commitChanges(() => [removeRecord('followUps', id)]);
}
