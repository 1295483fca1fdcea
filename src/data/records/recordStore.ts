import { entries, fromKeys, groupBy, isEmptyish, mapValues } from 'remeda';
import { createStore, type Store } from 'tinybase/store';

import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';
import { TABLE_NAMES, type RecordTypes, type TableName } from '../../domain/schemas/tables';
import type { RowWrite, StoredSettings } from '../storage/storedData';

import { createIndexes } from './indexes';
import type { RecordIndex } from './RecordIndex';
import { createRecordInterner } from './recordInterner';
import type { Records } from './Records';

type MutableRecordMaps = { [Name in TableName]: Map<string, RecordTypes[Name]> };
type IndexesByTable = { [Name in TableName]?: Record<string, RecordIndex<RecordTypes[Name]>> };

/**
 * The in-memory copy of the database: a TinyBase store of JSON text, and its parsed records.
 * Whatever is applied to it must be valid, and already on disk.
 */
export interface RecordStore {
  store: Store;
  /** Returns the maps, the indexes and the current settings. */
  getContent: () => Omit<Records, 'loadStage' | 'invalidRowCount'>;
  /** `rows` has at most one write per record. */
  applyRows: (rows: readonly RowWrite[]) => void;
  applySettings: (settings: StoredSettings) => void;
}

export function createRecordStore(): RecordStore {
  const store = createStore();
  const maps: MutableRecordMaps = fromKeys(TABLE_NAMES, () => new Map()) as MutableRecordMaps;
  const indexes = createIndexes();
  const indexesByTable: IndexesByTable = indexes;
  let settings = DEFAULT_SETTINGS;

  function updateTable<Name extends TableName>(tableName: Name, rows: RowWrite<Name>[]): void {
    const recordsById = maps[tableName];
    const internRecord = createRecordInterner(maps, tableName);
    const removed: RecordTypes[Name][] = [];
    const added: RecordTypes[Name][] = [];
    for (const row of rows) {
      const previousRecord = recordsById.get(row.id);
      if (previousRecord) removed.push(previousRecord);
      if (row.json === null) {
        store.delRow(tableName, row.id);
        recordsById.delete(row.id);
      } else {
        internRecord(row.record);
        store.setCell(tableName, row.id, 'record', row.json);
        recordsById.set(row.id, row.record);
        added.push(row.record);
      }
    }
    const tableIndexes: RecordIndex<RecordTypes[Name]>[] = Object.values(
      indexesByTable[tableName] ?? {},
    );
    for (const index of tableIndexes) index.applyChanges(removed, added);
  }

  return {
    store,
    getContent: () => ({ ...maps, indexes, settings }),
    applyRows: (rows) =>
      store.transaction(() => {
        for (const [tableName, tableRows] of entries(groupBy(rows, (row) => row.tableName))) {
          updateTable(tableName, tableRows);
        }
      }),
    applySettings: (changedSettings) => {
      if (isEmptyish(changedSettings)) return;
      store.setPartialValues(changedSettings);
      settings = { ...settings, ...mapValues(changedSettings, (json) => JSON.parse(json)) };
    },
  };
}
