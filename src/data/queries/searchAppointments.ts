import { sortBy, sumBy } from 'remeda';

import { addDays, getDatePart, type LocalDate } from '../../domain/localDate';
import { sortByStart } from '../../domain/recordOrder';
import type { Appointment } from '../../domain/schemas/appointment';
import { parseSearchTerms } from '../../domain/search';
import { createGroupIndex, type GroupIndex } from '../records/groupIndex';
import type { Records } from '../records/Records';

import { createRecordMatcher } from './recordMatcher';
import { createTermMatcher } from './searchTextCache';

// With more candidates than this, matches are so dense that a scan by date reaches its limit first.
const MAX_CANDIDATE_COUNT = 3000;

/** Returns a superset of the matches of `term`, or null if it exceeds MAX_CANDIDATE_COUNT. */
function findCandidates(records: Records, term: string): Appointment[] | null {
  const { byTitle, byDeskFile } = records.indexes.appointments;
  const hasTerm = createTermMatcher(records);
  const titleGroups = byTitle.findGroups((title) => hasTerm(title, term));
  if (sumBy(titleGroups, ({ size }) => size) > MAX_CANDIDATE_COUNT) return null;

  const candidates = titleGroups.flatMap((group) => [...group]);
  for (const { identityText, deskFile } of records.indexes.deskFiles.search.findEntries(term)) {
    if (!identityText.includes(term)) continue;
    candidates.push(...byDeskFile.get(deskFile.id));
    if (candidates.length > MAX_CANDIDATE_COUNT) return null;
  }
  return [...new Set(candidates)];
}

/** Groups the candidates of a selective term by date. Without such a term, returns every record. */
function getCandidatesByDate(records: Records, query: string): GroupIndex<Appointment, LocalDate> {
  // A longer term has fewer candidates.
  for (const term of sortBy(parseSearchTerms(query), [({ length }) => length, 'desc'])) {
    const candidates = findCandidates(records, term);
    if (candidates) return createGroupIndex(({ start }) => getDatePart(start), candidates);
  }
  return records.indexes.appointments.byDate;
}

/**
 * Matches each word of `query` against the title and the desk file's name and code. Returns the
 * matches from `today` on, earliest first, and then the past ones, latest first.
 */
export function searchAppointments(
  records: Records,
  { query, today, limit }: { query: string; today: LocalDate; limit: number },
): Appointment[] {
  const hasTerm = createTermMatcher(records);
  const isMatch = createRecordMatcher<Appointment>(records, query, ({ title }, term) =>
    hasTerm(title, term),
  );
  const byDate = getCandidatesByDate(records, query);
  const pastDates = byDate.listKeys(undefined, addDays(today, -1)).reverse();

  const matches: Appointment[] = [];
  for (const date of [...byDate.listKeys(today), ...pastDates]) {
    const dayMatches = sortByStart(byDate.get(date).filter(isMatch));
    matches.push(...(date < today ? dayMatches.reverse() : dayMatches));
    if (matches.length >= limit) break;
  }
  return matches.slice(0, limit);
}
