import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../DatabaseDriver';
import { createExpoPersister } from './createExpoPersister';

const DATABASE_FILE_NAME = 'dental-desk.db';
const ARCHIVE_PREFIX = 'damaged-';

// This is expo-sqlite's default directory, which withBackupExclusion keeps out of cloud backups.
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

export const expoDatabaseDriver: DatabaseDriver = {
  createPersister: createExpoPersister,

  // Without useNewConnection, a reopen after an error would return the cached connection.
  openConnection: () => openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }),

  archiveDatabaseFile: async () => {
    const prefix = `${ARCHIVE_PREFIX}${Date.now()}-`;
    // A journal is part of its database: it holds the pages of an unfinished transaction.
    for (const fileName of [DATABASE_FILE_NAME, `${DATABASE_FILE_NAME}-journal`]) {
      const file = new File(getDatabaseDirectory(), fileName);
      if (file.exists) file.rename(`${prefix}${fileName}`);
    }
  },

  deleteArchivedFiles: async () => {
    for (const entry of getDatabaseDirectory().list()) {
      if (entry.name.startsWith(ARCHIVE_PREFIX)) entry.delete();
    }
  },
};
