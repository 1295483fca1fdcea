import type { DeskFile } from './schemas/deskFile';
import { joinDetails } from './text';

type DeskFileIdentity = Pick<DeskFile, 'name' | 'fileCode'>;

const UNLINKED_LABEL = 'No desk file';

/** The name, or the code of a file that has no name. */
export function getDeskFileTitle(deskFile: DeskFileIdentity | undefined): string {
  return deskFile ? (deskFile.name ?? deskFile.fileCode) : UNLINKED_LABEL;
}

/** The patient, or the title of a visit that has no desk file. */
export function getVisitSubject(
  visit: { title: string },
  deskFile: DeskFileIdentity | undefined,
): string {
  return deskFile ? getDeskFileTitle(deskFile) : visit.title;
}

/** The name and the code. */
export function getDeskFileLabel(deskFile: DeskFileIdentity | undefined): string {
  return deskFile ? joinDetails(deskFile.name, deskFile.fileCode) : UNLINKED_LABEL;
}

/** The initials of the first and last name, or the last two characters of the code. */
export function getDeskFileInitials({ name, fileCode }: DeskFileIdentity): string {
  if (name === null) return [...fileCode].slice(-2).join('').toUpperCase();
  const [firstInitial = '', ...otherInitials] = name.split(/\s+/).map((word) => [...word][0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/** Replaces spaces and hyphens with their non-breaking forms, so that `phone` stays on one line. */
export function formatInlinePhone(phone: string): string {
  return phone.replace(/ /g, '\u00A0').replace(/-/g, '\u2011');
}
