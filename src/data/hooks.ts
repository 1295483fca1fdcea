import { createContext, use, useSyncExternalStore } from 'react';

import type { Settings } from '../domain/schemas/settings';
import type { RecordTypes, TableName } from '../domain/schemas/tables';

import { findRecord, hasLoaded, type LoadStage, type Records } from './records/Records';
import type { Database } from './storage/database';

export const DatabaseContext = createContext<Database | null>(null);

/** Returns the first parameter of every command. Does not subscribe to changes. */
export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext provider');
  return database;
}

/**
 * Re-renders only when the selected value changes. `selectValue` must return a primitive or a
 * stored object; to derive an array or an object, call `useRecords` and memoize the query.
 */
export function useRecordsSelector<Value>(selectValue: (records: Records) => Value): Value {
  const database = useDatabase();
  return useSyncExternalStore(database.subscribe, () => selectValue(database.getRecords()));
}

/** Re-renders after every commit. */
export function useRecords(): Records {
  return useRecordsSelector((records) => records);
}

export function useRecord<Name extends TableName>(
  tableName: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return useRecordsSelector((records) => findRecord(records, tableName, id));
}

export function useSettings(): Settings {
  return useRecordsSelector((records) => records.settings);
}

export function useHasLoaded(stage: LoadStage): boolean {
  return useRecordsSelector((records) => hasLoaded(records, stage));
}
