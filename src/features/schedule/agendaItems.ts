import { findLastIndex } from 'remeda';

import type { AgendaDay } from '../../data/queries/agendaQueries';
import { isCountedVisit } from '../../domain/appointments/visitMetrics';
import type { LocalDate } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';

export type AgendaItem = { date: LocalDate } & (
  | { kind: 'header'; visitCount: number; cancelledCount: number }
  | { kind: 'emptyDay' }
  | { kind: 'appointment'; appointment: Appointment; isFirst: boolean; isLast: boolean }
);

export function buildDayItems({ date, appointments }: AgendaDay): AgendaItem[] {
  const visitCount = appointments.filter(isCountedVisit).length;
  const cancelledCount = appointments.length - visitCount;
  const header: AgendaItem = { kind: 'header', date, visitCount, cancelledCount };
  if (appointments.length === 0) return [header, { kind: 'emptyDay', date }];
  return [
    header,
    ...appointments.map((appointment, index): AgendaItem => ({
      kind: 'appointment',
      date,
      appointment,
      isFirst: index === 0,
      isLast: index === appointments.length - 1,
    })),
  ];
}

// FlashList holds its first visible key in position. With the date in the key, the list does not
// follow a rescheduled appointment to another day.
export function getAgendaItemKey(item: AgendaItem): string {
  return `${item.date}/${item.kind === 'appointment' ? item.appointment.id : item.kind}`;
}

/** Returns the index of the last header that has at least `itemCount` items from it to the end. */
export function findTrailingHeaderIndex(items: readonly AgendaItem[], itemCount: number): number {
  const headerIndex = findLastIndex(
    items,
    ({ kind }, index) => kind === 'header' && index <= items.length - itemCount,
  );
  return Math.max(0, headerIndex);
}
