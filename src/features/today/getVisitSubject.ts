import { getDeskFileTitle } from '../../domain/deskFileLabels';
import type { Appointment } from '../../domain/schemas/appointment';
import type { DeskFile } from '../../domain/schemas/deskFile';

/** The patient, or the title of an appointment that has no desk file. */
export function getVisitSubject(appointment: Appointment, deskFile: DeskFile | undefined): string {
  return deskFile ? getDeskFileTitle(deskFile) : appointment.title;
}
