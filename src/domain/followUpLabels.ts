import type { DateFormatters } from './format/dateFormatters';
import { formatInlineDate } from './format/formatInlineDate';
import { getDatePart, getDaysBetween, type LocalDate } from './localDate';
import type { FollowUp } from './schemas/followUp';

/** `4 days overdue`, `Yesterday`, `Jan 19`, `Done today`, `Done Jan 8` */
export function formatFollowUpDate(
  { dueDate, done, doneAt }: FollowUp,
  today: LocalDate,
  formatters: DateFormatters,
): string {
  if (done) {
    return doneAt ? `Done ${formatInlineDate(getDatePart(doneAt), today, formatters)}` : 'Done';
  }
  const overdueDayCount = getDaysBetween(dueDate, today);
  if (overdueDayCount > 1) return `${overdueDayCount} days overdue`;
  return formatters.formatRelativeDate(dueDate, today);
}
