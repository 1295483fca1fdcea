import pLimit from 'p-limit';
import { doNothing } from 'remeda';

import type { DatabaseDriver, SqlConnection } from '../../device/DatabaseDriver';

import { migrateDatabase, readSupportedVersion } from './migrations';

// WAL is not used: it keeps erased text readable in the log.
const CONNECTION_PRAGMAS = ['journal_mode = DELETE', 'synchronous = EXTRA', 'secure_delete = ON'];

/** Owns the only connection. `getConnection` and `closeConnection` are for enqueued tasks. */
export interface ConnectionQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Opens and migrates the database if no connection is open. */
  getConnection: () => Promise<SqlConnection>;
  /** Never rejects: a connection that fails to close is discarded. */
  closeConnection: () => Promise<void>;
}

export function createConnectionQueue(
  driver: Pick<DatabaseDriver, 'openConnection'>,
): ConnectionQueue {
  let connection: SqlConnection | null = null;

  async function closeConnection(): Promise<void> {
    await connection?.closeAsync().catch(doNothing());
    connection = null;
  }

  async function getConnection(): Promise<SqlConnection> {
    if (connection) return connection;
    connection = await driver.openConnection();
    try {
      // The version check comes first, because setting journal_mode can write to the file.
      const version = await readSupportedVersion(connection);
      for (const pragma of CONNECTION_PRAGMAS) await connection.getAllAsync(`PRAGMA ${pragma}`, []);
      await migrateDatabase(connection, version);
      return connection;
    } catch (error) {
      await closeConnection();
      throw error;
    }
  }

  return { enqueueTask: pLimit(1), getConnection, closeConnection };
}
