import { getDeskFileTitle } from '../deskFileLabels';
import type { Formatters } from '../format/formatters';
import { getDatePart } from '../localDate';
import type { Appointment } from '../schemas/appointment';
import type { DeskFile } from '../schemas/deskFile';

import { getChairLabel, resolveChair, type ChairList } from './chairs';
import { getOpenIntervals, isWithinOpeningHours, type PracticeHours } from './openingHours';
import type { TimeRange, TimeSlot } from './timeSlot';

/** Names the first of `overlaps` and counts the others. Returns null if there is none. */
export function formatOverlapWarning(
  slot: TimeSlot,
  overlaps: readonly Appointment[],
  chairs: ChairList,
  deskFiles: ReadonlyMap<string, DeskFile>,
  { formatCount, formatDate, formatTimeRange }: Formatters,
): string | null {
  const [first, ...others] = overlaps;
  if (!first) return null;

  const date = getDatePart(first.start);
  const deskFile = first.deskFileId === null ? undefined : deskFiles.get(first.deskFileId);
  const chairLabel = getChairLabel(chairs, first.chairId);
  const isSameChair = resolveChair(chairs, first.chairId) === resolveChair(chairs, slot.chairId);
  const parts = [
    deskFile
      ? `Overlaps ${first.title} (${getDeskFileTitle(deskFile)})`
      : `Overlaps ${first.title}`,
    date !== getDatePart(slot.start) && formatDate(date, 'monthDay'),
    formatTimeRange(first.start, first.end),
    isSameChair ? chairLabel && `in ${chairLabel}` : 'for the same desk file',
    others.length > 0 && `and ${formatCount(others.length, 'more visit')}`,
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
}

/** Returns null if `range` lies within the opening hours. */
export function formatHoursWarning(
  range: TimeRange,
  hours: PracticeHours,
  { formatDate, formatTimeRange }: Formatters,
): string | null {
  if (isWithinOpeningHours(hours, range)) return null;

  const date = getDatePart(range.start);
  const intervalTexts = getOpenIntervals(hours, date).map(({ start, end }) =>
    formatTimeRange(start, end),
  );
  return intervalTexts.length > 0
    ? `Outside opening hours (${intervalTexts.join(' and ')}).`
    : `The practice is closed on ${formatDate(date, 'long')}.`;
}
