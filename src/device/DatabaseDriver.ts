import type { DatabasePersisterConfig, Persister, Persists } from 'tinybase/persisters';
import type { Store } from 'tinybase/store';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Rolls back an open transaction. */
  closeAsync: () => Promise<void>;
}

export interface PersisterOptions {
  store: Store;
  executor: SqlExecutor;
  config: DatabasePersisterConfig;
  onIgnoredError: (error: unknown) => void;
}

export interface DatabaseDriver {
  openConnection: () => Promise<SqlConnection>;
  createPersister: (options: PersisterOptions) => Persister<Persists.StoreOrMergeableStore>;
  /**
   * Renames the database file within its directory, so that the next connection creates an empty
   * one. No connection may be open.
   */
  archiveDatabaseFile: () => Promise<void>;
  /** Undoes the last `archiveDatabaseFile`. No connection may be open. */
  unarchiveDatabaseFile: () => Promise<void>;
  deleteArchivedFiles: () => Promise<void>;
}
