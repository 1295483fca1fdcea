import initSqlJs from 'sql.js';

import {
  openSqlJsConnection,
  queryRows,
  type DatabaseFile,
} from '../../preview/adapters/sqlJsConnection';
import type { DatabaseDriver, SqlValue } from '../../src/device/DatabaseDriver';
import { createExpoPersister } from '../../src/device/expo/createExpoPersister';

type StatementHook = (sql: string) => void | Promise<void>;

export interface TestDriver extends DatabaseDriver {
  /** The database file. */
  bytes: Uint8Array | undefined;
  archivedFiles: Uint8Array[];
  /** While true, every statement that writes fails with SQLITE_FULL. */
  isDiskFull: boolean;
  /** Throw to fail a statement before it runs, or return a promise to delay it. */
  beforeStatement?: StatementHook;
  /** Throw to report an error for a statement that has run. */
  afterStatement?: StatementHook;
  /** Runs `sql` directly on the file, as another program would. */
  executeOnFile: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

const sqlJsPromise = initSqlJs();
// Compiling the WebAssembly takes real time, which fake timers cannot advance.
beforeAll(() => sqlJsPromise);

/** Real SQLite (sql.js) under the persister that the phone uses, with fault injection. */
export function createTestDriver(): TestDriver {
  let stagingBytes: Uint8Array | undefined;

  async function openFile(file: DatabaseFile) {
    const connection = await openSqlJsConnection(await sqlJsPromise, file);
    return {
      closeAsync: connection.closeAsync,
      async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
        await driver.beforeStatement?.(sql);
        if (driver.isDiskFull && /^(INSERT|UPDATE|DELETE|CREATE|VACUUM)/.test(sql)) {
          throw new Error('database or disk is full');
        }
        const rows = await connection.getAllAsync<Row>(sql, parameters);
        await driver.afterStatement?.(sql);
        return rows;
      },
    };
  }

  const driver: TestDriver = {
    bytes: undefined,
    archivedFiles: [],
    isDiskFull: false,
    createPersister: createExpoPersister,

    openConnection: () =>
      openFile({
        readBytes: async () => driver.bytes,
        writeBytes: async (bytes) => {
          driver.bytes = bytes;
        },
      }),

    openStagingConnection: () =>
      openFile({
        readBytes: async () => undefined,
        writeBytes: async (bytes) => {
          stagingBytes = bytes;
        },
      }),

    async promoteStagingFile() {
      if (driver.bytes) driver.archivedFiles.push(driver.bytes);
      driver.bytes = stagingBytes;
    },

    async deleteArchivedFiles() {
      driver.archivedFiles = [];
    },

    async executeOnFile<Row>(sql: string, parameters: SqlValue[] = []) {
      const database = new (await sqlJsPromise).Database(driver.bytes?.slice());
      const rows = queryRows<Row>(database, sql, parameters);
      driver.bytes = database.export();
      database.close();
      return rows;
    },
  };
  return driver;
}
