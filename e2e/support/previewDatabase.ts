import type { Page } from '@playwright/test';
import type * as IdbKeyval from 'idb-keyval';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { createSqlJsPersister } from '../../preview/adapters/createSqlJsPersister';
import { openSqlJsConnection } from '../../preview/adapters/sqlJsConnection';
import type { DatabaseDriver } from '../../src/device/DatabaseDriver';

declare const idbKeyval: typeof IdbKeyval;

const IDB_KEYVAL_SCRIPT = path.join(path.dirname(require.resolve('idb-keyval')), 'umd.js');

async function readDatabaseFile(page: Page) {
  await page.addScriptTag({ path: IDB_KEYVAL_SCRIPT });
  return page.evaluate(() => idbKeyval.get<Uint8Array>('database'));
}

export async function writeDatabaseFile(page: Page, bytes: Uint8Array) {
  await page.addScriptTag({ path: IDB_KEYVAL_SCRIPT });
  await page.evaluate((value) => idbKeyval.set('database', value), bytes);
}

/** Opens the preview's database file from Node. `page` must be on the preview's origin. */
export function createPageDriver(page: Page): DatabaseDriver {
  const rejectCall = () =>
    Promise.reject(new Error('The page driver opens only the database file'));
  return {
    createPersister: createSqlJsPersister,
    openConnection: async () =>
      openSqlJsConnection(await initSqlJs(), {
        readBytes: () => readDatabaseFile(page),
        writeBytes: (bytes) => writeDatabaseFile(page, bytes),
      }),
    openStagingConnection: rejectCall,
    promoteStagingFile: rejectCall,
    deleteArchivedFiles: rejectCall,
  };
}
