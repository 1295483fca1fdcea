import { useRecordsSelector } from '../data/hooks';
import { listChairs } from '../data/queries/chairQueries';
import { useCurrentDate } from '../device/CurrentTimeProvider';
import { getChairLabel } from '../domain/chairs';
import { joinDetails } from '../domain/text';
import type { TimeSlot } from '../domain/timeSlot';
import { formatVisitTimeRange } from '../domain/visitTimeLabels';
import { useFormatters } from '../ui/FormattersContext';

/** `Today, 10:00 – 10:45 AM · Chair 2` */
export function useTimeSlotLabel(slot: TimeSlot): string {
  const today = useCurrentDate();
  const formatters = useFormatters();
  const chairLabel = useRecordsSelector((records) =>
    getChairLabel(listChairs(records), slot.chairId),
  );
  return joinDetails(formatVisitTimeRange(slot, today, formatters), chairLabel);
}
