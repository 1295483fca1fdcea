import {
  findFreeTimes,
  type FreeTime,
  type FreeTimeRequest,
} from '../../domain/availability/findFreeTimes';
import type { Records } from '../records/Records';

import { listChairs } from './chairQueries';
import { listAppointmentsDuring } from './overlapQueries';

const DEFAULT_SEARCH_DAY_COUNT = 366;

/** Reads only rows of the `schedule` load stage. */
export function listFreeTimes(records: Records, request: FreeTimeRequest): FreeTime[] {
  return findFreeTimes(
    {
      hours: records.settings,
      chairs: listChairs(records),
      listAppointments: (date) => listAppointmentsDuring(records, date, date),
    },
    request,
  );
}

/** Searches one year, unless `dayCount` is given. */
export function findFirstFreeTime(
  records: Records,
  {
    dayCount = DEFAULT_SEARCH_DAY_COUNT,
    ...request
  }: Omit<FreeTimeRequest, 'dayCount' | 'limit'> & { dayCount?: number },
): FreeTime | undefined {
  return listFreeTimes(records, { ...request, dayCount, limit: 1 })[0];
}
