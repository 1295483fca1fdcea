import { hasLoaded, type LoadStage, type Records } from '../records/Records';
import { createRecordStore, type RecordStore } from '../records/recordStore';

/** The observable in-memory state that loading and committing share. */
export interface DatabaseState {
  getRecordStore: () => RecordStore;
  getRecords: () => Records;
  getLoadError: () => Error | null;
  subscribe: (listener: () => void) => () => void;
  /** Creates a new `Records` object from the record store and notifies the listeners. */
  publishRecords: (update?: Partial<Pick<Records, 'loadStage' | 'invalidRowCount'>>) => void;
  publishLoadError: (error: Error) => void;
  /** Discards the loaded records and the load error. */
  resetState: () => void;
  /** Rejects with the load error if loading has failed or fails first. */
  waitForStage: (stage: LoadStage) => Promise<void>;
}

export function createDatabaseState(): DatabaseState {
  const listeners = new Set<() => void>();
  let recordStore = createRecordStore();
  let records: Records = { ...recordStore.getContent(), loadStage: 'none', invalidRowCount: 0 };
  let loadError: Error | null = null;

  const subscribe: DatabaseState['subscribe'] = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const publishRecords: DatabaseState['publishRecords'] = (update) => {
    records = { ...records, ...recordStore.getContent(), ...update };
    for (const listener of listeners) listener();
  };

  function waitForNextPublish(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    getRecordStore: () => recordStore,
    getRecords: () => records,
    getLoadError: () => loadError,
    subscribe,
    publishRecords,
    publishLoadError: (error) => {
      loadError = error;
      publishRecords();
    },
    resetState: () => {
      recordStore = createRecordStore();
      loadError = null;
      publishRecords({ loadStage: 'none', invalidRowCount: 0 });
    },
    waitForStage: async (stage) => {
      while (!loadError && !hasLoaded(records, stage)) await waitForNextPublish();
      if (loadError) throw loadError;
    },
  };
}
