import { range } from 'remeda';

import type { MinuteRange } from '../availability/minuteRanges';

export interface AxisScale {
  pointsPerMinute: number;
  minBlockHeight: number;
}

/** A vertical position in points from the start of the axis. */
export interface Extent {
  top: number;
  height: number;
}

export interface TimeAxis {
  /** Clamps a minute outside the axis to its start or its end. */
  getTop: (minute: number) => number;
  getExtent: (minuteRange: MinuteRange) => Extent;
}

/**
 * Maps minutes to points. The axis is stretched under each block that would be lower than
 * `minBlockHeight`, so a short block stays tappable and never covers the next one.
 * Every block must lie within `axisRange`.
 */
export function createTimeAxis(
  axisRange: MinuteRange,
  blockRanges: readonly MinuteRange[],
  { pointsPerMinute, minBlockHeight }: AxisScale,
): TimeAxis {
  const heightsByMinute = new Map<number, number>();
  const getMinuteHeight = (minute: number): number =>
    heightsByMinute.get(minute) ?? pointsPerMinute;

  for (const { start, end } of blockRanges) {
    const minMinuteHeight = minBlockHeight / (end - start);
    for (const minute of range(start, end)) {
      heightsByMinute.set(minute, Math.max(getMinuteHeight(minute), minMinuteHeight));
    }
  }

  const topsByMinute = new Map<number, number>();
  let axisHeight = 0;
  for (const minute of range(axisRange.start, axisRange.end)) {
    topsByMinute.set(minute, axisHeight);
    axisHeight += getMinuteHeight(minute);
  }

  const getTop = (minute: number): number =>
    topsByMinute.get(Math.max(minute, axisRange.start)) ?? axisHeight;
  return {
    getTop,
    getExtent: ({ start, end }) => ({ top: getTop(start), height: getTop(end) - getTop(start) }),
  };
}
