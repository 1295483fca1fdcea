import { createCommitChanges, type CommitChanges, type StorageAdapters } from './commitChanges';
import { createConnectionQueue } from './connectionQueue';
import { createDatabaseState, type DatabaseState } from './databaseState';
import { loadRecords } from './loadRecords';
import { getDatePart, toLocalTimestamp } from '../../domain/localDate';

export interface Database extends Pick<
  DatabaseState,
  'getRecords' | 'getLoadError' | 'subscribe' | 'waitForStage'
> {
  /** Loads every record anew. Never rejects: a failure sets the load error, which blocks commits. */
  loadAllRecords: () => Promise<void>;
  commitChanges: CommitChanges;
  closeConnection: () => Promise<void>;
}

export function createDatabase(adapters: StorageAdapters): Database {
  const queue = createConnectionQueue(adapters.databaseDriver);
  const state = createDatabaseState();
  let pendingLoad: Promise<void> | null = null;

  function closeConnection(): Promise<void> {
    return queue.enqueueTask(queue.closeConnection);
  }

  async function reloadState(): Promise<void> {
    state.resetState();
    try {
      await loadRecords(queue, state, getDatePart(toLocalTimestamp(adapters.getCurrentTime())));
    } catch (error) {
      state.publishLoadError(error instanceof Error ? error : new Error(String(error)));
      await closeConnection();
    }
    pendingLoad = null;
  }

  return {
    getRecords: state.getRecords,
    getLoadError: state.getLoadError,
    subscribe: state.subscribe,
    waitForStage: state.waitForStage,
    loadAllRecords: () => (pendingLoad ??= reloadState()),
    commitChanges: createCommitChanges(queue, state, adapters),
    closeConnection,
  };
}
