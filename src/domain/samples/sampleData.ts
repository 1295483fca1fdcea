import { mapValues, values } from 'remeda';

import { createAppointment } from '../appointments/createAppointment';
import {
  addDays,
  addMinutes,
  getDatePart,
  getWeekdayIndex,
  joinDateTime,
  type LocalDate,
  type LocalTimestamp,
} from '../localDate';
import { calculateTotal, toMoney } from '../money';
import type { Appointment, AppointmentStatus } from '../schemas/appointment';
import type { LineItem } from '../schemas/lineItem';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import type { RecordLists } from '../schemas/tables';

import {
  SAMPLE_DESK_FILES,
  SAMPLE_FOLLOW_UPS,
  SAMPLE_PLANS,
  SAMPLE_SERVICES,
  SAMPLE_VISITS,
  type SampleServiceKey,
  type SampleVisit,
} from './sampleContent';

/** Counts only the days that are open by default. An offset of 0 returns `date`, open or not. */
function addOpenDays(date: LocalDate, openDayOffset: number): LocalDate {
  let result = date;
  let remainingCount = Math.abs(openDayOffset);
  while (remainingCount > 0) {
    result = addDays(result, Math.sign(openDayOffset));
    if (DEFAULT_SETTINGS.openingHours[getWeekdayIndex(result)]?.isOpen) remainingCount -= 1;
  }
  return result;
}

function getStatusAt(now: LocalTimestamp, start: string, end: string): AppointmentStatus {
  if (end < now) return 'Completed';
  return start < now ? 'Checked In' : 'Confirmed';
}

/** Returns the records of a first launch, dated relative to `now`. It has no payments. */
export function buildSampleData(now: LocalTimestamp, createId: () => string): RecordLists {
  const today = getDatePart(now);
  const commonFields = { notes: '', isSample: true, createdAt: now, updatedAt: now };

  const services = mapValues(SAMPLE_SERVICES, ({ feeMin, feeMax, ...service }) => ({
    ...service,
    id: createId(),
    feeMin: toMoney(feeMin),
    feeMax: toMoney(feeMax),
    active: true,
    isSample: true,
  }));

  const deskFiles = mapValues(SAMPLE_DESK_FILES, ({ name, notes, recallDayOffset }, digits) => ({
    ...commonFields,
    id: createId(),
    fileCode: `Desk File ${digits}`,
    name,
    phone: `(202) 555-01${digits}`,
    email: `file${digits}@example.com`,
    notes,
    nextFollowUp: recallDayOffset === null ? null : addDays(today, recallDayOffset),
    lastContactAttemptAt: null,
  }));

  function buildLines(
    serviceKeys: readonly SampleServiceKey[],
  ): (LineItem & { sortIndex: number })[] {
    return serviceKeys.map((serviceKey, sortIndex) => {
      const { id: serviceId, name: label, feeMin: unitFee } = services[serviceKey];
      return { id: createId(), serviceId, label, qty: 1, unitFee, sortIndex };
    });
  }

  const planGroups = mapValues(SAMPLE_PLANS, (sample) => {
    const sharedFields = {
      ...commonFields,
      title: sample.title,
      deskFileId: deskFiles[sample.deskFileKey].id,
    };
    const lines = buildLines(sample.serviceKeys);
    const plan = {
      ...sharedFields,
      id: createId(),
      plannedVisits: sample.plannedVisits,
      status: 'Active' as const,
      estimatedFee: calculateTotal(lines),
      feeOverridden: false,
    };
    const quote = { ...sharedFields, id: createId(), status: sample.quoteStatus };
    return {
      plan,
      quote,
      planLines: lines.map((line) => ({ ...line, planId: plan.id })),
      quoteLines: lines.map((line) => ({ ...line, id: createId(), quoteId: quote.id })),
    };
  });

  function buildAppointment(visit: SampleVisit): Appointment {
    const [openDayOffset, time, deskFileKey, serviceKey, options = {}] = visit;
    const service = services[serviceKey];
    const start = joinDateTime(addOpenDays(today, openDayOffset), time);
    const end = addMinutes(start, service.durationMin);
    const fields = {
      title: service.name,
      deskFileId: deskFiles[deskFileKey].id,
      serviceId: service.id,
      serviceLabel: service.name,
      planId: options.planKey ? planGroups[options.planKey].plan.id : null,
      start,
      end,
      status: options.status ?? getStatusAt(now, start, end),
      isWaitlisted: options.isWaitlisted ?? false,
    };
    return { ...createAppointment(createId(), fields, now), isSample: true };
  }

  return {
    services: values(services),
    deskFiles: values(deskFiles),
    plans: values(planGroups).map(({ plan }) => plan),
    planLines: values(planGroups).flatMap(({ planLines }) => planLines),
    quotes: values(planGroups).map(({ quote }) => quote),
    quoteLines: values(planGroups).flatMap(({ quoteLines }) => quoteLines),
    appointments: SAMPLE_VISITS.map(buildAppointment),
    followUps: SAMPLE_FOLLOW_UPS.map(({ title, dayOffset, deskFileKey }) => ({
      id: createId(),
      title,
      dueDate: addDays(today, dayOffset),
      deskFileId: deskFiles[deskFileKey].id,
      note: '',
      done: false,
      doneAt: null,
      isSample: true,
    })),
  };
}
