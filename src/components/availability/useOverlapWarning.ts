import { useRecordsSelector } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { listOverlappingAppointments } from '../../data/queries/overlapQueries';
import { formatOverlapWarning } from '../../domain/availability/bookingWarnings';
import type { Booking } from '../../domain/availability/overlaps';
import { useFormatters } from '../../ui/FormattersContext';

/** Returns null if `booking` overlaps no appointment. */
export function useOverlapWarning(booking: Booking): string | null {
  const formatters = useFormatters();
  return useRecordsSelector((records) => {
    const overlaps = listOverlappingAppointments(records, booking);
    return formatOverlapWarning(
      booking,
      overlaps,
      listChairs(records),
      records.deskFiles,
      formatters,
    );
  });
}
