import { sortBy } from 'remeda';

import type { LocalDate } from '../../domain/localDate';
import type { FollowUp } from '../../domain/schemas/followUp';
import type { Records } from '../records/Records';

/** Sorted by due date, so the overdue ones are first. */
export function listOpenFollowUps(records: Records): FollowUp[] {
  return sortBy(
    records.indexes.followUps.byState.get('open'),
    ({ dueDate }) => dueDate,
    ({ title }) => title,
    ({ id }) => id,
  );
}

/** Counts the open follow-ups that are due on or before `today`. */
export function countDueFollowUps(records: Records, today: LocalDate): number {
  return records.indexes.followUps.byState.get('open').filter(({ dueDate }) => dueDate <= today)
    .length;
}
