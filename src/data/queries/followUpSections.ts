import type { LocalDate } from '../../domain/localDate';
import type { FollowUp } from '../../domain/schemas/followUp';
import type { Records } from '../records/Records';

import { filterByTitleOrDeskFile } from './recordMatcher';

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

export function getFollowUpSections(
  records: Records,
  { query, deskFileId, maxDueDate }: FollowUpCriteria,
  doneLimit: number,
): FollowUpSections {
  const filterMatches = (followUps: readonly FollowUp[]): FollowUp[] =>
    filterByTitleOrDeskFile(
      records,
      deskFileId ? followUps.filter((followUp) => followUp.deskFileId === deskFileId) : followUps,
      query,
    );

  const { openByDueDate, latestDone } = records.indexes.followUps;
  const doneFollowUps = filterMatches(latestDone.getItems());
  return {
    openFollowUps: filterMatches(openByDueDate.getItems()).filter(
      ({ dueDate }) => !maxDueDate || dueDate <= maxDueDate,
    ),
    doneFollowUps: doneFollowUps.slice(0, doneLimit),
    doneCount: doneFollowUps.length,
  };
}
