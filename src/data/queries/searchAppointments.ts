import { sortedIndex } from 'remeda';

import { prepareTitleSearch } from './titleSearch';
import { sortByStart } from './todayQueries';
import { getDatePart, type LocalDate } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import { createGroupIndex, type GroupIndex } from '../records/groupIndex';
import type { Records } from '../records/Records';

function indexByDate(appointments: readonly Appointment[]): GroupIndex<Appointment, LocalDate> {
  const index = createGroupIndex<Appointment>(({ start }) => getDatePart(start));
  index.applyChanges([], appointments);
  return index;
}

/** Returns the matches from `today` on, earliest first, and then the past ones, latest first. */
export function searchAppointments(
  records: Records,
  { query, today, limit }: { query: string; today: LocalDate; limit: number },
): Appointment[] {
  const indexes = records.indexes.appointments;
  const { candidates, isMatch } = prepareTitleSearch(records, indexes, query);
  const byDate = candidates ? indexByDate(candidates) : indexes.byDate;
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
