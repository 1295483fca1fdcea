import {
  calculateVisitMetrics,
  getRangeStartDate,
  matchesVisitFilter,
  type VisitFilter,
  type VisitMetrics,
} from '../../domain/appointments/visitMetrics';
import { listDates, type LocalDate } from '../../domain/localDate';
import type { Money } from '../../domain/money';
import { sortByStart } from '../../domain/recordOrder';
import type { Appointment } from '../../domain/schemas/appointment';
import type { DashboardRange } from '../../domain/schemas/settings';
import type { Records } from '../records/Records';

import { countDueFollowUps } from './followUpQueries';
import { calculateCollectedTotal } from './paymentQueries';
import { countOpenQuotes } from './quoteQueries';

export interface TodayMetrics extends VisitMetrics {
  collectedTotal: Money;
  openQuoteCount: number;
  openFollowUpCount: number;
}

/** Covers the `range` days up to and including `today`. Requires the `history` load stage. */
export function calculateTodayMetrics(
  records: Records,
  today: LocalDate,
  range: DashboardRange,
): TodayMetrics {
  const visitMetrics = calculateVisitMetrics(records.indexes.appointments.byDate.get, today, range);
  return {
    ...visitMetrics,
    collectedTotal: calculateCollectedTotal(records, visitMetrics.startDate, today),
    openQuoteCount: countOpenQuotes(records),
    openFollowUpCount: countDueFollowUps(records, today),
  };
}

/** Returns the appointments behind a figure: the latest day first, and each day by start. */
export function listRangeAppointments(
  records: Records,
  { today, dayCount, filter }: { today: LocalDate; dayCount: number; filter: VisitFilter },
): Appointment[] {
  const { byDate } = records.indexes.appointments;
  return listDates(getRangeStartDate(today, dayCount), dayCount)
    .reverse()
    .flatMap((date) =>
      sortByStart(byDate.get(date).filter((visit) => matchesVisitFilter(visit, filter))),
    );
}
