import { getDeskFileTitle, getVisitSubject } from '../deskFileLabels';
import { formatInlineDate } from '../format/formatInlineDate';
import type { Formatters } from '../format/formatters';
import { getDatePart, getTimePart, type LocalDate } from '../localDate';

import { getLastContactAttempt, type Call } from './call';

export function getCallTitle(call: Call): string {
  if (call.reason === 'Recall') return getDeskFileTitle(call.deskFile);
  return getVisitSubject(call.appointment, call.deskFile);
}

/** The visit's title or a recall's file code, unless `getCallTitle` returns it. */
export function getCallSubject(call: Call): string | null {
  if (call.reason === 'Recall') return call.deskFile.name && call.deskFile.fileCode;
  return call.deskFile ? call.appointment.title : getDeskFileTitle(undefined);
}

/** `8:30 AM`, `Due Jan 8`, `No Show Jan 6`, `Cancelled for Feb 1`, `Jan 26, 9:00 AM` */
export function formatCallTime(call: Call, today: LocalDate, formatters: Formatters): string {
  if (call.reason === 'Recall')
    return `Due ${formatInlineDate(call.recallDate, today, formatters)}`;

  const { start, status } = call.appointment;
  switch (call.reason) {
    case 'Confirm':
      return formatters.formatTime(getTimePart(start));
    case 'Rebook': {
      const dateText = formatInlineDate(getDatePart(start), today, formatters);
      return getDatePart(start) > today ? `${status} for ${dateText}` : `${status} ${dateText}`;
    }
    case 'Wants earlier':
      return formatters.formatRelativeDateTime(start, today);
  }
}

/** `No answer at 9:12 AM`, `No answer yesterday`, or null without an attempt. */
export function formatContactAttempt(
  call: Call,
  today: LocalDate,
  formatters: Formatters,
): string | null {
  const attemptAt = getLastContactAttempt(call);
  if (attemptAt === null) return null;
  return getDatePart(attemptAt) === today
    ? `No answer at ${formatters.formatTime(getTimePart(attemptAt))}`
    : `No answer ${formatInlineDate(getDatePart(attemptAt), today, formatters)}`;
}
