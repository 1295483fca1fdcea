import fc from 'fast-check';
import { range } from 'remeda';

import { buildAppointment, buildChair, TODAY } from '../../../test/support/builders';
import {
  addMinutes,
  getDatePart,
  getMinutesBetween,
  getTimePart,
  getWeekdayIndex,
  listDates,
  MINUTES_PER_DAY,
} from '../localDate';
import { APPOINTMENT_STATUSES, type Appointment } from '../schemas/appointment';

import type { ChairList } from './chairs';
import { BOOKING_GRID_MINUTES, findFreeTimes, type FreeTimeRequest } from './findFreeTimes';
import type { PracticeHours } from './openingHours';
import { createTimeRange } from './timeSlot';

interface Scenario {
  hours: PracticeHours;
  chairs: ChairList;
  appointments: Appointment[];
  request: FreeTimeRequest;
}

const DAY_COUNT = 3;
const ORIGIN = `${TODAY}T00:00`;
const RUN_OPTIONS = { seed: 20270112, numRuns: 200 };
const [chair1, chair2, chair3] = ['chair1', 'chair2', 'chair3'].map((id) => buildChair({ id }));

const dateTimeArbitrary = fc
  .noBias(fc.integer({ min: -MINUTES_PER_DAY, max: DAY_COUNT * MINUTES_PER_DAY }))
  .chain((minutes) => fc.constantFrom(minutes, minutes - (minutes % BOOKING_GRID_MINUTES)))
  .map((minutes) => addMinutes(ORIGIN, minutes));

const durationArbitrary = fc.oneof(
  fc.constantFrom(15, 30, 45, 60),
  fc.integer({ min: 1, max: 200 }),
);

const timeRangeArbitrary = fc
  .tuple(
    dateTimeArbitrary,
    fc.oneof({ weight: 20, arbitrary: durationArbitrary }, fc.integer({ min: 600, max: 3000 })),
  )
  .map(([start, durationMinutes]) => createTimeRange(start, durationMinutes));

const dayHoursArbitrary = fc
  .record({
    isOpen: fc.constantFrom(true, true, true, false),
    hasBreak: fc.boolean(),
    steps: fc.noBias(
      fc.uniqueArray(fc.nat(MINUTES_PER_DAY / 5 - 1), { minLength: 4, maxLength: 4 }),
    ),
  })
  .map(({ steps, ...flags }) => {
    const [opensAt, breakStart, breakEnd, closesAt] = steps
      .map((step) => getTimePart(addMinutes(ORIGIN, step * 5)))
      .sort();
    return { ...flags, opensAt, breakStart, breakEnd, closesAt };
  });

const deskFileIdArbitrary = fc.constantFrom(null, 'file1', 'file2');

const appointmentArbitrary = fc
  .record({
    id: fc.constantFrom('other', 'other', 'other', 'excluded'),
    timeRange: timeRangeArbitrary,
    chairId: fc.constantFrom(null, 'chair1', 'chair2', 'chair3'),
    deskFileId: deskFileIdArbitrary,
    status: fc.constantFrom(...APPOINTMENT_STATUSES),
  })
  .map(({ timeRange, ...fields }) => buildAppointment({ ...timeRange, ...fields }));

const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  hours: fc.record({
    openingHours: fc.array(dayHoursArbitrary, { minLength: 7, maxLength: 7 }),
    closedDates: fc.subarray(listDates(TODAY, DAY_COUNT), { maxLength: 1 }),
  }),
  chairs: fc.constantFrom<ChairList>([chair1], [chair1, chair2], [chair1, chair2, chair3]),
  appointments: fc.array(appointmentArbitrary, { maxLength: 40, size: 'max' }),
  request: fc.record({
    startDate: fc.constant(TODAY),
    dayCount: fc.constant(DAY_COUNT),
    durationMinutes: durationArbitrary,
    now: dateTimeArbitrary,
    deskFileId: deskFileIdArbitrary,
    chairId: fc.constantFrom(undefined, undefined, 'chair1'),
    preferredChairId: fc.constantFrom(null, 'chair2'),
    excludedAppointmentId: fc.constant('excluded'),
    blockedTimes: fc.array(timeRangeArbitrary, { maxLength: 1 }),
  }),
});

function findScenarioFreeTimes({ hours, chairs, appointments, request }: Scenario) {
  return findFreeTimes({ hours, chairs, listAppointments: () => appointments }, request);
}

/** The brute-force oracle. It shares no rule with findFreeTimes. */
function isSlotFree(
  { hours, chairs, appointments, request }: Scenario,
  start: string,
  end: string,
  chairId: string,
) {
  const date = getDatePart(start);
  const day = hours.openingHours[getWeekdayIndex(date)];
  const getChairId = (other: Appointment) =>
    chairs.some(({ id }) => id === other.chairId) ? other.chairId : chairs[0].id;
  const unavailableRanges = [
    ...(request.blockedTimes ?? []),
    ...(day.hasBreak
      ? [{ start: `${date}T${day.breakStart}`, end: `${date}T${day.breakEnd}` }]
      : []),
    ...appointments
      .filter(({ id, status }) => id !== 'excluded' && !['Cancelled', 'No Show'].includes(status))
      .filter(
        (other) =>
          getChairId(other) === chairId ||
          (request.deskFileId && other.deskFileId === request.deskFileId),
      ),
  ];
  return (
    day.isOpen &&
    !hours.closedDates.includes(date) &&
    chairId === (request.chairId ?? chairId) &&
    start >= request.now &&
    start >= `${date}T${day.opensAt}` &&
    end <= `${date}T${day.closesAt}` &&
    unavailableRanges.every((other) => other.end <= start || other.start >= end)
  );
}

test('offers only times that are free for the whole duration', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const invalidTimes = findScenarioFreeTimes(scenario).filter(
        ({ start, end, chairId }) =>
          getMinutesBetween(start, end) !== scenario.request.durationMinutes ||
          !isSlotFree(scenario, start, end, chairId),
      );

      expect(invalidTimes).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('offers every free grid time once, in order', () => {
  const gridTimes = range(0, (DAY_COUNT * MINUTES_PER_DAY) / BOOKING_GRID_MINUTES).map((index) =>
    addMinutes(ORIGIN, index * BOOKING_GRID_MINUTES),
  );

  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const expectedStarts = gridTimes.filter((start) => {
        const end = addMinutes(start, scenario.request.durationMinutes);
        return scenario.chairs.some(({ id }) => isSlotFree(scenario, start, end, id));
      });

      expect(findScenarioFreeTimes(scenario).map(({ start }) => start)).toEqual(expectedStarts);
    }),
    RUN_OPTIONS,
  );
});

test('sets freeUntil to the latest end that is free', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const invalidTimes = findScenarioFreeTimes(scenario).filter(
        ({ start, freeUntil, chairId }) =>
          !isSlotFree(scenario, start, freeUntil, chairId) ||
          isSlotFree(scenario, start, addMinutes(freeUntil, 1), chairId),
      );

      expect(invalidTimes).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
