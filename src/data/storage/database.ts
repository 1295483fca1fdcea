import { doNothing } from 'remeda';

import type { ProgressListener } from '../../domain/batches';
import { getDatePart, toLocalTimestamp } from '../../domain/localDate';

import { createCommitChanges, type CommitChanges, type StorageAdapters } from './commitChanges';
import { createConnectionQueue } from './connectionQueue';
import { createDatabaseState, type DatabaseState } from './databaseState';
import { loadRecords } from './loadRecords';
import { readAllData } from './readAllData';
import { replaceAllData } from './replaceAllData';
import type { StoredData } from './storedData';

export interface Database extends Pick<
  DatabaseState,
  'getRecords' | 'getLoadError' | 'subscribe' | 'waitForStage'
> {
  /** Loads every record anew. Never rejects: a failure sets the load error, which blocks commits. */
  loadAllRecords: () => Promise<void>;
  commitChanges: CommitChanges;
  /** Reads a consistent snapshot of the file, invalid rows included. Commits wait meanwhile. */
  readAllData: (onProgress?: ProgressListener) => Promise<StoredData>;
  /**
   * Replaces every row and setting, or none, then loads the records anew. After a failed load, it
   * archives the file and writes a new one.
   */
  replaceAllData: (data: StoredData, onProgress?: ProgressListener) => Promise<void>;
  closeConnection: () => Promise<void>;
}

export function createDatabase(adapters: StorageAdapters): Database {
  const driver = adapters.databaseDriver;
  const queue = createConnectionQueue(driver);
  const state = createDatabaseState();
  // Set during a load or a replacement. Two of them must not overlap, since both reset `state`.
  let pendingLoad: Promise<void> | null = null;

  function closeConnection(): Promise<void> {
    return queue.enqueueTask(queue.closeConnection);
  }

  function trackLoad(load: Promise<void>): Promise<void> {
    const trackedLoad = load.finally(() => {
      pendingLoad = null;
    });
    pendingLoad = trackedLoad.catch(doNothing());
    return trackedLoad;
  }

  async function loadState(): Promise<void> {
    try {
      await loadRecords(queue, state, getDatePart(toLocalTimestamp(adapters.getCurrentTime())));
    } catch (error) {
      state.publishLoadError(error instanceof Error ? error : new Error(String(error)));
      await closeConnection();
    }
  }

  function resetAndLoad(): Promise<void> {
    state.resetState();
    return loadState();
  }

  async function replaceAndLoad(data: StoredData, onProgress?: ProgressListener): Promise<void> {
    try {
      await replaceAllData(data, { queue, state, driver, onProgress });
    } finally {
      const isStateReset = state.getRecords().loadStage === 'none' && !state.getLoadError();
      if (isStateReset) await loadState();
    }
  }

  return {
    getRecords: state.getRecords,
    getLoadError: state.getLoadError,
    subscribe: state.subscribe,
    waitForStage: state.waitForStage,
    loadAllRecords: () => pendingLoad ?? trackLoad(resetAndLoad()),
    commitChanges: createCommitChanges(queue, state, adapters),
    readAllData: (onProgress) =>
      queue.enqueueTask(async () => readAllData(await queue.getConnection(), onProgress)),
    replaceAllData: async (data, onProgress) => {
      while (pendingLoad) await pendingLoad;
      await trackLoad(replaceAndLoad(data, onProgress));
    },
    closeConnection,
  };
}
