import { DAYS_PER_WEEK, getDatePart, getDaysBetween, type LocalDate } from '../localDate';
import type { Settings } from '../schemas/settings';

/** Returns the date of the oldest change without a backup once it is a week old, otherwise null. */
export function getOverdueBackupDate(
  { firstChangeSinceBackupAt }: Pick<Settings, 'firstChangeSinceBackupAt'>,
  today: LocalDate,
): LocalDate | null {
  if (firstChangeSinceBackupAt === null) return null;
  const changeDate = getDatePart(firstChangeSinceBackupAt);
  return getDaysBetween(changeDate, today) >= DAYS_PER_WEEK ? changeDate : null;
}
