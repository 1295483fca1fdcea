import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../DatabaseDriver';
import { createExpoPersister } from './createExpoPersister';

const DATABASE_FILE_NAME = 'dental-desk.db';
// A journal is part of its database: it holds the pages of an unfinished transaction.
const FILE_NAMES = [DATABASE_FILE_NAME, `${DATABASE_FILE_NAME}-journal`];
const ARCHIVE_PREFIX = 'damaged-';

// This is expo-sqlite's default directory, which withBackupExclusion keeps out of cloud backups.
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

function findFile(fileName: string): File | undefined {
  const file = new File(getDatabaseDirectory(), fileName);
  return file.exists ? file : undefined;
}

export function createExpoDatabaseDriver(): DatabaseDriver {
  let lastArchivePrefix: string | null = null;

  return {
    createPersister: createExpoPersister,

    // Without useNewConnection, a reopen after an error would return the cached connection.
    openConnection: () => openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }),

    archiveDatabaseFile: async () => {
      lastArchivePrefix = `${ARCHIVE_PREFIX}${Date.now()}-`;
      for (const fileName of FILE_NAMES) findFile(fileName)?.rename(lastArchivePrefix + fileName);
    },

    unarchiveDatabaseFile: async () => {
      if (lastArchivePrefix === null) throw new Error('No archiveDatabaseFile call to undo');
      for (const fileName of FILE_NAMES) findFile(fileName)?.delete();
      for (const fileName of FILE_NAMES) findFile(lastArchivePrefix + fileName)?.rename(fileName);
      lastArchivePrefix = null;
    },

    deleteArchivedFiles: async () => {
      for (const entry of getDatabaseDirectory().list()) {
        if (entry.name.startsWith(ARCHIVE_PREFIX)) entry.delete();
      }
    },
  };
}
