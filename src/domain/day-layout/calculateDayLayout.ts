import { groupBy, range, values } from 'remeda';

import { resolveChair, type ChairList } from '../availability/chairs';
import type { FreeTime } from '../availability/findFreeTimes';
import {
  toDateTime,
  toMinuteOfDate,
  toMinuteRanges,
  type MinuteRange,
} from '../availability/minuteRanges';
import type { TimeRange } from '../availability/timeSlot';
import {
  getDatePart,
  getTimePart,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../localDate';
import type { Appointment } from '../schemas/appointment';
import type { Chair } from '../schemas/chair';

import { assignLanes, type LaneAssignment } from './assignLanes';
import { buildClosedBands, type ClosedBand } from './closedBands';
import { buildFreeSlots, type FreeSlot } from './freeSlots';
import { paginateColumns } from './paginateColumns';
import { createTimeAxis, type AxisScale, type Extent } from './timeAxis';

export interface DaySchedule {
  date: LocalDate;
  now: LocalDateTime;
  chairs: ChairList;
  openIntervals: readonly TimeRange[];
  /** The appointments that occupy chair time on `date`. */
  appointments: readonly Appointment[];
  /** Every free grid time of every chair, sorted by start within a chair. */
  freeTimes: readonly FreeTime[];
}

export interface DayDimensions extends AxisScale {
  gridWidth: number;
  minColumnWidth: number;
  minLaneWidth: number;
}

export type VisitBlock = LaneAssignment & Extent;
type FreeBlock = FreeSlot & Extent;

export interface DayColumn {
  chair: Chair;
  minWidth: number;
  visitBlocks: VisitBlock[];
  freeBlocks: FreeBlock[];
}

export interface DayLayout {
  height: number;
  hourMarks: { time: LocalTime; top: number }[];
  closedBands: ClosedBand[];
  /** Each page holds the columns that fit `gridWidth` together. */
  pages: DayColumn[][];
  /** Null unless the current time lies on the axis. */
  nowTop: number | null;
  /** The position of the current time today, and of the opening or the first visit otherwise. */
  focusTop: number;
}

function expandToFullHours(ranges: readonly MinuteRange[]): MinuteRange {
  const startHour = Math.floor(Math.min(...ranges.map(({ start }) => start)) / MINUTES_PER_HOUR);
  const endHour = Math.ceil(Math.max(...ranges.map(({ end }) => end)) / MINUTES_PER_HOUR);
  return { start: startHour * MINUTES_PER_HOUR, end: endHour * MINUTES_PER_HOUR };
}

/** A chair with more lanes than fit the grid continues in further columns. */
function buildChairColumns(
  { chair, visitBlocks, freeBlocks }: Omit<DayColumn, 'minWidth'>,
  { gridWidth, minColumnWidth, minLaneWidth }: DayDimensions,
): DayColumn[] {
  const maxLaneCount = Math.max(1, Math.floor(gridWidth / minLaneWidth));
  const [firstBlocks = [], ...overflowBlocks] = values(
    groupBy(visitBlocks, ({ laneIndex }) => Math.floor(laneIndex / maxLaneCount)),
  );
  return [firstBlocks, ...overflowBlocks].map((blocks, columnIndex) => {
    const columnBlocks = blocks.map((block) => ({
      ...block,
      laneIndex: block.laneIndex % maxLaneCount,
      laneCount: Math.min(maxLaneCount, block.laneCount - columnIndex * maxLaneCount),
    }));
    const laneWidths = columnBlocks.map(({ laneCount }) => laneCount * minLaneWidth);
    return {
      chair,
      minWidth: Math.max(minColumnWidth, ...laneWidths),
      visitBlocks: columnBlocks,
      freeBlocks: columnIndex === 0 ? freeBlocks : [],
    };
  });
}

/** Returns null for a closed day without appointments. A visit is clipped at midnight. */
export function calculateDayLayout(
  { date, now, chairs, openIntervals, appointments, freeTimes }: DaySchedule,
  dimensions: DayDimensions,
): DayLayout | null {
  if (openIntervals.length === 0 && appointments.length === 0) return null;

  const chairContents = chairs.map((chair) => ({
    chair,
    lanes: assignLanes(
      appointments.filter(({ chairId }) => resolveChair(chairs, chairId) === chair),
    ),
    slots: buildFreeSlots(freeTimes.filter(({ chairId }) => chairId === chair.id)),
  }));
  const openRanges = toMinuteRanges(openIntervals, date);
  const visitRanges = toMinuteRanges(appointments, date);
  const slotRanges = chairContents.flatMap(({ slots }) => toMinuteRanges(slots, date));
  const axisRange = expandToFullHours([...openRanges, ...visitRanges]);
  const axis = createTimeAxis(axisRange, [...visitRanges, ...slotRanges], dimensions);

  const getExtent = ({ start, end }: TimeRange): Extent =>
    axis.getExtent({ start: toMinuteOfDate(start, date), end: toMinuteOfDate(end, date) });
  const columns = chairContents.flatMap(({ chair, lanes, slots }) => {
    const visitBlocks = lanes.map((lane) => ({ ...lane, ...getExtent(lane.appointment) }));
    const freeBlocks = slots.map((slot) => ({ ...slot, ...getExtent(slot) }));
    return buildChairColumns({ chair, visitBlocks, freeBlocks }, dimensions);
  });

  const isToday = getDatePart(now) === date;
  const nowMinute = toMinuteOfDate(now, date);
  const isNowOnAxis = isToday && axisRange.start <= nowMinute && nowMinute <= axisRange.end;
  const startTops = [...openIntervals, ...appointments]
    .filter(({ start }) => getDatePart(start) === date)
    .map((timeRange) => getExtent(timeRange).top);
  const firstStartTop = startTops.length > 0 ? Math.min(...startTops) : 0;

  return {
    height: axis.getTop(axisRange.end),
    hourMarks: range(axisRange.start, axisRange.end + 1)
      .filter((minute) => minute % MINUTES_PER_HOUR === 0)
      .map((minute) => ({
        time: getTimePart(toDateTime(date, minute % MINUTES_PER_DAY)),
        top: axis.getTop(minute),
      })),
    closedBands: buildClosedBands(axis, { axisRange, openRanges, visitRanges }),
    pages: paginateColumns(columns, dimensions.gridWidth),
    nowTop: isNowOnAxis ? axis.getTop(nowMinute) : null,
    focusTop: isToday ? axis.getTop(nowMinute) : firstStartTop,
  };
}
