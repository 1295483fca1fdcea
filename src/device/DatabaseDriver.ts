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

interface PersisterOptions {
  store: Store;
  executor: SqlExecutor;
  config: DatabasePersisterConfig;
  onIgnoredError: (error: unknown) => void;
}

export interface DatabaseDriver {
  openConnection: () => Promise<SqlConnection>;
  createPersister: (options: PersisterOptions) => Persister<Persists.StoreOrMergeableStore>;
  /** Opens a new, empty file beside the database file. Deletes an earlier staging file. */
  openStagingConnection: () => Promise<SqlConnection>;
  /**
   * Archives the database file within its directory, and gives the staging file its name. No
   * connection may be open.
   */
  promoteStagingFile: () => Promise<void>;
  /** Also deletes a staging file that was never promoted. */
  deleteArchivedFiles: () => Promise<void>;
}
