import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver, SqlConnection } from '../DatabaseDriver';

import { createExpoPersister } from './createExpoPersister';

const DATABASE_FILE_NAME = 'dental-desk.db';
const STAGING_FILE_NAME = 'staging.db';
const ARCHIVE_PREFIX = 'damaged-';

// This is expo-sqlite's default directory, which withBackupExclusion keeps out of cloud backups.
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

/** A database's name also matches its journal, which holds an unfinished transaction's pages. */
function listFiles(namePrefix: string): (File | Directory)[] {
  return getDatabaseDirectory()
    .list()
    .filter(({ name }) => name.startsWith(namePrefix));
}

function deleteFiles(namePrefix: string): void {
  for (const file of listFiles(namePrefix)) file.delete();
}

// Without useNewConnection, a reopen after an error would return the cached connection.
function openFile(fileName: string): Promise<SqlConnection> {
  return openDatabaseAsync(fileName, { useNewConnection: true });
}

export const expoDatabaseDriver: DatabaseDriver = {
  createPersister: createExpoPersister,

  openConnection: () => openFile(DATABASE_FILE_NAME),

  openStagingConnection: async () => {
    deleteFiles(STAGING_FILE_NAME);
    return openFile(STAGING_FILE_NAME);
  },

  promoteStagingFile: async () => {
    const archivePrefix = `${ARCHIVE_PREFIX}${Date.now()}-`;
    for (const file of listFiles(DATABASE_FILE_NAME)) file.rename(archivePrefix + file.name);
    new File(getDatabaseDirectory(), STAGING_FILE_NAME).rename(DATABASE_FILE_NAME);
  },

  deleteArchivedFiles: async () => {
    deleteFiles(ARCHIVE_PREFIX);
    deleteFiles(STAGING_FILE_NAME);
  },
};
