import { sortBy } from 'remeda';

import { filterByTitleOrDeskFile } from './filterByTitleOrDeskFile';
import { listOpenFollowUps } from './followUpQueries';
import type { LocalDate } from '../../domain/localDate';
import type { FollowUp } from '../../domain/schemas/followUp';
import type { Records } from '../records/Records';

export interface FollowUpCriteria {
  /** Matches the title, the note, and the desk file's name and code. */
  query: string;
  deskFileId?: string;
  /** Excludes the open follow-ups that are due later. */
  maxDueDate?: LocalDate;
}

export interface FollowUpSections {
  /** Earliest due date first. */
  openFollowUps: FollowUp[];
  /** Latest doneAt first, and at most `doneLimit`. */
  doneFollowUps: FollowUp[];
  /** The number of done matches, including those past `doneLimit`. */
  doneCount: number;
}

type FollowUpFilter = (followUps: readonly FollowUp[]) => FollowUp[];

/** Reads whole days, latest first, until it has `limit` matches. */
function listLatestDone(
  records: Records,
  filterMatches: FollowUpFilter,
  limit: number,
): FollowUp[] {
  const { byDoneDate } = records.indexes.followUps;
  const matches: FollowUp[] = [];
  for (const date of [...byDoneDate.getSortedKeys()].reverse()) {
    if (matches.length >= limit) break;
    for (const followUp of filterMatches(byDoneDate.get(date))) matches.push(followUp);
  }
  return sortBy(matches, [({ doneAt, dueDate }) => doneAt ?? dueDate, 'desc']).slice(0, limit);
}

export function getFollowUpSections(
  records: Records,
  { query, deskFileId, maxDueDate }: FollowUpCriteria,
  doneLimit: number,
): FollowUpSections {
  const filterMatches: FollowUpFilter = (followUps) =>
    filterByTitleOrDeskFile(
      records,
      deskFileId ? followUps.filter((followUp) => followUp.deskFileId === deskFileId) : followUps,
      query,
    );

  const doneCount = filterMatches(records.indexes.followUps.byState.get('done')).length;
  return {
    openFollowUps: filterMatches(listOpenFollowUps(records)).filter(
      ({ dueDate }) => !maxDueDate || dueDate <= maxDueDate,
    ),
    doneFollowUps: listLatestDone(records, filterMatches, Math.min(doneLimit, doneCount)),
    doneCount,
  };
}
