import { sortedIndexWith } from 'remeda';

import type { LocalDate } from '../../domain/localDate';
import type { FollowUp } from '../../domain/schemas/followUp';
import type { Records } from '../records/Records';

/** Sorted by due date, so the overdue ones are first. */
export function listOpenFollowUps(records: Records): FollowUp[] {
  return [...records.indexes.followUps.openByDueDate.getItems()];
}

/** Counts the open follow-ups that are due on or before `today`. */
export function countDueFollowUps(records: Records, today: LocalDate): number {
  const openFollowUps = records.indexes.followUps.openByDueDate.getItems();
  return sortedIndexWith(openFollowUps, ({ dueDate }) => dueDate <= today);
}
