import { del, get, set, update } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsPersister } from './createSqlJsPersister';
import { openSqlJsConnection } from './sqlJsConnection';
import type { DatabaseDriver } from '../../src/device/DatabaseDriver';

const DATABASE_KEY = 'database';
const ARCHIVE_KEY = 'archivedDatabases';

/** SQLite in WebAssembly, with its file in IndexedDB. */
export const browserDatabaseDriver: DatabaseDriver = {
  createPersister: createSqlJsPersister,
  openConnection: async () =>
    openSqlJsConnection(await initSqlJs({ locateFile: () => wasmUrl }), {
      readBytes: () => get(DATABASE_KEY),
      writeBytes: (bytes) => set(DATABASE_KEY, bytes),
    }),
  archiveDatabaseFile: async () => {
    const bytes = await get(DATABASE_KEY);
    await update(ARCHIVE_KEY, (archivedFiles = []) => [...archivedFiles, bytes]);
    await del(DATABASE_KEY);
  },
  unarchiveDatabaseFile: async () => {
    const archivedFiles = (await get<Uint8Array[]>(ARCHIVE_KEY)) ?? [];
    await set(DATABASE_KEY, archivedFiles.at(-1));
    await set(ARCHIVE_KEY, archivedFiles.slice(0, -1));
  },
  deleteArchivedFiles: () => del(ARCHIVE_KEY),
};
