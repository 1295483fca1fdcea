import { getRelativeDayName, type DateFormatters } from './format/dateFormatters';
import { getDatePart, getDaysBetween, type LocalDate } from './localDate';
import type { FollowUp } from './schemas/followUp';

/** `4 days overdue`, `Yesterday`, `Jan 19`, `Done today`, `Done Jan 8` */
export function formatFollowUpDate(
  { dueDate, done, doneAt }: FollowUp,
  today: LocalDate,
  { formatRelativeDate, formatShortDate }: DateFormatters,
): string {
  if (!done) {
    const overdueDayCount = getDaysBetween(dueDate, today);
    if (overdueDayCount > 1) return `${overdueDayCount} days overdue`;
    return formatRelativeDate(dueDate, today);
  }
  if (doneAt === null) return 'Done';
  const doneDate = getDatePart(doneAt);
  const dayName = getRelativeDayName(doneDate, today)?.toLowerCase();
  return `Done ${dayName ?? formatShortDate(doneDate, today)}`;
}
