import { doNothing } from 'remeda';

import { buildSampleData } from '../domain/samples/sampleData';
import { TABLE_NAMES } from '../domain/schemas/tables';

import { putRecords, putSettings } from './changes';
import type { Records } from './records/Records';
import type { Database } from './storage/database';

function isFirstLaunch(records: Records): boolean {
  // sampleSeeded alone is not sufficient: an invalid stored value also reads as false.
  return (
    !records.settings.sampleSeeded &&
    records.invalidRowCount === 0 &&
    TABLE_NAMES.every((tableName) => records[tableName].size === 0)
  );
}

/** Loads the records. On the first launch, also stores the sample data and `deviceCurrencyCode`. */
export async function startDatabase(database: Database, deviceCurrencyCode: string): Promise<void> {
  await database.loadAllRecords();
  if (database.getLoadError() || !isFirstLaunch(database.getRecords())) return;

  await database
    .commitChanges((_records, { now, createId }) => [
      ...putRecords(buildSampleData(now, createId)),
      putSettings({ sampleSeeded: true, currencyCode: deviceCurrencyCode }),
    ])
    // The app works without samples, and the next launch repeats the attempt.
    .catch(doNothing());
}
