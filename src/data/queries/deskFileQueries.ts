import { firstBy } from 'remeda';

import { createFileCodeGenerator } from '../../domain/fileCode';
import type { LocalDate, LocalDateTime } from '../../domain/localDate';
import type { DeskFile } from '../../domain/schemas/deskFile';
import { matchesSearchTerms, parsePhoneQuery, parseSearchTerms } from '../../domain/search';
import type { Records } from '../records/Records';

/** Returns the matches in the natural order of their codes. A blank query matches every file. */
export function searchDeskFiles(records: Records, query: string): DeskFile[] {
  const terms = parseSearchTerms(query);
  const queryDigits = parsePhoneQuery(query);
  // Every match contains each of these parts, whichever of the two conditions it meets.
  const requiredParts = queryDigits === null ? terms : terms.flatMap((term) => term.split(/\D+/));
  const requiredText = firstBy(requiredParts, [({ length }) => length, 'desc']) ?? '';
  const candidates = records.indexes.deskFiles.search.findEntries(requiredText);
  const matches = terms.every((term) => term === requiredText)
    ? candidates
    : candidates.filter(
        ({ searchText }) =>
          matchesSearchTerms(searchText, terms) ||
          (queryDigits !== null && searchText.includes(queryDigits)),
      );
  return matches.map(({ deskFile }) => deskFile);
}

/** Compares case-insensitively. */
export function findDeskFileByCode(records: Records, fileCode: string): DeskFile | undefined {
  return records.indexes.deskFiles.search.findByCode(fileCode);
}

/** Returns the field error for `fileCode` if a file other than `deskFileId` has it. */
export function getFileCodeConflictMessage(
  records: Records,
  deskFileId: string,
  fileCode: string,
): string | null {
  const owner = findDeskFileByCode(records, fileCode);
  if (!owner || owner.id === deskFileId) return null;
  return `Desk file ${owner.fileCode} already uses this code`;
}

/** Returns the next unused code. The codes of sample files do not set the pattern. */
export function suggestFileCode(records: Records): string {
  const ownFiles = [...records.deskFiles.values()].filter(({ isSample }) => !isSample);
  const generateCode = createFileCodeGenerator(ownFiles.map(({ fileCode }) => fileCode));
  let fileCode = generateCode();
  while (findDeskFileByCode(records, fileCode)) fileCode = generateCode();
  return fileCode;
}

/** Returns the start of the latest Completed appointment. */
export function getLastVisit(records: Records, deskFileId: string): LocalDateTime | null {
  const completedAppointments = records.indexes.appointments.byDeskFile
    .get(deskFileId)
    .filter(({ status }) => status === 'Completed');
  return firstBy(completedAppointments, [({ start }) => start, 'desc'])?.start ?? null;
}

/** Returns the recall date or, without one, the due date of the first open follow-up. */
export function getNextFollowUpDate(records: Records, deskFile: DeskFile): LocalDate | null {
  if (deskFile.nextFollowUp !== null) return deskFile.nextFollowUp;
  let firstDueDate: LocalDate | null = null;
  for (const { done, dueDate } of records.indexes.followUps.byDeskFile.get(deskFile.id)) {
    if (!done && (firstDueDate === null || dueDate < firstDueDate)) firstDueDate = dueDate;
  }
  return firstDueDate;
}

/** True if the file has an open appointment on `today` or later. */
export function hasBookedVisit(records: Records, deskFileId: string, today: LocalDate): boolean {
  return records.indexes.appointments.openByDeskFile
    .get(deskFileId)
    .some(({ start }) => start >= today);
}

export const DESK_FILE_FILTERS = ['All', 'Follow-up due', 'No visit booked'] as const;

export type DeskFileFilter = (typeof DESK_FILE_FILTERS)[number];

export function listDeskFiles(
  records: Records,
  { query, filter, today }: { query: string; filter: DeskFileFilter; today: LocalDate },
): DeskFile[] {
  const deskFiles = searchDeskFiles(records, query);
  switch (filter) {
    case 'All':
      return deskFiles;
    case 'Follow-up due':
      return deskFiles.filter((deskFile) => {
        const followUpDate = getNextFollowUpDate(records, deskFile);
        return followUpDate !== null && followUpDate <= today;
      });
    case 'No visit booked':
      return deskFiles.filter(({ id }) => !hasBookedVisit(records, id, today));
  }
}
