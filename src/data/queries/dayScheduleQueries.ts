import { isMissedStatus } from '../../domain/appointments/appointmentStatus';
import { BOOKING_GRID_MINUTES } from '../../domain/availability/findFreeTimes';
import { getOpenIntervals } from '../../domain/availability/openingHours';
import type { DaySchedule } from '../../domain/day-layout/calculateDayLayout';
import { getStartOfDay, type LocalDate, type LocalDateTime } from '../../domain/localDate';
import type { Records } from '../records/Records';

import { listChairs } from './chairQueries';
import { listFreeTimes } from './freeTimeQueries';
import { listAppointmentsDuring } from './overlapQueries';

export function getDaySchedule(records: Records, date: LocalDate, now: LocalDateTime): DaySchedule {
  const chairs = listChairs(records);
  const request = { startDate: date, dayCount: 1, durationMinutes: BOOKING_GRID_MINUTES, now };
  return {
    date,
    now,
    chairs,
    openIntervals: getOpenIntervals(records.settings, date),
    appointments: listAppointmentsDuring(records, date, date).filter(
      ({ status, end }) => !isMissedStatus(status) && end > getStartOfDay(date),
    ),
    freeTimes: chairs.flatMap(({ id }) => listFreeTimes(records, { ...request, chairId: id })),
  };
}
