import { keys, mapValues, sumBy } from 'remeda';
import * as v from 'valibot';

import { settingsSchema, type SettingName, type Settings } from '../../domain/schemas/settings';
import {
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type AnyRecord,
  type RecordTypes,
  type TableName,
} from '../../domain/schemas/tables';

/** A row as it is on disk. `json` may be invalid. */
export interface StoredRow {
  id: string;
  json: string;
}

/** The JSON text of each stored setting. */
export type StoredSettings = Partial<Record<SettingName, string>>;

/** The whole content of a database, invalid rows included. */
export interface StoredData {
  tables: Partial<Record<TableName, readonly StoredRow[]>>;
  settings: StoredSettings;
}

/** `record` is the parsed `json`. Null deletes the row. */
export type RowWrite<Name extends TableName = TableName> = { tableName: Name; id: string } & (
  { json: string; record: RecordTypes[Name] } | { json: null; record: null }
);

/** The content of one transaction. */
export interface WriteSet {
  rows: readonly RowWrite[];
  settings: StoredSettings;
}

export const SETTING_NAMES: readonly SettingName[] = keys(settingsSchema.entries);

/** TinyBase stores its values as the columns of one row with this id. */
export const SETTINGS_ROW_ID = '_';

const partialSettingsSchema = v.partial(settingsSchema);

export function countRows({ tables }: StoredData): number {
  return sumBy(TABLE_NAMES, (tableName) => tables[tableName]?.length ?? 0);
}

/** Throws a ValiError if `record` is invalid. */
export function serializeRecord(tableName: TableName, record: AnyRecord): string {
  return JSON.stringify(v.parse(TABLE_SCHEMAS[tableName], record));
}

/** Throws a ValiError if a setting is invalid. */
export function serializeSettings(settings: Partial<Settings>): StoredSettings {
  return mapValues(v.parse(partialSettingsSchema, settings), (value) => JSON.stringify(value));
}

function parseJsonOrUndefined(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Returns null if the row is invalid. */
export function parseRow(tableName: TableName, { id, json }: StoredRow): AnyRecord | null {
  const record = parseJsonOrUndefined(json);
  return v.is(TABLE_SCHEMAS[tableName], record) && record.id === id ? record : null;
}

export function isValidSetting(name: SettingName, json: string): boolean {
  return v.is(settingsSchema.entries[name], parseJsonOrUndefined(json));
}
