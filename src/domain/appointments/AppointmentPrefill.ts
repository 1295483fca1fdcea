import type { LocalDate, LocalDateTime } from '../localDate';

/** The route parameters with which the editor opens a new appointment. */
export interface AppointmentPrefill {
  deskFileId?: string;
  planId?: string;
  serviceId?: string;
  chairId?: string;
  title?: string;
  /** Overrides the service's duration. */
  durationMinutes?: number;
  start?: LocalDateTime;
  /** The date from which to search for the first free time. */
  date?: LocalDate;
}
