import type { ReactNode } from 'react';

import { useSettings } from '../../data/hooks';
import { formatHoursWarning } from '../../domain/availability/bookingWarnings';
import type { Booking } from '../../domain/availability/overlaps';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';

import { useOverlapWarning } from './useOverlapWarning';

/** Renders nothing if `booking` is within the opening hours and overlaps no appointment. */
export function BookingWarning({ booking }: { booking: Booking }): ReactNode {
  const settings = useSettings();
  const formatters = useFormatters();
  const overlapWarning = useOverlapWarning(booking);
  const warnings = [overlapWarning, formatHoursWarning(booking, settings, formatters)].filter(
    Boolean,
  );
  if (warnings.length === 0) return null;
  return <Banner kind="warning" message={`${warnings.join(' ')} You can still save.`} />;
}
