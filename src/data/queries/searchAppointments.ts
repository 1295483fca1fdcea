import { sortBy, sortedIndex, sumBy, unique } from 'remeda';

import { getDeskFileIdentityText } from './searchTextCache';
import { sortByStart } from './todayQueries';
import { getDatePart, type LocalDate } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import { parseSearchTerms } from '../../domain/search';
import { createGroupIndex, type GroupIndex } from '../records/groupIndex';
import { findRecord, type Records } from '../records/Records';

// With more candidates than this, matches are so dense that a scan by date reaches its limit first.
const MAX_CANDIDATE_COUNT = 2000;

/** Returns a superset of the matches of `term`, or null if it exceeds MAX_CANDIDATE_COUNT. */
function findCandidates({ indexes }: Records, term: string): Appointment[] | null {
  const { byTitle, byDeskFile } = indexes.appointments;
  const groups = byTitle.findTitles(term).map(byTitle.get);
  let candidateCount = sumBy(groups, (group) => group.length);
  for (const entry of indexes.deskFiles.search.getSortedEntries()) {
    if (candidateCount > MAX_CANDIDATE_COUNT) break;
    if (!entry.searchText.includes(term)) continue;
    const group = byDeskFile.get(entry.deskFile.id);
    groups.push(group);
    candidateCount += group.length;
  }
  return candidateCount > MAX_CANDIDATE_COUNT ? null : unique(groups.flat());
}

/** Groups the candidates of a selective term by date. Without such a term, returns every record. */
function getCandidatesByDate(records: Records, terms: string[]): GroupIndex<Appointment> {
  for (const term of sortBy(terms, [({ length }) => length, 'desc'])) {
    const candidates = findCandidates(records, term);
    if (!candidates) continue;
    const byDate = createGroupIndex<Appointment>(({ start }) => getDatePart(start));
    byDate.applyChanges([], candidates);
    return byDate;
  }
  return records.indexes.appointments.byDate;
}

function createMatcher(records: Records, terms: string[]): (appointment: Appointment) => boolean {
  const { byTitle } = records.indexes.appointments;
  const criteria = terms.map((term) => ({ term, titles: new Set(byTitle.findTitles(term)) }));
  return ({ title, deskFileId }) =>
    criteria.every(
      ({ term, titles }) =>
        titles.has(title) ||
        getDeskFileIdentityText(findRecord(records, 'deskFiles', deskFileId)).includes(term),
    );
}

/**
 * Matches each word of `query` against the title and the desk file's name and code. Returns the
 * matches from `today` on, earliest first, and then the past ones, latest first.
 */
export function searchAppointments(
  records: Records,
  { query, today, limit }: { query: string; today: LocalDate; limit: number },
): Appointment[] {
  const terms = parseSearchTerms(query);
  const isMatch = createMatcher(records, terms);
  const byDate = getCandidatesByDate(records, terms);
  const dates = byDate.getSortedKeys();
  const todayIndex = sortedIndex(dates, today);

  const matches: Appointment[] = [];
  for (const date of [...dates.slice(todayIndex), ...dates.slice(0, todayIndex).reverse()]) {
    const dayMatches = sortByStart(byDate.get(date).filter(isMatch));
    matches.push(...(date < today ? dayMatches.reverse() : dayMatches));
    if (matches.length >= limit) break;
  }
  return matches.slice(0, limit);
}
