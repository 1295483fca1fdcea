import { useRecordsSelector } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { formatVisitTimeRange } from '../../domain/appointments/visitTimeLabels';
import { getChairLabel } from '../../domain/availability/chairs';
import type { TimeSlot } from '../../domain/availability/timeSlot';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../ui/FormattersContext';

/** `Today, 10:00 – 10:45 AM · Chair 2` */
export function useTimeSlotLabel(slot: TimeSlot): string {
  const today = useCurrentDate();
  const formatters = useFormatters();
  const chairLabel = useRecordsSelector((records) =>
    getChairLabel(listChairs(records), slot.chairId),
  );
  return joinDetails(formatVisitTimeRange(slot, today, formatters), chairLabel);
}
