import fc from 'fast-check';
import { times } from 'remeda';

import { buildAppointment, buildChair, NOW, TODAY } from '../../../test/support/builders';
import { DEFAULT_CHAIR } from '../availability/chairs';
import { toDateTime } from '../availability/minuteRanges';
import { createTimeRange } from '../availability/timeSlot';

import { calculateDayLayout, type DaySchedule, type VisitBlock } from './calculateDayLayout';

const DIMENSIONS = {
  pointsPerMinute: 2,
  minBlockHeight: 50,
  gridWidth: 300,
  minColumnWidth: 100,
  minLaneWidth: 75,
};
const TOLERANCE = 1e-6;

function buildRange(startTime: string, endTime: string) {
  return { start: `${TODAY}T${startTime}`, end: `${TODAY}T${endTime}` };
}

function calculateLayout(overrides: Partial<DaySchedule> = {}) {
  const schedule: DaySchedule = {
    date: TODAY,
    now: NOW,
    chairs: [DEFAULT_CHAIR],
    openIntervals: [buildRange('08:00', '12:00'), buildRange('13:00', '17:00')],
    appointments: [],
    freeTimes: [],
    ...overrides,
  };
  return calculateDayLayout(schedule, DIMENSIONS)!;
}

function calculateVisitBlocks(...timePairs: [string, string][]) {
  const appointments = timePairs.map((timePair) => buildAppointment(buildRange(...timePair)));
  return calculateLayout({ appointments }).pages[0][0].visitBlocks;
}

test('returns null for a closed day without appointments', () => {
  expect(calculateLayout({ openIntervals: [] })).toBeNull();
});

test('positions a visit by its start and its duration', () => {
  expect(calculateVisitBlocks(['09:00', '09:45'])).toMatchObject([{ top: 120, height: 90 }]);
});

test('stretches the axis under consecutive five-minute visits', () => {
  expect(calculateVisitBlocks(['08:00', '08:05'], ['08:05', '08:10'])).toMatchObject([
    { top: 0, height: 50, laneCount: 1 },
    { top: 50, height: 50, laneCount: 1 },
  ]);
});

test('reuses a lane within a cluster of overlaps, and restores the width after it', () => {
  const blocks = calculateVisitBlocks(
    ['08:00', '09:00'],
    ['08:30', '10:00'],
    ['09:00', '09:30'],
    ['10:00', '11:00'],
  );

  expect(blocks).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});

test.each([
  ['06:30', 30, '06:00', '17:00'],
  ['18:00', 45, '08:00', '19:00'],
  ['23:30', 45, '08:00', '00:00'],
])('with a visit at %s for %d minutes spans %s to %s', (time, minutes, firstHour, lastHour) => {
  const appointments = [buildAppointment(createTimeRange(`${TODAY}T${time}`, minutes))];

  const { hourMarks } = calculateLayout({ appointments });

  expect([hourMarks[0].time, hourMarks.at(-1)!.time]).toEqual([firstHour, lastHour]);
});

test('distinguishes closed time from the break, and labels it beside a visit', () => {
  const appointments = [buildAppointment(buildRange('07:00', '07:30'))];

  expect(calculateLayout({ appointments }).closedBands).toEqual([
    { kind: 'Closed', top: 0, height: 120, labelExtent: { top: 60, height: 60 } },
    { kind: 'Break', top: 600, height: 120, labelExtent: { top: 600, height: 120 } },
  ]);
});

test.each([
  [`${TODAY}T07:00`, null, 0],
  [`${TODAY}T09:41`, 202, 202],
  [`${TODAY}T21:00`, null, 1080],
  ['2027-01-13T09:41', null, 0],
])('at %s has nowTop %s and focusTop %d', (now, nowTop, focusTop) => {
  expect(calculateLayout({ now })).toMatchObject({ nowTop, focusTop });
});

test('focuses the opening, and not the end of a visit from the day before', () => {
  const appointments = [buildAppointment({ start: '2027-01-11T23:30', end: `${TODAY}T00:30` })];

  expect(calculateLayout({ appointments, now: '2027-01-11T09:00' }).focusTop).toBe(960);
});

test.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [6, [3, 3]],
  [8, [3, 3, 2]],
])('splits %d chairs into pages of %j', (chairCount, expectedSizes) => {
  const { pages } = calculateLayout({
    chairs: [DEFAULT_CHAIR, ...times(chairCount - 1, () => buildChair())],
  });

  expect(pages.map((page) => page.length)).toEqual(expectedSizes);
});

describe('for any visits', () => {
  const appointmentsArbitrary = fc.array(
    fc
      .tuple(fc.integer({ min: 1200, max: 1439 }), fc.integer({ min: 1, max: 120 }))
      .map(([minute, duration]) =>
        buildAppointment(createTimeRange(toDateTime(TODAY, minute), duration)),
      ),
    { maxLength: 20, size: 'max' },
  );

  function isIntersecting(first: VisitBlock, second: VisitBlock) {
    const isBefore = (block: VisitBlock, other: VisitBlock) =>
      block.top + block.height <= other.top + TOLERANCE ||
      (block.laneIndex + 1) / block.laneCount <= other.laneIndex / other.laneCount;
    return !isBefore(first, second) && !isBefore(second, first);
  }

  test('each has one block of at least the minimum size', () => {
    const property = fc.property(appointmentsArbitrary, (appointments) => {
      const columns = calculateLayout({ appointments }).pages.flat();

      const usableBlocks = columns.flatMap(({ minWidth, visitBlocks }) =>
        visitBlocks.filter(
          ({ height, laneIndex, laneCount }) =>
            height >= DIMENSIONS.minBlockHeight - TOLERANCE &&
            laneIndex < laneCount &&
            Math.min(minWidth, DIMENSIONS.gridWidth) / laneCount >= DIMENSIONS.minLaneWidth,
        ),
      );

      expect(usableBlocks).toHaveLength(appointments.length);
    });

    fc.assert(property, { seed: 1 });
  });

  test('no block covers another', () => {
    const property = fc.property(appointmentsArbitrary, (appointments) => {
      const columns = calculateLayout({ appointments }).pages.flat();

      const coveredBlocks = columns.flatMap(({ visitBlocks }) =>
        visitBlocks.filter((block) =>
          visitBlocks.some((other) => other !== block && isIntersecting(block, other)),
        ),
      );

      expect(coveredBlocks).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });
});
