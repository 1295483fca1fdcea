import type { DeviceAdapters } from '../../device/DeviceAdapters';
import type { OutputDirectory } from '../../device/Files';
import { serializeContainer, type BackupContainer } from '../../domain/backup/backupContainer';
import type { RecoveryKey } from '../../domain/backup/recoveryKey';
import type { ProgressListener } from '../../domain/batches';
import { toLocalTimestamp } from '../../domain/localDate';
import { encryptBackup, type Backup } from '../backup/backupCodec';
import { putSettings } from '../changes';
import type { Database } from '../storage/database';
import { serializeSettings } from '../storage/storedData';

interface SaveBackupOptions {
  directory: OutputDirectory;
  recoveryKey: RecoveryKey;
  onReadProgress?: ProgressListener;
  onEncryptProgress?: ProgressListener;
}

/** Rejects unless the file was written. `isDateStored` is false if `lastBackupAt` failed to save. */
export async function saveBackup(
  database: Database,
  { encryption, getCurrentTime }: Pick<DeviceAdapters, 'encryption' | 'getCurrentTime'>,
  { directory, recoveryKey, onReadProgress, onEncryptProgress }: SaveBackupOptions,
): Promise<{ isDateStored: boolean }> {
  const createdAt = toLocalTimestamp(getCurrentTime());
  const recordsAtSnapshot = database.getRecords();

  // A function of its own, so that the snapshot can be freed before the file's bytes are allocated.
  async function encryptSnapshot(): Promise<BackupContainer> {
    const backup = { createdAt, data: await database.readAllData(onReadProgress) };
    return encryptBackup(backup, { encryption, recoveryKey, onProgress: onEncryptProgress });
  }

  await directory.writeFile({
    name: `dental-desk-${createdAt.replace('T', '-').replaceAll(':', '')}.ddbackup`,
    mimeType: 'application/octet-stream',
    bytes: serializeContainer(await encryptSnapshot()),
  });

  try {
    await database.commitChanges((records) => [
      putSettings({
        lastBackupAt: createdAt,
        firstChangeSinceBackupAt: records === recordsAtSnapshot ? null : createdAt,
      }),
    ]);
    return { isDateStored: true };
  } catch {
    return { isDateStored: false };
  }
}

/** Replaces every record and setting. An app lock that is on stays on. */
export function restoreBackup(
  database: Database,
  { createdAt, data }: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { isAppLockEnabled } = database.getRecords().settings;
  const overrides = serializeSettings({
    sampleSeeded: true,
    lastBackupAt: createdAt,
    firstChangeSinceBackupAt: null,
    ...(isAppLockEnabled && { isAppLockEnabled }),
  });
  const settings = { ...data.settings, ...overrides };
  return database.replaceAllData({ tables: data.tables, settings }, onProgress);
}
