import { countBy, sortBy } from 'remeda';

import { DEFAULT_DURATION_MINUTES } from '../../domain/appointments/appointmentEdit';
import type { AppointmentPrefill } from '../../domain/appointments/AppointmentPrefill';
import { getSearchStartDate, roundUpToGrid } from '../../domain/availability/findFreeTimes';
import { createTimeRange, pickTimeSlot, type TimeSlot } from '../../domain/availability/timeSlot';
import {
  addDays,
  addMinutes,
  getMinuteOfDay,
  getStartOfDay,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
} from '../../domain/localDate';
import { isOpenPlan } from '../../domain/plans/isOpenPlan';
import type { AppointmentFormValues } from '../../domain/schemas/appointmentForm';
import type { CarePlan } from '../../domain/schemas/plan';
import type { Service } from '../../domain/schemas/service';
import { findRecord, type Records } from '../records/Records';

import { findFirstFreeTime } from './freeTimeQueries';
import { listAppointmentsDuring } from './overlapQueries';
import { listActiveServices } from './serviceQueries';

const SUGGESTED_SERVICE_COUNT = 8;
const SERVICE_USAGE_DAY_COUNT = 30;

function findInitialSlot(
  records: Records,
  { start, date, chairId, deskFileId }: AppointmentPrefill,
  durationMinutes: number,
  now: LocalDateTime,
): TimeSlot {
  if (start) return { ...createTimeRange(start, durationMinutes), chairId: chairId ?? null };

  const startDate = getSearchStartDate(date, now);
  const freeTime = findFirstFreeTime(records, {
    startDate,
    durationMinutes,
    deskFileId,
    chairId,
    now,
  });
  if (freeTime) return pickTimeSlot(freeTime);

  const nextGridTime = addMinutes(
    getStartOfDay(startDate),
    roundUpToGrid(getMinuteOfDay(getTimePart(now))),
  );
  return { ...createTimeRange(nextGridTime, durationMinutes), chairId: chairId ?? null };
}

export function buildNewAppointmentValues(
  records: Records,
  prefill: AppointmentPrefill,
  now: LocalDateTime,
): AppointmentFormValues {
  const service = findRecord(records, 'services', prefill.serviceId);
  const deskFileId = findRecord(records, 'plans', prefill.planId)?.deskFileId ?? prefill.deskFileId;
  const durationMinutes =
    prefill.durationMinutes ?? service?.durationMin ?? DEFAULT_DURATION_MINUTES;
  return {
    ...findInitialSlot(records, { ...prefill, deskFileId }, durationMinutes, now),
    deskFileId: deskFileId ?? null,
    serviceId: service?.id ?? null,
    serviceLabel: service?.name ?? null,
    title: prefill.title ?? service?.name ?? '',
    status: null,
    isWaitlisted: null,
    planId: prefill.planId ?? null,
    notes: '',
  };
}

/** Returns the active services that are booked most often around `today`. Ties sort by name. */
export function listSuggestedServices(records: Records, today: LocalDate): Service[] {
  const appointments = listAppointmentsDuring(
    records,
    addDays(today, -SERVICE_USAGE_DAY_COUNT),
    addDays(today, SERVICE_USAGE_DAY_COUNT),
  );
  const usageCounts = countBy(appointments, ({ serviceId }) => serviceId ?? undefined);
  return sortBy(listActiveServices(records), [({ id }) => usageCounts[id] ?? 0, 'desc']).slice(
    0,
    SUGGESTED_SERVICE_COUNT,
  );
}

/** Returns the desk file's open plans, newest first. */
export function listOpenPlans(records: Records, deskFileId: string): CarePlan[] {
  const openPlans = records.indexes.plans.byDeskFile.get(deskFileId).filter(isOpenPlan);
  return sortBy(openPlans, [({ createdAt }) => createdAt, 'desc']);
}
