import { sortBy } from 'remeda';

import { listOpenFollowUps } from './followUpQueries';
import { createSearchTextGetter, getDeskFileIdentityText } from './searchTextCache';
import type { LocalDate } from '../../domain/localDate';
import type { FollowUp } from '../../domain/schemas/followUp';
import { matchesSearchTerms, parseSearchTerms } from '../../domain/search';
import { findRecord, type Records } from '../records/Records';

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

const getFollowUpSearchText = createSearchTextGetter<FollowUp>(({ title, note }) => [title, note]);

/** Reads whole days, latest first, until it has `limit` matches. */
function listLatestDone(
  { indexes: { followUps } }: Records,
  isMatch: (followUp: FollowUp) => boolean,
  limit: number,
): FollowUp[] {
  const matches: FollowUp[] = [];
  for (const date of [...followUps.byDoneDate.getSortedKeys()].reverse()) {
    if (matches.length >= limit) break;
    for (const followUp of followUps.byDoneDate.get(date)) {
      if (isMatch(followUp)) matches.push(followUp);
    }
  }
  return sortBy(matches, [({ doneAt, dueDate }) => doneAt ?? dueDate, 'desc']).slice(0, limit);
}

/** Without a query or a desk file, reads only the done follow-ups of the latest days. */
export function getFollowUpSections(
  records: Records,
  { query, deskFileId, maxDueDate }: FollowUpCriteria,
  doneLimit: number,
): FollowUpSections {
  const terms = parseSearchTerms(query);

  function isMatch(followUp: FollowUp): boolean {
    if (deskFileId !== undefined && followUp.deskFileId !== deskFileId) return false;
    if (terms.length === 0) return true;
    const deskFile = findRecord(records, 'deskFiles', followUp.deskFileId);
    const searchText = `${getFollowUpSearchText(followUp)}\n${getDeskFileIdentityText(deskFile)}`;
    return matchesSearchTerms(searchText, terms);
  }

  const allDone = records.indexes.followUps.byState.get('done');
  const isFiltered = terms.length > 0 || deskFileId !== undefined;
  const doneCount = isFiltered ? allDone.filter(isMatch).length : allDone.length;
  return {
    openFollowUps: listOpenFollowUps(records).filter(
      (followUp) => isMatch(followUp) && (!maxDueDate || followUp.dueDate <= maxDueDate),
    ),
    doneFollowUps: listLatestDone(records, isMatch, Math.min(doneLimit, doneCount)),
    doneCount,
  };
}
