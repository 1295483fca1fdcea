import { unique } from 'remeda';

import { listRangeDates, type DateRange } from '../../domain/availability/dateRanges';
import type { Settings } from '../../domain/schemas/settings';
import type { DayHoursFormValues } from '../../domain/schemas/settingsForms';
import { putSettings } from '../changes';
import type { Database } from '../storage/database';

function updateSettings(
  database: Database,
  buildUpdate: (settings: Settings) => Partial<Settings>,
): Promise<void> {
  return database.commitChanges(({ settings }) => [putSettings(buildUpdate(settings))], {
    requiredStage: 'schedule',
  });
}

/** `isAppliedToOpenDays` is ignored for a closed day, so that it never closes the whole week. */
export function saveDayHours(
  database: Database,
  weekdayIndex: number,
  { hours, isAppliedToOpenDays }: DayHoursFormValues,
): Promise<void> {
  const isCopied = isAppliedToOpenDays && hours.isOpen;
  return updateSettings(database, ({ openingHours }) => ({
    openingHours: openingHours.map((day, index) =>
      index === weekdayIndex || (isCopied && day.isOpen) ? hours : day,
    ),
  }));
}

export function addClosedDates(database: Database, range: DateRange): Promise<void> {
  return updateSettings(database, ({ closedDates }) => ({
    closedDates: unique([...closedDates, ...listRangeDates(range)]).sort(),
  }));
}

export function removeClosedDates(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<void> {
  return updateSettings(database, ({ closedDates }) => ({
    closedDates: closedDates.filter((date) => date < startDate || endDate < date),
  }));
}
