import { takeWhile } from 'remeda';

import { addDays, type LocalDate } from '../../domain/localDate';
import { sortByStart } from '../../domain/recordOrder';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import type { GroupIndex } from '../records/groupIndex';
import type { Records } from '../records/Records';

import { hasLoadedDate } from './dayLoadQueries';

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
  return status ? byStatusAndDate.getPartition(status) : byDate;
}

/** Takes from the start of `dates` until they hold `pageCount` pages. */
function takePages(
  dateIndex: DateIndex,
  dates: LocalDate[],
  pageCount: number,
): { dates: LocalDate[]; hasMore: boolean } {
  let fullPageCount = 0;
  let rowCount = 0;
  const pageDates = takeWhile(dates, (date) => {
    if (fullPageCount === pageCount) return false;
    rowCount += dateIndex.get(date).length;
    // The excess is not carried over, so that every page adds at least one date.
    if (rowCount >= PAGE_ROW_COUNT) {
      fullPageCount += 1;
      rowCount = 0;
    }
    return true;
  });
  return { dates: pageDates, hasMore: pageDates.length < dates.length };
}

export function hasAppointments(records: Records, status?: AppointmentStatus): boolean {
  return getDateIndex(records, status).listKeys().length > 0;
}

/** Returns `anchorDate` and the fully loaded days with appointments around it, ascending. */
export function getAgendaWindow(
  records: Records,
  { anchorDate, today, status, earlierPageCount = 1, laterPageCount = 1 }: AgendaRequest,
): AgendaWindow {
  const dateIndex = getDateIndex(records, status);
  const earlierDates = dateIndex.listKeys(undefined, addDays(anchorDate, -1)).reverse();
  const earlier = takePages(dateIndex, earlierDates, earlierPageCount);
  const later = takePages(dateIndex, dateIndex.listKeys(addDays(anchorDate, 1)), laterPageCount);

  const days = [...earlier.dates.reverse(), anchorDate, ...later.dates]
    .filter((date) => hasLoadedDate(records, date, today))
    .map((date) => ({ date, appointments: sortByStart(dateIndex.get(date)) }));
  return { days, hasEarlierDays: earlier.hasMore, hasLaterDays: later.hasMore };
}
