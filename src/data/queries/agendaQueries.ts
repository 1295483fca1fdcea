import { sortBy, sortedIndex, sortedLastIndex } from 'remeda';

import { hasLoadedDate } from './dayLoadQueries';
import type { LocalDate } from '../../domain/localDate';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import type { GroupIndex } from '../records/groupIndex';
import type { Records } from '../records/Records';

/** A page has whole days, and at least this many appointments if more exist. */
const PAGE_ROW_COUNT = 40;

type DateIndex = GroupIndex<Appointment, LocalDate>;

interface AgendaRequest {
  anchorDate: LocalDate;
  today: LocalDate;
  status?: AppointmentStatus;
  earlierPageCount?: number;
  laterPageCount?: number;
}

export interface AgendaDay {
  date: LocalDate;
  /** Sorted by start. Empty for the anchor date only. */
  appointments: Appointment[];
}

interface AgendaWindow {
  days: AgendaDay[];
  hasEarlierDays: boolean;
  hasLaterDays: boolean;
}

function getDateIndex(records: Records, status: AppointmentStatus | undefined): DateIndex {
  const { byDate, byStatusAndDate } = records.indexes.appointments;
  return status ? byStatusAndDate.getDateIndex(status) : byDate;
}

/** Walks the sorted dates from `firstKeyIndex` by `step` until they hold `pageCount` pages. */
function collectDates(
  dateIndex: DateIndex,
  { firstKeyIndex, step, pageCount }: { firstKeyIndex: number; step: 1 | -1; pageCount: number },
): { dates: LocalDate[]; hasMore: boolean } {
  const sortedDates = dateIndex.getSortedKeys();
  const dates: LocalDate[] = [];
  let rowCount = 0;
  let nextDate = sortedDates[firstKeyIndex];
  while (nextDate !== undefined && rowCount < pageCount * PAGE_ROW_COUNT) {
    dates.push(nextDate);
    rowCount += dateIndex.get(nextDate).length;
    nextDate = sortedDates[firstKeyIndex + step * dates.length];
  }
  return { dates, hasMore: nextDate !== undefined };
}

export function hasAppointments(records: Records, status?: AppointmentStatus): boolean {
  return getDateIndex(records, status).getSortedKeys().length > 0;
}

/**
 * Returns `anchorDate` and the fully loaded days with appointments around it, ascending. The cost
 * depends on the page counts, and not on the size of the table.
 */
export function getAgendaWindow(
  records: Records,
  { anchorDate, today, status, earlierPageCount = 1, laterPageCount = 1 }: AgendaRequest,
): AgendaWindow {
  const dateIndex = getDateIndex(records, status);
  const sortedDates = dateIndex.getSortedKeys();
  const earlier = collectDates(dateIndex, {
    firstKeyIndex: sortedIndex(sortedDates, anchorDate) - 1,
    step: -1,
    pageCount: earlierPageCount,
  });
  const later = collectDates(dateIndex, {
    firstKeyIndex: sortedLastIndex(sortedDates, anchorDate),
    step: 1,
    pageCount: laterPageCount,
  });

  const days = [...earlier.dates.reverse(), anchorDate, ...later.dates]
    .filter((date) => hasLoadedDate(records, date, today))
    .map((date) => ({
      date,
      appointments: sortBy(
        dateIndex.get(date),
        ({ start }) => start,
        ({ id }) => id,
      ),
    }));
  return { days, hasEarlierDays: earlier.hasMore, hasLaterDays: later.hasMore };
}
