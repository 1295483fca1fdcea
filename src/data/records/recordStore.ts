import { fromKeys, mapValues } from 'remeda';
import { createStore, type Store } from 'tinybase/store';

import { createIndexes } from './indexes';
import type { RecordIndex } from './RecordIndex';
import type { Records } from './Records';
import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';
import { TABLE_NAMES, type RecordTypes, type TableName } from '../../domain/schemas/tables';
import type { RowWrite, StoredSettings } from '../storage/storedData';

type MutableRecordMaps = { [Name in TableName]: Map<string, RecordTypes[Name]> };
type IndexesByTable = { [Name in TableName]?: Record<string, RecordIndex<RecordTypes[Name]>> };

/** The in-memory copy of the database: a TinyBase store of JSON text, and its parsed records. */
export interface RecordStore {
  store: Store;
  /** Returns the maps, the indexes and the current settings. */
  getContent: () => Omit<Records, 'loadStage' | 'invalidRowCount'>;
  /** `rows` and `settings` must be validated, and already on disk. */
  applyWrites: (rows: readonly RowWrite[], settings?: StoredSettings) => void;
}

export function createRecordStore(): RecordStore {
  const store = createStore();
  const maps: MutableRecordMaps = fromKeys(TABLE_NAMES, () => new Map()) as MutableRecordMaps;
  const indexes = createIndexes();
  const indexesByTable: IndexesByTable = indexes;
  let settings = DEFAULT_SETTINGS;

  function updateTable<Name extends TableName>(
    tableName: Name,
    changedRows: Record<string, { record?: unknown } | undefined>,
  ): void {
    const recordsById = maps[tableName];
    const removed: RecordTypes[Name][] = [];
    const added: RecordTypes[Name][] = [];
    for (const [id, row] of Object.entries(changedRows)) {
      const previousRecord = recordsById.get(id);
      if (previousRecord) removed.push(previousRecord);
      if (row) {
        const record: RecordTypes[Name] = JSON.parse(String(row.record));
        recordsById.set(id, record);
        added.push(record);
      } else {
        recordsById.delete(id);
      }
    }
    const tableIndexes: RecordIndex<RecordTypes[Name]>[] = Object.values(
      indexesByTable[tableName] ?? {},
    );
    for (const index of tableIndexes) index.applyChanges(removed, added);
  }

  store.addDidFinishTransactionListener(() => {
    const [changedTables, changedValues] = store.getTransactionChanges();
    for (const tableName of TABLE_NAMES.filter((name) => name in changedTables)) {
      // TinyBase reports a table that lost its last row as undefined, without the row ids.
      const changedRows =
        changedTables[tableName] ?? fromKeys([...maps[tableName].keys()], () => undefined);
      updateTable(tableName, changedRows);
    }
    if (Object.keys(changedValues).length > 0) {
      settings = { ...settings, ...mapValues(changedValues, (json) => JSON.parse(String(json))) };
    }
  });

  return {
    store,
    getContent: () => ({ ...maps, indexes, settings }),
    applyWrites: (rows, changedSettings = {}) => {
      store.transaction(() => {
        for (const { tableName, id, json } of rows) {
          if (json === null) store.delRow(tableName, id);
          else store.setCell(tableName, id, 'record', json);
        }
        for (const [name, json] of Object.entries(changedSettings)) store.setValue(name, json);
      });
    },
  };
}
