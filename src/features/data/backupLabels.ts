import type { Records } from '../../data/records/Records';
import type { Formatters } from '../../domain/format/formatters';
import { getDatePart, getDaysBetween, type LocalDate } from '../../domain/localDate';

const MAX_RELATIVE_DAY_COUNT = 30;

/** `2,418 desk files and 9,870 appointments` */
export function formatRecordTotals(records: Records, { formatCount }: Formatters): string {
  const deskFileText = formatCount(records.deskFiles.size, 'desk file');
  return `${deskFileText} and ${formatCount(records.appointments.size, 'appointment')}`;
}

/** `Never`, `Today, 9:41 AM`, `Yesterday`, `4 days ago`, `Nov 3` */
export function formatLastBackup(
  { settings: { lastBackupAt } }: Records,
  today: LocalDate,
  formatters: Formatters,
): string {
  if (lastBackupAt === null) return 'Never';
  const date = getDatePart(lastBackupAt);
  const dayCount = getDaysBetween(date, today);
  if (dayCount === 0) return formatters.formatRelativeDateTime(lastBackupAt, today);
  return dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${dayCount} days ago`
    : formatters.formatRelativeDate(date, today);
}

/** States what would be lost with the phone. */
export function formatBackupCoverage(records: Records, formatters: Formatters): string {
  const { lastBackupAt, firstChangeSinceBackupAt } = records.settings;
  if (lastBackupAt !== null && firstChangeSinceBackupAt !== null) {
    return 'Your changes since then are stored only on this phone.';
  }
  if (records.deskFiles.size + records.appointments.size === 0) {
    return 'A backup brings your records back if this phone is lost.';
  }
  const totals = formatRecordTotals(records, formatters);
  return lastBackupAt === null
    ? `${totals} are stored only on this phone.`
    : `${totals} are backed up. Keep a copy of the file off this phone.`;
}
