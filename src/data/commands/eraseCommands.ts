import type { DeviceAdapters } from '../../device/DeviceAdapters';
import { listSampleRemovals } from '../queries/sampleDataQueries';
import type { Database } from '../storage/database';
import { serializeSettings } from '../storage/storedData';

type EraseAdapters = Pick<
  DeviceAdapters,
  'databaseDriver' | 'files' | 'recoveryKeyStore' | 'getLocale'
>;

export function removeSampleData(database: Database): Promise<void> {
  return database.commitChanges(listSampleRemovals);
}

/** Every step is idempotent, so a retry completes a call that rejected. */
export async function eraseAllData(
  database: Database,
  { databaseDriver, files, recoveryKeyStore, getLocale }: EraseAdapters,
): Promise<void> {
  const settings = serializeSettings({
    sampleSeeded: true,
    currencyCode: getLocale().currencyCode,
  });
  // These come first, so that no copy remains once the app looks empty.
  await databaseDriver.deleteArchivedFiles();
  await files.deleteTemporaryFiles();
  await database.replaceAllData({ tables: {}, settings });
  // With the key, the phone's next owner could open a backup file that was left on it.
  await recoveryKeyStore.deleteKey();
}
