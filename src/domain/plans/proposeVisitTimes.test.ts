import fc from 'fast-check';
import { sortBy, zip } from 'remeda';

import { buildAppointment, NOW } from '../../../test/support/builders';
import { DEFAULT_CHAIR } from '../availability/chairs';
import { findFreeTimes } from '../availability/findFreeTimes';
import { createTimeRange, type TimeSlot } from '../availability/timeSlot';
import { addMinutes } from '../localDate';
import type { Appointment } from '../schemas/appointment';
import type { VisitDraft } from '../schemas/planBookingForm';
import { DEFAULT_SETTINGS } from '../schemas/settings';

import { proposeVisitTimes } from './proposeVisitTimes';

interface ProposalOptions {
  intervalDays?: number;
  latestVisit?: TimeSlot;
  appointments?: Appointment[];
}

const DRAFT = {
  title: 'Filling',
  serviceId: null,
  durationMinutes: 60,
  isIncluded: true,
  chosenSlot: null,
};

function buildSlot(start: string, durationMinutes = 60): TimeSlot {
  return { ...createTimeRange(start, durationMinutes), chairId: null };
}

function proposeSlots(
  drafts: Partial<VisitDraft>[],
  { intervalDays = 7, latestVisit, appointments = [] }: ProposalOptions = {},
) {
  const calendar = {
    hours: DEFAULT_SETTINGS,
    chairs: [DEFAULT_CHAIR] as const,
    listAppointments: () => appointments,
  };
  return proposeVisitTimes(
    drafts.map((draft, index) => ({ ...DRAFT, id: String(index), ...draft })),
    {
      now: NOW,
      intervalDays,
      latestVisit,
      findFirstFreeTime: (request) =>
        findFreeTimes(calendar, { ...request, dayCount: 30, limit: 1 })[0],
      listFreeTimes: (request) => findFreeTimes(calendar, request),
    },
  ).map(({ slot }) => slot);
}

function proposeStarts(drafts: Partial<VisitDraft>[], options?: ProposalOptions) {
  return proposeSlots(drafts, options).map((slot) => slot?.start ?? null);
}

test("starts at tomorrow's first free time and repeats it at the interval", () => {
  expect(proposeStarts([{}, {}, {}])).toEqual([
    '2027-01-13T08:00',
    '2027-01-20T08:00',
    '2027-01-27T08:00',
  ]);
});

test('starts one interval after the latest booked visit', () => {
  expect(proposeStarts([{}], { latestVisit: buildSlot('2027-02-03T14:00') })).toEqual([
    '2027-02-10T14:00',
  ]);
});

test('never proposes the past after an old visit', () => {
  expect(proposeStarts([{}], { latestVisit: buildSlot('2026-11-03T08:00') })).toEqual([
    '2027-01-13T08:00',
  ]);
});

test('moves a visit that is due on a closed day to the next open day', () => {
  expect(proposeStarts([{}, {}], { intervalDays: 4 })[1]).toBe('2027-01-18T08:00');
});

test('takes the nearest free time when the usual time is booked', () => {
  const appointments = [buildAppointment({ start: '2027-01-19T09:30' })];
  const latestVisit = buildSlot('2027-01-12T09:45');

  expect(proposeStarts([{}], { appointments, latestVisit })).toEqual(['2027-01-19T10:00']);
});

test('keeps a chosen time today', () => {
  expect(proposeStarts([{ chosenSlot: buildSlot('2027-01-12T15:00') }])).toEqual([
    '2027-01-12T15:00',
  ]);
});

test('moves the later visits with a chosen time', () => {
  expect(proposeStarts([{ chosenSlot: buildSlot('2027-01-14T15:00') }, {}])).toEqual([
    '2027-01-14T15:00',
    '2027-01-21T15:00',
  ]);
});

test('moves a chosen time at which a longer duration does not fit', () => {
  const draft = { chosenSlot: buildSlot('2027-01-14T11:00'), durationMinutes: 90 };

  expect(proposeStarts([draft])).toEqual(['2027-01-14T13:00']);
});

test.each([
  ['is not included', { isIncluded: false }],
  ['fits no free time', { durationMinutes: 480 }],
])('gives no time to a visit that %s', (_case, draft) => {
  expect(proposeStarts([draft, {}])).toEqual([null, '2027-01-13T08:00']);
});

test('never proposes overlapping times, whatever times were chosen', () => {
  const durations = fc.constantFrom(30, 60, 240);
  const chosenSlots = fc
    .tuple(fc.nat({ max: 130 }), durations)
    .map(([gridIndex, durationMinutes]) =>
      buildSlot(addMinutes('2027-01-12T08:00', gridIndex * 15), durationMinutes),
    );
  const draftLists = fc.array(
    fc.record({ durationMinutes: durations, chosenSlot: fc.option(chosenSlots, { freq: 3 }) }),
    { minLength: 2 },
  );

  const property = fc.property(draftLists, (drafts) => {
    const slots = sortBy(proposeSlots(drafts, { intervalDays: 1 }), (slot) => slot!.start);

    expect(
      zip(slots, slots.slice(1)).filter(([earlier, later]) => earlier!.end > later!.start),
    ).toEqual([]);
  });

  fc.assert(property, { seed: 20270112, numRuns: 200 });
});
