import { addMinutes, getDatePart, getStartOfDay, type LocalDateTime } from '../localDate';
import type { Appointment } from '../schemas/appointment';

import { isOpenStatus } from './appointmentStatus';

/**
 * - `upcoming`: not checked in, and starts after now;
 * - `late`: not checked in, has started, and the patient may still arrive;
 * - `checkedIn`: checked in, and ends today or later;
 * - `unresolved`: any other open appointment;
 * - `closed`: Completed, Cancelled or No Show.
 */
export type VisitPhase = 'upcoming' | 'late' | 'checkedIn' | 'unresolved' | 'closed';

// An appointment that is shorter than this remains `late` past its end.
const MIN_LATE_PERIOD_MINUTES = 60;

/** The returned function only compares strings, so it is suitable for loops. */
export function createPhaseClassifier(
  now: LocalDateTime,
): (appointment: Appointment) => VisitPhase {
  const startOfToday = getStartOfDay(getDatePart(now));
  const lateCutoff = addMinutes(now, -MIN_LATE_PERIOD_MINUTES);

  return ({ status, start, end }) => {
    if (!isOpenStatus(status)) return 'closed';
    if (status === 'Checked In') return end >= startOfToday ? 'checkedIn' : 'unresolved';
    if (start > now) return 'upcoming';
    return end > now || start > lateCutoff ? 'late' : 'unresolved';
  };
}
