import { del, delMany, get, set, update } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseDriver, SqlConnection } from '../../src/device/DatabaseDriver';

import { createSqlJsPersister } from './createSqlJsPersister';
import { openSqlJsConnection } from './sqlJsConnection';

const DATABASE_KEY = 'database';
const STAGING_KEY = 'stagingDatabase';
const ARCHIVE_KEY = 'archivedDatabases';

async function openFile(fileKey: string): Promise<SqlConnection> {
  return openSqlJsConnection(await initSqlJs({ locateFile: () => wasmUrl }), {
    readBytes: () => get(fileKey),
    writeBytes: (bytes) => set(fileKey, bytes),
  });
}

/** SQLite in WebAssembly, with its file in IndexedDB. */
export const browserDatabaseDriver: DatabaseDriver = {
  createPersister: createSqlJsPersister,
  openConnection: () => openFile(DATABASE_KEY),
  openStagingConnection: async () => {
    await del(STAGING_KEY);
    return openFile(STAGING_KEY);
  },
  promoteStagingFile: async () => {
    const bytes = await get(DATABASE_KEY);
    await update(ARCHIVE_KEY, (archivedFiles = []) => [...archivedFiles, bytes]);
    await set(DATABASE_KEY, await get(STAGING_KEY));
    await del(STAGING_KEY);
  },
  deleteArchivedFiles: () => delMany([ARCHIVE_KEY, STAGING_KEY]),
};
