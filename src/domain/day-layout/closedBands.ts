import { firstBy } from 'remeda';

import { subtractRanges, type MinuteRange } from '../availability/minuteRanges';

import type { Extent, TimeAxis } from './timeAxis';

export interface ClosedBand extends Extent {
  kind: 'Break' | 'Closed';
  /** The tallest part of the band that no visit covers. Undefined if visits cover all of it. */
  labelExtent: Extent | undefined;
}

interface DayRanges {
  axisRange: MinuteRange;
  openRanges: readonly MinuteRange[];
  visitRanges: readonly MinuteRange[];
}

export function buildClosedBands(
  axis: TimeAxis,
  { axisRange, openRanges, visitRanges }: DayRanges,
): ClosedBand[] {
  return subtractRanges([axisRange], openRanges).map((closedRange) => {
    const isBreak =
      openRanges.some(({ end }) => end === closedRange.start) &&
      openRanges.some(({ start }) => start === closedRange.end);
    const uncoveredExtents = subtractRanges([closedRange], visitRanges).map(axis.getExtent);
    return {
      ...axis.getExtent(closedRange),
      kind: isBreak ? 'Break' : 'Closed',
      labelExtent: firstBy(uncoveredExtents, [({ height }) => height, 'desc']),
    };
  });
}
